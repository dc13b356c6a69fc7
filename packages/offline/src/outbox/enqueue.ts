import {
  LINKS,
  Refusal,
  authorize,
  planChange,
  type Actor,
  type ChangeContext,
  type RecordSource,
  type Values,
  type Write,
} from '@ngo/domain';
import type { Sql } from '../ports';
import { recordSource } from '../store/rows';
import { readSettings, writeSettings } from '../store/settings';
import { UNSENT, deleteEntries, readEntries, writeEntries, type Entry } from './entries';
import { loadLayers, saveLayers } from './layers';
import type { Layer } from './overlays';
import { keyOf, rowKey } from './rowKey';
import { titleOf } from './title';

/** What is needed to change records inside one transaction. */
export interface Desk extends ChangeContext {
  sql: Sql;
  newId(): string;
}

export type NewChange = Pick<
  Entry,
  'table' | 'row_id' | 'op' | 'payload' | 'base_version' | 'base'
> &
  Partial<Pick<Entry, 'changeId' | 'madeAt' | 'rejection'>>;

function linkedKeys({ table }: NewChange, values: Values | null) {
  return LINKS[table].flatMap((link) =>
    values?.[link.field] ? [rowKey(link.table, String(values[link.field]))] : [],
  );
}

export async function takePosition(sql: Sql): Promise<number> {
  const lastPosition = (await readSettings(sql)).lastPosition + 1;
  await writeSettings(sql, { lastPosition });
  return lastPosition;
}

/** Folds an edit into the row's last operation, if that is unsent and the order does not matter. */
async function fold(sql: Sql, edit: Entry, [own, ...others]: Write[], layer: Layer | undefined) {
  const overlay = layer?.overlays.at(-1);
  if (!own || !overlay || others.length > 0 || edit.op !== 'upsert' || !edit.base) return false;
  const [earlier] = await readEntries(sql, 'position = ?', [overlay.position]);
  if (earlier?.op !== 'upsert' || keyOf(earlier) !== keyOf(edit)) return false;
  if (earlier.sent || earlier.state !== 'pending') return false;
  // A changed link must not jump ahead of what was saved in between.
  if (edit.needs.length > 0 && earlier.position !== edit.position - 1) return false;

  Object.assign(overlay.patch, own.patch, edit.payload);
  await writeEntries(sql, [
    {
      ...earlier,
      payload: { ...earlier.payload, ...edit.payload },
      base: earlier.base && { ...edit.base, ...earlier.base },
      title: edit.title,
      needs: [...new Set([...earlier.needs, ...edit.needs])],
    },
  ]);
  return true;
}

/** The row that a change is to, if it is not a new one. */
export async function requireTarget(source: RecordSource, change: NewChange, actor: Actor) {
  const stored = await authorize(source, change, actor);
  if (change.base && !stored) {
    throw new Refusal('out_of_scope', 'This record is no longer on this device.');
  }
  return stored;
}

/** Checks a change by the server's rules, shows it, and queues it. Throws a `Refusal`. */
export async function enqueue(desk: Desk, change: NewChange) {
  const { sql } = desk;
  const source = recordSource(sql);
  const madeAt = change.madeAt ?? desk.at;
  const stored = await requireTarget(source, change, desk.actor);
  const writes = await planChange(source, change, stored, { ...desk, at: madeAt });

  const op_id = desk.newId();
  const touches = new Set([keyOf(change), ...writes.map(({ table, id }) => rowKey(table, id))]);
  // A request's updates go in order, notes too.
  if (change.table === 'request_updates') touches.add(linkedKeys(change, change.payload)[0]!);
  const entry: Entry = {
    changeId: op_id,
    rejection: null,
    ...change,
    ...UNSENT,
    position: await takePosition(sql),
    op_id,
    madeAt,
    title: await titleOf(source, change.table, { ...stored, ...change.payload }),
    touches: [...touches],
    needs: [...linkedKeys(change, change.payload), ...linkedKeys(change, change.base)],
  };

  const layers = await loadLayers(sql, entry.touches);
  const isResent = change.changeId !== undefined;
  if (isResent || !(await fold(sql, entry, writes, layers.get(keyOf(entry))))) {
    const patches = new Map(writes.map(({ table, id, patch }) => [rowKey(table, id), patch]));
    for (const [key, { overlays }] of layers) {
      const patch = { ...patches.get(key), ...(key === keyOf(entry) ? entry.payload : {}) };
      overlays.push({ position: entry.position, patch, at: madeAt, state: 'unsent' });
    }
    await writeEntries(sql, [entry]);
  }
  await saveLayers(sql, layers.values());
}

/** Takes changes out of the Outbox and off the screens. */
export async function dequeue(sql: Sql, entries: Entry[]) {
  const positions = new Set(entries.map((entry) => entry.position));
  const layers = await loadLayers(
    sql,
    entries.flatMap((entry) => entry.touches),
  );
  for (const layer of layers.values()) {
    layer.overlays = layer.overlays.filter((overlay) => !positions.has(overlay.position));
  }
  await saveLayers(sql, layers.values());
  await deleteEntries(sql, entries);
}
