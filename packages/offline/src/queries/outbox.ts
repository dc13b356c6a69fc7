import { readEntries, type Entry } from '../outbox/entries';
import { Order, dependantsOf } from '../outbox/order';
import { clashesOf } from '../outbox/versions';
import type { Reader } from '../store/store';

export interface QueuedChange extends Entry {
  /** The rejected or failing change that holds this one back. */
  waitsFor: Entry | null;
  /** For a conflict: the groups of fields to decide on. `[['deleted']]` if the row is gone. */
  clashes: string[][];
}

/** The whole Outbox in order, each change with what keeps it there. */
export async function listQueuedChanges(sql: Reader): Promise<QueuedChange[]> {
  const order = new Order();
  const causes = new Map<Entry | undefined, Entry>();
  return (await readEntries(sql)).map((entry) => {
    const isRejected = entry.state === 'rejected';
    const waitsFor = (!isRejected && causes.get(order.blockerOf(entry))) || null;
    const cause = isRejected || entry.tries > 0 ? entry : waitsFor;
    if (cause) causes.set(entry, cause);
    order.pass(entry, { goesNow: !cause });
    const theirs = isRejected && entry.rejection?.current;
    return { ...entry, waitsFor, clashes: theirs ? clashesOf(entry, theirs) : [] };
  });
}

/** The other changes that discarding this one would remove. */
export async function discardedWith(sql: Reader, opId: string): Promise<Entry[]> {
  const all = await readEntries(sql);
  const entry = all.find(({ op_id }) => op_id === opId);
  return entry ? dependantsOf(all, entry) : [];
}
