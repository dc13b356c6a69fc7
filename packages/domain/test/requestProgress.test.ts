import { expect, test } from 'vitest';
import { DAY, isOverdue, movesToResolve, requestAge, timeInStatuses, toTimestamp } from '../src';

const day = (count) => toTimestamp(count * DAY);
const move = (at, from_status, to_status, outcome = 'applied') => ({
  created_at: day(at),
  from_status,
  to_status,
  outcome,
});

test('age is never negative, and stops when a request closes', () => {
  expect(requestAge({ created_at: day(10), closed_at: null }, 0)).toBe(0);
  expect(requestAge({ created_at: day(10), closed_at: null }, 12.9 * DAY)).toBe(2);
  expect(requestAge({ created_at: day(10), closed_at: day(13) }, 900 * DAY)).toBe(3);
});

test('only an open request past its due date is overdue', () => {
  expect(isOverdue({ status: 'on_hold', due_date: '2026-03-01' }, '2026-03-02')).toBe(true);
  expect(isOverdue({ status: 'on_hold', due_date: '2026-03-02' }, '2026-03-02')).toBe(false);
  expect(isOverdue({ status: 'resolved', due_date: '2026-03-01' }, '2026-03-02')).toBe(false);
});

test('resolving goes by way of in progress only where it must', () => {
  expect(movesToResolve('on_hold')).toEqual(['in_progress', 'resolved']);
  expect(movesToResolve('in_progress')).toEqual(['resolved']);
  expect(movesToResolve('rejected')).toEqual([]);
});

test('time in a status adds up over visits, without notes and moves that were not applied', () => {
  const updates = [
    move(1, 'open', 'in_progress'),
    move(2, 'open', 'on_hold', 'not_applied'),
    move(2, 'open', 'open'),
    move(3, 'in_progress', 'on_hold'),
    move(7, 'on_hold', 'in_progress'),
    move(10, 'in_progress', 'resolved'),
  ];
  const spent = timeInStatuses({ created_at: day(0), closed_at: day(10) }, updates, 50 * DAY);
  expect(Object.fromEntries(spent)).toEqual({ open: DAY, in_progress: 5 * DAY, on_hold: 4 * DAY });
});
