import { countRequests, listRequests } from '@ngo/offline';
import { expect, test } from 'vitest';
import { Tables } from './support';

async function planOf(query) {
  const { sql } = await Tables.open(1);
  const steps = [];
  await query({
    async all(text, params) {
      steps.push(...(await sql.all(`explain query plan ${text}`, params)));
      return [];
    },
  });
  return steps.map(({ detail }) => detail).join('\n');
}

test.each([
  {},
  { priority: 'urgent' },
  { priority: 'normal' },
  { communityId: 'north' },
  { assigneeId: 'ravi' },
  { unassigned: true },
  { overdueOn: '2026-03-10' },
])(
  'requests with %j are counted without their rows, and listed without sorting',
  async (filter) => {
    expect(await planOf((sql) => countRequests(sql, filter))).toContain('COVERING INDEX');
    for (const status of [undefined, 'active', 'resolved']) {
      const list = (sql) => listRequests(sql, { offset: 0, limit: 40 }, { ...filter, status });
      expect(await planOf(list)).not.toContain('TEMP B-TREE');
    }
  },
);
