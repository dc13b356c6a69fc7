import {
  idNumberKey,
  likelyMatches,
  likelyPairs,
  phoneKey,
  type Mergeable,
  type Person,
} from '@ngo/domain';
import { IN_LIST } from '../store/rows';
import type { Reader } from '../store/store';
import { where, type Condition, type Page } from './select';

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

// Spelt exactly as in the indexes, which SQLite would otherwise not use.
const PHONE_KEY = 'r.phone is not null and substr(r.phone, -9)';
const ID_KEY = `r.id_number is not null and upper(
  replace(replace(replace(replace(r.id_number, ' ', ''), '-', ''), '/', ''), '.', ''))`;

function readPeople(sql: Reader, table: Mergeable, condition: Condition) {
  return sql.all<Candidate>(
    `select r.id, r.community_id, r.phone, r.created_at, ${OWN[table].columns},
      h.head_name, h.address,
      (select name from communities where id = r.community_id) as community,
      (select name from users where id = r.created_by) as registered_by
    from ${table} r join households h on h.id = ${OWN[table].household}
    where +r.deleted = 0 and ${condition.sql}`,
    condition.params,
  );
}

const inCommunity = (sql: Reader, table: Mergeable, communityId: string) =>
  readPeople(sql, table, where('h.community_id = ? and h.deleted = 0', communityId));

/** Adds whoever, in any community, shares a phone or an ID number with one of `sought`. */
async function withSameNumbers(
  sql: Reader,
  table: Mergeable,
  locals: Candidate[],
  sought: Person[],
) {
  const among = (column: string, keys: string[]) =>
    readPeople(sql, table, where(`${column} ${IN_LIST}`, JSON.stringify(keys)));
  const phones = sought.flatMap(({ phone }) => (phone ? phoneKey(phone) : []));
  const ids = sought.flatMap(({ id_number }) => (id_number ? idNumberKey(id_number) : []));
  const all = [
    ...locals,
    ...(await among(PHONE_KEY, phones)),
    ...(table === 'members' ? await among(ID_KEY, ids) : []),
  ];
  return [...new Map(all.map((person) => [person.id, person])).values()];
}

/** The few records that someone being registered may already be. */
export async function findLikelyMatches(sql: Reader, table: Mergeable, person: Person) {
  const locals = person.name ? await inCommunity(sql, table, person.community_id) : [];
  return likelyMatches(person, await withSameNumbers(sql, table, locals, [person])).slice(0, 3);
}

/** Pairs with at least one side in the community. The older record comes first in each. */
export async function listLikelyPairs(
  sql: Reader,
  { offset, limit }: Page,
  table: Mergeable,
  communityId: string,
) {
  const locals = await inCommunity(sql, table, communityId);
  const people = await withSameNumbers(sql, table, locals, locals);
  people.sort((a, b) => (a.created_at + a.id < b.created_at + b.id ? -1 : 1));
  return likelyPairs(people)
    .filter(({ first, second }) => [first.community_id, second.community_id].includes(communityId))
    .reverse()
    .slice(offset, offset + limit);
}
