import { cleanLine, foldText, fromStored, type Cell, type Row, type Table } from '@ngo/domain';
import type { SyncMark } from '../outbox/overlays';
import { withoutSeparators } from '../store/searchText';
import type { Reader } from '../store/store';

/** A row as a screen gets it, with whether it has a change that the server has not taken. */
export type Shown<T extends Table> = Row<T> & { sync_mark: SyncMark };

export interface Page {
  offset: number;
  limit: number;
}

export interface Condition {
  sql: string;
  params: Cell[];
}

export const where = (sql: string, ...params: Cell[]): Condition => ({ sql, params });

type MaybeCondition = Condition | false | '' | null | undefined;

function joined(word: 'and' | 'or', conditions: MaybeCondition[]): Condition {
  const given = conditions.filter((condition) => !!condition);
  return {
    sql: given.map(({ sql }) => `(${sql})`).join(` ${word} `) || String(word === 'and'),
    params: given.flatMap(({ params }) => params),
  };
}

/** Joins conditions with `and`, leaving out the falsy ones. */
export const allOf = (...conditions: MaybeCondition[]) => joined('and', conditions);
export const anyOf = (...conditions: MaybeCondition[]) => joined('or', conditions);

/** Puts a condition or a query inside further SQL. */
export const within = (before: string, { sql, params }: Condition, after = ')') =>
  where(before + sql + after, ...params);

/** The words of a search, folded. A typed number is one word, whatever spaces it has. */
export function searchTerms(typed: string): string[] {
  const text = foldText(cleanLine(typed));
  return (/^[\d\s().\-/+]+$/.test(text) ? [text] : text.split(' ')).filter(Boolean).slice(0, 8);
}

/** Every typed word is somewhere in a `search` column, or in an expression over several. */
export function matches(typed: string, column = 'r.search', slot = '?'): Condition {
  const holds = `instr(${column}, ${slot})`;
  return allOf(
    ...searchTerms(typed).map((term) => {
      const bare = /\d/.test(term) ? withoutSeparators(term) : term;
      return term.includes(bare) ? where(holds, bare) : where(`${holds} or ${holds}`, term, bare);
    }),
  );
}

/** A table's search text starts with its name. */
export const BY_NAME = 'r.search, r.id';
export const COMMUNITY_NAME = 'select name from communities where id = r.community_id';

export interface Selection<Extra> {
  /** SQL for each further column. The table itself is `r`. */
  extra?: Record<keyof Extra, string>;
  join?: string;
  where?: Condition;
  orderBy?: string;
  page?: Page;
  withDeleted?: boolean;
}

export async function selectRows<T extends Table, Extra extends object = object>(
  sql: Reader,
  table: T,
  { extra, join = '', orderBy, page, withDeleted, ...selection }: Selection<Extra> = {},
): Promise<(Shown<T> & Extra)[]> {
  const extras = Object.entries<string>({
    sync_mark: `select sync_mark from layers where key = '${table}/' || r.id`,
    ...extra,
  });
  const condition = allOf(!withDeleted && where('r.deleted = 0'), selection.where);
  const rows = await sql.all<Record<string, Cell>>(
    `select r.*, ${extras.map(([name, value]) => `(${value}) as "${name}"`).join()}
    from "${table}" r ${join} where ${condition.sql}
    ${orderBy ? `order by ${orderBy}` : ''} ${page ? 'limit ? offset ?' : ''}`,
    [...condition.params, ...(page ? [page.limit, page.offset] : [])],
  );
  return rows.map((row) => {
    const further = Object.fromEntries(extras.map(([name]) => [name, row[name]]));
    return { ...fromStored(table, row), ...further } as Shown<T> & Extra;
  });
}

/** Null when the row is deleted, or not on this device. */
export async function findRow<T extends Table>(sql: Reader, table: T, id: string) {
  const [row] = await selectRows(sql, table, { where: where('r.id = ?', id) });
  return row ?? null;
}

export async function countRows(sql: Reader, table: Table, condition?: Condition) {
  const { sql: text, params } = allOf(where('r.deleted = 0'), condition);
  const [row] = await sql.all<{ count: number }>(
    `select count(*) as count from "${table}" r where ${text}`,
    params,
  );
  return row?.count ?? 0;
}
