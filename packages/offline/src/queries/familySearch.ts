import type { Row } from '@ngo/domain';
import { IN_LIST } from '../store/rows';
import type { Reader } from '../store/store';
import { rareMatches } from './rareMatches';
import { allOf, anyOf, matches, searchTerms, selectRows, where, within, type Page } from './select';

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

/** Households found by their own details or by a member's. */
export async function familyMatches(sql: Reader, text: string) {
  if (searchTerms(text).length === 0) return null;
  const own = await rareMatches(sql, 'households', 'rowid', text);
  const members = own && (await rareMatches(sql, 'members', 'rowid', text));
  const theirs = 'from members m where m.deleted = 0 and';
  if (!own || !members) {
    const member = allOf(where('m.household_id = r.id'), matches(text, 'm.search'));
    return anyOf(matches(text), within(`exists (select 1 ${theirs} `, member));
  }
  return where(
    `r.rowid in (${own.sql} union all
      select (select rowid from households where id = m.household_id)
      ${theirs} m.rowid in (${members.sql}))`,
    ...own.params,
    ...members.params,
  );
}

function matchingMembers(sql: Reader, householdIds: string[], text: string) {
  const inPage = where(`r.household_id ${IN_LIST}`, JSON.stringify(householdIds));
  return selectRows(sql, 'members', { where: allOf(inPage, matches(text)) });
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
        community: 'select name from communities where id = r.community_id',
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
