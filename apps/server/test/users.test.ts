import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { issueCode } from '../src/auth/codes';
import { ORGANIZATION, PASSWORD, refusal, upsert } from './support/client';
import { startOrganization } from './support/server';

const DEACTIVATED = refusal(403, 'deactivated');

test('an address has one account, whatever its case', async () => {
  const { admin } = await startOrganization();
  const again = { name: 'Again', email: 'WORKER@example.org', role: 'field' };
  expect(await admin.call('POST', '/users', again)).toMatchObject(refusal(409, 'email_taken'));
  expect((await admin.pull()).users).toHaveLength(2);
});

test('deactivation holds from the next request, and reactivation undoes it', async () => {
  const { admin, worker, guest } = await startOrganization();
  const { code } = await admin.ok('POST', `/users/${worker.id}/code`);
  await admin.ok('POST', `/users/${worker.id}/deactivate`);

  const email = 'worker@example.org';
  expect(await worker.call('GET', '/sync/pull')).toMatchObject(DEACTIVATED);
  expect(await worker.call('POST', '/sync/push', { ops: [] })).toMatchObject(DEACTIVATED);
  expect(await worker.refresh()).toMatchObject(DEACTIVATED);
  expect(await guest.call('POST', '/auth/login', { email, password: PASSWORD })).toMatchObject(
    DEACTIVATED,
  );
  expect(
    (await guest.call('POST', '/auth/activate', { email, code, password: PASSWORD })).status,
  ).toBe(400);
  expect((await admin.call('POST', `/users/${worker.id}/code`)).status).toBe(409);

  await admin.ok('POST', `/users/${worker.id}/reactivate`);
  expect((await (await guest.logIn(email)).pull()).communities).toHaveLength(1);
});

test('a reset code that crosses a deactivation does not undo it', async () => {
  const { admin, worker, guest, context } = await startOrganization();
  await admin.ok('POST', `/users/${worker.id}/deactivate`);
  const code = await issueCode(context, worker.id, 'reset');
  const body = { email: 'worker@example.org', code, password: PASSWORD };
  expect(await guest.call('POST', '/auth/activate', body)).toMatchObject(
    refusal(400, 'invalid_code'),
  );
});

test('someone who never chose a password is reactivated as invited', async () => {
  const { admin } = await startOrganization();
  const { id } = await admin.invite('new@example.org');
  await admin.ok('POST', `/users/${id}/deactivate`);
  expect(await admin.ok('POST', `/users/${id}/reactivate`)).toMatchObject({ status: 'invited' });
});

test('the last active administrator stays one', async () => {
  const { admin } = await startOrganization();
  const { id } = (await admin.ok('GET', '/me/scope')).user;
  await admin.invite('invited@example.org', 'admin');
  const LAST = refusal(409, 'last_admin');
  expect(await admin.call('POST', `/users/${id}/deactivate`)).toMatchObject(LAST);
  expect(await admin.call('PATCH', `/users/${id}`, { role: 'field' })).toMatchObject(LAST);

  const other = await admin.addUser('other@example.org', [], 'admin');
  const replies = await Promise.all([
    admin.call('POST', `/users/${other.id}/deactivate`),
    other.call('PATCH', `/users/${id}`, { role: 'field' }),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a repeated assignment sends nothing again, and a renewed one sends everything', async () => {
  const { admin, worker, north, south } = await startOrganization();
  await worker.create('households', { community_id: north, head_name: 'Asha Devi' });
  const { cursor } = await worker.pull();

  await admin.assign(worker.id, [north, north]);
  expect((await worker.pull(cursor)).cursor).toBe(cursor);
  await admin.assign(worker.id, [south]);
  expect((await worker.ok('GET', '/me/scope')).community_ids).toEqual([south]);
  await admin.assign(worker.id, [north]);
  expect((await worker.pull(cursor)).households).toHaveLength(1);
  expect((await admin.pull()).community_assignments).toHaveLength(2);
});

test('an unknown user or community is refused, and nothing changes', async () => {
  const { admin, worker, north, south } = await startOrganization();
  const assign = (id, community_ids) =>
    admin.call('PUT', `/users/${id}/communities`, { community_ids });
  expect(await assign(worker.id, [south, randomUUID()])).toMatchObject(refusal(400, 'invalid'));
  expect(await assign(randomUUID(), [])).toMatchObject(refusal(404, 'not_found'));
  expect(await assign('me', [])).toMatchObject(refusal(400, 'invalid'));
  expect((await worker.ok('GET', '/me/scope')).community_ids).toEqual([north]);
});

test('edits to a user and to the organization reach devices', async () => {
  const { admin, worker } = await startOrganization();
  const { cursor } = await worker.pull();
  await admin.ok('PATCH', `/users/${worker.id}`, { name: ' Ravi  Kumar ' });
  await admin.ok('PUT', '/organization', { ...ORGANIZATION, time_zone: 'Asia/Kolkata' });
  expect(await worker.pull(cursor)).toMatchObject({
    users: [{ name: 'Ravi Kumar', email: null, version: 3 }],
    organizations: [{ time_zone: 'Asia/Kolkata', version: 2 }],
  });
});

test('a push token moves no version, belongs to whoever set it last, and goes at sign-out', async () => {
  const { admin, worker, guest, context } = await startOrganization();
  const { cursor } = await admin.pull();
  await admin.ok('PUT', '/me/push-token', { push_token: 'shared-phone' });
  await worker.ok('PUT', '/me/push-token', { push_token: 'shared-phone' });
  expect((await admin.pull(cursor)).cursor).toBe(cursor);
  const accounts = context.db.selectFrom('accounts').select('push_token').orderBy('email');
  expect(await accounts.execute()).toEqual([{ push_token: null }, { push_token: 'shared-phone' }]);
  await guest.ok('POST', '/auth/logout', worker.tokens);
  expect(await accounts.execute()).toEqual([{ push_token: null }, { push_token: null }]);
});

test('a profile’s auth_subject is the subject of the user’s tokens', async () => {
  const { worker } = await startOrganization();
  const { user } = await worker.ok('GET', '/me/scope');
  expect([user.auth_subject, decodeJwt(worker.tokens.access_token).sub]).toEqual([
    worker.id,
    worker.id,
  ]);
});

test('a deactivated user’s changes are held, once, and not applied', async () => {
  const { admin, worker, guest, north } = await startOrganization();
  const operation = upsert('households', { community_id: north, head_name: 'Asha Devi' });
  const handOver = (refresh_token = worker.tokens.refresh_token) =>
    guest.call('POST', '/sync/handover', { refresh_token, ops: [operation] });
  expect(await handOver()).toMatchObject(refusal(403, 'forbidden'));

  await admin.ok('POST', `/users/${worker.id}/deactivate`);
  expect(await handOver('junk')).toMatchObject(refusal(401, 'unauthorized'));
  await handOver();
  expect((await handOver()).body).toEqual({ held: 1 });
  expect((await admin.ok('GET', '/held-changes')).changes).toMatchObject([
    { user_id: worker.id, cause: 'deactivated', operation },
  ]);
  expect((await admin.pull()).households).toEqual([]);
});

test.each([
  ['deactivated', ['POST', '/deactivate', {}], { error: 'deactivated' }],
  ['demoted', ['PATCH', '', { role: 'field' }], { results: [{ reason: 'out_of_scope' }] }],
])('a push is refused when its author is %s during the upload', async (_, change, refused) => {
  const { app, admin } = await startOrganization();
  const author = await admin.addUser('second@example.org', [], 'admin');
  let uploading;
  const isUploading = new Promise((resolve) => (uploading = resolve));
  const payload = new Readable({ read: uploading });
  const headers = {
    authorization: `Bearer ${author.tokens.access_token}`,
    'content-type': 'application/json',
  };
  const reply = app.inject({ method: 'POST', url: '/sync/push', headers, payload }).end();
  await isUploading;

  const [method, action, body] = change;
  await admin.ok(method, `/users/${author.id}${action}`, body);
  payload.push(JSON.stringify({ ops: [upsert('donors', { name: 'River Fund' })] }));
  payload.push(null);
  expect((await reply).json()).toMatchObject(refused);
  expect((await admin.pull()).donors).toEqual([]);
});
