import type { Reader } from '../../store/store';
import { matches, selectRows, where, type Page } from '../select';

/** The tables that tick members, each with its link to the group or session. */
export const CHECKLIST_OWNER = { group_members: 'group_id', attendance: 'session_id' } as const;

export interface Checklist {
  table: keyof typeof CHECKLIST_OWNER;
  /** Null for a group that is not saved yet. */
  ownerId: string | null;
}

export interface ChecklistMember {
  id: string;
  name: string;
  head_name: string;
}

const selectTicked = ({ table }: Checklist) => `select member_id from ${table}
  where ${CHECKLIST_OWNER[table]} = ? and deleted = 0 and member_id is not null`;

export async function tickedMembers(sql: Reader, checklist: Checklist) {
  const rows = await sql.all<{ member_id: string }>(selectTicked(checklist), [checklist.ownerId]);
  return rows.map(({ member_id }) => member_id);
}

/** A community's members by name. Those who left or died are listed only while ticked. */
export function listChecklist(
  sql: Reader,
  page: Page,
  search: string,
  communityId: string,
  checklist: Checklist,
) {
  const found = matches(search, 'm.search');
  return sql.all<ChecklistMember>(
    `select m.id, m.name,
      (select head_name from households where id = m.household_id) as head_name
    from members m
    where m.community_id = ? and m.deleted = 0 and ${found.sql}
      and (m.presence = 'present' or m.id in (${selectTicked(checklist)}))
    order by m.search, m.phone, m.id_number, m.rowid limit ? offset ?`,
    [communityId, ...found.params, checklist.ownerId, page.limit, page.offset],
  );
}

/** How many members were at a session, and its guests. */
export async function readAttendance(sql: Reader, sessionId: string) {
  const rows = await selectRows(sql, 'attendance', {
    where: where('r.session_id = ?', sessionId),
    orderBy: 'r.created_at, r.id',
  });
  const guests = rows.filter(({ member_id }) => member_id === null);
  return { members: rows.length - guests.length, guests };
}
