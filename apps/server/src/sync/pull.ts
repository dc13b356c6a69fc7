import {
  COLUMNS,
  COMMUNITY_COLUMN,
  LIMITS,
  packTables,
  perTable,
  toTimestamp,
  type PullReply,
  type Table,
  type Tables,
} from '@ngo/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { parseColumns, selectColumns } from '../database/columns';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';
import { formatCursor } from './cursor';
import { openRound, type Round } from './round';
import { findStretch, type Stretch } from './stretch';

export interface PullRequest {
  since: string;
  mark?: string;
  limit: number;
}

type Span = [orgId: string, from: number, to: number, communities?: string[]];

function rowsIn(db: Database, table: Table, ...[orgId, from, to, communities]: Span) {
  const communityColumn = communities && COMMUNITY_COLUMN[table];
  return db
    .selectFrom(table)
    .where('org_id', '=', orgId)
    .$if(!!communityColumn, (query) => query.where(communityColumn ?? '', 'in', communities ?? []))
    .where('seq', '>', from)
    .where('seq', '<=', to);
}

const selectStretch = perTable(({ privateColumns }, table) =>
  reusable((db, ...span: Span) => {
    const [, , , communities] = span;
    const hidden = (communities && privateColumns) ?? [];
    const shown = COLUMNS[table].filter((column) => !hidden.includes(column));
    return selectColumns(db, rowsIn(db, table, ...span), shown);
  }),
);

const measureNotes = perTable(({ fields }, table) =>
  Object.keys(fields)
    .filter((name) => fields[name]?.isNote)
    .map((name) =>
      reusable((db, ...span: Span) =>
        rowsIn(db, table, ...span).select(
          sql<number | null>`sum(octet_length(${sql.ref(name)}))`.as('bytes'),
        ),
      ),
    ),
);

/** So few rows fit in a page, however long their notes. */
const FEW_ROWS = LIMITS.pageNoteBytes / (4 * LIMITS.noteCharacters);

/** A page of many long notes would be more than a phone, or a string, can hold. */
async function findFittingStretch(db: Database, round: Round, limit: number): Promise<Stretch> {
  const stretch = await findStretch(db, round, limit);
  const { from, to, writes, communities, tables } = stretch;
  if (writes <= FEW_ROWS) return stretch;
  let bytes = 0;
  for (const measure of tables.flatMap((table) => measureNotes[table])) {
    bytes += (await measure(db, round.orgId, from, to, communities))[0]?.bytes ?? 0;
  }
  if (bytes <= LIMITS.pageNoteBytes) return stretch;
  return findFittingStretch(db, round, Math.ceil(limit / 4));
}

/** One page of the rows that a device lacks. A row written meanwhile comes in the next round. */
export async function pull(
  { db, now }: Pick<Context, 'db' | 'now'>,
  caller: Caller,
  { since, mark, limit }: PullRequest,
): Promise<PullReply> {
  const round = await openRound(db, caller, since, mark);
  const stretch = await findFittingStretch(db, round, limit);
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
