import { HOUR } from '@ngo/domain';
import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

test('signing out clears a device with an empty Outbox', async () => {
  const { worker } = await startWorld();
  await worker.client.signOut();
  expect(worker.files.size).toBe(0);
  expect(worker.keychain.has('session')).toBe(false);
});

test('the next user neither sees nor sends what the first left unsent', async () => {
  const { admin, worker: phone, home } = await startWorld();
  await phone.create('members', { household_id: home, name: 'Chandra' });
  await phone.client.signOut();

  await phone.signIn('admin@example.org');
  await phone.sync();
  expect(await phone.rows('members')).toEqual([]);
  expect(await phone.client.changesLeftByOthers()).toMatchObject([
    { account: { name: 'Ravi' }, entries: [{ title: 'Chandra' }] },
  ]);
  await phone.client.signOut();

  await phone.signIn('worker@example.org');
  await syncAll(phone, admin);
  expect(await admin.rows('members')).toHaveLength(1);
});

test('a deactivated user’s changes are held unapplied, and go through on reactivation', async () => {
  const { admin, worker, workerId, home } = await startWorld();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  await admin.call('POST', `/users/${workerId}/deactivate`);
  await syncAll(worker, admin);
  await expect
    .poll(() => worker.client.state.get())
    .toMatchObject({ phase: 'signed_out', ended: 'deactivated', keptChanges: 1 });
  expect(await admin.rows('members')).toEqual([]);
  expect((await admin.call('GET', '/held-changes')).changes).toMatchObject([
    { cause: 'deactivated', operation: { payload: { name: 'Chandra' } } },
  ]);

  await admin.call('POST', `/users/${workerId}/reactivate`);
  await worker.signIn('worker@example.org');
  await syncAll(worker, admin);
  expect(await admin.rows('members')).toHaveLength(1);
  expect((await admin.call('GET', '/held-changes')).changes).toEqual([]);
});

test('the app refuses plain HTTP beyond loopback', async () => {
  const { client } = (await startWorld()).worker;
  expect(() => client.apiAt('http://ngo.example.org')).toThrow('https://');
  expect(client.apiAt(' NGO.example.org/setup?code=1 ').server).toBe('https://ngo.example.org');
  expect(client.apiAt('localhost:4000').server).toBe('http://localhost:4000');
});

test('a device whose pushes fail still gets news, and the administrator sees it fall behind', async () => {
  const { world, admin, worker, workerId, home } = await startWorld();
  const { lastSyncAt } = worker.status;
  world.now += HOUR;
  await worker.create('members', { household_id: home, name: 'Chandra' });
  await admin.edit('households', home, { address: 'By the well' });
  worker.network = (request, send) =>
    request.url.includes('/push') ? Promise.reject({ code: 'ETIMEDOUT' }) : send(request);
  await syncAll(admin, worker);

  expect(worker.status).toMatchObject({ lastSyncAt, problem: { code: 'timeout' } });
  expect(await worker.find('households', home)).toMatchObject({ address: 'By the well' });
  expect((await admin.call('GET', '/devices')).devices).toContainEqual(
    expect.objectContaining({ user_id: workerId, unsent: 1, last_sync_at: lastSyncAt }),
  );
});

test('a dismissed change leaves the held list, and stays on its author’s device', async () => {
  const { admin, worker, assign, home } = await startWorld();
  for (const name of ['A', 'B']) await worker.create('members', { household_id: home, name });
  await assign();
  await worker.sync();
  const held = async () => (await admin.call('GET', '/held-changes')).changes;
  const [first, second] = await held();
  await admin.call('POST', '/held-changes/dismiss', { change_ids: [first.change_id] });

  await worker.sync();
  expect(await held()).toEqual([second]);
  expect(worker.status.rejected).toBe(2);
});
