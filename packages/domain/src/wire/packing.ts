import { COLUMNS, LINKS } from '../entities/registry';
import { TABLES, type Table } from '../entities/tables';
import type { PullReply } from './sync';

export type Cell = string | number | null;
/** Rows as both databases store them, one array a column. */
export type Columns = Record<string, Cell[]>;
type Packed = Pick<PullReply, 'ids' | 'tables'>;

const isIdColumn = (table: Table, column: string) =>
  ['id', 'created_by', 'community_id', 'follows_id'].includes(column) ||
  LINKS[table].some(({ field }) => field === column);

/**
 * Packs rows, given in the order of `COLUMNS`, into one array a column. Random ids do not
 * compress, so each is sent once, in `ids`; a cell holds its distance from the cell above.
 */
export function packRows(rowsByTable: Partial<Record<Table, Cell[][]>>): Packed {
  const places = new Map<Cell, number>();
  const tables: Packed['tables'] = {};
  for (const table of TABLES) {
    const rows = rowsByTable[table];
    if (!rows?.length) continue;
    const columns: Columns = (tables[table] = {});
    COLUMNS[table].forEach((column, index) => {
      const cells = (columns[column] = rows.map((row) => row[index] ?? null));
      if (!isIdColumn(table, column)) return;
      let above = 0;
      cells.forEach((id, at) => {
        if (id === null) return;
        const place = places.get(id) ?? places.set(id, places.size).size - 1;
        cells[at] = place - above;
        above = place;
      });
    });
  }
  return { ids: [...places.keys()] as string[], tables };
}

export function unpackColumns({ ids, tables }: Packed, table: Table): Columns {
  const columns = { ...tables[table] };
  for (const [column, cells] of Object.entries(columns)) {
    if (!isIdColumn(table, column)) continue;
    let place = 0;
    columns[column] = cells.map((step) =>
      step === null ? null : (ids[(place += step as number)] ?? null),
    );
  }
  return columns;
}
