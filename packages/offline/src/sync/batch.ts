import type { Operation } from '@ngo/domain';
import {
  countEntries,
  entriesAfter,
  toOperation,
  writeEntries,
  type Entry,
} from '../outbox/entries';
import { loadLayers } from '../outbox/layers';
import { Order } from '../outbox/order';
import { keyOf } from '../outbox/rowKey';
import { versionToSend } from '../outbox/versions';
import type { Sql } from '../ports';

/** Far below the server's limit even if every character takes three bytes. */
const MOST_CHARACTERS = 1_000_000;
const LEAST_READ = 100;

export interface Batch {
  entries: Entry[];
  ops: Operation[];
  /** How many entries are still to go, these included. */
  remaining: number;
}

/** The leading entries that fit in one call, and always at least one. */
export function cutToSize(entries: Entry[], size: number): Entry[] {
  let characters = 0;
  return entries.slice(0, size).filter((entry) => {
    const fits = characters <= MOST_CHARACTERS;
    characters += JSON.stringify(entry.payload).length;
    return fits;
  });
}

/** Reads no further into the Outbox than it takes to find `size` entries that may go. */
async function unblocked(sql: Sql, size: number, isDue: (entry: Entry) => boolean) {
  const order = new Order();
  const found: Entry[] = [];
  const stride = Math.max(size, LEAST_READ);
  for (let last: { position: number } | undefined = { position: 0 }; last && found.length < size;) {
    const entries: Entry[] = await entriesAfter(sql, last, stride);
    for (const entry of entries) {
      const goesNow = entry.state !== 'rejected' && isDue(entry) && !order.blockerOf(entry);
      order.pass(entry, { goesNow });
      if (goesNow) found.push(entry);
    }
    last = entries[stride - 1];
  }
  return found;
}

/** Picks the next operations that may go, parents first, and freezes them. */
export async function takeBatch(
  sql: Sql,
  size: number,
  isDue: (entry: Entry) => boolean,
): Promise<Batch> {
  const entries = cutToSize(await unblocked(sql, size, isDue), size);
  if (entries.length === 0) return { entries, ops: [], remaining: 0 };

  const layers = await loadLayers(sql, entries.map(keyOf));
  const ops = entries.map((entry) =>
    toOperation(entry, versionToSend(entry, layers.get(keyOf(entry)))),
  );
  await writeEntries(
    sql,
    entries.map((entry) => ({ ...entry, state: 'sending', sent: true })),
  );
  return { entries, ops, remaining: (await countEntries(sql)).unsent };
}
