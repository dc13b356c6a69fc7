import {
  addToList,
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
import { IN_LIST } from '../../store/rows';
import type { Reader } from '../../store/store';
import { where, within, type Condition, type Page } from '../select';

type Registered = Person & { created_at: string };

interface Details {
  community: string;
  head_name: string;
  address: string;
  registered_by: string | null;
}
export type Candidate = Registered & Details;

const OWN = {
  households: `'name', head_name, 'household_id', null, 'id_number', null, 'birth_date', null`,
  members: `'name', name, 'household_id', household_id, 'id_number', id_number, 'birth_date', birth_date`,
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
async function readPeople(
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
  // One value crosses from SQLite far sooner than many rows.
  const [all] = await sql.all<{ people: string }>(
    `select json_group_array(json_object('id', id, 'community_id', community_id, 'phone', phone,
      'created_at', created_at, 'trail', trail, ${OWN[table]}) order by created_at, id) as people
    from ${table} where deleted = 0 and rowid in (
      select value from json_each(?) ${byNumber.map((part) => part.sql).join(' ')})`,
    [JSON.stringify(rowids), ...byNumber.flatMap(({ params }) => params)],
  );
  return JSON.parse(all?.people ?? '[]') as Registered[];
}

/** Gives a function that adds what a screen tells of each of these few. */
async function readDetails(sql: Reader, table: Mergeable, people: Person[]) {
  const rows = await sql.all<Details & { id: string }>(
    `select r.id, coalesce(h.head_name, '') as head_name, coalesce(h.address, '') as address,
      (select name from communities where id = r.community_id) as community,
      (select name from users where id = r.created_by) as registered_by
    from ${table} r left join households h on h.id = r.${table === 'members' ? 'household_id' : 'id'}
    where r.id ${IN_LIST}`,
    [JSON.stringify(people.map(({ id }) => id))],
  );
  const details = new Map(rows.map((row) => [row.id, row]));
  return <P extends Person>(person: P) => ({ ...person, ...(details.get(person.id) as Details) });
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
    addToList(namesakes, keys[index] ?? '', rowid);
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
  const matches = likelyMatches(person, people).slice(0, 3);
  return matches.map(await readDetails(sql, table, matches));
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
  const pairs = likelyPairs(people)
    .filter(({ first, second }) => [first.community_id, second.community_id].includes(communityId))
    .reverse()
    .slice(offset, offset + limit);
  const shown = pairs.flatMap(({ first, second }) => [first, second]);
  const detailed = await readDetails(sql, table, shown);
  return pairs.map(({ first, second, by }) => ({
    first: detailed(first),
    second: detailed(second),
    by,
  }));
}
