import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

test('edits to different fields both survive, and nobody is asked', async () => {
  const { admin, worker, home } = await startWorld();
  await admin.edit('households', home, { phone: '5551234' });
  await worker.edit('households', home, { address: 'By the well' });
  await syncAll(admin, worker, admin);
  for (const phone of [admin, worker]) {
    expect(await phone.queue()).toEqual([]);
    expect(await phone.find('households', home)).toMatchObject({
      phone: '5551234',
      address: 'By the well',
    });
  }
});

test.each([
  [['phone'], '5552222'],
  [[], '5551111'],
])('on a clash, keeping %j gives %s, and other fields stay', async (keepMine, phone) => {
  const { admin, worker, home } = await startWorld();
  await admin.edit('households', home, { phone: '5551111' });
  await worker.edit('households', home, { phone: '5552222', notes: 'Mine' });
  await syncAll(admin, worker);
  const [entry] = await worker.queue();
  expect(entry).toMatchObject({ clashes: [['phone']], rejection: { current: { version: 2 } } });
  expect(entry.rejection.set_by.phone.user_id).toBe(admin.status.scope.user.id);
  expect(await worker.find('households', home)).toMatchObject({ phone: '5552222' });

  await worker.repair((fix) => fix.resolve(entry.op_id, keepMine));
  await syncAll(worker, admin);
  expect(await admin.find('households', home)).toMatchObject({ phone, notes: 'Mine' });
});

test('a form that was open during a pull does not overwrite what arrived', async () => {
  const { admin, worker, home } = await startWorld();
  const opened = await worker.find('households', home);
  await admin.edit('households', home, { phone: '5551111' });
  await syncAll(admin, worker);
  await worker.workspace.change((edit) => edit.save('households', { phone: '5552222' }, opened));
  await worker.sync();

  const [entry] = await worker.queue();
  expect(entry.state).toBe('rejected');
  await worker.repair((fix) => fix.discard(entry.op_id));
  expect(await worker.find('households', home)).toMatchObject({ phone: '5551111' });
});

test('edits fold into one operation until it is sent', async () => {
  const { worker, north } = await startWorld();
  const id = await worker.create('households', { community_id: north, head_name: 'Bina' });
  await worker.edit('households', id, { phone: '5551111' });
  expect(await worker.queue()).toMatchObject([{ payload: { phone: '5551111' } }]);

  worker.network = () => Promise.reject(new Error('reset'));
  await worker.sync();
  await worker.edit('households', id, { phone: '5552222' });
  expect(await worker.queue()).toHaveLength(2);
});

test('a member of a deleted household is kept, and can go to another', async () => {
  const { admin, worker, north, home } = await startWorld();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  await admin.remove('households', home);
  await syncAll(admin, worker);
  const [entry] = await worker.queue();
  expect(entry.rejection.reason).toBe('parent_deleted');

  const household_id = await worker.create('households', { community_id: north, head_name: 'B' });
  await worker.repair((fix) => fix.resend(entry.op_id, { household_id }));
  await syncAll(worker, admin);
  expect(await admin.rows('members')).toMatchObject([{ name: 'Chandra', household_id }]);
});

test('a rejected move does not hold back an edit to the household that was left', async () => {
  const { admin, worker, north, home } = await startWorld();
  const member = await admin.create('members', { household_id: home, name: 'Chandra' });
  const gone = await admin.create('households', { community_id: north, head_name: 'B' });
  await syncAll(admin, worker);
  await admin.remove('households', gone);
  await worker.edit('members', member, { household_id: gone });
  await worker.edit('households', home, { phone: '5551234' });
  await syncAll(admin, worker, admin);
  expect(await worker.queue()).toMatchObject([{ rejection: { reason: 'parent_deleted' } }]);
  expect(await admin.find('households', home)).toMatchObject({ phone: '5551234', trail: null });
});

test('two devices ticking one person agree, also after an untick', async () => {
  const { admin, worker, north, home } = await startWorld();
  const member_id = await admin.create('members', { household_id: home, name: 'Chandra' });
  const group_id = await admin.create('groups', { community_id: north, name: 'Savings' });
  await syncAll(admin, worker);
  const id = await admin.create('group_members', { group_id, member_id });
  await admin.remove('group_members', id);
  await worker.create('group_members', { group_id, member_id });
  await syncAll(admin, worker, admin);
  expect(await worker.queue()).toEqual([]);
  expect(await admin.rows('group_members')).toMatchObject([{ id }]);
});
