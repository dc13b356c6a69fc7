import type { Values } from '../entities/entity';
import { COLUMNS, COMMUNITY_COLUMN, ENTITIES, type AnyRow, type Row } from '../entities/registry';
import type { Table } from '../entities/tables';
import { requireValues, type Input } from '../entities/validation';
import { planDeletion } from './deletion';
import { planDonorStage, planGiftRemoval } from './donorStage';
import { checkLinks } from './links';
import { checkMovable, planCommunityMove, planDeparture, planHistoryMove } from './moves';
import { checkAdminFields, type Actor } from './permissions';
import { Plan, newRow, type RecordSource, type Write } from './plan';
import { Refusal } from './refusal';
import { planStatusMove } from './statusMove';

export interface Change {
  table: Table;
  row_id: string;
  op: 'upsert' | 'delete';
  payload: Input;
  base_version: number;
}

export interface ChangeContext {
  actor: Actor;
  /** When the person made the change. */
  at: string;
  today: string;
}

function checkColumns({ table, payload }: Change, stored: AnyRow | undefined) {
  for (const [name, value] of Object.entries(payload)) {
    if (name !== 'org_id' && !COLUMNS[table].includes(name)) {
      throw new Refusal('invalid', `${table} has no field “${name.slice(0, 40)}”.`);
    }
    if (name === 'deleted' && value) {
      throw new Refusal('invalid', 'A deletion is an operation of its own.', name);
    }
    if (table === 'service_requests' && name === 'status' && value !== (stored?.status ?? 'open')) {
      throw new Refusal('invalid', 'A status changes only through a request update.', name);
    }
  }
}

function checkEditable(table: Table, stored: AnyRow, changed: Values) {
  const { pair } = ENTITIES[table];
  if (table === 'request_updates') {
    throw new Refusal('forbidden', 'An update stays on its timeline and cannot be edited.');
  }
  // Ticking a person again is the one upsert that brings a deleted row back.
  if (stored.deleted && !pair) throw new Refusal('conflict', 'This record has been deleted.');
  const relinked = pair?.find((field) => field in changed);
  if (relinked) throw new Refusal('invalid', 'Remove this entry and add a new one.', relinked);
}

async function planUpsert(
  plan: Plan,
  change: Change,
  stored: AnyRow | undefined,
  { actor, at, today }: ChangeContext,
) {
  const { table, row_id: id } = change;
  checkColumns(change, stored);
  const values = requireValues(table, change.payload, today, stored);
  const changed = stored
    ? Object.fromEntries(Object.entries(values).filter(([name, value]) => stored[name] !== value))
    : values;
  if (stored) checkEditable(table, stored, changed);
  checkAdminFields(actor, table, changed, !stored);

  const patch: Values = stored ? changed : newRow(table, id, values, { userId: actor.id, at });
  if (stored?.deleted) Object.assign(patch, values, { deleted: false });
  const patched = () => (stored ? { ...stored, ...patch } : patch);
  const community = await checkLinks(plan.source, table, patched(), patch);
  const moved = COMMUNITY_COLUMN[table] === 'community_id' && community !== stored?.community_id;
  if (community && moved) patch.community_id = community;
  if ('age_approx' in changed) {
    patch.age_given_on = changed.age_approx === null ? null : at.slice(0, 10);
  }
  plan.write(table, id, patch);

  const row = patched();
  if (stored && community && moved) {
    await checkMovable(plan, table, id);
    await planCommunityMove(plan, table, id, community);
  }
  if (stored && table === 'members' && 'household_id' in changed) {
    const { household_id, community_id } = row as Row<'members'>;
    await planHistoryMove(plan, id, { household_id, community_id });
    await planDeparture(plan, stored as Row<'members'>, { userId: actor.id, at });
  }
  if (table === 'contributions') {
    await planDonorStage(plan, row as Row<'contributions'>, today);
    if (stored && 'donor_id' in changed) await planGiftRemoval(plan, stored, today);
  }
  if (table === 'request_updates') {
    const update = row as Row<'request_updates'>;
    const request = await plan.source.get('service_requests', update.request_id);
    if (request) await planStatusMove(plan, request, update, change.base_version);
  }
}

/**
 * Every write that an authorized change leads to, its own row first, or a `Refusal`.
 * A device runs this on what it shows, and the server runs it again on what it stores.
 */
export async function planChange(
  source: RecordSource,
  change: Change,
  stored: AnyRow | undefined,
  context: ChangeContext,
): Promise<Write[]> {
  const plan = new Plan(source);
  if (change.op === 'upsert') await planUpsert(plan, change, stored, context);
  else if (!stored) throw new Refusal('parent_missing', 'This record could not be found.');
  else if (!stored.deleted) {
    await planDeletion(plan, change.table, stored.id);
    if (change.table === 'contributions') await planGiftRemoval(plan, stored, context.today);
  }
  return plan.writes;
}
