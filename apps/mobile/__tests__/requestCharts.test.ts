import { DAY, toTimestamp } from '@ngo/domain';
import { countRequests, readRequestCharts } from '@ngo/offline';
import { Store } from '../../../packages/offline/src/store/store';
import { connect } from '../src/platform/sqlConnection';
import { phone } from './support/phone';

const NOW = Date.parse('2030-06-01T12:00:00Z');
const ago = (days) => toTimestamp(NOW - days * DAY);

beforeEach(phone.reset);
afterEach(phone.wipe);

/** Each request is its age in days and, if resolved, the days that took. */
async function storeWith(requests) {
  const store = await Store.open(await connect('charts', ''));
  await store.write(async (sql) => {
    for (const [id, [age, took]] of requests.entries()) {
      const closed = took === undefined ? null : ago(age - took);
      await sql.run(
        `insert into service_requests (id, deleted, priority, status, created_at, resolved_at, closed_at)
        values (?, 0, ?, ?, ?, ?, ?)`,
        [id, id % 2 ? 'urgent' : 'low', closed ? 'resolved' : 'open', ago(age), closed, closed],
      );
    }
  });
  return store;
}

test('each open request is in one age band, and the list counts the same', async () => {
  const store = await storeWith([[-1], [0], [7.99], [8], [30.5], [31], [91], [400], [3, 1]]);
  const { byAge } = await store.read((sql) => readRequestCharts(sql, NOW));
  expect(byAge.map(({ count }) => count)).toEqual([3, 2, 1, 2]);
  for (const { count, ...band } of byAge) {
    const listed = await store.read((sql) => countRequests(sql, { age: { now: NOW, ...band } }));
    expect(listed.active).toBe(count);
  }
});

test.each([
  [[], null],
  [[1, 2, 30], 2],
  [[30, 1, 2, 5], 3.5],
])('requests resolved lately in %j days have the median %s', async (spans, median) => {
  const store = await storeWith([[400, 100], [5], ...spans.map((took) => [40, took])]);
  expect((await store.read((sql) => readRequestCharts(sql, NOW))).medianDays).toBe(median);
});
