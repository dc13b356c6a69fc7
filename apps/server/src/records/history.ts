import type { Table, Value } from '@ngo/domain';
import type { Database } from '../database/schema';

/** A row's history, newest first. */
export async function readHistory(db: Database, orgId: string, table: Table, id: string) {
  const entries = await db
    .selectFrom('history')
    .select(['seq', 'change_seq', 'audience', 'user_id', 'at', 'changes'])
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
