import type { AnyRow, Operation, Values } from '@ngo/domain';
import { entriesAfter, findEntry, readEntries, rejectedFor, type Entry } from '../outbox/entries';
import { Order, dependantsOf } from '../outbox/order';
import { titleOf } from '../outbox/title';
import { clashesOf } from '../outbox/versions';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import type { Page } from './select';

export interface QueuedChange extends Entry {
  /** The rejected or failing change that holds this one back. */
  waitsFor: Entry | null;
  /** For a conflict: the groups of fields to decide on. `[['deleted']]` if the row is gone. */
  clashes: string[][];
}

/** A record as a change would leave it. Of one that is not on this device, only the change. */
async function recordAfter(sql: Reader, { table, row_id, payload }: Operation): Promise<Values> {
  const row: AnyRow | undefined = await recordSource(sql).get(table, row_id);
  return { ...row, ...payload };
}

export async function titleOfOperation(sql: Reader, operation: Operation) {
  return titleOf(recordSource(sql), operation.table, await recordAfter(sql, operation));
}

async function asQueuedChange(
  sql: Reader,
  entry: Entry,
  waitsFor: Entry | null = null,
): Promise<QueuedChange> {
  // One that came back from the journal may have no title.
  const title = entry.title || (await titleOfOperation(sql, entry));
  const theirs = entry.state === 'rejected' && entry.rejection?.current;
  return { ...entry, title, waitsFor, clashes: theirs ? clashesOf(entry, theirs) : [] };
}

/** By position, what holds back each waiting change up to `last`. Only what is before it can. */
async function findHoldUps(sql: Reader, last: Entry) {
  // Worded as the index of such entries is.
  const firstInTrouble = `select min(position) from outbox where state = 'rejected' or tries > 0`;
  const entries = await readEntries(sql, `position between (${firstInTrouble}) and ?`, [
    last.position,
  ]);
  const order = new Order();
  const causes = new Map<Entry | undefined, Entry>();
  const holdUps = new Map<number, Entry | undefined>();
  for (const entry of entries) {
    const isRejected = entry.state === 'rejected';
    const waitsFor = isRejected ? undefined : causes.get(order.blockerOf(entry));
    const cause = isRejected || entry.tries > 0 ? entry : waitsFor;
    if (cause) causes.set(entry, cause);
    order.pass(entry, { goesNow: !cause });
    holdUps.set(entry.position, waitsFor);
  }
  return holdUps;
}

/** The Outbox, rejected changes first, each change with what keeps it there. */
export async function listQueuedChanges(sql: Reader, page: Page): Promise<QueuedChange[]> {
  const onPage = `select position from outbox order by state != 'rejected', position limit ? offset ?`;
  const entries = await readEntries(sql, `position in (${onPage})`, [page.limit, page.offset]);
  const waiting = entries.filter(({ state }) => state !== 'rejected');
  const last = waiting.at(-1);
  const holdUps = last && (await findHoldUps(sql, last));
  const changes: QueuedChange[] = [];
  for (const entry of [...entries.filter(({ state }) => state === 'rejected'), ...waiting]) {
    changes.push(await asQueuedChange(sql, entry, holdUps?.get(entry.position)));
  }
  return changes;
}

/** Whether several changes were rejected because their community or role had been taken away. */
export async function hasSeveralOutOfScope(sql: Reader): Promise<boolean> {
  return (await rejectedFor(sql, ['out_of_scope'], 2)).length > 1;
}

/** The other changes that discarding this one would remove. */
export async function discardedWith(sql: Reader, opId: string): Promise<Entry[]> {
  const entry = await findEntry(sql, opId);
  return entry ? dependantsOf(await entriesAfter(sql, entry), entry) : [];
}

/** Null once the change has been dealt with. */
export async function findRejectedChange(sql: Reader, opId: string) {
  const entry = await findEntry(sql, opId);
  if (entry?.state !== 'rejected') return null;
  return { change: await asQueuedChange(sql, entry), record: await recordAfter(sql, entry) };
}
