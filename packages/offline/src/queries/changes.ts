import { LINKS, type AnyRow, type Operation, type Table, type Values } from '@ngo/domain';
import { findEntry } from '../outbox/entries';
import { titleOf } from '../outbox/title';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import { asQueuedChange } from './outbox';

/** A record as a change would leave it. Of one that is not on this device, only the change. */
async function recordAfter(sql: Reader, { table, row_id, payload }: Operation): Promise<Values> {
  const row: AnyRow | undefined = await recordSource(sql).get(table, row_id);
  return { ...row, ...payload };
}

/** Null once the change has been dealt with. */
export async function findRejectedChange(sql: Reader, opId: string) {
  const entry = await findEntry(sql, opId);
  if (entry?.state !== 'rejected') return null;
  return { change: asQueuedChange(entry), record: await recordAfter(sql, entry) };
}

export async function titleOfOperation(sql: Reader, operation: Operation) {
  return titleOf(recordSource(sql), operation.table, await recordAfter(sql, operation));
}

/** By id, what people call the records that these values link to. */
export async function linkedTitles(sql: Reader, table: Table, versions: Values[]) {
  const source = recordSource(sql);
  const titles: Record<string, string> = {};
  for (const { field, table: target } of LINKS[table]) {
    for (const id of versions.map((values) => values[field])) {
      const row: AnyRow | undefined = id ? await source.get(target, String(id)) : undefined;
      if (row) titles[row.id] = await titleOf(source, target, row);
    }
  }
  return titles;
}
