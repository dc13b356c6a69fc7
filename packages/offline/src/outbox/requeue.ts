import { Refusal, checkLinks } from '@ngo/domain';
import type { Sql } from '../ports';
import { recordSource } from '../store/rows';
import { dequeue, enqueue, requireTarget, takePosition } from './enqueue';
import type { Desk, NewChange } from './enqueue';
import { deleteEntries, entriesAfter, writeEntries, type Entry } from './entries';
import { loadLayers, saveLayers } from './layers';
import { successorsOf } from './order';
import { redirect } from './redirect';
import { UNKNOWN_VERSION } from './versions';

async function enqueueAgain(desk: Desk, entry: Entry, revision: Partial<NewChange> = {}) {
  const { table, row_id, op, payload, base, base_version, changeId, madeAt } = entry;
  const change = { table, row_id, op, payload, base, base_version, changeId, madeAt };
  const redirected = await redirect(recordSource(desk.sql), { ...change, ...revision });
  const movedOn = base && redirected.row_id !== row_id;
  // The versions of a merged duplicate say nothing about the record that it was merged into.
  const afresh = movedOn && { base_version: UNKNOWN_VERSION, rejection: null };
  await enqueue(desk, { ...redirected, ...afresh });
}

async function enqueueOrReject(desk: Desk, entry: Entry) {
  try {
    await enqueueAgain(desk, entry);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const rejection = { reason: error.reason, field: error.field };
    const position = await takePosition(desk.sql);
    const refused = { state: 'rejected', error: error.message, rejection, position } as const;
    await writeEntries(desk.sql, [{ ...entry, ...refused }]);
  }
}

/** An operation that the server may have keeps its id and content. Only its place changes. */
async function moveToBack(sql: Sql, entry: Entry) {
  const position = await takePosition(sql);
  const layers = [...(await loadLayers(sql, entry.touches)).values()];
  for (const overlay of layers.flatMap((layer) => layer.overlays)) {
    if (overlay.position === entry.position) overlay.position = position;
  }
  await saveLayers(sql, layers);
  await deleteEntries(sql, [entry]);
  await writeEntries(sql, [{ ...entry, position }]);
}

/**
 * Queues rejected changes anew, behind whatever they may now need, and their successors behind
 * them. With a `revision` a person awaits the first one's fate, so its `Refusal` is thrown.
 */
export async function requeue(desk: Desk, roots: Entry[], revision?: Partial<NewChange>) {
  const [first] = roots;
  if (!first) return;
  const successors = successorsOf(await entriesAfter(desk.sql, first), roots);
  const moving = [...roots, ...successors.filter(({ state }) => state !== 'sending')];
  moving.sort((a, b) => a.position - b.position);
  await dequeue(
    desk.sql,
    moving.filter(({ sent }) => !sent),
  );
  for (const entry of moving) {
    if (revision && entry === first) await enqueueAgain(desk, entry, revision);
    else if (entry.sent) await moveToBack(desk.sql, entry);
    else await enqueueOrReject(desk, entry);
  }
}

/** Whether its record and all that it links to are here, and the user's to change. */
export async function hasItsRecords({ sql, actor }: Desk, entry: Entry): Promise<boolean> {
  const source = recordSource(sql);
  const change = await redirect(source, entry);
  try {
    const stored = await requireTarget(source, change, actor);
    await checkLinks(source, change.table, { ...stored, ...change.payload }, change.payload);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
