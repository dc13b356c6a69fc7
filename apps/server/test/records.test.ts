import { areDistinct, pairId, readTrail } from '@ngo/domain';
import { expect, test } from 'vitest';
import { refusal, upsert } from './support/client';
import { startOrganization } from './support/server';

async function start() {
  const server = await startOrganization();
  const { admin, north } = server;
  const rows = async (table) => (await admin.pull())[table];
  const row = async (table, id) => (await rows(table)).find((each) => each.id === id);
  const send = async (op) => expect(await admin.push(op)).toMatchObject([{ status: 'accepted' }]);
  const edit = async (table, id, payload, op = 'upsert') =>
    send({ ...upsert(table, payload, id, (await row(table, id)).version), op });
  return {
    ...server,
    row,
    edit,
    live: async (table) => (await rows(table)).filter(({ deleted }) => !deleted),
    remove: (table, id) => edit(table, id, {}, 'delete'),
    join: (table, ends) => send(upsert(table, ends, pairId(table, ends))),
    household: (more = {}) =>
      admin.create('households', { community_id: north, head_name: 'Asha Devi', ...more }),
    member: (household_id, more = {}) =>
      admin.create('members', { household_id, name: 'Ram', ...more }),
    merge: (table, id, into) => admin.call('POST', `/records/${table}/${id}/merge`, { into }),
    restore: (table, id) => admin.call('POST', `/records/${table}/${id}/restore`, {}),
  };
}

test('history says who changed what, within the reader’s scope', async () => {
  const { admin, worker, north, south, household, edit } = await start();
  const id = await household({ community_id: south });
  const path = `/records/households/${id}/history`;
  expect(await worker.call('GET', path)).toMatchObject(refusal(404, 'not_found'));
  await edit('households', id, { community_id: north });
  await worker.push(upsert('households', { phone: '9712345678' }, id, 2));

  const seen = await worker.call('GET', path);
  expect(seen.body.entries).toMatchObject([
    { user_id: worker.id, changes: { phone: [null, '9712345678'] } },
    { changes: { community_id: [null, null] } },
    { changes: { head_name: [null, 'Asha Devi'] } },
  ]);
  expect(seen.text).not.toContain(south);
  expect((await admin.ok('GET', path)).entries[1].changes).toEqual({
    community_id: [south, north],
  });
  const donor = await admin.create('donors', { name: 'Tata Trust' });
  for (const record of [`donors/${donor}`, `users/${worker.id}`]) {
    expect((await worker.call('GET', `/records/${record}/history`)).status).toBe(404);
  }
});

test('a restore brings back what went in the same deletion, and nothing else', async () => {
  const { admin, north, household, member, remove, restore, live, join } = await start();
  const home = await household();
  const [earlier, along] = [await member(home), await member(home)];
  for (const name of ['Stays', 'Goes']) {
    const group_id = await admin.create('groups', { community_id: north, name });
    await join('group_members', { group_id, member_id: along });
  }
  await remove('members', earlier);
  await remove('households', home);
  await remove('groups', (await live('groups')).find(({ name }) => name === 'Goes').id);

  expect(await restore('members', along)).toMatchObject(refusal(409, 'parent_deleted'));
  expect((await restore('households', home)).body).toEqual({ changed: 3 });
  expect(await live('members')).toMatchObject([{ id: along }]);
  expect(await live('group_members')).toMatchObject([{ group_id: (await live('groups'))[0].id }]);
  expect((await restore('households', home)).body).toEqual({ changed: 0 });
});

test('merging households moves everything across and fills the blanks', async () => {
  const { admin, worker, north, south, household, member, merge, restore, row } = await start();
  const kept = await household({ address: 'Well Road', notes: 'One' });
  const twin = await household({
    ...{ community_id: south, address: 'Other', notes: 'Two', phone: '9712345678' },
    ...{ income_band: 'low', lat: 0, lng: 73 },
  });
  const member_id = await member(twin);
  const service_type_id = await admin.create('service_types', { name: 'Ration' });
  const request = { household_id: twin, member_id, service_type_id };
  const request_id = await admin.create('service_requests', request);
  const update = { request_id, note: 'Visited', from_status: 'open', to_status: 'open' };
  await admin.push(upsert('request_updates', update, undefined, 1));

  expect(await merge('households', twin, twin)).toMatchObject(refusal(409, 'invalid'));
  expect((await merge('households', twin, kept)).status).toBe(200);
  expect(await row('households', twin)).toMatchObject({ deleted: 1, merged_into: kept });
  const moved = [{ household_id: kept, community_id: north, deleted: 0 }];
  expect(await worker.pull()).toMatchObject({
    households: [
      { address: 'Well Road', notes: 'One\nTwo', phone: '9712345678', income_band: 'low', lat: 0 },
    ],
    members: moved,
    service_requests: moved,
    request_updates: [{ note: 'Visited' }],
  });
  expect(await merge('households', kept, twin)).toMatchObject(refusal(409, 'conflict'));
  expect(await restore('households', twin)).toMatchObject(refusal(409, 'conflict'));
});

test('merging members keeps each seat and attendance once', async () => {
  const { admin, north, household, member, merge, live, join } = await start();
  const home = await household();
  const kept = await member(home);
  const other = await household();
  const twin = await member(other, { age_approx: 40, disability: true, gender: 'm' });
  const group_id = await admin.create('groups', { community_id: north, name: 'Savers' });
  for (const member_id of [kept, twin]) await join('group_members', { group_id, member_id });
  const date = '2026-03-01';
  const training = { community_id: north, title: 'Sewing', start: date, end: date };
  const training_id = await admin.create('trainings', training);
  const session_id = await admin.create('sessions', { training_id, date });
  await join('attendance', { session_id, member_id: twin });
  const service_type_id = await admin.create('service_types', { name: 'Ration' });
  const service = { household_id: other, member_id: twin, service_type_id, date, quantity: 1 };
  await admin.create('service_records', service);

  expect((await merge('members', twin, kept)).status).toBe(200);
  expect(await live('members')).toMatchObject([
    { id: kept, age_approx: 40, age_given_on: '2026-03-10', disability: 1, gender: 'm' },
  ]);
  expect(await live('group_members')).toMatchObject([{ member_id: kept }]);
  expect(await live('attendance')).toMatchObject([
    { id: pairId('attendance', { session_id, member_id: kept }), community_id: north },
  ]);
  expect(await live('service_records')).toMatchObject([{ member_id: kept, household_id: home }]);
});

test('a survivor’s history holds its duplicates’, within the reader’s scope', async () => {
  const { admin, worker, south, household, merge } = await start();
  const [kept, twin, triplet] = [await household(), await household(), await household()];
  const far = await household({ community_id: south });
  await merge('households', triplet, twin);
  for (const id of [twin, far]) await merge('households', id, kept);
  const records = async (reader) => {
    const { entries } = await reader.ok('GET', `/records/households/${kept}/history`);
    return new Set(entries.map(({ row_id }) => row_id));
  };
  expect(await records(admin)).toEqual(new Set([kept, twin, triplet, far]));
  expect(await records(worker)).toEqual(new Set([kept, twin, triplet]));
});

test('a move and a dismissed pair leave a note that puts no edit in conflict', async () => {
  const { admin, worker, south, household, member, edit, row } = await start();
  const [home, far] = [await household(), await household({ community_id: south })];
  await edit('members', await member(home), { household_id: far });
  const dismiss = (from) => admin.call('POST', `/records/households/${home}/distinct`, { from });
  expect(await dismiss(home)).toMatchObject(refusal(409, 'invalid'));
  expect((await dismiss(far)).body).toEqual({ changed: 1 });
  expect((await dismiss(far)).body).toEqual({ changed: 0 });

  const [seen] = (await worker.pull()).households;
  expect(seen.version).toBe(1);
  expect(readTrail(seen)[0].changes).toEqual({ moved_out: ['Ram', null] });
  expect(areDistinct(await row('households', far), seen)).toBe(true);
  expect(seen.trail).not.toContain(far);
});
