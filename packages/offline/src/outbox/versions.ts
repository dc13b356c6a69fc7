import { ENTITIES, clashingFields, unseenFields, type AnyRow, type Values } from '@ngo/domain';
import type { Entry } from './entries';
import { knownRow, type Layer } from './overlays';

/** No row has this version, so an operation that carries it is always compared by value. */
export const UNKNOWN_VERSION = 2 ** 31 - 1;

/** The fields, in groups, on which a change and the server's row need a person's decision. */
export function clashesOf({ table, op, base, payload }: Entry, theirs: Values): string[][] {
  if (op === 'delete') return theirs.deleted ? [] : unseenFields(table, base ?? {}, theirs);
  const ticksAgain = base === null && ENTITIES[table].pair;
  if (theirs.deleted && !ticksAgain) return [['deleted']];
  return clashingFields(table, base ?? {}, payload, theirs);
}

/** The newest state of an entry's row that the server has told this device of. */
export function latestKnown(entry: Entry, layer: Layer | undefined): AnyRow | null {
  const known = layer ? knownRow(layer) : null;
  const current = entry.rejection?.current as AnyRow | undefined;
  return current && current.version >= (known?.version ?? 0) ? current : known;
}

/**
 * The latest version, if the change overwrites nothing there that its author has not seen.
 * Otherwise an older one, so that the server answers with a conflict and says who set what.
 */
export function versionToSend(entry: Entry, layer: Layer | undefined): number {
  const theirs = latestKnown(entry, layer);
  if (!theirs || entry.table === 'request_updates') return entry.base_version;
  return clashesOf(entry, theirs).length === 0
    ? theirs.version
    : Math.min(entry.base_version, theirs.version - 1);
}
