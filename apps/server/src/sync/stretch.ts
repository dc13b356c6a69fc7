import { TABLES, type PullReply, type Table } from '@ngo/domain';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Round } from './round';

/** The counter values that one page covers: above `from`, up to `to`. */
export interface Stretch {
  from: number;
  to: number;
  /** How many of its writes are for this device. */
  writes: number;
  /** Absent for an administrator, who gets them all. */
  communities?: string[];
  tables: readonly Table[];
  departed?: PullReply['departed'];
}

const selectDepartures = reusable(
  (db, orgId: string, from: number, to: number, communities?: string[]) =>
    db
      .selectFrom('history')
      .select(['table_name', 'row_id'])
      .where('org_id', '=', orgId)
      .where('seq', '>', from)
      .where('seq', '<=', to)
      .where('left_community', 'is not', null)
      .$if(!!communities, (query) => query.where('left_community', 'in', communities ?? [])),
);

async function readDepartures(db: Database, round: Round, from: number, to: number) {
  const isAdmin = round.cursor.role === 'admin';
  if (!isAdmin && round.settled.length === 0) return undefined;
  const left = isAdmin ? undefined : round.settled;
  const entries = await selectDepartures(db, round.orgId, from, to, left);
  if (entries.length === 0) return undefined;
  const departed: PullReply['departed'] = {};
  for (const { table_name, row_id } of entries) (departed[table_name] ??= []).push(row_id);
  return departed;
}

const countWrites = reusable(
  (db, orgId: string, from: number, end: number, limit: number, audiences?: string[]) => {
    const writes = db
      .selectFrom('history')
      .select(['seq', 'table_name'])
      .where('org_id', '=', orgId)
      .$if(!!audiences, (query) => query.where('audience', 'in', audiences ?? []))
      .where('seq', '>', from)
      .where('seq', '<=', end)
      // For a field worker `+ 0` keeps the planner on the audience index, off other communities.
      .orderBy((order) => (audiences ? order('seq', '+', 0) : order.ref('seq')))
      .limit(limit);
    return db
      .selectFrom(writes.as('writes'))
      .select(({ fn }) => [
        'table_name',
        fn.countAll<number>().as('count'),
        fn.max('seq').as('last'),
      ])
      .groupBy('table_name');
  },
);

/** Up to this many writes, looking up their tables is cheaper than asking every table. */
const FEW_WRITES = 500;

/** Where the first `limit` writes for `audiences` end, and the tables that they are in. */
async function scanHistory(
  db: Database,
  orgId: string,
  { from, end, limit }: { from: number; end: number; limit: number },
  audiences?: string[],
): Promise<Pick<Stretch, 'to' | 'writes' | 'tables'>> {
  // The counter has no gaps, so an administrator's stretch is as long as its number of writes.
  if (!audiences && end - from > FEW_WRITES) {
    const writes = Math.min(end - from, limit);
    return { to: from + writes, writes, tables: TABLES };
  }
  const perTable = await countWrites(db, orgId, from, end, limit, audiences);
  const writes = perTable.reduce((sum, { count }) => sum + count, 0);
  const to = writes === limit ? Math.max(...perTable.map(({ last }) => last)) : end;
  return { to, writes, tables: perTable.map((entry) => entry.table_name) };
}

/** Finds the next stretch with at most `limit` writes for this device. */
export async function findStretch(db: Database, round: Round, limit: number): Promise<Stretch> {
  const { done, horizon, at: from, role } = round.cursor;
  // Below `done` the device lacks only what has entered its scope.
  const backfills = from < done;
  const end = backfills ? done : horizon;
  const communities =
    role === 'admin' ? undefined : [...round.fresh, ...(backfills ? [] : round.settled)];
  const audiences = communities && [...communities, ...(backfills ? [] : ['organization'])];
  if (from >= end || audiences?.length === 0) return { from, to: end, writes: 0, tables: [] };

  const { to, writes, tables } = await scanHistory(
    db,
    round.orgId,
    { from, end, limit },
    audiences,
  );
  const departed = backfills ? undefined : await readDepartures(db, round, from, to);
  return { from, to, writes, communities, tables, departed };
}
