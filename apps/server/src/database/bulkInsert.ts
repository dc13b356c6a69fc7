import { chunks, type Cell } from '@ngo/domain';
import { reusable } from './reusable';
import type { Database, Schema } from './schema';

/** Few enough that the statement for every number of rows can be kept. */
const ROWS_A_STATEMENT = 50;

/** Gives the function that inserts many rows. With a `key`, each replaces the row that has it. */
export function bulkInsert<Column extends string>(
  table: keyof Schema,
  columns: Column[],
  key?: Column[],
) {
  const toRow = (cells: Cell[]) => Object.fromEntries(columns.map((name, at) => [name, cells[at]]));
  const insert = reusable((db, cells: Cell[]) => {
    const query = db
      .withTables<Record<string, Record<string, Cell>>>()
      .insertInto(table as string)
      .values([...chunks(cells, columns.length)].map(toRow));
    if (!key) return query;
    const replaced = columns.filter((name) => !key.includes(name));
    return query.onConflict((conflict) =>
      conflict
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(replaced.map((name) => [name, ref(`excluded.${name}`)])),
        ),
    );
  }, ROWS_A_STATEMENT * columns.length);

  return async (db: Database, rows: Record<Column, Cell>[]) => {
    for (const chunk of chunks(rows, ROWS_A_STATEMENT)) {
      const cells: Cell[] = [];
      for (const row of chunk) for (const name of columns) cells.push(row[name]);
      await insert(db, cells);
    }
  };
}
