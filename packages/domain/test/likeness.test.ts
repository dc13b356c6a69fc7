import { expect, test } from 'vitest';
import { likelyMatches, likelyPairs, nameKey } from '../src';

const person = (id, name, more = {}) => ({
  ...{ id, name, community_id: 'north', household_id: id },
  ...{ phone: null, id_number: null, birth_date: null, ...more },
});
const likeness = (a, b) =>
  likelyMatches(person('a', 'Asha', a), [person('b', 'Ram', b)]).map(({ by }) => by);

test('spellings of one name share a key, and other names do not', () => {
  expect(nameKey('Devi,  AASHA')).toBe(nameKey('Asha Dewi'));
  expect(nameKey('Geeta José')).toBe(nameKey('Gita Jose'));
  expect(new Set(['Ram', 'Rama', 'राम', 'रमा'].map(nameKey)).size).toBe(4);
});

test('numbers match anywhere, and names within a community', () => {
  const far = { community_id: 'south' };
  expect(likeness({ phone: '+9779712345678' }, { ...far, phone: '09712345678' })).toEqual([
    'phone',
  ]);
  expect(likeness({ id_number: 'ab-12 3' }, { ...far, id_number: 'AB123' })).toEqual(['id_number']);
  expect(likeness({}, { name: 'Aasha' })).toEqual(['name']);
  expect(likeness({}, { ...far, name: 'Asha' })).toEqual([]);
});

test.each([
  ['Ramesh Kumar', 'Ramseh Kumar', true],
  ['Ramesh Kumar', 'Kumar Rmesh', true],
  ['Ramesh Kumar', 'Ramesh Kumsr', true],
  ['Asha Devi', 'Ahsa Devi', true],
  ['सीताराम थापा', 'सिताराम थापा', true],
  ['Ramesh Kumar', 'Ramseh Kumsr', false],
  ['Sita Devi', 'Gita Devi', false],
  ['Ram Kumar', 'Raj Kumar', false],
  ['Mina Rao', 'Mira Rao', false],
])('%s is one slip from %s: %s', (a, b, alike) => {
  expect(likeness({ name: a }, { name: b })).toEqual(alike ? ['name'] : []);
  expect(likelyPairs([person('a', a), person('b', b)])).toHaveLength(Number(alike));
});

test('a name with two like words is not paired with itself', () => {
  expect(likelyPairs([person('a', 'Mohan Mohan')])).toEqual([]);
});

test('relatives with one phone, and namesakes born apart, are not matches', () => {
  const relative = { household_id: 'home', phone: '9712345678' };
  expect(likeness(relative, relative)).toEqual([]);
  expect(
    likeness({ birth_date: '1990-01-01' }, { name: 'Asha', birth_date: '2010-01-01' }),
  ).toEqual([]);
});

test('three alike make two pairs', () => {
  const people = ['a', 'b', 'c'].map((id) => person(id, 'Asha', { phone: '9712345678' }));
  expect(likelyPairs(people).map(({ first, second }) => first.id + second.id)).toEqual([
    'ab',
    'bc',
  ]);
});
