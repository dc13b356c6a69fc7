import { dayIn, isMove, readTrail, type RequestStatus, type Row } from '@ngo/domain';
import type { Reader } from '../../store/store';
import { listProfileRequests, listProfileServices, readHouseholdProfile } from './profiles';
import { selectRows, where, type Page } from '../select';

export interface FamilyEvent {
  kind:
    | 'registered'
    | 'relocated'
    | 'memberAdded'
    | 'memberMoved'
    | 'memberMovedOut'
    | Row<'members'>['presence']
    | 'requested'
    | 'noted'
    | Exclude<RequestStatus, 'open'>
    | 'served'
    | 'attended';
  /** When it was recorded. */
  at: string;
  /** When it happened, where a person gave the day. */
  day?: string | null;
  /** The head, member, service or training that it is about. */
  subject: string;
  member?: string | null;
  note?: string;
  opens?: { screen: 'Member' | 'Request' | 'Training'; id: string };
}

function householdEvents(household: Row<'households'>): FamilyEvent[] {
  const subject = household.head_name;
  const events: FamilyEvent[] = [{ kind: 'registered', at: household.created_at, subject }];
  for (const { at, changes } of readTrail(household)) {
    const leaver = changes.moved_out?.[0];
    if (changes.community_id) events.push({ kind: 'relocated', at, subject });
    if (leaver) events.push({ kind: 'memberMovedOut', at, subject: String(leaver) });
  }
  return events;
}

function memberEvents(member: Row<'members'>): FamilyEvent[] {
  const about = { subject: member.name, opens: { screen: 'Member', id: member.id } } as const;
  const events: FamilyEvent[] = [{ ...about, kind: 'memberAdded', at: member.created_at }];
  const trail = readTrail(member);
  const latest = trail.filter(({ changes }) => changes.presence).at(-1);
  for (const entry of trail) {
    const { at, changes } = entry;
    if (changes.household_id) events.push({ ...about, kind: 'memberMoved', at });
    const kind = changes.presence?.[1] as typeof member.presence | undefined;
    if (kind)
      events.push({ ...about, kind, at, day: entry === latest ? member.presence_date : null });
  }
  return events;
}

async function requestEvents(sql: Reader, householdId: string): Promise<FamilyEvent[]> {
  const requests = await listProfileRequests(sql, undefined, 'household_id', householdId);
  const updates = await selectRows(sql, 'request_updates', {
    where: where(
      'r.request_id in (select id from service_requests where household_id = ?)',
      householdId,
    ),
  });
  return requests.flatMap(({ id, service, member, created_at, description }): FamilyEvent[] => {
    const about = { subject: service, member, opens: { screen: 'Request', id } } as const;
    const later = updates
      .filter(({ request_id }) => request_id === id)
      .map((update): FamilyEvent => {
        const { to_status, outcome, note, created_at: at } = update;
        const moved = isMove(update) && outcome !== 'not_applied' && to_status !== 'open';
        return { ...about, kind: moved ? to_status : 'noted', at, note };
      });
    return [{ ...about, kind: 'requested', at: created_at, note: description }, ...later];
  });
}

async function attendanceEvents(sql: Reader, householdId: string): Promise<FamilyEvent[]> {
  const rows = await sql.all<Record<'id' | 'subject' | 'member' | 'note' | 'day' | 'at', string>>(
    `select t.id, t.title as subject, m.name as member, s.topic as note, s.date as day,
      a.created_at as at
    from members m join attendance a on a.member_id = m.id
    join sessions s on s.id = a.session_id join trainings t on t.id = s.training_id
    where m.household_id = ? and a.deleted = 0`,
    [householdId],
  );
  return rows.map(({ id, ...row }) => ({
    ...row,
    kind: 'attended',
    opens: { screen: 'Training', id },
  }));
}

/** All that happened to a household and its members, the latest first. */
export async function listFamilyHistory(sql: Reader, page: Page, id: string, timeZone: string) {
  const profile = await readHouseholdProfile(sql, id);
  if (!profile) return [];
  const { household, members } = profile;
  const services = await listProfileServices(sql, undefined, 'household_id', id);
  const events: FamilyEvent[] = [
    ...householdEvents(household),
    ...members.flatMap(memberEvents),
    ...(await requestEvents(sql, id)),
    ...services.map(
      ({ created_at: at, date: day, service: subject, member, notes: note }): FamilyEvent => ({
        kind: 'served',
        at,
        day,
        subject,
        member,
        note,
      }),
    ),
    ...(await attendanceEvents(sql, id)),
  ];
  return events
    .map((event, key) => ({
      ...event,
      key,
      day: event.day ?? dayIn(timeZone, Date.parse(event.at)),
    }))
    .sort((a, b) => b.day.localeCompare(a.day) || b.at.localeCompare(a.at) || b.key - a.key)
    .slice(page.offset, page.offset + page.limit);
}
