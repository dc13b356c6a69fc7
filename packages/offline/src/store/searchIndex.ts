import type { Sql } from '../ports';

// A browser's SQLite has no full-text index, so search has two tables of its own. Both rest on one
// fact: a new or changed row is inserted with a rowid above all others. What lies above the rowids
// that they cover is searched directly, so they make search quicker and never change its result.

const REQUEST_LINKS = { households: 'household_id', members: 'member_id' } as const;
export type FamilyTable = keyof typeof REQUEST_LINKS;
const FAMILY_TABLES = Object.keys(REQUEST_LINKS) as FamilyTable[];

/**
 * `search_blocks` holds the search text of each run of rowids as one value, which is far quicker
 * to look through than its rows. A block only says where to look, so stale text does no harm.
 */
export const ROWS_A_BLOCK = 16;

export const lastBlockedRowid = (table: FamilyTable) =>
  `(select coalesce(max(last_rowid), 0) from search_blocks where source = '${table}')`;

const addBlocks = (table: FamilyTable) => `with recursive ends (last_rowid) as (
    select ${lastBlockedRowid(table)}
    union all
    select last_rowid + ${ROWS_A_BLOCK} from ends
    where last_rowid + ${ROWS_A_BLOCK} <= (select max(rowid) from ${table}))
  insert into search_blocks
  select '${table}', last_rowid, (
    select cast(coalesce(group_concat(search, ''), '') as blob) from ${table}
    where rowid > last_rowid - ${ROWS_A_BLOCK} and rowid <= last_rowid)
  from ends limit -1 offset 1`;

const LAST_REQUEST = '(select coalesce(max(request_rowid), 0) from request_texts)';

/** The requests that `request_texts` lacks, or whose household or member may have changed. */
export const STALE_REQUESTS = [
  `select rowid from service_requests
  where rowid > ${LAST_REQUEST}`,
  ...FAMILY_TABLES.map(
    (table) => `select q.rowid from ${table} x
    cross join service_requests q on q.${REQUEST_LINKS[table]} = x.id
    where x.rowid > ${lastBlockedRowid(table)} and ${LAST_REQUEST} > 0`,
  ),
].join(' union all ');

/** The rows that `request_texts` should hold for them: each with its household's and member's text. */
export const FRESH_REQUEST_TEXTS = `select q.rowid as request_rowid, q.service_type_id, q.search
    || coalesce((select search from households where id = q.household_id), '')
    || coalesce((select search from members where id = q.member_id), '') as text
  from service_requests q where q.rowid in (${STALE_REQUESTS})`;

/** Takes in the rows that have come since the last time. */
export const extendSearchIndex = (sql: Sql) =>
  sql.exec(
    [
      `insert or replace into request_texts ${FRESH_REQUEST_TEXTS}`,
      ...FAMILY_TABLES.map(addBlocks),
    ].join(';'),
  );

/** For when rows leave this device, since the index may still hold their earlier text. */
export const clearSearchIndex = (sql: Sql) =>
  sql.exec('delete from search_blocks; delete from request_texts');
