import type { Sql } from '../ports';

/**
 * A browser's SQLite has no full-text index. In its place, the search text of each run of rowids is
 * kept as one block, which is far quicker to look through than its rows.
 *
 * A block only says where to look, so text that has gone stale in it does no harm. A new or changed
 * row is inserted with a rowid beyond every block, and such rows are always looked at.
 */
export const BLOCKED_TABLES = ['households', 'members', 'service_requests'] as const;
export type BlockedTable = (typeof BLOCKED_TABLES)[number];

export const ROWS_A_BLOCK = 16;

export const lastBlockedRowid = (table: BlockedTable) =>
  `(select coalesce(max(last_rowid), 0) from search_blocks where source = '${table}')`;

/** Makes blocks of the rows that have come since the last time. */
export function addSearchBlocks(sql: Sql) {
  const statements = BLOCKED_TABLES.map(
    (table) => `with recursive ends (last_rowid) as (
        select ${lastBlockedRowid(table)}
        union all
        select last_rowid + ${ROWS_A_BLOCK} from ends
        where last_rowid + ${ROWS_A_BLOCK} <= (select max(rowid) from ${table}))
      insert into search_blocks
      select '${table}', last_rowid, (
        select cast(coalesce(group_concat(search, ''), '') as blob) from ${table}
        where rowid > last_rowid - ${ROWS_A_BLOCK} and rowid <= last_rowid)
      from ends limit -1 offset 1`,
  );
  return sql.exec(statements.join(';'));
}

/** For when rows leave this device, since a block may still hold their earlier text. */
export const dropSearchBlocks = (sql: Sql) => sql.run('delete from search_blocks');
