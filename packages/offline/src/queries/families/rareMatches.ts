import { ROWS_A_BLOCK, lastBlockedRowid, type FamilyTable } from '../../store/searchIndex';
import type { Reader } from '../../store/store';
import { matches, where, type Condition } from '../select';

/**
 * A query for `column` of each row that holds every typed word, deleted rows included. Null when
 * so many may match that walking a list in its own order fills a page sooner.
 */
export async function rareMatches(
  sql: Reader,
  table: FamilyTable,
  column: string,
  typed: string,
): Promise<Condition | null> {
  const inBlock = matches(typed, 'text', 'cast(? as blob)');
  // With this many blocks, reading them all costs about as much as the walk.
  const most = `(select 50 + coalesce(max(rowid), 0) / 100 from ${table})`;
  const [blocks] = await sql.all<{ ends: string; common: number }>(
    `select json_group_array(last_rowid) as ends, count(*) = ${most} as common from (
      select last_rowid from search_blocks
      where source = '${table}' and ${inBlock.sql} limit ${most})`,
    inBlock.params,
  );
  if (!blocks || blocks.common) return null;
  const inRow = matches(typed, 'x.search');
  return where(
    `select x.${column} from json_each(?) cross join ${table} x
      on x.rowid > value - ${ROWS_A_BLOCK} and x.rowid <= value where ${inRow.sql}
    union all
    select x.${column} from ${table} x where x.rowid > ${lastBlockedRowid(table)} and ${inRow.sql}`,
    blocks.ends,
    ...inRow.params,
    ...inRow.params,
  );
}
