import type { Values } from '../entities/entity';
import { ENTITIES } from '../entities/registry';
import type { Table } from '../entities/tables';

const differ = (fields: string[], a: Values, b: Values) =>
  fields.some((field) => (a[field] ?? null) !== (b[field] ?? null));

export const pick = (values: Values, fields: string[]): Values =>
  Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));

/** The given fields, with those that change as one kept together. */
export function fieldGroups(table: Table, fields: string[]): string[][] {
  const { together = [] } = ENTITIES[table];
  const groups = fields.map((field) => together.find((group) => group.includes(field)) ?? [field]);
  return [...new Set(groups)];
}

/** What an edit must send: the fields it changed, each with the fields that go with it. */
export function changedValues(table: Table, before: Values, after: Values): Values {
  const groups = fieldGroups(table, Object.keys(ENTITIES[table].fields));
  return pick(after, groups.filter((group) => differ(group, before, after)).flat());
}

/** The fields that both sides changed from `base`, to different values. */
export function clashingFields(table: Table, base: Values, mine: Values, theirs: Values) {
  return fieldGroups(table, Object.keys(mine)).filter(
    (group) => differ(group, theirs, base) && differ(group, theirs, mine),
  );
}

/** The fields that changed since a deletion's author last saw the row. */
export function unseenFields(table: Table, base: Values, theirs: Values) {
  return fieldGroups(table, Object.keys(base)).filter((group) => differ(group, theirs, base));
}
