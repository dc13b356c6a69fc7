import {
  ENTITIES,
  applyPatch,
  canRead,
  pick,
  type Actor,
  type AnyRow,
  type Table,
  type Values,
} from '@ngo/domain';

/** What one change does to one row. */
export interface Overlay {
  /** The change's place in the Outbox. */
  position: number;
  /** The whole row when it is new, or accepted; otherwise the columns that change. */
  patch: Values;
  at: string;
  /** `hidden` is rejected and not shown. `accepted` stays until a pull brings the server's row. */
  state: 'unsent' | 'rejected' | 'hidden' | 'accepted';
}

/** A row with local changes. Its table holds what screens show; this holds how that came about. */
export interface Layer {
  table: Table;
  id: string;
  server: AnyRow | null;
  overlays: Overlay[];
}

export type SyncMark = 'unsent' | 'rejected' | null;

const isWholeRow = (patch: Values): patch is AnyRow => 'id' in patch;

/** The server's row as far as this device knows it: pulled, or accepted since. */
export function knownRow({ server, overlays }: Layer): AnyRow | null {
  let row = server;
  for (const { state, patch } of overlays) {
    if (state === 'accepted' && isWholeRow(patch) && patch.version > (row?.version ?? 0)) {
      row = patch;
    }
  }
  return row;
}

/** The server's row with unsent changes on top, or null when there is nothing to show. */
export function shownRow(layer: Layer, actor: Actor): AnyRow | null {
  const { table } = layer;
  const { fields, pair } = ENTITIES[table];
  let row = knownRow(layer);
  for (const { state, patch, at } of layer.overlays) {
    const stamp = { userId: actor.id, at };
    if (state === 'hidden') continue;
    if (!isWholeRow(patch)) row &&= applyPatch(table, row, patch, stamp);
    else if (state === 'accepted') continue;
    else if (!row) row = patch;
    // The server has this new row already: the reply was lost, or someone ticked the same person.
    else row = { ...row, ...pick(patch, [...Object.keys(fields), ...(pair ? ['deleted'] : [])]) };
  }
  return row && canRead(actor, table, row) ? row : null;
}

export function syncMarkOf({ overlays }: Layer): SyncMark {
  if (overlays.some(({ state }) => state === 'rejected' || state === 'hidden')) return 'rejected';
  return overlays.some(({ state }) => state === 'unsent') ? 'unsent' : null;
}
