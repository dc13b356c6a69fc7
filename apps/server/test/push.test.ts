import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { refusal, upsert } from './support/client';
import { startOrganization } from './support/server';

const household = (community_id, more = {}) =>
  upsert('households', { community_id, head_name: 'Asha Devi', ...more });
const remove = (table, id, version) => ({ ...upsert(table, {}, id, version), op: 'delete' });
const reasons = (results) => results.map(({ status, reason }) => reason ?? status);

test('an operation that is sent again, even at once, happens once', async () => {
  const { worker, admin, north } = await startOrganization();
  const op = household(north);
  const replies = [
    ...(await Promise.all([worker.push(op), worker.push(op)])),
    await worker.push(op),
  ];
  expect(replies).toEqual(Array(3).fill([{ op_id: op.op_id, status: 'accepted', version: 1 }]));
  expect((await admin.pull()).households).toMatchObject([
    { id: op.row_id, version: 1, created_by: worker.id },
  ]);
});

test('pushes that arrive together share a commit, each under its own user', async () => {
  const { context, worker, admin, north, south } = await startOrganization();
  const commits = vi.spyOn(context.feed, 'publish');
  const op = household(south);
  const replies = await Promise.all([
    worker.push(op),
    admin.push(op),
    ...Array.from({ length: 20 }, () => worker.push(household(north))),
  ]);
  expect(reasons(replies.flat())).toEqual(['out_of_scope', ...Array(21).fill('accepted')]);
  expect(commits.mock.calls.length).toBeLessThan(21);
  expect((await worker.pull()).households).toMatchObject(Array(20).fill({ created_by: worker.id }));
});

test('a push that breaks its commit fails alone', async () => {
  const { context, worker, north } = await startOrganization();
  await sql`alter table households rename column phone to lost`.execute(context.db);
  const group = () => upsert('groups', { community_id: north, name: 'Savings' });
  const ops = [group(), group(), household(north), group(), group()];
  const replies = await Promise.all(
    ops.map((op) => worker.call('POST', '/sync/push', { ops: [op] })),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 500, 200, 200]);
  expect((await worker.pull()).groups).toHaveLength(4);
});

test('a stale version is rejected with both values', async () => {
  const { worker, admin, north } = await startOrganization();
  const id = await worker.create('households', household(north).payload);
  await worker.push(upsert('households', { phone: '9000000001' }, id, 1));
  expect(await admin.push(upsert('households', { phone: '9000000002' }, id, 1))).toMatchObject([
    {
      status: 'rejected',
      reason: 'conflict',
      version: 2,
      mine: { phone: '9000000002' },
      current: { phone: '9000000001', head_name: 'Asha Devi' },
      set_by: { phone: { user_id: worker.id } },
    },
  ]);
});

test('each operation of a batch gets its own result, in order', async () => {
  const { worker, admin, north, south } = await startOrganization();
  const service_type_id = await admin.create('service_types', { name: 'Food ration' });
  const [kept, gone] = [household(north), household(north)];
  const results = await worker.push(
    kept,
    'nonsense',
    household(north, { phone: '12' }),
    household(south),
    upsert('donors', { name: 'Anjali Mehta' }),
    upsert('members', { household_id: randomUUID(), name: 'Orphan' }),
    upsert('service_requests', { household_id: kept.row_id, service_type_id }),
    remove('households', kept.row_id, 1),
    gone,
    remove('households', gone.row_id, 1),
    upsert('members', { household_id: gone.row_id, name: 'Late' }),
  );
  expect(reasons(results)).toEqual([
    'accepted',
    'invalid',
    'invalid',
    'out_of_scope',
    'forbidden',
    'parent_missing',
    'accepted',
    'has_open_request',
    'accepted',
    'accepted',
    'parent_deleted',
  ]);
});

test('a status move on a stale version is merged into the timeline', async () => {
  const { worker, admin, north } = await startOrganization();
  const request_id = await worker.create('service_requests', {
    household_id: await worker.create('households', household(north).payload),
    service_type_id: await admin.create('service_types', { name: 'Food ration' }),
  });
  const move = (to_status) =>
    upsert('request_updates', { request_id, from_status: 'open', to_status }, randomUUID(), 1);
  await admin.push(move('on_hold'));
  expect(await worker.push(move('in_progress'))).toMatchObject([
    { status: 'merged', version: 3, current: { status: 'in_progress' } },
  ]);
  expect((await admin.pull()).request_updates).toHaveLength(2);
});

test('the server alone sets the author and the version', async () => {
  const { worker, admin, north } = await startOrganization();
  await worker.push(
    household(north, { created_by: randomUUID(), version: 9, org_id: randomUUID() }),
  );
  expect((await admin.pull()).households).toMatchObject([{ created_by: worker.id, version: 1 }]);
});

test.each([{ 'content-encoding': 'gzip' }, { 'content-type': 'application/gzip' }])(
  'a compressed push is read with %j',
  async (headers) => {
    const { worker, north } = await startOrganization();
    const json = Buffer.from(JSON.stringify({ ops: [household(north)] }));
    const reply = await worker.call('POST', '/sync/push', gzipSync(json), headers);
    expect(reasons(reply.body.results)).toEqual(['accepted']);
    expect(await worker.call('POST', '/sync/push', json, headers)).toMatchObject(
      refusal(400, 'invalid'),
    );
  },
);

test('a push holds 1,000 operations, and a note 10,000 characters', async () => {
  const { worker, north } = await startOrganization();
  const notes = '[{",\\'.repeat(2_000);
  const ops = Array.from({ length: 1_001 }, (_, place) =>
    household(north, place < 600 ? { notes } : {}),
  );
  expect((await worker.call('POST', '/sync/push', { ops })).body.message).toContain(
    '1,000 operations',
  );
  expect(reasons(await worker.push(...ops.slice(1)))).toEqual(Array(1_000).fill('accepted'));
  const [long] = await worker.push(household(north, { notes: `${notes}!` }));
  expect(long).toMatchObject({ reason: 'invalid', message: 'Use at most 10,000 characters.' });
});
