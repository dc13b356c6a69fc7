import { DAY, toTimestamp, type RequestStatus, type Row } from '@ngo/domain';
import { requestMatches } from './requestSearch';
import { allOf, where } from '../select';

export interface RequestFilter {
  id?: string;
  /** `active` is every status that is not final. */
  status?: RequestStatus | 'active';
  communityId?: string;
  householdId?: string;
  memberId?: string;
  /** Leaves out the requests of single members. */
  familyOnly?: boolean;
  serviceTypeId?: string;
  assigneeId?: string;
  unassigned?: boolean;
  /** Assigned to this user, or made by them and unassigned. */
  ownedBy?: string;
  priority?: Row<'service_requests'>['priority'];
  overdueOn?: string;
  /** In whole days, both ends included. */
  age?: { now: number; min?: number; max?: number };
  search?: string;
}

export function conditionOf(filter: RequestFilter, purpose: 'list' | 'count') {
  const { status, ownedBy, overdueOn, age } = filter;
  const equals = (column: string, value?: string) => value && where(`r.${column} = ?`, value);
  // Only the first spelling uses the queue's index, which is of no use to a count or to one
  // beneficiary's list.
  const isQueue = purpose === 'list' && !filter.householdId && !filter.memberId;
  const isActive = where(isQueue ? '(r.closed_at is not null) = 0' : 'r.closed_at is null');
  const aged = (test: string, now: number, days: number) =>
    where(
      `max(0, round((julianday(coalesce(r.closed_at, ?)) - julianday(r.created_at)) * ${DAY})) ${test} ?`,
      toTimestamp(now),
      days * DAY,
    );
  return allOf(
    equals('id', filter.id),
    status === 'active' ? isActive : equals('status', status),
    equals('community_id', filter.communityId),
    equals('household_id', filter.householdId),
    equals('member_id', filter.memberId),
    filter.familyOnly && where('+r.member_id is null'),
    equals('service_type_id', filter.serviceTypeId),
    equals('assignee_id', filter.assigneeId),
    filter.unassigned && where('r.assignee_id is null'),
    ownedBy && where('coalesce(r.assignee_id, r.created_by) = ?', ownedBy),
    equals('priority', filter.priority),
    overdueOn && allOf(isActive, where('r.due_date < ?', overdueOn)),
    age?.min !== undefined && aged('>=', age.now, age.min),
    age?.max !== undefined && aged('<', age.now, age.max + 1),
    requestMatches(filter.search ?? ''),
  );
}
