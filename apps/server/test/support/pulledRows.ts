import { COLUMNS, listCells, unpackTables } from '@ngo/domain';

/** The rows of a page as `[table, row]`, with null for a column that was withheld. */
export const pulledRows = (page) =>
  Object.entries(unpackTables(page)).flatMap(([table, columns]) =>
    listCells(columns.id).map((_, at) => [
      table,
      Object.fromEntries(COLUMNS[table].map((name) => [name, columns[name]?.at(at) ?? null])),
    ]),
  );
