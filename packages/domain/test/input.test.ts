import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ENTITIES,
  foldText,
  fromStored,
  readDate,
  readNumber,
  readPhone,
  readValues,
  scopeReply,
  TABLES,
} from '../src';

const TODAY = '2026-03-10';

test.each([
  ['+977 (971) 234-5678', '+9779712345678'],
  ['९७१२३४५६७८', '9712345678'],
  ['٠١٢٣٤٥٦٧', '01234567'],
])('the phone %s is %s', (typed, value) => expect(readPhone(typed)).toEqual({ value }));

test.each(['123456', '1234567890123456', '555-CALL-NOW', '55+51234'])('%s is no phone', (typed) =>
  expect(readPhone(typed).problem).toContain('7 to 15 digits'),
);

test.each([
  ['1,500.50', 1500.5],
  ['1.500,50', 1500.5],
  ['1 500,5', 1500.5],
  ['1,50,000', 150000],
  ['0,500', 0.5],
  ['१२,५', 12.5],
])('the amount %s is %d', (typed, value) =>
  expect(readNumber(typed, 'ambiguous')).toEqual({ value }),
);

test.each([
  ['contributions', 'amount', '1 50 000', 150000],
  ['contributions', 'amount', '1’500.50', 1500.5],
  ['contributions', 'amount', '12 50', /one number/],
  ['contributions', 'amount', '₹500', /without a currency/],
  ['contributions', 'amount', '500/-', /without a currency/],
  ['service_records', 'quantity', '5 kg', /without a currency, unit/],
  ['service_records', 'quantity', '1 1/2', /one number/],
  ['households', 'lat', '1.29° S', -1.29],
  ['households', 'lng', '36,82 e', 36.82],
  ['households', 'lng', '-0.12°', -0.12],
  ['households', 'lat', '36.82 E', /only the number/],
  ['households', 'lat', '27, 85', /one number/],
  ['households', 'lng', '1 17', /one number/],
  ['households', 'phone', '030/1234567', '0301234567'],
  ['households', 'phone', '555 1234 / 555 6789', /only one/],
  ['members', 'birth_date', '25031990', '1990-03-25'],
  ['members', 'birth_date', '19900325', '1990-03-25'],
  ['members', 'birth_date', '01021990', /two ways/],
  ['donors', 'email', ' Anil.Shah+ngo@Example.ORG ', 'anil.shah+ngo@example.org'],
  ['donors', 'email', 'अनिल@डाटामेल.भारत', 'अनिल@डाटामेल.भारत'],
  ['donors', 'email', 'anil@example,org', /such as/],
  ['donors', 'email', 'anil@example', /such as/],
  ['donors', 'email', 'mailto:anil@example.org', /such as/],
])('%s.%s typed as “%s” gives %s', (table, field, typed, expected) => {
  const { values, problems } = readValues(table, { [field]: typed }, TODAY);
  if (expected instanceof RegExp) expect(problems[field]).toMatch(expected);
  else expect(values[field]).toBe(expected);
});

test('a lone separator before three digits depends on the field', () => {
  expect(readNumber('1,500', 'ambiguous').problem).toContain('1500 or 1.50');
  expect(readNumber('27,700', 'decimal')).toEqual({ value: 27.7 });
  expect(readNumber('1.500', 'thousands')).toEqual({ value: 1500 });
});

test.each([
  '1990-03-25',
  '25/3/1990',
  '3/25/1990',
  '25th March 1990',
  'Mar 25, 1990',
  '२५.०३.१९९०',
])('%s is 25 March 1990', (typed) => expect(readDate(typed)).toEqual({ value: '1990-03-25' }));

test.each([
  ['01/02/1990', '1 Feb 1990 or 2 Jan 1990'],
  ['30 Feb 1990', 'no such day'],
  ['25/3/90', 'four digits'],
])('the date %s is refused', (typed, cause) => expect(readDate(typed).problem).toContain(cause));

test('folding drops case and accents, and keeps Indic vowel signs', () => {
  expect(['José', 'Jose\u0301', 'राम'].map(foldText)).toEqual(['jose', 'jose', 'राम']);
});

test.each([
  ['members', { name: '𠮷'.repeat(121) }, 'name'],
  ['members', { birth_date: '2026-03-11' }, 'birth_date'],
  ['members', { age_approx: 121 }, 'age_approx'],
  ['households', { lat: 27.7 }, 'lng'],
  ['households', { lat: 91, lng: 0 }, 'lat'],
  ['service_records', { quantity: 0 }, 'quantity'],
  ['contributions', { in_kind: ' ' }, 'amount'],
  ['trainings', { start: TODAY, end: '2026-03-09' }, 'end'],
  ['interactions', { date: TODAY, follow_up: '2026-03-09' }, 'follow_up'],
  ['request_updates', { from_status: 'open', to_status: 'resolved' }, 'to_status'],
])('%s refuses %j', (table, input, field) => {
  expect(readValues(table, input, TODAY).problems).toHaveProperty(field);
});

test('a name is counted in characters', () => {
  expect(readValues('members', { name: '𠮷'.repeat(120) }, TODAY).problems.name).toBeUndefined();
});

test('the server reads a value that a device stored as that same value', () => {
  const schemas = TABLES.flatMap((table) => Object.values(ENTITIES[table].fields));
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.double(), fc.integer());
  const property = fc.property(fc.constantFrom(...schemas), typed, ({ schema }, input) => {
    const first = schema.safeParse(input);
    if (first.success) expect(schema.parse(first.data)).toBe(first.data);
  });
  fc.assert(property, { numRuns: 5_000, seed: 1 });
});

test.each(['RSS', 'KSH', 'XXX', 'IN'])('%s is no currency', (currency) =>
  expect(readValues('organizations', { currency }, TODAY).problems.currency).toContain(
    'such as INR',
  ),
);

test.each(['kes', ' XOF ', 'ZWG'])('%s is a currency', (currency) =>
  expect(readValues('organizations', { currency }, TODAY).values.currency).toBe(
    currency.trim().toUpperCase(),
  ),
);

test('an organization that is stored with an unknown currency is still read and sent', () => {
  const stored = { id: 'o', name: 'Aid', country: 'Kenya', currency: 'KSH', time_zone: 'UTC' };
  const organization = fromStored('organizations', stored);
  expect(scopeReply.shape.organization.parse(organization).currency).toBe('KSH');
  expect(readValues('organizations', { name: 'River Aid' }, TODAY, stored).problems).toEqual({});
});
