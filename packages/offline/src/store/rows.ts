import {
  COLUMNS,
  fromStored,
  toStored,
  type AnyRow,
  type Cell,
  type Cells,
  type RecordSource,
  type Row,
  type Table,
} from '@ngo/domain';
import type { Sql } from '../ports';
import { searchColumn } from './searchText';
import type { Reader } from './store';

const ROWS_A_STATEMENT = 100;

/** SQL for "is one of", with the list given as one JSON parameter. */
export const IN_LIST = 'in (select value from json_each(?))';

function isFilled(cells: Cells) {
  for (let row = 0; row < cells.length; row++) if (cells.at(row) !== null) return true;
  return false;
}

/** Inserts or replaces many rows in few calls, because on a phone the calls are the cost. */
async function putColumns(sql: Sql, table: string, columns: Record<string, Cells>) {
  const filled = Object.entries(columns).filter(([, cells]) => isFilled(cells));
  const names = filled.map(([name]) => name);
  const cells = filled.map(([, column]) => column);
  const count = cells[0]?.length ?? 0;
  const size = Math.min(count, ROWS_A_STATEMENT);
  const slots = Array(size).fill(`(${names.map(() => '?').join()})`);
  const statement = `insert or replace into "${table}" ("${names.join('","')}") values ${slots.join()}`;
  for (let done = 0; done < count; done += size) {
    // The last call repeats a few rows, so that one prepared statement serves them all.
    const start = Math.min(done, count - size);
    const params = new Array<Cell>(size * cells.length);
    for (let row = start, at = 0; row < start + size; row++) {
      for (const column of cells) params[at++] = column.at(row) ?? null;
    }
    await sql.run(statement, params);
  }
}

const toColumns = <T>(names: string[], rows: T[], cell: (row: T, name: string) => Cell) =>
  Object.fromEntries(names.map((name) => [name, rows.map((row) => cell(row, name))]));

export const putObjects = (sql: Sql, table: string, rows: Record<string, Cell>[]) =>
  putColumns(
    sql,
    table,
    toColumns(Object.keys(rows[0] ?? {}), rows, (row, name) => row[name] ?? null),
  );

/** Stores synced rows. Columns that a newer server added are left out. */
export function putSynced(sql: Sql, table: Table, columns: Record<string, Cells>) {
  const known = Object.fromEntries(COLUMNS[table].map((name) => [name, columns[name] ?? []]));
  const search = searchColumn(table, known);
  return putColumns(sql, table, search ? { ...known, search } : known);
}

export const putRows = (sql: Sql, table: Table, rows: AnyRow[]) =>
  putSynced(
    sql,
    table,
    toColumns(COLUMNS[table], rows, (row, name) => toStored(row[name])),
  );

export async function dropRows(sql: Sql, table: Table, ids: string[]) {
  if (ids.length === 0) return;
  await sql.run(`delete from "${table}" where id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export async function rowsWhere<T extends Table>(
  sql: Reader,
  table: T,
  condition: string,
  params: Cell[],
): Promise<Row<T>[]> {
  const rows = await sql.all<object>(`select * from "${table}" where ${condition}`, params);
  return rows.map((row) => fromStored(table, row));
}

/** The rows that this device shows, for the rules to read. */
export const recordSource = (sql: Reader): RecordSource => ({
  get: async (table, id) => (await rowsWhere(sql, table, 'id = ?', [id]))[0],
  linkedTo: (table, field, id) => rowsWhere(sql, table, `"${field}" = ?`, [id]),
});
