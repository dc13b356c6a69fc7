import { DAY } from '@ngo/domain';
import type { Sql } from '../ports';
import { IN_LIST, putObjects } from '../store/rows';
import type { Reader } from '../store/store';
import type { Entry } from './entries';
import type { Overlay } from './overlays';
import type { RowKey } from './rowKey';
import { hasOwnName } from './title';

const KEPT_FOR = 90 * DAY;

/** An accepted change, kept in case the server is restored to a time before it. */
export interface JournalRecord {
  entry: Entry;
  overlays: [RowKey, Overlay][];
}

/**
 * Without what the change only quotes: a borrowed name, the server's side of a conflict, a trail.
 * Those may be of records that leave the scope while this row stays, and a resend needs none.
 */
function ownPart({ entry, overlays }: JournalRecord): JournalRecord {
  return {
    entry: { ...entry, title: hasOwnName(entry.table) ? entry.title : '', rejection: null },
    overlays: overlays.map(([key, overlay]) => {
      const { trail: _, ...patch } = overlay.patch;
      return [key, { ...overlay, patch }];
    }),
  };
}

export async function addToJournal(sql: Sql, records: JournalRecord[], mark: string, now: number) {
  await sql.run('delete from journal where acknowledged_at < ?', [now - KEPT_FOR]);
  const rows = records.map((whole) => {
    const { position, table, row_id } = whole.entry;
    const record = JSON.stringify(ownPart(whole));
    return { position, table, row_id, mark, acknowledged_at: now, record };
  });
  await putObjects(sql, 'journal', rows);
}

/** The commits that took this device's changes, oldest first. */
export async function journalMarks(sql: Reader): Promise<string[]> {
  const rows = await sql.all<{ mark: string }>(
    'select mark from journal group by mark order by max(acknowledged_at), max(position)',
  );
  return rows.map((row) => row.mark);
}

export async function takeFromJournal(sql: Sql, marks: string[]): Promise<JournalRecord[]> {
  const rows = await sql.all<{ record: string }>(
    `delete from journal where mark ${IN_LIST} and seal is null returning record`,
    [JSON.stringify(marks)],
  );
  return rows.map((row) => JSON.parse(row.record) as JournalRecord);
}
