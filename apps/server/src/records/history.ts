import { MERGEABLE, perTable, type Table, type Value, type Values } from '@ngo/domain';
import { bulkInsert } from '../database/bulkInsert';
import type { Database, HistoryEntry } from '../database/schema';

const TRACKED = perTable(({ fields }) => [
  ...Object.keys(fields),
  'status',
  'merged_into',
  'deleted',
]);

export function describeChanges(table: Table, before: Values | undefined, after: Values): string {
  const changes: Record<string, unknown[]> = {};
  for (const field of TRACKED[table]) {
    if (before ? before[field] !== after[field] : after[field]) {
      changes[field] = [before?.[field] ?? null, after[field]];
    }
  }
  return JSON.stringify(changes);
}

const HISTORY_COLUMNS: (keyof HistoryEntry)[] = [
  'org_id',
  'seq',
  'change_seq',
  'audience',
  'left_community',
  'table_name',
  'row_id',
  'user_id',
  'at',
  'changes',
];
const insertRows = bulkInsert('history', HISTORY_COLUMNS);

export const insertHistory = (db: Database, entries: HistoryEntry[]) =>
  insertRows(
    db,
    entries.map((entry) => HISTORY_COLUMNS.map((name) => entry[name])),
  );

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
