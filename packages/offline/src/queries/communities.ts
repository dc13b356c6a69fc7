import type { Reader } from '../store/store';
import { matches, selectRows, type Page } from './select';

export function listCommunities(sql: Reader, page: Page, search: string) {
  return selectRows<'communities', { households: number }>(sql, 'communities', {
    extra: {
      households: 'select count(*) from households where community_id = r.id and deleted = 0',
    },
    where: matches(search),
    orderBy: 'r.search, r.id',
    page,
  });
}

/** For a picker. */
export async function communityOptions(sql: Reader, page: Page, search: string) {
  const rows = await listCommunities(sql, page, search);
  return rows.map(({ id, name, district }) => ({
    id,
    label: name,
    description: district,
  }));
}
