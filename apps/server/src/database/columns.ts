import type { Columns } from '@ngo/domain';
import { SqliteAdapter, sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './schema';

/**
 * Selects rows as one array a column, all in one JSON value, which is several times quicker than a
 * driver's object for every row. Without rows, there is no value.
 */
export function selectColumns<Schema, From extends keyof Schema>(
  db: Database,
  rows: SelectQueryBuilder<Schema, From, object>,
  names: string[],
) {
  const [object, array] =
    db.getExecutor().adapter instanceof SqliteAdapter
      ? [sql`json_object`, sql`json_group_array`]
      : [sql`json_build_object`, sql`json_agg`];
  const entries = names.map((name) => sql`${sql.lit(name)}, ${array}(${sql.ref(name)})`);
  return rows
    .select(sql<string>`cast(${object}(${sql.join(entries)}) as text)`.as('columns'))
    .having(({ fn }) => fn.countAll(), '>', 0);
}

export const parseColumns = ([found]: { columns: string }[]) =>
  found && (JSON.parse(found.columns) as Columns);
