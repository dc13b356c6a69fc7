import { LINKS, pairId, type AnyRow, type RecordSource, type Table } from '@ngo/domain';
import type { NewChange } from './enqueue';

async function survivorOf(source: RecordSource, table: Table, id: string): Promise<string> {
  const row: AnyRow | undefined = await source.get(table, id);
  return row?.deleted && row.merged_into ? survivorOf(source, table, String(row.merged_into)) : id;
}

/** Points a change at where its records are now, after merges and members' moves. */
export async function redirect(source: RecordSource, change: NewChange): Promise<NewChange> {
  // Deleting a duplicate must never delete the record that it was merged into.
  if (change.op === 'delete') return change;
  const { table } = change;
  const payload = { ...change.payload };
  for (const { field, table: target } of LINKS[table]) {
    const id = payload[field];
    if (typeof id === 'string') payload[field] = await survivorOf(source, target, id);
  }
  if ('household_id' in payload) {
    const subject = payload.member_id
      ? await source.get('members', String(payload.member_id))
      : undefined;
    if (subject) payload.household_id = subject.household_id;
  }

  const row_id = change.base
    ? await survivorOf(source, table, change.row_id)
    : (pairId(table, payload) ?? change.row_id);
  return { ...change, row_id, payload };
}
