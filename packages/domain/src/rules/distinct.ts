import type { Value } from '../entities/fields';
import type { Mergeable } from './merge';
import type { Stamp, Write } from './plan';
import { Refusal } from './refusal';
import { addToTrail, readTrail } from './trail';

type Trailed = { id: string; trail?: Value };

/** Only the end of an id is kept, since that record may lie outside a reader's scope. */
const markOf = ({ id }: Trailed) => id.slice(-12);

const disowns = (row: Trailed, other: Trailed) =>
  readTrail(row).some(({ changes }) => changes.distinct_from?.[1] === markOf(other));

/** An administrator has said that these two are not duplicates. */
export const areDistinct = (a: Trailed, b: Trailed) => disowns(a, b) || disowns(b, a);

export function planDistinct(table: Mergeable, row: Trailed, other: Trailed, by: Stamp): Write[] {
  if (row.id === other.id) throw new Refusal('invalid', 'Choose two different records.');
  if (areDistinct(row, other)) return [];
  const patch = addToTrail(row, { distinct_from: [null, markOf(other)] }, by);
  return [{ table, id: row.id, patch, keepsVersion: true }];
}
