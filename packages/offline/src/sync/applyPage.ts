import {
  COMMUNITY_COLUMN,
  ENTITIES,
  TABLES,
  listCells,
  unpackTables,
  type Cells,
  type PullReply,
  type Scope,
  type Tables,
} from '@ngo/domain';
import { beneathOverlays } from '../outbox/layers';
import { rowKey } from '../outbox/rowKey';
import type { Sql } from '../ports';
import { IN_LIST, dropRows, putSynced } from '../store/rows';
import { extendSearchIndex, clearSearchIndex } from '../store/searchIndex';
import { writeSettings } from '../store/settings';

/** Removes what a field worker may not see, and what is about to arrive afresh. */
async function dropOutOfScope(sql: Sql, { community_ids }: Scope, refill: string[]) {
  const kept = JSON.stringify(community_ids.filter((id) => !refill.includes(id)));
  for (const table of TABLES) {
    const { audience, privateColumns } = ENTITIES[table];
    const column = COMMUNITY_COLUMN[table];
    if (column) await sql.run(`delete from "${table}" where ${column} not ${IN_LIST}`, [kept]);
    if (audience === 'admins') await sql.run(`delete from "${table}"`);
    if (privateColumns) {
      await sql.run(
        `update "${table}" set ${privateColumns.map((name) => `${name} = null`).join()}`,
      );
    }
  }
}

const rowsTouchedBy = (tables: Tables<Cells>, departed: PullReply['departed']) =>
  TABLES.flatMap((table) =>
    [...listCells(tables[table]?.id ?? []), ...(departed?.[table] ?? [])].map((id) =>
      rowKey(table, String(id)),
    ),
  );

export const bringsChanges = ({ scope, departed, tables }: PullReply) =>
  !!scope || !!departed || Object.keys(tables).length > 0;

export async function applyPage(sql: Sql, page: PullReply) {
  const { scope, refill = [], departed } = page;
  const tables = unpackTables(page);
  if (scope) await writeSettings(sql, { scope });
  const updateServerRows = async () => {
    if (scope?.user.role === 'field') await dropOutOfScope(sql, scope, refill);
    for (const table of TABLES) {
      await dropRows(sql, table, departed?.[table] ?? []);
      if (tables[table]) await putSynced(sql, table, tables[table]);
    }
  };
  const touched = scope ? undefined : () => rowsTouchedBy(tables, departed);
  // By the last page, all that the server accepted from this device has come back, or left its scope.
  await beneathOverlays(sql, updateServerRows, { dropAccepted: !page.has_more, touched });
  if (scope || departed) await clearSearchIndex(sql);
  if (!page.has_more) await extendSearchIndex(sql);
}
