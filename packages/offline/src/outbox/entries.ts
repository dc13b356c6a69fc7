import type { Cell, Operation, Reason, Result, Table, Values } from '@ngo/domain';
import type { Sql } from '../ports';
import { IN_LIST, putObjects } from '../store/rows';
import type { Reader } from '../store/store';
import type { RowKey } from './rowKey';

type EntryState = 'pending' | 'sending' | 'failed' | 'rejected';

/** One change in the Outbox. */
export interface Entry {
  position: number;
  op_id: string;
  table: Table;
  row_id: string;
  op: Operation['op'];
  payload: Values;
  /** The version that the author saw. What is sent is worked out by value, in `versionToSend`. */
  base_version: number;
  state: EntryState;
  error: string | null;
  tries: number;

  /** The first `op_id`, which names the change across resends. */
  changeId: string;
  /** The values that the author saw. Null for a new row. */
  base: Values | null;
  madeAt: string;
  /** Names the record to people, also after it has left the device. */
  title: string;
  /** The rows it changes, its own included. */
  touches: RowKey[];
  /** The rows it links to, or stops linking to. */
  needs: RowKey[];
  /** It may have reached the server, so it can no longer be altered. */
  sent: boolean;
  nextAttemptAt: number | null;
  /** Why it is rejected or, once sent again, the conflict that it answers. */
  rejection: Pick<Result, 'reason' | 'field' | 'current' | 'set_by'> | null;
}

type Stored = Record<string, Cell> & { payload: string; details: string };

/** Entries in the order they were made. */
export async function readEntries(
  sql: Reader,
  condition = 'true',
  params: Cell[] = [],
  limit = -1,
) {
  const rows = await sql.all<Stored>(
    `select * from outbox where ${condition} order by position limit ?`,
    [...params, limit],
  );
  return rows.map(
    ({ payload, details, ...columns }) =>
      ({ ...columns, payload: JSON.parse(payload), ...JSON.parse(details) }) as Entry,
  );
}

export async function findEntry(sql: Reader, opId: string): Promise<Entry | undefined> {
  return (await readEntries(sql, 'op_id = ?', [opId]))[0];
}

export const entriesAfter = (sql: Reader, { position }: Pick<Entry, 'position'>, limit?: number) =>
  readEntries(sql, 'position > ?', [position], limit);

export const rejectedFor = (sql: Reader, reasons: Reason[], limit?: number) =>
  readEntries(
    sql,
    `state = 'rejected' and details ->> '$.rejection.reason' ${IN_LIST}`,
    [JSON.stringify(reasons)],
    limit,
  );

export function writeEntries(sql: Sql, entries: Entry[]) {
  const rows = entries.map((entry) => {
    const { position, op_id, table, row_id, op, base_version, state, error, tries, ...rest } =
      entry;
    const { payload, ...details } = rest;
    const columns = { position, op_id, table, row_id, op, base_version, state, error, tries };
    return { ...columns, payload: JSON.stringify(payload), details: JSON.stringify(details) };
  });
  return putObjects(sql, 'outbox', rows);
}

export const positionsOf = (entries: Entry[]) =>
  JSON.stringify(entries.map((entry) => entry.position));

export async function deleteEntries(sql: Sql, entries: Entry[]) {
  await sql.run(`delete from outbox where position ${IN_LIST}`, [positionsOf(entries)]);
}

export async function countEntries(sql: Reader) {
  const [counts] = await sql.all<{ unsent: number; rejected: number; failing: number }>(
    `select count(*) filter (where state != 'rejected') as unsent,
      count(*) filter (where state = 'rejected') as rejected,
      (select count(*) from outbox where tries > 0) as failing
    from outbox`,
  );
  return counts ?? { unsent: 0, rejected: 0, failing: 0 };
}

/** The state of an operation that has not been sent yet. */
export const UNSENT = {
  state: 'pending',
  error: null,
  tries: 0,
  sent: false,
  nextAttemptAt: null,
} as const;

export function toOperation(entry: Entry, base_version = entry.base_version): Operation {
  const { op_id, table, row_id, op, payload, madeAt, changeId } = entry;
  const replaces = changeId === op_id ? undefined : changeId;
  return { op_id, table, row_id, op, payload, base_version, made_at: madeAt, replaces };
}
