import { isFinal } from '@ngo/domain';
import type { Reader } from '../../store/store';
import {
  allOf,
  COMMUNITY_NAME,
  countRows,
  findRow,
  matches,
  selectRows,
  where,
  type Page,
} from '../select';

/** The column by which requests and services belong to a household, or to one member. */
export type ProfileLink = 'household_id' | 'member_id';

const serviceNames = {
  service: 'select name from service_types where id = r.service_type_id',
  member: 'select name from members where id = r.member_id',
};
type ServiceNames = { service: string; member: string | null };

export async function readHouseholdProfile(sql: Reader, id: string) {
  const household = await findRow(sql, 'households', id);
  if (!household) return null;
  const community = await findRow(sql, 'communities', household.community_id);
  const members = await selectRows(sql, 'members', {
    where: where('r.household_id = ?', id),
    orderBy: "r.presence != 'present', r.created_at, r.id",
  });
  return { household, community, members };
}
export type HouseholdProfile = NonNullable<Awaited<ReturnType<typeof readHouseholdProfile>>>;

export async function readMemberProfile(sql: Reader, id: string) {
  const member = await findRow(sql, 'members', id);
  const family = member && (await readHouseholdProfile(sql, member.household_id));
  if (!family) return null;
  const groups = await selectRows(sql, 'groups', {
    where: where(
      'r.id in (select group_id from group_members where member_id = ? and deleted = 0)',
      id,
    ),
    orderBy: 'r.search',
  });
  const { household, community, members } = family;
  const relatives = members.filter((other) => other.id !== id);
  return { member, household, community, relatives, groups };
}
export type MemberProfile = NonNullable<Awaited<ReturnType<typeof readMemberProfile>>>;

export function listProfileRequests(
  sql: Reader,
  page: Page | undefined,
  link: ProfileLink,
  id: string,
) {
  return selectRows<'service_requests', ServiceNames>(sql, 'service_requests', {
    extra: serviceNames,
    where: where(`r.${link} = ?`, id),
    orderBy: 'r.closed_at is not null, r.created_at desc, r.id',
    page,
  });
}
export type ProfileRequest = Awaited<ReturnType<typeof listProfileRequests>>[number];

export function listProfileServices(
  sql: Reader,
  page: Page | undefined,
  link: ProfileLink,
  id: string,
) {
  return selectRows<'service_records', ServiceNames & { unit: string }>(sql, 'service_records', {
    extra: { ...serviceNames, unit: 'select unit from service_types where id = r.service_type_id' },
    where: where(`r.${link} = ?`, id),
    orderBy: 'r.date desc, r.created_at desc, r.id',
    page,
  });
}

export function listTrainingsAttended(sql: Reader, page: Page, memberId: string) {
  return sql.all<{ id: string; title: string; sessions: number; latest: string }>(
    `select t.id, t.title, count(*) as sessions, max(s.date) as latest
    from attendance a join sessions s on s.id = a.session_id join trainings t on t.id = s.training_id
    where a.member_id = ? and a.deleted = 0
    group by t.id order by latest desc, t.id limit ? offset ?`,
    [memberId, page.limit, page.offset],
  );
}

/** What stands in the way of deleting a household or a member, and what would go with it. */
export async function readDeletionReach(sql: Reader, table: 'households' | 'members', id: string) {
  const link = table === 'households' ? 'household_id' : 'member_id';
  const people = `select id from members where ${table === 'households' ? link : 'id'} = ?`;
  const own = where(`r.${link} = ?`, id);
  const theirs = where(`r.member_id in (${people})`, id);
  const requests = await listProfileRequests(sql, undefined, link, id);
  return {
    open: requests.filter(({ status }) => !isFinal(status)),
    counts: {
      members: table === 'households' ? await countRows(sql, 'members', own) : 0,
      requests: requests.length,
      services: await countRows(sql, 'service_records', own),
      groups: await countRows(sql, 'group_members', theirs),
      attendance: await countRows(sql, 'attendance', theirs),
    },
  };
}

/** For a picker: where a member could move to. */
export async function otherHouseholdOptions(sql: Reader, page: Page, search: string, id: string) {
  const rows = await selectRows<'households', { community: string }>(sql, 'households', {
    extra: { community: COMMUNITY_NAME },
    where: allOf(where('r.id != ?', id), matches(search)),
    // The order of the index, so that a page needs no sorting.
    orderBy: 'r.community_id, r.search',
    page,
  });
  return rows.map(({ id, head_name, address, community }) => ({
    id,
    label: head_name,
    description: [community, address].filter(Boolean).join(', '),
  }));
}
