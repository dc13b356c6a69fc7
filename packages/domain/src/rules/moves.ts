import { BACKLINKS, ENTITIES } from '../entities/registry';
import type { Table } from '../entities/tables';
import type { Plan } from './plan';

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
