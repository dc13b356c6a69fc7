import type { Reader } from '../store/store';
import { BY_NAME, countRows, matches, selectRows, where, type Page } from './select';

const byName = (page: Page, search: string) => ({
  where: matches(search),
  orderBy: BY_NAME,
  page,
});

export function listCommunities(sql: Reader, page: Page, search: string) {
  return selectRows<'communities', { households: number }>(sql, 'communities', {
    extra: {
      households: 'select count(*) from households where community_id = r.id and deleted = 0',
    },
    ...byName(page, search),
  });
}

/** For a picker. */
export async function communityOptions(sql: Reader, page: Page, search: string) {
  const rows = await selectRows(sql, 'communities', byName(page, search));
  return rows.map(({ id, name, district }) => ({
    id,
    label: name,
    description: district,
  }));
}

/** A phone's map stalls on many more markers. */
const MAPPED_HOUSEHOLDS = 300;

/** The first households that have a location, and how many have one. */
export async function readHouseholdPoints(sql: Reader, communityId: string) {
  const located = where('r.community_id = ? and r.lat is not null', communityId);
  return {
    households: await selectRows(sql, 'households', {
      where: located,
      page: { offset: 0, limit: MAPPED_HOUSEHOLDS },
    }),
    total: await countRows(sql, 'households', located),
  };
}
