import { DAY, MINUTE } from '@ngo/domain';
import { expect, test } from 'vitest';
import { forgetExpired } from '../src/jobs/expired';
import { PASSWORD, refusal } from './support/client';
import { clientOf, startOrganization, startServer, testDatabase } from './support/server';

const UNAUTHORIZED = refusal(401, 'unauthorized');

async function expectSignedOut(client) {
  expect(await client.call('GET', '/me/scope')).toMatchObject(UNAUTHORIZED);
  expect(await client.refresh()).toMatchObject(UNAUTHORIZED);
}

test('an access token lasts 15 minutes, and a sign-in slides over 90 days', async () => {
  const { worker, clock, context } = await startOrganization();
  clock.now += 14 * MINUTE;
  await worker.ok('GET', '/me/scope');
  clock.now += MINUTE;
  expect(await worker.call('GET', '/me/scope')).toMatchObject(UNAUTHORIZED);
  for (let quarter = 0; quarter < 4; quarter++) {
    clock.now += 89 * DAY;
    await forgetExpired(context);
    expect((await worker.refresh()).status).toBe(200);
  }
  clock.now += 90 * DAY;
  await expectSignedOut(worker);
});

test('a refresh token survives lost replies, and ends once its successor is used', async () => {
  const server = await startOrganization();
  const { worker } = server;
  const first = worker.tokens;
  for (let lost = 0; lost < 3; lost++) await worker.ok('POST', '/auth/refresh', first);
  await worker.refresh();
  expect(worker.tokens.refresh_token).not.toBe(first.refresh_token);
  await worker.refresh();
  expect(await clientOf(server, first).refresh()).toMatchObject(UNAUTHORIZED);
  expect((await worker.refresh()).status).toBe(200);
});

test('a token counts only as its own kind, and only from this server', async () => {
  const server = await startOrganization();
  const { access_token, refresh_token } = server.worker.tokens;
  await expectSignedOut(
    clientOf(server, { access_token: refresh_token, refresh_token: access_token }),
  );
  await expectSignedOut(clientOf(server, { access_token: 'junk', refresh_token: 'junk' }));
  await expectSignedOut(clientOf(await startServer(), server.worker.tokens));
});

test('logout ends one device’s sign-in, even with an older token', async () => {
  const { worker, guest, context, clock } = await startOrganization();
  const otherPhone = await guest.logIn('worker@example.org');
  const first = worker.tokens;
  await worker.refresh();
  await worker.refresh();
  await guest.ok('POST', '/auth/logout', first);
  await expectSignedOut(worker);
  clock.now += 89 * DAY;
  await forgetExpired(context);
  await expectSignedOut(worker);
  expect((await otherPhone.refresh()).status).toBe(200);
});

test('a new password needs the old one, and signs out every other device', async () => {
  const { worker, guest } = await startOrganization();
  const change = { current_password: 'not it', password: 'a new password' };
  expect(await worker.call('POST', '/me/password', change)).toMatchObject(
    refusal(400, 'invalid_credentials'),
  );
  const renewed = await worker.signedIn('/me/password', { ...change, current_password: PASSWORD });
  await expectSignedOut(worker);
  await renewed.ok('GET', '/me/scope');
  await guest.logIn('worker@example.org', 'a new password');
});

test('a reset signs out every device once it is completed', async () => {
  const { worker, admin, guest } = await startOrganization();
  const { code } = await admin.ok('POST', `/users/${worker.id}/code`);
  await worker.ok('GET', '/me/scope');
  await guest.activate('worker@example.org', code, 'a new password');
  await expectSignedOut(worker);
});

test('tokens that are newer than a restored database still work', async () => {
  const database = await testDatabase();
  const before = await startOrganization({ database: database.location });
  await before.worker.refresh();
  await before.close();
  const backup = await testDatabase(database.copy);

  const after = await startServer({ database: database.location });
  const rotated = clientOf(after, before.worker.tokens);
  for (let count = 0; count < 3; count++) await rotated.refresh();
  const signedInSince = await after.guest.logIn('worker@example.org');
  const change = { current_password: PASSWORD, password: 'a new password' };
  const changedSince = await clientOf(after, before.admin.tokens).signedIn('/me/password', change);

  const restored = await startServer({ database: backup.location });
  for (const { tokens } of [rotated, signedInSince, changedSince]) {
    const device = clientOf(restored, tokens);
    expect((await device.refresh()).status).toBe(200);
    await device.ok('GET', '/me/scope');
  }
});
