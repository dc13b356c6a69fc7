import {
  idNumberKey,
  keysLike,
  keysWithASlip,
  likelyMatches,
  likelyPairs,
  nameKey,
  nameKeys,
  phoneKey,
  type Mergeable,
  type Person,
} from '@ngo/domain';
import type { Reader } from '../store/store';
import { where, within, type Condition, type Page } from './select';

export interface Candidate extends Person {
  community: string;
  head_name: string;
  address: string;
  created_at: string;
  registered_by: string | null;
}

const OWN = {
  households: {
    columns: 'r.head_name as name, null as household_id, null as id_number, null as birth_date',
    household: 'r.id',
  },
  members: {
    columns: 'r.name, r.household_id, r.id_number, r.birth_date',
    household: 'r.household_id',
  },
};

/** Spelt exactly as in the indexes, which SQLite would otherwise not use. */
const NUMBER_KEYS = {
  phone: (row: string) => `substr(${row}.phone, -9)`,
  id_number: (row: string) => `upper(
    replace(replace(replace(replace(${row}.id_number, ' ', ''), '-', ''), '/', ''), '.', ''))`,
};
type NumberField = keyof typeof NUMBER_KEYS;
const NUMBERS: Record<Mergeable, NumberField[]> = {
  households: ['phone'],
  members: ['phone', 'id_number'],
};

const hasNumber = (field: NumberField, row: string) =>
  `${row}.${field} is not null and ${NUMBER_KEYS[field](row)}`;

/** Those with the given rowids, or with a number among what `keysOf` selects. The oldest first. */
function readPeople(
  sql: Reader,
  table: Mergeable,
  rowids: number[],
  keysOf: (field: NumberField) => Condition,
) {
  const byNumber = NUMBERS[table].map((field) =>
    within(
      `union all select rowid from ${table} n where ${hasNumber(field, 'n')} in (`,
      keysOf(field),
    ),
  );
  return sql.all<Candidate>(
    `select r.id, r.community_id, r.phone, r.created_at, r.trail, ${OWN[table].columns},
      h.head_name, h.address,
      (select name from communities where id = r.community_id) as community,
      (select name from users where id = r.created_by) as registered_by
    from ${table} r cross join households h on h.id = ${OWN[table].household}
    where r.deleted = 0 and r.rowid in (
      select value from json_each(?) ${byNumber.map((part) => part.sql).join(' ')})
    order by r.created_at, r.id`,
    [JSON.stringify(rowids), ...byNumber.flatMap(({ params }) => params)],
  );
}

/** A community's rowids by `nameKey`. The names come from an index, and as one value. */
async function readNamesakes(sql: Reader, table: Mergeable, communityId: string) {
  const [all] = await sql.all<{ rowids: string; names: string | null }>(
    `select json_group_array(rowid) as rowids,
      group_concat(substr(search, 1, instr(search, '\n')), '') as names
    from ${table} where community_id = ? and deleted = 0`,
    [communityId],
  );
  const keys = nameKeys(all?.names ?? '');
  const namesakes = new Map<string, number[]>();
  (JSON.parse(all?.rowids ?? '[]') as number[]).forEach((rowid, index) => {
    const key = keys[index] ?? '';
    namesakes.set(key, [...(namesakes.get(key) ?? []), rowid]);
  });
  return namesakes;
}

/** The few records that someone being registered may already be. */
export async function findLikelyMatches(sql: Reader, table: Mergeable, person: Person) {
  const { name, phone, id_number, community_id } = person;
  const locals = name ? await readNamesakes(sql, table, community_id) : null;
  const keys = { phone: phone && phoneKey(phone), id_number: id_number && idNumberKey(id_number) };
  const alike = keysLike(nameKey(name), locals?.keys() ?? []);
  const namesakes = alike.flatMap((key) => locals?.get(key) ?? []);
  const people = await readPeople(sql, table, namesakes, (field) => where('?', keys[field]));
  return likelyMatches(person, people).slice(0, 3);
}

/** Pairs with at least one side in the community. The older record comes first in each. */
export async function listLikelyPairs(
  sql: Reader,
  { offset, limit }: Page,
  table: Mergeable,
  communityId: string,
) {
  const byName = await readNamesakes(sql, table, communityId);
  const slipped = keysWithASlip(byName.keys());
  const namesakes = [...byName].flatMap(([key, rowids]) =>
    rowids.length > 1 || slipped.has(key) ? rowids : [],
  );
  const people = await readPeople(sql, table, namesakes, (field) =>
    where(
      `select ${NUMBER_KEYS[field]('local')} from ${table} local
      where local.community_id = ? and local.deleted = 0 and local.${field} is not null
        and exists (select 1 from ${table} other where other.rowid != local.rowid
          and ${hasNumber(field, 'other')} = ${NUMBER_KEYS[field]('local')})`,
      communityId,
    ),
  );
  return likelyPairs(people)
    .filter(({ first, second }) => [first.community_id, second.community_id].includes(communityId))
    .reverse()
    .slice(offset, offset + limit);
}
