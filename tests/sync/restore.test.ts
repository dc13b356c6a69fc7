import { DAY } from '@ngo/domain';
import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

test('five synced rows return after the server goes back to an earlier backup', async () => {
  const { world, admin, worker, home } = await startWorld();
  const restore = await world.backUp();
  for (let n = 0; n < 5; n++) await worker.create('members', { household_id: home, name: `M${n}` });
  await syncAll(worker, admin);
  await restore();

  await admin.sync();
  expect(await admin.rows('members')).toEqual([]);
  await syncAll(worker, admin);
  expect(await admin.rows('members')).toHaveLength(5);
  expect(await worker.queue()).toEqual([]);
});

test('an edit to a row that a restore lost goes by itself once the row is back, and reaches all', async () => {
  const { world, admin, worker, home } = await startWorld();
  const restore = await world.backUp();
  const id = await worker.create('members', { household_id: home, name: 'Chandra' });
  await syncAll(worker, admin);
  await restore();
  await admin.edit('members', id, { relation: 'Aunt' });
  await admin.sync();
  expect(await admin.queue()).toMatchObject([{ rejection: { reason: 'parent_missing' } }]);

  await syncAll(worker, admin);
  expect(await admin.queue()).toEqual([]);
  // That sync began with nothing to send and still wrote, so the worker is one write behind.
  expect(await worker.find('members', id)).toMatchObject({ version: 1 });
  await worker.sync();
  expect(await worker.find('members', id)).toMatchObject({ version: 2, relation: 'Aunt' });
});

test('a clock that jumps months ahead does not empty the journal that a restore needs', async () => {
  const { world, admin, worker, home } = await startWorld();
  const restore = await world.backUp();
  await worker.create('members', { household_id: home, name: 'Before' });
  await worker.sync();
  worker.skew = 200 * DAY;
  await worker.create('members', { household_id: home, name: 'After' });
  await worker.sync();
  await restore();

  await syncAll(worker, admin);
  expect((await admin.rows('members')).map(({ name }) => name).sort()).toEqual(['After', 'Before']);
});

test('edits of one field that wait for a lost row go in their order, and nobody is asked', async () => {
  const { world, admin, worker, home } = await startWorld();
  const restore = await world.backUp();
  const id = await worker.create('members', { household_id: home, name: 'Chandra' });
  await syncAll(worker, admin);
  for (const relation of ['Aunt', 'Sister']) {
    await admin.edit('members', id, { relation });
    await admin.sync();
  }
  await restore();

  await syncAll(admin, worker, admin);
  expect(await admin.queue()).toEqual([]);
  expect(await admin.find('members', id)).toMatchObject({ version: 3, relation: 'Sister' });
});

test('changes to a lost community cannot be read on the device, yet return after a restore', async () => {
  const { world, admin, worker, assign, home } = await startWorld();
  const restore = await world.backUp();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  await worker.sync();
  const [file] = worker.files.values();
  const journal = () => file.prepare('select record, seal from journal').get();
  expect(journal().record).toContain('Chandra');

  await assign();
  await worker.sync();
  const { record, seal } = journal();
  expect(record + Buffer.from(record, 'hex')).not.toContain('Chandra');
  await expect(worker.call('POST', '/sync/unseal', JSON.parse(seal))).rejects.toMatchObject({
    code: 'forbidden',
  });

  await restore();
  await syncAll(worker, admin);
  expect(await admin.rows('members')).toMatchObject([{ name: 'Chandra' }]);
});

test('a tick keeps no name of a member who has left the scope, and is named again after a restore', async () => {
  const { world, admin, worker, north, south, home } = await startWorld();
  const member_id = await admin.create('members', { household_id: home, name: 'Chandra' });
  const group_id = await admin.create('groups', { community_id: north, name: 'Savings' });
  await syncAll(admin, worker);
  const restore = await world.backUp();
  await worker.create('group_members', { group_id, member_id });
  await worker.sync();
  await admin.edit('households', home, { community_id: south });
  await syncAll(admin, worker);
  const [file] = worker.files.values();
  const journal = file.prepare('select record from journal').pluck().all();
  expect(journal).toEqual([expect.not.stringContaining('Chandra')]);

  await restore();
  let titles;
  worker.network = async (request, send) => {
    if (request.url.includes('/push')) titles = (await worker.queue()).map(({ title }) => title);
    return send(request);
  };
  await worker.sync();
  expect(titles).toEqual(['Chandra']);
});

test('the journal quotes neither a colleague’s side of a conflict nor a household’s trail', async () => {
  const { world, admin, worker, north, home } = await startWorld();
  const next = await admin.create('households', { community_id: north, head_name: 'Bina Rao' });
  const first = await admin.create('members', { household_id: home, name: 'Chandra' });
  const second = await admin.create('members', { household_id: home, name: 'Deepa' });
  await admin.sync();
  await admin.edit('members', first, { household_id: next });
  await syncAll(admin, worker);
  const restore = await world.backUp();
  await admin.edit('households', next, { notes: 'Owes rent' });
  await worker.edit('households', next, { address: 'By the well' });
  await worker.edit('members', second, { household_id: next });
  await syncAll(admin, worker);
  const [file] = worker.files.values();
  const journal = file.prepare('select record from journal').pluck().all();
  expect(journal).toHaveLength(2);
  expect(journal.join()).not.toMatch(/Chandra|Owes rent/);

  await restore();
  await syncAll(worker, admin);
  expect(await admin.find('households', next)).toMatchObject({
    address: 'By the well',
    notes: 'Owes rent',
  });
  expect((await admin.find('households', home)).trail).toMatch(/Chandra.*Deepa/);
});
