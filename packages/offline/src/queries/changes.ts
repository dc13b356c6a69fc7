import { LINKS, type AnyRow, type Table, type Values } from '@ngo/domain';
import { findEntry } from '../outbox/entries';
import { titleOf } from '../outbox/title';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import { asQueuedChange, recordAfter } from './outbox';

/** Null once the change has been dealt with. */
export async function findRejectedChange(sql: Reader, opId: string) {
  const entry = await findEntry(sql, opId);
  if (entry?.state !== 'rejected') return null;
  return { change: await asQueuedChange(sql, entry), record: await recordAfter(sql, entry) };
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
