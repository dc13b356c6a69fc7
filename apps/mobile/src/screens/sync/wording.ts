import { ENTITIES, type Table, type Values } from '@ngo/domain';
import { linkedTitles, type Entry, type QueuedChange } from '@ngo/offline';
import type { Line } from '@/components';
import { formatDay } from '@/format';
import { useLocalQuery } from '@/hooks';
import { t } from '@/i18n';

const text = t.records;

export const isDateField = (field: string) => /(^|_)date$|^(start|end|follow_up)$/.test(field);

/** A field's name or a choice, as people read it. */
export function wordFor(name: string): string {
  const plain = name.replace(/_id$/, '').replaceAll('_', ' ');
  return text.words[name] ?? plain.charAt(0).toUpperCase() + plain.slice(1);
}

export const groupLabel = (fields: string[]) => fields.map(wordFor).join(' / ');

/** Such as "New member: Asha Devi". */
export function changeName(change: Pick<Entry, 'table' | 'op' | 'title'>, isNew: boolean): string {
  const kind = change.op === 'delete' ? 'deleted' : isNew ? 'created' : 'edited';
  return [t.sync.kinds[kind](text.nouns[change.table]), change.title].filter(Boolean).join(': ');
}

export const entryName = (entry: Entry) => changeName(entry, entry.base === null);

/** What became of the record of a change that met a conflict. */
export function conflictKind({ op, clashes, rejection }: QueuedChange) {
  if (clashes.length === 0) return undefined;
  if (rejection?.current?.deleted) return rejection.current.merged_into ? 'merged' : 'deleted';
  return op === 'delete' ? 'editedBeforeDelete' : 'fields';
}

/** Puts stored values into words. `versions` holds all that will be asked about. */
export function useValueWords(table: Table, ...versions: Values[]) {
  const titles = useLocalQuery(linkedTitles, table, versions).data;
  const { fields } = ENTITIES[table];

  function inWords(values: Values, name: string): string {
    const value = values[name] ?? '';
    if (typeof value === 'boolean') return value ? text.yes : text.no;
    if (value === '' || typeof value === 'number') return String(value);
    if (fields[name]?.link) return titles ? titles[value] || text.elsewhere : '…';
    if (fields[name]?.options) return wordFor(value);
    // A held change was never validated, so its date may be none.
    return isDateField(name) && fields[name]?.schema.safeParse(value).data === value
      ? formatDay(value)
      : value;
  }

  const ofGroup = (values: Values, group: string[]) =>
    group.map((name) => inWords(values, name) || text.empty).join(' / ');

  /** A new record's empty fields are left out; an edit's were emptied on purpose. */
  const lines = (values: Values, isNew: boolean): Line[] =>
    Object.keys(fields)
      .filter((name) => name in values && name !== 'follows_id')
      .map((name) => [wordFor(name), isNew ? inWords(values, name) : ofGroup(values, [name])]);

  return { ofGroup, lines };
}
