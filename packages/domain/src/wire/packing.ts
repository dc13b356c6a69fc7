import { toTimestamp } from '../calendar';
import { LINKS } from '../entities/registry';
import { TABLES, type Table } from '../entities/tables';

export type Cell = string | number | null;
/** Rows as both databases store them, one array a column. */
export type Columns = Record<string, Cell[]>;
export type Tables<Column = Cell[]> = Partial<Record<Table, Record<string, Column>>>;

/** Each number is the distance from the one above it. */
type Steps = (number | null)[];

export type PackedColumn =
  | Cell[]
  /** A few values that repeat, as choices and authors do. */
  | { values: Cell[]; picks: number[] }
  /** Ids, as their places in `ids`. */
  | { places: Steps }
  /** Times, as milliseconds. */
  | { moments: Steps };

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

function toSteps(cells: Cell[], toNumber: (text: string) => number): Steps {
  let above = 0;
  return cells.map((cell) => {
    if (cell === null) return null;
    const step = toNumber(cell as string) - above;
    above += step;
    return step;
  });
}

function fromSteps(steps: Steps, toText: (number: number) => string): Cell[] {
  let sum = 0;
  let above: string | undefined;
  return steps.map((step) => {
    if (step === null) return null;
    if (step !== 0 || above === undefined) above = toText((sum += step));
    return above;
  });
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
  const ids = new Map<string, number>();
  const tables = mapColumns(rows, (cells, table, name): PackedColumn => {
    const picks = toPicks(cells);
    if (picks) return picks;
    if (holdsIds(table, name)) return { places: toSteps(cells, (id) => placeIn(ids, id)) };
    return name.endsWith('_at') ? { moments: toSteps(cells, Date.parse) } : cells;
  });
  return { ids: [...ids.keys()].join('').replaceAll('-', ''), tables };
}

export function unpackTables(packed: Packed): Tables {
  const ids = packed.ids.replace(/(.{8})(.{4})(.{4})(.{4})(.{12})/g, '$1-$2-$3-$4-$5');
  const idAt = (place: number) => ids.slice(place * ID_LENGTH, (place + 1) * ID_LENGTH);
  return mapColumns(packed.tables, (column) => {
    if (Array.isArray(column)) return column;
    if ('picks' in column) return column.picks.map((pick) => column.values[pick] ?? null);
    if ('places' in column) return fromSteps(column.places, idAt);
    return fromSteps(column.moments, toTimestamp);
  });
}
