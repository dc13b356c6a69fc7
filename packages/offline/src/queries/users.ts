import type { Reader } from '../store/store';
import { BY_NAME, matches, selectRows, where, type Page } from './select';

export function listUsers(sql: Reader, page: Page, search: string) {
  return selectRows<'users', { communities: number }>(sql, 'users', {
    extra: {
      communities:
        'select count(*) from community_assignments where user_id = r.id and deleted = 0',
    },
    where: matches(search),
    orderBy: "r.status = 'deactivated', r.search, r.id",
    page,
  });
}

export function communitiesAssignedTo(sql: Reader, userId: string) {
  return selectRows(sql, 'communities', {
    where: where(
      'r.id in (select community_id from community_assignments where user_id = ? and deleted = 0)',
      userId,
    ),
    orderBy: BY_NAME,
  });
}
