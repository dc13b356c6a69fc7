import type { Row } from '@ngo/domain';
import { IN_LIST } from '../../store/rows';
import type { Reader } from '../../store/store';
import { rareMatches } from './rareMatches';
import {
  allOf,
  anyOf,
  COMMUNITY_NAME,
  matches,
  searchTerms,
  selectRows,
  where,
  within,
  type Page,
} from '../select';

export interface FamilySearch {
  /** Without it, every community on this device is searched. */
  communityId?: string;
  text: string;
  income?: Row<'households'>['income_band'];
  disability?: boolean;
  beneficiary?: boolean;
}

const LIVING_HERE = `from members
  where household_id = r.id and deleted = 0 and presence = 'present'`;

const A_MEMBER = 'from members m where m.deleted = 0 and';

function hasWord(word: string) {
  const member = allOf(where('m.household_id = r.id'), matches(word, 'm.search'));
  return anyOf(matches(word), within(`exists (select 1 ${A_MEMBER} `, member));
}

/** The same as `hasWord`, without a walk over households. Null when the word is common. */
async function hasRareWord(sql: Reader, word: string) {
  const own = await rareMatches(sql, 'households', 'rowid', word);
  const members = own && (await rareMatches(sql, 'members', 'rowid', word));
  if (!own || !members) return null;
  return where(
    `r.rowid in (${own.sql} union all
      select (select rowid from households where id = m.household_id)
      ${A_MEMBER} m.rowid in (${members.sql}))`,
    ...own.params,
    ...members.params,
  );
}

/** Households with each word in their own details or in a member's. */
export async function familyMatches(sql: Reader, text: string) {
  const words = searchTerms(text).sort((a, b) => b.length - a.length);
  if (words.length === 0) return null;
  for (const word of words) {
    const few = await hasRareWord(sql, word);
    if (few) return allOf(few, ...words.filter((other) => other !== word).map(hasWord));
  }
  return allOf(...words.map(hasWord));
}

/** Those who have every word, or a word that their household lacks. */
function matchingMembers(sql: Reader, householdIds: string[], text: string) {
  const inPage = where(`r.household_id ${IN_LIST}`, JSON.stringify(householdIds));
  const household = '(select search from households where id = r.household_id)';
  const addsAWord = searchTerms(text).map((word) =>
    allOf(matches(word), within('not (', matches(word, household))),
  );
  const found = allOf(inPage, anyOf(matches(text), ...addsAWord));
  return sql.all<Pick<Row<'members'>, 'household_id' | 'name'>>(
    `select household_id, name from members r where deleted = 0 and ${found.sql}`,
    found.params,
  );
}

/** Households by head's name, each with the names of its members that the text found. */
export async function searchFamilies(sql: Reader, page: Page, search: FamilySearch) {
  const { communityId, text, income, disability, beneficiary } = search;
  const typed = await familyMatches(sql, text);
  const households = await selectRows<'households', { size: number; community: string }>(
    sql,
    'households',
    {
      extra: {
        size: `select count(*) ${LIVING_HERE}`,
        community: COMMUNITY_NAME,
      },
      where: allOf(
        communityId && where('r.community_id = ?', communityId),
        income && where('r.income_band = ?', income),
        typed,
        disability && where(`exists (select 1 ${LIVING_HERE} and disability)`),
        beneficiary && where(`exists (select 1 ${LIVING_HERE} and is_beneficiary)`),
      ),
      orderBy: 'r.search, r.rowid',
      page,
    },
  );
  const ids = households.map(({ id }) => id);
  const found = typed && ids.length > 0 ? await matchingMembers(sql, ids, text) : [];
  return households.map((household) => ({
    ...household,
    found: found.filter((member) => member.household_id === household.id).map(({ name }) => name),
  }));
}
