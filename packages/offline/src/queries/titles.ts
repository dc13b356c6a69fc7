import {
  LINKS,
  type AnyRow,
  type HistoryReply,
  type Table,
  type Value,
  type Values,
} from '@ngo/domain';
import { titleOf } from '../outbox/title';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';

type Mention = [table: Table, id: Value | undefined];

/** By id, what people call those of the records that are on this device. */
async function titlesOf(sql: Reader, mentions: Mention[]) {
  const source = recordSource(sql);
  const titles: Record<string, string> = {};
  for (const [table, id] of mentions) {
    if (typeof id !== 'string' || id in titles) continue;
    const row: AnyRow | undefined = await source.get(table, id);
    if (row) titles[id] = await titleOf(source, table, row);
  }
  return titles;
}

const linked = (table: Table, idsIn: (field: string) => Mention[1][]) =>
  LINKS[table].flatMap((link) => idsIn(link.field).map((id): Mention => [link.table, id]));

/** The records that these versions of a row link to. */
export function linkedTitles(sql: Reader, table: Table, versions: Values[]) {
  const mentions = linked(table, (field) => versions.map((values) => values[field]));
  return titlesOf(sql, mentions);
}

/** The users and records that a history mentions. */
export function namesInHistory(sql: Reader, table: Table, { entries }: HistoryReply) {
  return titlesOf(sql, [
    ...entries.map(({ user_id }): Mention => ['users', user_id]),
    ...linked(table, (field) => entries.flatMap(({ changes }) => changes[field] ?? [])),
  ]);
}
