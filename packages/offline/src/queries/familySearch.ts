import type { Row } from '@ngo/domain';
import type { Reader } from '../store/store';
import { allOf, matches, searchTerms, selectRows, where, type Page } from './select';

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

function householdOrMemberMatches({ text, communityId }: FamilySearch) {
  const household = matches(text);
  const member = allOf(
    communityId && where('m.community_id = ?', communityId),
    where('m.deleted = 0'),
    matches(text, 'm.search'),
  );
  return where(
    `${household.sql} or r.id in (select m.household_id from members m where ${member.sql})`,
    ...household.params,
    ...member.params,
  );
}

function matchingMembers(sql: Reader, householdIds: string[], text: string) {
  const inPage = where(
    `r.household_id in (${householdIds.map(() => '?').join()})`,
    ...householdIds,
  );
  return selectRows(sql, 'members', { where: allOf(inPage, matches(text)) });
}

/** Households by head's name, each with the names of its members that the text found. */
export async function searchFamilies(sql: Reader, page: Page, search: FamilySearch) {
  const { communityId, text, income, disability, beneficiary } = search;
  const typed = searchTerms(text).length > 0;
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
        typed && householdOrMemberMatches(search),
        disability && where(`exists (select 1 ${LIVING_HERE} and disability)`),
        beneficiary && where(`exists (select 1 ${LIVING_HERE} and is_beneficiary)`),
      ),
      orderBy: 'r.search, r.rowid',
      page,
    },
  );
  const ids = households.map(({ id }) => id);
  const found = typed ? await matchingMembers(sql, ids, text) : [];
  return households.map((household) => ({
    ...household,
    found: found.filter((member) => member.household_id === household.id).map(({ name }) => name),
  }));
}
