import { toTimestamp } from '../calendar';
import { LINKS } from '../entities/registry';
import { TABLES, type Table } from '../entities/tables';

export type Cell = string | number | null;
/** Rows as both databases store them, one array a column. */
export type Columns = Record<string, Cell[]>;
export type Tables<Column = Cell[]> = Partial<Record<Table, Record<string, Column>>>;

/** A column that makes each cell when asked. An array is one too. */
export interface Cells {
  length: number;
  at(row: number): Cell | undefined;
}

export const listCells = (cells: Cells) =>
  Array.from({ length: cells.length }, (_, row) => cells.at(row));

/** Each number is the distance from the one above it. */
type Steps = (number | null)[];

export type PackedColumn =
  | Cell[]
  /** A few values that repeat, as choices and authors do, with a character for each row. */
  | { values: Cell[]; picks: string }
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
const FIRST_PICK = '0'.charCodeAt(0);
const ID_DIGITS = 32;

const placeIn = <T>(places: Map<T, number>, value: T) =>
  places.get(value) ?? places.set(value, places.size).size - 1;

function toPicks(cells: Cell[]) {
  const most = Math.min(FEW_VALUES, cells.length / 4);
  const values = new Map<Cell, number>();
  let picks = '';
  for (const cell of cells) {
    picks += String.fromCharCode(FIRST_PICK + placeIn(values, cell));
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

/** Quick when rows are asked for in their order. */
function fromSteps(steps: Steps, toText: (number: number) => string): Cells {
  let [summed, sum, lastSum, lastText] = [0, 0, NaN, ''];
  const at = (row: number) => {
    if (steps[row] === null) return null;
    while (summed <= row) sum += steps[summed++] ?? 0;
    while (summed > row + 1) sum -= steps[--summed] ?? 0;
    return sum === lastSum ? lastText : (lastText = toText((lastSum = sum)));
  };
  return { length: steps.length, at };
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

function idAt(ids: string, place: number) {
  const part = (from: number, to: number) =>
    ids.slice(place * ID_DIGITS + from, place * ID_DIGITS + to);
  return [part(0, 8), part(8, 12), part(12, 16), part(16, 20), part(20, 32)].join('-');
}

/** Unpacked whole, a page would take several times the memory. */
export function unpackTables({ ids, tables }: Packed): Tables<Cells> {
  return mapColumns(tables, (column): Cells => {
    if (Array.isArray(column)) return column;
    if ('places' in column) return fromSteps(column.places, (place) => idAt(ids, place));
    if ('moments' in column) return fromSteps(column.moments, toTimestamp);
    const { values, picks } = column;
    return { length: picks.length, at: (row) => values[picks.charCodeAt(row) - FIRST_PICK] };
  });
}
