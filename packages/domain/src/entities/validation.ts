import * as z from 'zod';
import { Refusal } from '../rules/refusal';
import type { Problems, Values } from './entity';
import { ENTITIES, type FieldValues } from './registry';
import type { Table } from './tables';

export type Input = Record<string, unknown>;

/**
 * Reads input into stored values. Absent fields keep the stored row's value, or take their
 * default on a new row. Every field is read, so a form can show all of its errors at once.
 */
export function readValues(table: Table, input: Input, today: string, stored?: Values) {
  const entity = ENTITIES[table];
  const values: Values = {};
  const problems: Problems = {};
  for (const [name, { schema }] of Object.entries(entity.fields)) {
    if (stored && input[name] === undefined) {
      values[name] = stored[name] ?? null;
      continue;
    }
    const parsed = schema.safeParse(input[name]);
    if (parsed.success) values[name] = parsed.data;
    else problems[name] = parsed.error.issues[0]?.message ?? 'This value is not valid.';
  }
  for (const [name, problem] of Object.entries(entity.check?.(values, today) ?? {})) {
    if (problem) problems[name] ??= problem;
  }
  return { values, problems };
}

/** As `readValues`, but the first problem is thrown as a `Refusal`. */
export function requireValues(table: Table, input: Input, today: string, stored?: Values): Values {
  const { values, problems } = readValues(table, input, today, stored);
  const [problem] = Object.entries(problems);
  if (problem) throw new Refusal('invalid', problem[1], problem[0]);
  return values;
}

/** A table's rules as one schema, for a form's resolver. */
export function formSchema<T extends Table>(table: T, today: string, stored?: Values) {
  return z.custom<Input>().transform((input, context) => {
    const { values, problems } = readValues(table, input, today, stored);
    for (const [name, message] of Object.entries(problems)) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
    return values as FieldValues<T>;
  });
}
