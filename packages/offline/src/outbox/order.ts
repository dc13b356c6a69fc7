import { addToList, LINKS } from '@ngo/domain';
import type { Entry } from './entries';
import { keyOf, type RowKey } from './rowKey';

const isEdit = (entry: Entry) => entry.op === 'upsert' && entry.base !== null;

/** It makes its row, or puts it somewhere else. */
const placesRow = (entry: Entry) =>
  entry.op === 'upsert' &&
  (!entry.base || LINKS[entry.table].some((l) => l.field in entry.payload));

function lets(earlier: Entry, later: Entry): boolean {
  if (earlier.state !== 'rejected') return false;
  const sameRow = keyOf(earlier) === keyOf(later);
  // The server holds what is out of scope for an administrator, so all of it should get there.
  if (earlier.rejection?.reason === 'out_of_scope') return sameRow || later.op !== 'delete';
  // A move or a gift also touches a household or a donor, whose own fields do not depend on it.
  if (!sameRow && earlier.op === 'upsert' && isEdit(later) && !placesRow(later)) return true;
  if (!isEdit(earlier) || placesRow(earlier) || later.op === 'delete') return false;
  return !sameRow || Object.keys(later.payload).every((field) => !(field in earlier.payload));
}

/** Walks the Outbox in order, and tells for each entry what it must wait for. */
export class Order {
  private readonly touching = new Map<RowKey, Entry[]>();
  private readonly placing = new Map<RowKey, Entry[]>();
  private readonly needing = new Map<RowKey, Entry[]>();

  blockerOf(entry: Entry): Entry | undefined {
    const among = (index: Map<RowKey, Entry[]>, keys: RowKey[]) =>
      keys.flatMap((key) => index.get(key) ?? []).find((earlier) => !lets(earlier, entry));
    return (
      among(this.touching, entry.touches) ??
      among(this.placing, entry.needs) ??
      (entry.op === 'delete' ? among(this.needing, entry.touches) : undefined)
    );
  }

  /** A row's next change waits for this one's result. Its children may follow it in one batch. */
  pass(entry: Entry, { goesNow }: { goesNow: boolean }) {
    const note = (index: Map<RowKey, Entry[]>, keys: RowKey[]) => {
      for (const key of keys) addToList(index, key, entry);
    };
    note(this.touching, entry.touches);
    if (goesNow) return;
    note(this.needing, entry.needs);
    if (placesRow(entry)) note(this.placing, [keyOf(entry)]);
  }
}

/** Of the entries after the first root, those that stand on a root, directly or through others. */
function chainFrom(
  entries: Entry[],
  roots: Entry[],
  offers: (entry: Entry) => RowKey[],
  standsOn: (entry: Entry) => RowKey[],
): Entry[] {
  const rootPositions = new Set(roots.map(({ position }) => position));
  const offered = new Set(roots.slice(0, 1).flatMap(offers));
  return entries.filter((entry) => {
    const isRoot = rootPositions.has(entry.position);
    const follows = !isRoot && standsOn(entry).some((key) => offered.has(key));
    if (isRoot || follows) for (const key of offers(entry)) offered.add(key);
    return follows;
  });
}

/** Of the later changes, those that must stay behind `roots` when they go to the end of the Outbox. */
export const successorsOf = (entries: Entry[], roots: Entry[]) =>
  chainFrom(
    entries,
    roots,
    (entry) => entry.touches,
    (entry) => [...entry.touches, ...entry.needs],
  );

/** Of the later changes, those that have nothing to stand on without `root`. */
export const dependantsOf = (entries: Entry[], root: Entry) =>
  chainFrom(
    entries,
    [root],
    (entry) => (entry.base === null ? [keyOf(entry)] : []),
    (entry) => [keyOf(entry), ...entry.needs],
  );
