import { TABLES, type AnyRow, type Table } from '@ngo/domain';
import type { Sql } from '../ports';
import { IN_LIST, dropRows, putObjects, putRows, rowsWhere } from '../store/rows';
import { actorOf, readSettings } from '../store/settings';
import type { Reader } from '../store/store';
import { shownRow, syncMarkOf, type Layer, type Overlay } from './overlays';
import { rowKey, splitKey, type RowKey } from './rowKey';

const ECHOES = 'select key from layers where awaits_echo = 1';

const layerKey = ({ table, id }: Layer) => rowKey(table, id);

function byTable(layers: Layer[]): [Table, Layer[]][] {
  return TABLES.map((table): [Table, Layer[]] => [
    table,
    layers.filter((layer) => layer.table === table),
  ]).filter(([, group]) => group.length > 0);
}

async function storedLayers(
  sql: Reader,
  condition: string,
  params: string[] = [],
): Promise<Layer[]> {
  const rows = await sql.all<{ key: RowKey; server: string; overlays: string }>(
    `select key, server, overlays from layers where ${condition}`,
    params,
  );
  return rows.map(({ key, server, overlays }) => {
    const [table, id] = splitKey(key);
    return {
      table,
      id,
      server: JSON.parse(server) as AnyRow | null,
      overlays: JSON.parse(overlays) as Overlay[],
    };
  });
}

/** Takes each layer's server row from its table, which must have no overlay on it. */
async function readServerRows(sql: Reader, layers: Layer[]) {
  for (const [table, group] of byTable(layers)) {
    const ids = JSON.stringify(group.map((layer) => layer.id));
    const rows: AnyRow[] = await rowsWhere(sql, table, `id ${IN_LIST}`, [ids]);
    const byId = new Map(rows.map((row) => [row.id, row]));
    for (const layer of group) layer.server = byId.get(layer.id) ?? null;
  }
}

async function fillTables(sql: Sql, layers: Layer[], rowOf: (layer: Layer) => AnyRow | null) {
  for (const [table, group] of byTable(layers)) {
    const rows = group.map(rowOf);
    const absent = group.filter((_, index) => !rows[index]).map((layer) => layer.id);
    await dropRows(sql, table, absent);
    await putRows(
      sql,
      table,
      rows.filter((row) => row !== null),
    );
  }
}

/** Stores layers, and puts the rows they show into their tables. */
export async function saveLayers(sql: Sql, layers: Iterable<Layer>) {
  const all = [...layers];
  if (all.length === 0) return;
  for (const { overlays } of all) overlays.sort((a, b) => a.position - b.position);
  const actor = actorOf((await readSettings(sql)).scope);
  await fillTables(sql, all, (layer) => shownRow(layer, actor));

  const bare = all.filter((layer) => layer.overlays.length === 0).map(layerKey);
  if (bare.length > 0) {
    await sql.run(`delete from layers where key ${IN_LIST}`, [JSON.stringify(bare)]);
  }
  const rows = all
    .filter((layer) => layer.overlays.length > 0)
    .map((layer) => ({
      key: layerKey(layer),
      server: JSON.stringify(layer.server),
      overlays: JSON.stringify(layer.overlays),
      sync_mark: syncMarkOf(layer),
      awaits_echo: Number(layer.overlays.some(({ state }) => state === 'accepted')),
    }));
  await putObjects(sql, 'layers', rows);
}

/** A layer for each key, new and bare where a row has no local change. */
export async function loadLayers(sql: Reader, keys: RowKey[]): Promise<Map<RowKey, Layer>> {
  const stored = await storedLayers(sql, `key ${IN_LIST}`, [JSON.stringify(keys)]);
  const layers = new Map(stored.map((layer) => [layerKey(layer), layer]));
  const bare = [...new Set(keys)]
    .filter((key) => !layers.has(key))
    .map(splitKey)
    .map(([table, id]): Layer => ({ table, id, server: null, overlays: [] }));
  await readServerRows(sql, bare);
  for (const layer of bare) layers.set(layerKey(layer), layer);
  return layers;
}

async function hasLayers(sql: Reader, condition = 'true') {
  return (await sql.all(`select 1 from layers where ${condition} limit 1`)).length > 0;
}

export const hasAcceptedOverlays = (sql: Reader) => hasLayers(sql, 'awaits_echo = 1');

/**
 * Lifts local changes off the tables while `work` updates the server's rows beneath them.
 * `touched` lists the rows that it writes or drops. Without it, that may be any.
 */
export async function beneathOverlays(
  sql: Sql,
  work: () => Promise<void>,
  { dropAccepted, touched }: { dropAccepted: boolean; touched?: () => RowKey[] },
) {
  if (!(await hasLayers(sql))) return work();
  const lifted = `key in (select value from json_each(?) ${dropAccepted ? `union ${ECHOES}` : ''})`;
  const layers = await (touched
    ? storedLayers(sql, lifted, [JSON.stringify(touched())])
    : storedLayers(sql, 'true'));
  await fillTables(sql, layers, (layer) => layer.server);
  await work();
  await readServerRows(sql, layers);
  for (const layer of layers) {
    layer.overlays = layer.overlays.filter(({ state }) => !dropAccepted || state !== 'accepted');
  }
  await saveLayers(sql, layers);
}
