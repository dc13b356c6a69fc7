import { DAY } from '@ngo/domain';
import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

test('edits in a lost community are rejected, held, and recovered once it is back', async () => {
  const { admin, worker, assign, north, home } = await startWorld();
  await worker.edit('households', home, { address: 'By the well' });
  const added = await worker.create('households', { community_id: north, head_name: 'Bina' });
  await worker.create('members', { household_id: added, name: 'Chandra' });
  await assign();
  await worker.sync();

  const queue = await worker.queue();
  expect(queue.map((entry) => entry.rejection.reason)).toEqual(Array(3).fill('out_of_scope'));
  expect(worker.status).toMatchObject({ unsent: 0, rejected: 3 });
  for (const table of ['communities', 'households', 'members']) {
    expect(await worker.rows(table)).toEqual([]);
  }
  expect((await admin.call('GET', '/held-changes')).changes).toHaveLength(3);

  await assign(north);
  await worker.sync();
  for (const { op_id } of queue.slice(0, 2)) await worker.repair((fix) => fix.retry(op_id));
  await syncAll(worker, admin);
  expect(await worker.queue()).toEqual([]);
  expect(await admin.find('households', home)).toMatchObject({ address: 'By the well' });
  expect(await admin.rows('members')).toMatchObject([{ name: 'Chandra', household_id: added }]);
  expect((await admin.call('GET', '/held-changes')).changes).toEqual([]);
});

test('a community last edited a year ago arrives whole when assigned', async () => {
  const { world, admin, worker, assign, north, south } = await startWorld();
  const old = await admin.create('households', { community_id: south, head_name: 'Old' });
  await admin.create('members', { household_id: old, name: 'Elder' });
  for (let month = 0; month < 13; month++) {
    await syncAll(admin, worker);
    world.now += 30 * DAY;
  }
  await assign(north, south);
  await worker.sync();
  expect(await worker.rows('households')).toHaveLength(2);
  expect(await worker.rows('members')).toMatchObject([{ name: 'Elder' }]);
});

test('donors reach a device only while its user is an administrator', async () => {
  const { admin, worker, workerId } = await startWorld();
  const donor_id = await admin.create('donors', { name: 'Secret Giver' });
  await admin.create('contributions', { donor_id, date: '2026-03-01', amount: 500 });
  await admin.create('interactions', { donor_id, date: '2026-03-01' });
  const [file] = worker.files.values();
  const stored = () =>
    ['donors', 'contributions', 'interactions'].map((table) =>
      file.prepare(`select count(*) from ${table}`).pluck().get(),
    );
  await syncAll(admin, worker);
  expect(stored()).toEqual([0, 0, 0]);
  await expect(worker.create('donors', { name: 'Mine' })).rejects.toMatchObject({
    reason: 'forbidden',
  });

  await admin.call('PATCH', `/users/${workerId}`, { role: 'admin' });
  await worker.sync();
  expect(stored()).toEqual([1, 1, 1]);

  await worker.edit('donors', donor_id, { phone: '5551234' });
  await admin.call('PATCH', `/users/${workerId}`, { role: 'field' });
  await worker.sync();
  expect(stored()).toEqual([0, 0, 0]);
  expect(await worker.queue()).toMatchObject([{ rejection: { reason: 'out_of_scope' } }]);
  expect((await worker.rows('users')).map((user) => user.email)).toEqual([null, null]);
  expect(await worker.rows('communities')).toHaveLength(1);
});

test('a household that moves leaves the old community’s devices, undeleted', async () => {
  const { admin, worker, assign, south, home } = await startWorld();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  await syncAll(worker, admin);
  await admin.edit('households', home, { community_id: south });
  await syncAll(admin, worker);
  expect(await worker.rows('households')).toEqual([]);
  expect(await worker.rows('members')).toEqual([]);

  await assign(south);
  await worker.sync();
  expect(await worker.rows('members')).toMatchObject([{ name: 'Chandra', community_id: south }]);
});
