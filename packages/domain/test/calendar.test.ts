import { expect, test } from 'vitest';
import { dayIn, isTimeZone } from '../src/calendar';

test('a day turns at midnight in the given zone', () => {
  expect(dayIn('Asia/Kolkata', Date.parse('2026-03-10T18:29:00Z'))).toBe('2026-03-10');
  expect(dayIn('Asia/Kolkata', Date.parse('2026-03-10T18:30:00Z'))).toBe('2026-03-11');
});

test('a zone that this device has not heard of gives its own day, but cannot be chosen', () => {
  expect(dayIn('Asia/Newly_Named', new Date(2026, 2, 10, 23, 59).getTime())).toBe('2026-03-10');
  expect(isTimeZone('Asia/Newly_Named')).toBe(false);
});
