import { BACKLINKS, LINKS, type AnyRow } from '../entities/registry';
import type { Table } from '../entities/tables';
import { Plan, type RecordSource } from './plan';
import { Refusal } from './refusal';

export const RESTORABLE = [
  'households',
  'members',
  'service_requests',
  'service_records',
  'communities',
  'groups',
  'trainings',
  'sessions',
  'initiatives',
  'donors',
  'contributions',
  'interactions',
] as const;
export type Restorable = (typeof RESTORABLE)[number];

/** The writes that bring back a row, and whatever `deletionOf` says went in the same change. */
export async function planRestore(
  source: RecordSource,
  table: Restorable,
  row: AnyRow,
  deletionOf: (table: Table, id: string) => Promise<number | undefined>,
) {
  if (row.merged_into) {
    throw new Refusal('conflict', 'This record was merged into another, and lives on there.');
  }
  if (!row.deleted) return [];
  const plan = new Plan(source);
  const restored = new Set<string>();
  const deletion = await deletionOf(table, row.id);

  async function hasOwners(table: Table, row: AnyRow) {
    for (const { field, table: target, owned } of LINKS[table]) {
      if (!owned || !row[field]) continue;
      const owner: AnyRow | undefined = await source.get(target, String(row[field]));
      if (!owner || (owner.deleted && !restored.has(`${target}/${owner.id}`))) return false;
      // Someone who has moved away meanwhile does not get a seat back.
      if (table === 'group_members' && owner.community_id !== row.community_id) return false;
    }
    return true;
  }

  async function restore(table: Table, id: string) {
    restored.add(`${table}/${id}`);
    plan.write(table, id, { deleted: false });
    for (const { table: child, field, owned } of BACKLINKS[table]) {
      const rows: AnyRow[] = owned ? await source.linkedTo(child, field, id) : [];
      for (const row of rows) {
        if (!row.deleted || restored.has(`${child}/${row.id}`)) continue;
        const wentAlong = (await deletionOf(child, row.id)) === deletion;
        if (wentAlong && (await hasOwners(child, row))) await restore(child, row.id);
      }
    }
  }

  if (!(await hasOwners(table, row))) {
    throw new Refusal('parent_deleted', 'What it belongs to is deleted too. Restore that first.');
  }
  await restore(table, row.id);
  return plan.writes;
}
