import { BACKLINKS, type Row } from '../entities/registry';
import type { Table } from '../entities/tables';
import type { Plan, RecordSource } from './plan';
import { Refusal } from './refusal';
import { isFinal } from './requestStatus';

/** The open requests that keep a household, or a member, from being deleted. */
async function openRequestsOf(
  source: RecordSource,
  table: 'households' | 'members',
  id: string,
): Promise<Row<'service_requests'>[]> {
  const field = table === 'households' ? 'household_id' : 'member_id';
  const requests = await source.linkedTo('service_requests', field, id);
  return requests.filter((request) => !request.deleted && !isFinal(request.status));
}

async function checkDeletable(plan: Plan, table: Table, id: string) {
  if (table === 'request_updates') {
    throw new Refusal('forbidden', 'An update stays on its timeline and cannot be deleted.');
  }
  if (table === 'service_types') {
    throw new Refusal('invalid', 'A service type cannot be deleted. Deactivate it instead.');
  }
  if (table === 'communities') {
    const households = await plan.liveLinkedTo('households', 'community_id', id);
    if (households.length > 0) {
      throw new Refusal('invalid', 'A community that has households cannot be deleted.');
    }
  }
  if (table === 'households' || table === 'members') {
    const open = await openRequestsOf(plan.source, table, id);
    if (open.length > 0) {
      throw new Refusal(
        'has_open_request',
        'It has an open request. Resolve or reject that first.',
      );
    }
  }
}

async function cascade(plan: Plan, table: Table, id: string) {
  plan.write(table, id, { deleted: true });
  for (const { table: child, field, owned } of BACKLINKS[table]) {
    if (!owned) continue;
    for (const row of await plan.liveLinkedTo(child, field, id)) await cascade(plan, child, row.id);
  }
}

export async function planDeletion(plan: Plan, table: Table, id: string) {
  await checkDeletable(plan, table, id);
  await cascade(plan, table, id);
}
