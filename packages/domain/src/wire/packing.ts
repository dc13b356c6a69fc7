import { LINKS } from '../entities/registry';
import { TABLES, type Table } from '../entities/tables';

export type Cell = string | number | null;
/** Rows as both databases store them, one array a column. */
export type Columns = Record<string, Cell[]>;
export type Tables<Column = Cell[]> = Partial<Record<Table, Record<string, Column>>>;

export type PackedColumn =
  | Cell[]
  /** A few values that repeat, as choices and authors do. */
  | { values: Cell[]; picks: number[] }
  /** Ids, each as the distance in `ids` from the one above it. */
  | { steps: (number | null)[] };

export interface Packed {
  /** Random ids do not compress, so each is sent once, as 32 hexadecimal digits. */
  ids: string;
  tables: Tables<PackedColumn>;
}

const FEW_VALUES = 400;
const ID_LENGTH = 36;

const placeIn = <T>(places: Map<T, number>, value: T) =>
  places.get(value) ?? places.set(value, places.size).size - 1;

function toPicks(cells: Cell[]) {
  const most = Math.min(FEW_VALUES, cells.length / 4);
  const values = new Map<Cell, number>();
  const picks: number[] = [];
  for (const cell of cells) {
    picks.push(placeIn(values, cell));
    if (values.size > most) return undefined;
  }
  return { values: [...values.keys()], picks };
}

function toSteps(cells: Cell[], ids: Map<Cell, number>) {
  let above = 0;
  const steps = cells.map((id) => {
    if (id === null) return null;
    const step = placeIn(ids, id) - above;
    above += step;
    return step;
  });
  return { steps };
}

const holdsIds = (table: Table, name: string) =>
  name === 'id' || name === 'follows_id' || LINKS[table].some(({ field }) => field === name);

function mapColumns<From, To>(
  tables: Tables<From>,
  convert: (column: From, table: Table, name: string) => To,
) {
  const converted: Tables<To> = {};
  for (const table of TABLES) {
    for (const [name, column] of Object.entries(tables[table] ?? {})) {
      (converted[table] ??= {})[name] = convert(column, table, name);
    }
  }
  return converted;
}

export function packTables(rows: Tables): Packed {
  const ids = new Map<Cell, number>();
  const tables = mapColumns(
    rows,
    (cells, table, name) => toPicks(cells) ?? (holdsIds(table, name) ? toSteps(cells, ids) : cells),
  );
  return { ids: [...ids.keys()].join('').replaceAll('-', ''), tables };
}

export function unpackTables(packed: Packed): Tables {
  const ids = packed.ids.replace(/(.{8})(.{4})(.{4})(.{4})(.{12})/g, '$1-$2-$3-$4-$5');
  const idAt = (place: number) => ids.slice(place * ID_LENGTH, (place + 1) * ID_LENGTH);
  return mapColumns(packed.tables, (column) => {
    if (Array.isArray(column)) return column;
    if ('picks' in column) return column.picks.map((pick) => column.values[pick] ?? null);
    let place = 0;
    return column.steps.map((step) => (step === null ? null : idAt((place += step))));
  });
}
