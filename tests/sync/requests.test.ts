import { HOUR } from '@ngo/domain';
import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

async function withRequest() {
  const started = await startWorld();
  const { admin, worker, home } = started;
  const service_type_id = await admin.create('service_types', { name: 'Ration' });
  const id = await admin.create('service_requests', { household_id: home, service_type_id });
  await syncAll(admin, worker);
  return { ...started, id };
}

const YEAR_1970 = -Date.parse('2026-03-10');
const YEAR_2035 = Date.parse('2035-01-01') - Date.parse('2026-03-10');

test.each([
  ['earlier', 0, 0],
  ['later', 0, 0],
  ['earlier', YEAR_2035, YEAR_1970],
  ['later', YEAR_2035, YEAR_1970],
])('the move made last wins: the %s syncs first, clocks off by %i and %i', async (first, a, b) => {
  const { world, admin, worker, id } = await withRequest();
  [admin.skew, worker.skew] = [a, b];
  await syncAll(admin, worker);
  world.now += HOUR;
  await admin.move(id, { to: 'in_progress', note: 'Earlier' });
  world.now += HOUR;
  await worker.move(id, { to: 'on_hold', note: 'Later' });
  world.now += HOUR;
  await (first === 'earlier' ? syncAll(admin, worker, admin) : syncAll(worker, admin, worker));

  for (const phone of [admin, worker]) {
    expect(await phone.find('service_requests', id)).toMatchObject({ status: 'on_hold' });
    const times = (await phone.rows('request_updates')).map((u) => `${u.note} ${u.created_at}`);
    expect(times.sort()).toEqual([
      'Earlier 2026-03-10T09:00:00.000Z',
      'Later 2026-03-10T10:00:00.000Z',
    ]);
  }
});

test.each(['final', 'later'])(
  'a final status beats a later move: %s syncs first',
  async (first) => {
    const { world, admin, worker, id } = await withRequest();
    await admin.move(id, { to: 'rejected' });
    world.now += HOUR;
    await worker.move(id, { to: 'in_progress', note: 'On it' });
    await (first === 'final' ? syncAll(admin, worker) : syncAll(worker, admin, worker));

    expect(await worker.find('service_requests', id)).toMatchObject({ status: 'rejected' });
    const late = (await worker.rows('request_updates')).find(({ note }) => note === 'On it');
    expect(late.outcome).toBe(first === 'final' ? 'not_applied' : 'applied');
  },
);

test('a request can be resolved and its household deleted in one offline stretch', async () => {
  const { admin, worker, id, home } = await withRequest();
  await expect(worker.remove('households', home)).rejects.toMatchObject({
    reason: 'has_open_request',
  });
  await worker.move(id, { to: 'in_progress' });
  await worker.move(id, { to: 'resolved' });
  await worker.remove('households', home);
  await syncAll(worker, admin);
  expect(await worker.queue()).toEqual([]);
  expect(await admin.rows('households')).toEqual([]);
  expect((await admin.rows('request_updates')).map((u) => u.outcome)).toEqual([
    'applied',
    'applied',
  ]);
});
