import { funderReport, listDonors, saveServiceType } from '@ngo/offline';
import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

const TODAY = '2026-03-10';

test('deleting gifts takes a donor back to lapsed, and then to a lead', async () => {
  const { world, admin } = await startWorld();
  const other = await world.phone('admin@example.org');
  const donor_id = await admin.create('donors', { name: 'Anil Shah' });
  const give = (date) => admin.create('contributions', { donor_id, date, amount: 500 });
  const [old, recent] = [await give('2024-01-01'), await give(TODAY)];
  await admin.sync();
  for (const [gift, stage] of [
    [recent, 'lapsed'],
    [old, 'lead'],
  ]) {
    await admin.remove('contributions', gift);
    expect(await admin.find('donors', donor_id)).toMatchObject({ stage });
    await syncAll(admin, other);
    expect(await other.find('donors', donor_id)).toMatchObject({ stage, version: 1 });
  }
});

test('a gift that is moved to another donor takes the active stage along', async () => {
  const { admin } = await startWorld();
  const first = await admin.create('donors', { name: 'Anil Shah' });
  const second = await admin.create('donors', { name: 'Bina Shah' });
  const gift = await admin.create('contributions', { donor_id: first, date: TODAY, amount: 500 });
  await admin.edit('contributions', gift, { donor_id: second });
  await admin.sync();
  expect(await admin.find('donors', first)).toMatchObject({ stage: 'lead' });
  expect(await admin.find('donors', second)).toMatchObject({ stage: 'active' });
});

test('the pages of a stage hold each of its donors once, however rare they are', async () => {
  const { admin } = await startWorld();
  for (let number = 10; number < 70; number++) {
    const donor_id = await admin.create('donors', { name: `Donor ${number}` });
    if (number % 20 === 9) {
      await admin.create('contributions', { donor_id, date: '2025-03-10', amount: 1 });
    }
  }
  const names = async (today, stage, offset) => {
    const read = (sql) => listDonors(sql, { offset, limit: 2 }, today, stage, '');
    return (await admin.workspace.store.read(read)).map(({ name }) => name);
  };
  expect(await names(TODAY, 'active', 0)).toEqual(['Donor 29', 'Donor 49']);
  expect(await names(TODAY, 'lapsed', 0)).toEqual([]);
  expect(await names('2026-03-11', 'lapsed', 2)).toEqual(['Donor 69']);
  expect(await names(TODAY, 'lead', 18)).toEqual(['Donor 28', 'Donor 30']);
});

test('a training changes community with its sessions and guests, but not with members', async () => {
  const { admin, worker, north, south, home } = await startWorld();
  const values = { title: 'Hygiene', community_id: north, start: TODAY, end: TODAY };
  const training_id = await admin.create('trainings', values);
  const session_id = await admin.create('sessions', { training_id, date: TODAY });
  const member_id = await admin.create('members', { household_id: home, name: 'Asha Devi' });
  const tick = await admin.create('attendance', { session_id, member_id });
  await admin.create('attendance', { session_id, guest_name: 'Kiran' });
  await syncAll(admin, worker);

  const move = () => admin.edit('trainings', training_id, { community_id: south });
  await expect(move()).rejects.toMatchObject({ field: 'community_id' });
  await admin.remove('attendance', tick);
  await move();
  await syncAll(admin, worker);
  expect(await admin.queue()).toEqual([]);
  expect(await admin.rows('attendance')).toMatchObject([{ community_id: south }]);
  for (const table of ['trainings', 'sessions', 'attendance']) {
    expect(await worker.rows(table)).toEqual([]);
  }
});

test('a service type cannot take the name of another, in any case', async () => {
  const { admin } = await startWorld();
  const save = (name, opened?) =>
    admin.workspace.change((editor) => saveServiceType(editor, { name }, opened));
  const ration = await admin.find('service_types', await save('Food ration'));
  const check = await admin.find('service_types', await save('Health check'));
  await expect(save('FOOD RATION')).rejects.toMatchObject({ field: 'name' });
  await expect(save('food ration', check)).rejects.toMatchObject({ field: 'name' });
  await save('Food Ration', ration);
  expect((await admin.find('service_types', ration.id)).name).toBe('Food Ration');
});

test('a guest counts once, whatever the case and accents of their name', async () => {
  const { admin, north } = await startWorld();
  const values = { title: 'Hygiene', community_id: north, start: TODAY, end: TODAY };
  const training_id = await admin.create('trainings', values);
  const session_id = await admin.create('sessions', { training_id, date: TODAY });
  for (const guest_name of ['Émile', 'emile', 'Ольга', 'ольга']) {
    await admin.create('attendance', { session_id, guest_name });
  }
  const filter = { initiativeId: null, period: { from: TODAY, to: TODAY } };
  const { total } = await admin.workspace.store.read((sql) => funderReport(sql, filter));
  expect(total.guests).toBe(2);
});
