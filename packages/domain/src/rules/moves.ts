import { BACKLINKS, ENTITIES, type Row } from '../entities/registry';
import type { Table } from '../entities/tables';
import type { Plan, Stamp } from './plan';
import { addToTrail } from './trail';
import { Refusal } from './refusal';

async function listsMembers(plan: Plan, table: Table, id: string): Promise<boolean> {
  if (table === 'groups')
    return (await plan.liveLinkedTo('group_members', 'group_id', id)).length > 0;
  if (table === 'sessions') {
    return (await plan.liveLinkedTo('attendance', 'session_id', id)).some((row) => row.member_id);
  }
  if (table !== 'trainings') return false;
  for (const session of await plan.liveLinkedTo('sessions', 'training_id', id)) {
    if (await listsMembers(plan, 'sessions', session.id)) return true;
  }
  return false;
}

/** A checklist is of one community's members, so it cannot go to another with any of them ticked. */
export async function checkMovable(plan: Plan, table: Table, id: string) {
  if (!(await listsMembers(plan, table, id))) return;
  const message = 'It lists members of the community that it is in now. Untick them first.';
  throw new Refusal('invalid', message, ENTITIES[table].parent);
}

/** Takes everything under a row along to the row's new community. */
export async function planCommunityMove(plan: Plan, table: Table, id: string, community: string) {
  for (const { table: child, field } of BACKLINKS[table]) {
    if (ENTITIES[child].parent !== field) continue;
    for (const row of await plan.source.linkedTo(child, field, id)) {
      plan.write(child, row.id, { community_id: community }, { keepsVersion: true });
      await planCommunityMove(plan, child, row.id, community);
    }
  }
  if (table !== 'members') return;
  // Attendance is history and stays behind; a group is of people who live there.
  for (const seat of await plan.liveLinkedTo('group_members', 'member_id', id)) {
    if (seat.community_id !== community) plan.write('group_members', seat.id, { deleted: true });
  }
}

/** Takes a member's own requests and services along to another household. */
export async function planHistoryMove(
  plan: Plan,
  memberId: string,
  to: { household_id: string; community_id: string },
) {
  for (const table of ['service_requests', 'service_records'] as const) {
    for (const row of await plan.source.linkedTo(table, 'member_id', memberId)) {
      plan.write(table, row.id, to);
      if (row.community_id !== to.community_id) {
        await planCommunityMove(plan, table, row.id, to.community_id);
      }
    }
  }
}

/** The member's row goes with them, so the household they leave keeps a line of its own. */
export async function planDeparture(plan: Plan, member: Row<'members'>, stamp: Stamp) {
  const home = await plan.source.get('households', member.household_id);
  if (!home) return;
  const patch = addToTrail(home, { moved_out: [member.name, null] }, stamp);
  plan.write('households', home.id, patch, { keepsVersion: true });
}
