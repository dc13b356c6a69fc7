import {
  COLUMNS,
  COMMUNITY_COLUMN,
  ENTITIES,
  packTables,
  toTimestamp,
  type PullReply,
  type Table,
  type Tables,
} from '@ngo/domain';
import type { Context } from '../context';
import { selectColumns } from '../database/columns';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';
import { formatCursor } from './cursor';
import { openRound } from './round';
import { findStretch, type Stretch } from './stretch';

function readColumns(db: Database, orgId: string, table: Table, stretch: Stretch) {
  const { from, to, communities } = stretch;
  const communityColumn = communities && COMMUNITY_COLUMN[table];
  const hidden = (communities && ENTITIES[table].privateColumns) ?? [];
  const rows = db
    .selectFrom(table)
    .where('org_id', '=', orgId)
    .$if(!!communityColumn, (query) => query.where(communityColumn ?? '', 'in', communities ?? []))
    .where('seq', '>', from)
    .where('seq', '<=', to);
  const shown = COLUMNS[table].filter((column) => !hidden.includes(column));
  return selectColumns(db, rows, shown);
}

/** One page of the rows that a device lacks. A row written meanwhile comes in the next round. */
export async function pull(
  { db, now }: Context,
  caller: Caller,
  { since, mark, limit }: { since: string; mark?: string; limit: number },
): Promise<PullReply> {
  const round = await openRound(db, caller, since, mark);
  const stretch = await findStretch(db, round, limit);
  const tables: Tables = {};
  for (const table of stretch.tables) {
    tables[table] = await readColumns(db, round.orgId, table, stretch);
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
