import { ENTITIES, LINKS, type HistoryReply, type Table } from '@ngo/domain';
import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { Caller } from '../http/caller';
import { readHistory, readMergedIds } from './history';
import { readActor } from './scope';

/** What a row belonged to before may lie outside a field worker's scope. */
const hiddenLinks = (table: Table) => [
  'merged_into',
  ...LINKS[table]
    .filter((link) => ENTITIES[link.table].audience === 'community')
    .map((link) => link.field),
];

/** A row's history and that of its merged duplicates, as far as the caller may see them. */
export async function readVisibleHistory(
  db: Database,
  caller: Caller,
  table: Table,
  rowId: string,
): Promise<HistoryReply> {
  const actor = await readActor(db, caller);
  const isAdmin = actor.role === 'admin';
  async function historyInScope(id: string) {
    const all = await readHistory(db, caller.orgId, table, id);
    // The newest entry says which community the row is in now.
    return isAdmin || actor.communityIds.has(all[0]?.audience ?? '') ? all : [];
  }
  const entries = await historyInScope(rowId);
  if (entries.length === 0) {
    throw new ApiError(
      404,
      'not_found',
      'This record has not reached the server, or is not yours to see.',
    );
  }
  for (const id of await readMergedIds(db, caller.orgId, table, rowId)) {
    entries.push(...(await historyInScope(id)));
  }
  entries.sort((a, b) => b.seq - a.seq);
  const hidden = isAdmin ? [] : hiddenLinks(table);
  return {
    entries: entries.map(({ seq, row_id, user_id, at, changes }) => {
      for (const field of hidden) if (field in changes) changes[field] = [null, null];
      return { seq, row_id, user_id, at, changes };
    }),
  };
}
