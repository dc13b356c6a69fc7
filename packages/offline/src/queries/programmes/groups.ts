import type { Reader } from '../../store/store';
import { BY_NAME, selectRows, where, type Page } from '../select';

export function listGroups(sql: Reader, page: Page, communityId: string) {
  return selectRows<'groups', { size: number }>(sql, 'groups', {
    extra: { size: 'select count(*) from group_members where group_id = r.id and deleted = 0' },
    where: where('r.community_id = ?', communityId),
    orderBy: BY_NAME,
    page,
  });
}

export function listGroupMembers(sql: Reader, page: Page, groupId: string) {
  return selectRows<'group_members', { name: string; head_name: string }>(sql, 'group_members', {
    extra: { name: 'm.name', head_name: 'h.head_name' },
    join: `join members m on m.id = r.member_id join households h on h.id = m.household_id`,
    where: where('r.group_id = ?', groupId),
    orderBy: 'm.search, r.id',
    page,
  });
}
