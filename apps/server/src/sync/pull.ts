import {
  COLUMNS,
  COMMUNITY_COLUMN,
  packTables,
  perTable,
  toTimestamp,
  type PullReply,
  type Tables,
} from '@ngo/domain';
import type { Context } from '../context';
import { parseColumns, selectColumns } from '../database/columns';
import { reusable } from '../database/reusable';
import type { Caller } from '../http/caller';
import { formatCursor } from './cursor';
import { openRound } from './round';
import { findStretch } from './stretch';

const selectStretch = perTable(({ privateColumns }, table) =>
  reusable((db, orgId: string, from: number, to: number, communities?: string[]) => {
    const communityColumn = communities && COMMUNITY_COLUMN[table];
    const hidden = (communities && privateColumns) ?? [];
    const rows = db
      .selectFrom(table)
      .where('org_id', '=', orgId)
      .$if(!!communityColumn, (query) =>
        query.where(communityColumn ?? '', 'in', communities ?? []),
      )
      .where('seq', '>', from)
      .where('seq', '<=', to);
    const shown = COLUMNS[table].filter((column) => !hidden.includes(column));
    return selectColumns(db, rows, shown);
  }),
);

/** One page of the rows that a device lacks. A row written meanwhile comes in the next round. */
export async function pull(
  { db, now }: Context,
  caller: Caller,
  { since, mark, limit }: { since: string; mark?: string; limit: number },
): Promise<PullReply> {
  const round = await openRound(db, caller, since, mark);
  const stretch = await findStretch(db, round, limit);
  const { from, to, communities } = stretch;
  const tables: Tables = {};
  for (const table of stretch.tables) {
    const found = await selectStretch[table](db, round.orgId, from, to, communities);
    tables[table] = parseColumns(found);
  }

  const { done, horizon } = round.cursor;
  const at = stretch.to;
  const start = round.fresh.length > 0 || at <= done ? 0 : done;
  return {
    cursor: formatCursor({ ...round.cursor, at, done: at === horizon ? horizon : done }),
    has_more: at < round.head,
    mark: round.cursor.mark,
    server_time: toTimestamp(now()),
    progress: at >= horizon ? 1 : (at - start) / (horizon - start),
    scope: round.scope,
    refill: round.refill,
    departed: stretch.departed,
    ...packTables(tables),
  };
}
