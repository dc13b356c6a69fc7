import { chunks, type Cell } from '@ngo/domain';
import { reusable } from './reusable';
import type { Database, Schema } from './schema';

/** Few enough that the statement for every number of rows can be kept. */
const ROWS_A_STATEMENT = 50;

/**
 * Gives the function that inserts many rows, each as its cells in the order of `columns`. With a
 * `key`, each replaces the row that has it.
 */
export function bulkInsert(table: keyof Schema, columns: readonly string[], key?: string[]) {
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

  return async (db: Database, rows: Cell[][]) => {
    for (const chunk of chunks(rows, ROWS_A_STATEMENT)) {
      await insert(db, ([] as Cell[]).concat(...chunk));
    }
  };
}
