import type { Values } from '../entities/entity';
import type { Value } from '../entities/fields';
import { ENTITIES } from '../entities/registry';
import type { Table } from '../entities/tables';
import type { Stamp } from './plan';

export interface TrailEntry {
  at: string;
  by: string;
  /**
   * Old and new value of each field. Both are null for a move.
   * `moved_out` and `distinct_from` are not fields, but events that no field records.
   */
  changes: Record<string, [Value, Value]>;
}

export function readTrail(row: { trail?: Value }): TrailEntry[] {
  return typeof row.trail === 'string' ? (JSON.parse(row.trail) as TrailEntry[]) : [];
}

export function addToTrail(row: { trail?: Value }, changes: TrailEntry['changes'], stamp: Stamp) {
  const entry: TrailEntry = { at: stamp.at, by: stamp.userId, changes };
  return { trail: JSON.stringify([...readTrail(row), entry]) };
}

export function extendTrail(table: Table, row: Values, patch: Values, stamp: Stamp): Values {
  const { trailed = [], parent } = ENTITIES[table];
  const changes: TrailEntry['changes'] = {};
  for (const field of trailed) {
    const [before = null, after] = [row[field], patch[field]];
    if (after === undefined || after === before) continue;
    // Where a row came from may lie outside its new readers' scope.
    changes[field] = field === parent ? [null, null] : [before, after];
  }
  return Object.keys(changes).length === 0 ? {} : addToTrail(row, changes, stamp);
}
