import * as z from 'zod';
import { readDate } from '../input/dates';
import { readNumber, type LoneSeparator } from '../input/numbers';
import { readPhone } from '../input/phone';
import type { Reading } from '../input/reading';
import { cleanLine, cleanText, countCharacters, toAsciiDigits } from '../input/text';
import { LIMITS } from '../limits';
import type { Table } from './tables';

export type Value = string | number | boolean | null;

export interface Link {
  table: Table;
  /** The row is deleted with the linked row, and cannot be added to a deleted one. */
  owned: boolean;
}

export interface Field<T extends Value = Value> {
  /** Takes the wire's value or what a person typed, and gives the stored value. */
  schema: z.ZodType<T>;
  kind: 'text' | 'number' | 'boolean';
  link?: Link;
  /** The values of a choice. */
  options?: readonly string[];
  isNote?: boolean;
}

const isBlank = (input: unknown) =>
  input === undefined || input === null || (typeof input === 'string' && cleanText(input) === '');

function field<T extends Value>(
  kind: Field['kind'],
  whenBlank: Reading<T>,
  read: (input: unknown) => Reading<T>,
): Field<T> {
  const schema = z.unknown().transform((input, context) => {
    const reading = isBlank(input) ? whenBlank : read(input);
    if ('value' in reading) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
  return { kind, schema };
}

function textField(whenBlank: Reading<string>, read: (text: string) => Reading<string>) {
  return field('text', whenBlank, (input) =>
    typeof input === 'string' ? read(cleanText(input)) : { problem: 'Enter text.' },
  );
}

function atMost(limit: number, value: string): Reading<string> {
  return value.length <= limit || (value.length <= 2 * limit && countCharacters(value) <= limit)
    ? { value }
    : { problem: `Use at most ${limit.toLocaleString('en-US')} characters.` };
}

function numberField(separator: LoneSeparator, check: (value: number) => string | false) {
  return field<number>('number', { problem: 'Enter a number.' }, (input) => {
    const reading =
      typeof input === 'string' ? readNumber(cleanLine(input), separator) : { value: input };
    if ('problem' in reading) return reading;
    const { value } = reading;
    if (typeof value !== 'number' || !Number.isFinite(value)) return { problem: 'Enter a number.' };
    const problem = check(value);
    return problem ? { problem } : { value: value + 0 };
  });
}

export function withDefault<T extends Value, D extends Value>(inner: Field<T>, fallback: D) {
  const schema = z.preprocess((input) => (isBlank(input) ? null : input), inner.schema.nullable());
  return { ...inner, schema: schema.transform((value) => value ?? fallback) } as Field<T | D>;
}

export const optional = <T extends Value>(inner: Field<T>) => withDefault(inner, null);

export const name = (whenBlank = 'Enter a name.') =>
  textField({ problem: whenBlank }, (text) => atMost(LIMITS.nameCharacters, cleanLine(text)));

export const line = () =>
  textField({ value: '' }, (text) => atMost(LIMITS.lineCharacters, cleanLine(text)));

export const note = (): Field<string> => ({
  ...textField({ value: '' }, (text) => atMost(LIMITS.noteCharacters, text)),
  isNote: true,
});

export const identifier = () =>
  textField({ value: '' }, (text) => atMost(LIMITS.nameCharacters, toAsciiDigits(cleanLine(text))));

export const phone = () => textField({ problem: 'Enter a phone number.' }, readPhone);

export const date = () => textField({ problem: 'Enter a date.' }, readDate);

// Stricter than zod's Unicode pattern, which takes name@example,org and <name@example.org>.
const EMAIL = /^[^\s@",;:<>()]{1,64}@(?:[\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u;

export const email = () =>
  textField({ problem: 'Enter an e-mail address.' }, (text) =>
    text.length <= 254 && EMAIL.test(text)
      ? { value: text.toLowerCase() }
      : { problem: 'Enter an e-mail address such as name@example.org.' },
  );

export const code = (isValid: (text: string) => boolean, problem: string) =>
  textField({ problem }, (text) => (isValid(text) ? { value: text } : { problem }));

export const choice = <const T extends string>(options: readonly T[]): Field<T> => ({
  options,
  ...field<T>('text', { problem: 'Choose one.' }, (input) => {
    const value = options.find((option) => option === input);
    return value ? { value } : { problem: `Choose one of: ${options.join(', ')}.` };
  }),
});

export const flag = (fallback: boolean) =>
  field<boolean>('boolean', { value: fallback }, (value) =>
    typeof value === 'boolean' ? { value } : { problem: 'Choose yes or no.' },
  );

export const wholeNumber = (min: number, max: number) =>
  numberField(
    'thousands',
    (value) =>
      (!Number.isInteger(value) || value < min || value > max) &&
      `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}.`,
  );

export const measure = (min: number, max: number) =>
  numberField(
    'decimal',
    (value) => (value < min || value > max) && `Enter a number from ${min} to ${max}.`,
  );

/** At most twelve digits and three decimals, so that sums in thousandths are exact. */
export const amount = () =>
  numberField('ambiguous', (value) => {
    if (value <= 0) return 'Enter a number above 0.';
    if (value >= 1e12) return 'Enter a number below 1,000,000,000,000.';
    return Number(value.toFixed(3)) !== value && 'Use at most three decimals.';
  });

export const isId = (input: unknown): input is string =>
  typeof input === 'string' && z.regexes.guid.test(input);

export const id = (whenBlank = 'Choose one.') =>
  field<string>('text', { problem: whenBlank }, (value) =>
    isId(value) ? { value } : { problem: 'An id is a UUID.' },
  );

export const link = (table: Table, whenBlank?: string): Field<string> => ({
  ...id(whenBlank),
  link: { table, owned: false },
});

export const owner = (table: Table, whenBlank?: string): Field<string> => ({
  ...id(whenBlank),
  link: { table, owned: true },
});
