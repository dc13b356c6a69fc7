import {
  COLUMNS,
  COMMUNITY_COLUMN,
  ENTITIES,
  packRows,
  toTimestamp,
  type Cell,
  type PullReply,
  type Table,
} from '@ngo/domain';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';
import { formatCursor } from './cursor';
import { openRound } from './round';
import { findStretch, type Stretch } from './stretch';

async function readRows(db: Database, orgId: string, table: Table, stretch: Stretch) {
  const { from, to, communities } = stretch;
  const communityColumn = communities && COMMUNITY_COLUMN[table];
  const hidden = (communities && ENTITIES[table].privateColumns) ?? [];
  const rows = await db
    .selectFrom(table)
    .select(COLUMNS[table].filter((column) => !hidden.includes(column)))
    .where('org_id', '=', orgId)
    .$if(!!communityColumn, (query) => query.where(communityColumn ?? '', 'in', communities ?? []))
    .where('seq', '>', from)
    .where('seq', '<=', to)
    .execute();
  return rows.map((row) => COLUMNS[table].map((column) => row[column] ?? null));
}

/** One page of the rows that a device lacks. A row written meanwhile comes in the next round. */
export async function pull(
  { db, now }: Context,
  caller: Caller,
  { since, mark, limit }: { since: string; mark?: string; limit: number },
): Promise<PullReply> {
  const round = await openRound(db, caller, since, mark);
  const stretch = await findStretch(db, round, limit);
  const rows: Partial<Record<Table, Cell[][]>> = {};
  for (const table of stretch.tables) rows[table] = await readRows(db, round.orgId, table, stretch);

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
    ...packRows(rows),
  };
}
