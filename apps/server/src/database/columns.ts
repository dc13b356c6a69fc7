import type { Columns } from '@ngo/domain';
import { SqliteAdapter, sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './schema';

/**
 * Selects rows as one array a column. The database builds each array as JSON, which is several
 * times quicker than a driver's object for every row. Without rows, there are no columns.
 */
export function selectColumns<Schema, From extends keyof Schema>(
  db: Database,
  rows: SelectQueryBuilder<Schema, From, object>,
  names: string[],
) {
  const gather =
    db.getExecutor().adapter instanceof SqliteAdapter ? 'json_group_array' : 'json_agg';
  const arrays = names.map((name) =>
    sql<string>`cast(${sql.raw(gather)}(${sql.ref(name)}) as text)`.as(name),
  );
  return rows.select(arrays).having(({ fn }) => fn.countAll(), '>', 0);
}

export function parseColumns([found]: object[]): Columns | undefined {
  if (!found) return undefined;
  const parsed = Object.entries(found).map(([name, json]) => [name, JSON.parse(json as string)]);
  return Object.fromEntries(parsed) as Columns;
}
