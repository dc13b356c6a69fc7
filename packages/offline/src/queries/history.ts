import { LINKS, type AnyRow, type HistoryReply, type Restorable, type Table } from '@ngo/domain';
import { titleOf } from '../outbox/title';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import { allOf, selectRows, where, type Page } from './select';

/** What can be restored by itself, the latest deletion first. */
export async function listDeleted(sql: Reader, page: Page, table: Restorable) {
  const ownersLive = LINKS[table]
    .filter(({ owned }) => owned)
    .map(({ field, table: owner }) =>
      where(`not exists (select 1 from "${owner}" where id = r.${field} and deleted = 1)`),
    );
  const mergeable = table === 'households' || table === 'members';
  const rows = await selectRows(sql, table, {
    withDeleted: true,
    where: allOf(
      where('r.deleted = 1'),
      mergeable && where('r.merged_into is null'),
      ...ownersLive,
    ),
    orderBy: 'r.updated_at desc',
    page,
  });
  const source = recordSource(sql);
  return Promise.all(
    rows.map(async (row) => ({ ...row, title: await titleOf(source, table, row as AnyRow) })),
  );
}

/** By id, the names of the users and records that a history mentions. */
export async function namesInHistory(sql: Reader, table: Table, { entries }: HistoryReply) {
  const source = recordSource(sql);
  const names: Record<string, string> = {};
  async function add(target: Table, id: unknown) {
    if (typeof id !== 'string' || id in names) return;
    const row: AnyRow | undefined = await source.get(target, id);
    if (row) names[id] = await titleOf(source, target, row);
  }
  for (const { user_id, changes } of entries) {
    await add('users', user_id);
    for (const link of LINKS[table]) {
      for (const id of changes[link.field] ?? []) await add(link.table, id);
    }
  }
  return names;
}
