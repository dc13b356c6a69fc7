import type { Values } from '../entities/entity';
import type { Value } from '../entities/fields';
import { BACKLINKS, ENTITIES, pairId, type AnyRow } from '../entities/registry';
import type { Table } from '../entities/tables';
import { planCommunityMove } from './moves';
import { Plan, newRow, type RecordSource, type Stamp } from './plan';
import { Refusal } from './refusal';

export const MERGEABLE = ['households', 'members'] as const;
export type Mergeable = (typeof MERGEABLE)[number];

/** The field is as a new form leaves it. */
function isBlank(table: Table, field: string, value: Value | undefined) {
  const untouched = ENTITIES[table].fields[field]?.schema.safeParse(undefined).data;
  return value === null || value === '' || value === untouched;
}

function fillBlanks(table: Mergeable, duplicate: AnyRow, survivor: AnyRow): Values {
  const { fields, together = [] } = ENTITIES[table];
  const patch: Values = {};
  for (const field of Object.keys(fields)) {
    const group = together.find((names) => names.includes(field)) ?? [field];
    const value = duplicate[field] ?? null;
    const blank = group.every((name) => isBlank(table, name, survivor[name]));
    if (blank && value !== survivor[field]) patch[field] = value;
  }
  if ('age_approx' in patch) patch.age_given_on = duplicate.age_given_on ?? null;
  if (survivor.notes && duplicate.notes && survivor.notes !== duplicate.notes) {
    const notes = `${survivor.notes}\n${duplicate.notes}`;
    if (!fields.notes?.schema.safeParse(notes).success) {
      throw new Refusal('invalid', 'Their notes are too long to join. Shorten one first.');
    }
    patch.notes = notes;
  }
  return patch;
}

/** A pair's id follows from its ends, so it is replaced rather than edited. */
async function replacePair(plan: Plan, table: Table, row: AnyRow, survivor: AnyRow, by: Stamp) {
  plan.write(table, row.id, { deleted: true });
  if (table === 'group_members' && row.community_id !== survivor.community_id) return;
  const values: Values = { community_id: row.community_id ?? null };
  for (const field of Object.keys(ENTITIES[table].fields)) values[field] = row[field] ?? null;
  values.member_id = survivor.id;
  const id = pairId(table, values) as string;
  const existing = await plan.source.get(table, id);
  if (!existing) plan.write(table, id, newRow(table, id, values, by));
  else if (existing.deleted) plan.write(table, id, { deleted: false });
}

/** The writes that fold a duplicate, and all that belongs to it, into the record that stays. */
export async function planMerge(
  source: RecordSource,
  table: Mergeable,
  duplicate: AnyRow,
  survivor: AnyRow,
  stamp: Stamp,
) {
  if (duplicate.id === survivor.id) throw new Refusal('invalid', 'Choose two different records.');
  if (duplicate.deleted || survivor.deleted) {
    throw new Refusal('conflict', 'One of the two has been deleted or merged already.');
  }
  const plan = new Plan(source);
  plan.write(table, duplicate.id, { deleted: true, merged_into: survivor.id });
  const filled = fillBlanks(table, duplicate, survivor);
  if (Object.keys(filled).length > 0) plan.write(table, survivor.id, filled);

  const community_id = String(survivor.community_id);
  const household_id = String(survivor.household_id ?? survivor.id);
  for (const { table: child, field } of BACKLINKS[table]) {
    const rows: AnyRow[] = await source.linkedTo(child, field, duplicate.id);
    for (const row of rows) {
      if (ENTITIES[child].pair) {
        if (!row.deleted) await replacePair(plan, child, row, survivor, stamp);
        continue;
      }
      // Deleted rows move too, so that they can still be restored.
      plan.write(child, row.id, { [field]: survivor.id, household_id, community_id });
      if (row.community_id !== community_id) {
        await planCommunityMove(plan, child, row.id, community_id);
      }
    }
  }
  return plan.writes;
}
