import type { Operation } from '@ngo/domain';
import { readEntries, toOperation, writeEntries, type Entry } from '../outbox/entries';
import { loadLayers } from '../outbox/layers';
import { Order } from '../outbox/order';
import { keyOf } from '../outbox/rowKey';
import { versionToSend } from '../outbox/versions';
import type { Sql } from '../ports';

/** Far below the server's limit even if every character takes three bytes. */
const MOST_CHARACTERS = 1_000_000;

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

function unblocked(all: Entry[], isDue: (entry: Entry) => boolean): Entry[] {
  const order = new Order();
  return all.filter((entry) => {
    const goesNow = isDue(entry) && !order.blockerOf(entry);
    order.pass(entry, { goesNow });
    return goesNow;
  });
}

/** Picks the next operations that may go, parents first, and freezes them. */
export async function takeBatch(
  sql: Sql,
  size: number,
  isDue: (entry: Entry) => boolean,
): Promise<Batch> {
  const all = await readEntries(sql);
  const sendable = (entry: Entry) => entry.state !== 'rejected' && isDue(entry);
  const entries = cutToSize(unblocked(all, sendable), size);
  if (entries.length === 0) return { entries, ops: [], remaining: 0 };

  const layers = await loadLayers(sql, entries.map(keyOf));
  const ops = entries.map((entry) =>
    toOperation(entry, versionToSend(entry, layers.get(keyOf(entry)))),
  );
  await writeEntries(
    sql,
    entries.map((entry) => ({ ...entry, state: 'sending', sent: true })),
  );
  return { entries, ops, remaining: all.filter(sendable).length };
}
