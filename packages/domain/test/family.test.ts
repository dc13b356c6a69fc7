import { expect, test } from 'vitest';
import { ageOf, summarizeHousehold } from '../src';

const member = (values) => ({ birth_date: null, age_approx: null, presence: 'present', ...values });

test.each([
  [{ birth_date: '2008-03-10' }, 18],
  [{ birth_date: '2008-03-11' }, 17],
  [{ birth_date: '2008-03-10', age_approx: 40 }, 18],
  [{ age_approx: 40, age_given_on: '2023-03-10' }, 43],
  [{ age_approx: 0, age_given_on: '2026-03-11' }, 0],
  [{ birth_date: '1950-01-01', presence: 'deceased', presence_date: '2020-06-01' }, 70],
  [{ birth_date: '1950-01-01', presence: 'left', presence_date: '2020-06-01' }, 76],
  [{}, null],
])('the age of %o is %s', (values, age) => {
  expect(ageOf(member(values), '2026-03-10')).toBe(age);
});

test('a summary counts only those who live there', () => {
  const members = [
    { age_approx: 17, is_beneficiary: true },
    { age_approx: 18 },
    { age_approx: 60, disability: true },
    {},
    { age_approx: 70, disability: true, presence: 'left' },
  ].map(member);
  expect(summarizeHousehold(members, '2026-03-10')).toEqual({
    size: 4,
    children: 1,
    older: 1,
    disability: 1,
    beneficiaries: 1,
  });
});
