import { applyPatch, type AnyRow, type Reason, type Result } from '@ngo/domain';
import type { Sql } from '../ports';
import { IN_LIST } from '../store/rows';
import { UNSENT, deleteEntries, positionsOf, readEntries, writeEntries } from './entries';
import type { Entry } from './entries';
import { addToJournal, type JournalRecord } from './journal';
import { loadLayers, saveLayers } from './layers';
import type { Layer, Overlay } from './overlays';
import { keyOf, type RowKey } from './rowKey';
import { clashesOf, latestKnown } from './versions';

/** After these there is no place to show the change but Sync Status. */
const HIDING_REASONS: (Reason | undefined)[] = ['out_of_scope', 'forbidden', 'parent_deleted'];

interface Settlement {
  userId: string;
  mark: string;
  now: number;
  newId(): string;
}

/** The row as the server now has it, if this device can tell. */
function acceptedRow(entry: Entry, layer: Layer, overlay: Overlay, result: Result, userId: string) {
  const version = entry.table === 'request_updates' ? 1 : result.version;
  const before = latestKnown(entry, layer);
  const isNew = 'id' in overlay.patch;
  if (!before) return isNew ? { ...overlay.patch, version } : {};
  if (before.version !== version - 1) return {};
  const patch = isNew ? { ...entry.payload, deleted: false } : overlay.patch;
  const row: AnyRow = applyPatch(entry.table, before, patch, { userId, at: overlay.at });
  return { ...row, version };
}

/** Lets a request's waiting updates build on the version that this device's own change made. */
async function advanceUpdates(sql: Sql, accepted: [Entry, Result][]) {
  const steps = new Map<string, number>();
  for (const [{ table, row_id, payload }, { status, version }] of accepted) {
    const request = table === 'service_requests' ? row_id : payload.request_id;
    const bumps = table !== 'request_updates' || payload.from_status !== payload.to_status;
    if (status === 'accepted' && bumps && table !== 'service_records' && request) {
      steps.set(`${request}@${version - 1}`, version);
    }
  }
  if (steps.size === 0) return;
  const waiting = await readEntries(sql, `"table" = 'request_updates'`);
  const advanced = waiting.flatMap((entry) => {
    const base_version = steps.get(`${entry.payload.request_id}@${entry.base_version}`);
    return base_version ? [{ ...entry, base_version }] : [];
  });
  await writeEntries(sql, advanced);
}

/** Takes in the results of a batch. An entry that no result names stays as it is. */
export async function settle(sql: Sql, batch: Entry[], results: Result[], context: Settlement) {
  const entries = await readEntries(sql, `position ${IN_LIST}`, [positionsOf(batch)]);
  const resultOf = new Map(results.map((result) => [result.op_id, result]));
  const layers = await loadLayers(
    sql,
    entries.flatMap((entry) => entry.touches),
  );
  const accepted: [Entry, Result][] = [];
  const journal: JournalRecord[] = [];
  const kept: Entry[] = [];

  for (const entry of entries) {
    const result = resultOf.get(entry.op_id);
    if (!result) continue;
    const overlays = entry.touches.flatMap((key): [RowKey, Overlay][] => {
      const overlay = layers.get(key)?.overlays.find((o) => o.position === entry.position);
      return overlay ? [[key, overlay]] : [];
    });

    if (result.status !== 'rejected') {
      accepted.push([entry, result]);
      journal.push({ entry, overlays: overlays.map(([key, overlay]) => [key, { ...overlay }]) });
      for (const [key, overlay] of overlays) {
        const layer = key === keyOf(entry) && layers.get(key);
        if (layer) overlay.patch = acceptedRow(entry, layer, overlay, result, context.userId);
        overlay.state = 'accepted';
      }
      continue;
    }

    const { reason, field, current, set_by } = result;
    const answered = { ...entry, ...UNSENT, rejection: { reason, field, current, set_by } };
    if (reason === 'conflict' && current && clashesOf(entry, current).length === 0) {
      kept.push({ ...answered, op_id: context.newId() });
      continue;
    }
    kept.push({ ...answered, state: 'rejected', error: result.message ?? reason ?? null });
    const hides = entry.op === 'delete' || HIDING_REASONS.includes(reason);
    for (const [, overlay] of overlays) overlay.state = hides ? 'hidden' : 'rejected';
  }

  await deleteEntries(
    sql,
    accepted.map(([entry]) => entry),
  );
  await writeEntries(sql, kept);
  await advanceUpdates(sql, accepted);
  await addToJournal(sql, journal, context.mark, context.now);
  await saveLayers(sql, layers.values());
}
