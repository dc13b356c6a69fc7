import { MERGEABLE, type Table, type Value } from '@ngo/domain';
import type { Database } from '../database/schema';

/** A row's history, newest first. */
export async function readHistory(db: Database, orgId: string, table: Table, id: string) {
  const entries = await db
    .selectFrom('history')
    .select(['seq', 'row_id', 'change_seq', 'audience', 'user_id', 'at', 'changes'])
    .where('row_id', '=', id)
    .where('org_id', '=', orgId)
    .where('table_name', '=', table)
    .orderBy('seq', 'desc')
    .execute();
  return entries.map((entry) => ({
    ...entry,
    changes: JSON.parse(entry.changes) as Record<string, [Value, Value]>,
  }));
}

/** The ids of the duplicates that were merged into a row, directly or by way of another. */
export async function readMergedIds(db: Database, orgId: string, table: Table, id: string) {
  const merged: string[] = [];
  let latest = MERGEABLE.some((mergeable) => mergeable === table) ? [id] : [];
  while (latest.length > 0) {
    const rows = await db
      .selectFrom(table)
      .select('id')
      .where('org_id', '=', orgId)
      .where('merged_into', 'in', latest)
      .execute();
    latest = rows.map((row) => row.id);
    merged.push(...latest);
  }
  return merged;
}
