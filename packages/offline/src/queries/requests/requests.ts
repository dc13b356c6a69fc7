import { OPEN_STATUSES, type RequestStatus } from '@ngo/domain';
import type { Reader } from '../../store/store';
import { conditionOf, type RequestFilter } from './requestFilter';
import { allOf, BY_NAME, matches, selectRows, where, type Page, type Shown } from '../select';

interface Names {
  household_name: string | null;
  member_name: string | null;
  service_name: string | null;
  assignee_name: string | null;
  /** Holds only on an administrator's device: no other has statuses and assignments. */
  assignee_problem: 'deactivated' | 'lost_community' | null;
}

export type ListedRequest = Shown<'service_requests'> & Names;

const NAMES: Record<keyof Names, string> = {
  household_name: 'select head_name from households where id = r.household_id',
  member_name: 'select name from members where id = r.member_id',
  service_name: 'select name from service_types where id = r.service_type_id',
  assignee_name: 'select name from users where id = r.assignee_id',
  assignee_problem: `select case
      when u.status = 'deactivated' then 'deactivated'
      when u.role = 'field' and not ${assignedTo('r.community_id')} then 'lost_community' end
    from users u where u.id = r.assignee_id and r.closed_at is null`,
};

function assignedTo(community: string) {
  return `exists (select 1 from community_assignments a
    where a.user_id = u.id and a.community_id = ${community} and a.deleted = 0)`;
}

/** Open before closed, then urgent and oldest first. */
export function listRequests(sql: Reader, page: Page, filter: RequestFilter) {
  const openFirst = filter.status || filter.overdueOn ? '' : 'r.closed_at is not null,';
  return selectRows<'service_requests', Names>(sql, 'service_requests', {
    extra: NAMES,
    where: conditionOf(filter, 'list'),
    orderBy: `${openFirst} r.priority <> 'urgent', r.created_at, r.id`,
    page,
  });
}

export function firstRequests(sql: Reader, limit: number, filter: RequestFilter) {
  return listRequests(sql, { offset: 0, limit }, filter);
}

/** How many requests of each status pass the other filters. */
export async function countRequests(sql: Reader, filter: RequestFilter) {
  const { sql: condition, params } = conditionOf({ ...filter, status: undefined }, 'count');
  const rows = await sql.all<{ status: RequestStatus; count: number }>(
    `select r.status, count(*) as count from service_requests r
    where r.deleted = 0 and ${condition} group by r.status`,
    params,
  );
  const counts = {
    all: 0,
    active: 0,
    open: 0,
    in_progress: 0,
    on_hold: 0,
    resolved: 0,
    rejected: 0,
  };
  for (const { status, count } of rows) {
    counts[status] = count;
    counts.all += count;
    if (OPEN_STATUSES.includes(status)) counts.active += count;
  }
  return counts;
}

/** The active users who can see a household's community. */
export async function assigneeOptions(
  sql: Reader,
  page: Page,
  search: string,
  householdId: string,
) {
  const community = '(select community_id from households where id = ?)';
  const canSee = `u.status = 'active' and (u.role = 'admin' or ${assignedTo(community)})`;
  const rows = await selectRows(sql, 'users', {
    join: 'join users u on u.id = r.id',
    where: allOf(where(canSee, householdId), matches(search)),
    orderBy: BY_NAME,
    page,
  });
  return rows.map(({ id, name }) => ({ id, label: name }));
}
