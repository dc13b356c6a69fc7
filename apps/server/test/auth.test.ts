import { DAY, HOUR, MINUTE } from '@ngo/domain';
import { describe, expect, test } from 'vitest';
import { issueSetupCode } from '../src/auth/setup';
import { PASSWORD, refusal, setupBody } from './support/client';
import { clientOf, startOrganization, startServer } from './support/server';

const login = (client, email, password = PASSWORD) =>
  client.call('POST', '/auth/login', { email, password });
const activate = (client, email, code) =>
  client.call('POST', '/auth/activate', { email, code, password: PASSWORD });

describe('set-up', () => {
  test('the code makes one organization, however many race for it', async () => {
    const { guest } = await startServer();
    const setUp = (email, code?) => guest.call('POST', '/auth/setup', setupBody(email, code));
    expect(await setUp('a@example.org', 'guess')).toMatchObject(refusal(403, 'invalid_code'));
    const replies = await Promise.all(['a', 'b', 'c'].map((name) => setUp(`${name}@example.org`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
  });

  test('a refused set-up does not use its code up', async () => {
    const { guest, context } = await startOrganization();
    const code = await issueSetupCode(context);
    const taken = await guest.call('POST', '/auth/setup', setupBody('admin@example.org', code));
    expect(taken).toMatchObject(refusal(409, 'email_taken'));
    const second = await guest.setUp('second@example.org', code);
    expect(await second.ok('GET', '/me/scope')).toMatchObject({
      user: { email: 'second@example.org', role: 'admin' },
      organization: { currency: 'INR', time_zone: 'UTC' },
    });
  });

  test('bad input names its field', async () => {
    const { guest } = await startServer();
    const body = setupBody();
    body.admin.password = 'short';
    expect((await guest.call('POST', '/auth/setup', body)).body).toEqual({
      error: 'invalid',
      message: 'admin.password: Use at least 8 characters.',
    });
  });
});

describe('login', () => {
  test('takes the address as typed, and tells the time', async () => {
    const { guest } = await startOrganization();
    const { tokens } = await guest.logIn('  Worker@Example.ORG ');
    expect(tokens.server_time).toBe('2026-03-10T08:00:00.000Z');
  });

  test('a wrong password and an unknown address read the same', async () => {
    const { guest } = await startOrganization();
    const wrong = await login(guest, 'worker@example.org', 'not the password');
    expect(wrong).toMatchObject(refusal(401, 'invalid_credentials'));
    expect((await login(guest, 'nobody@example.org')).body).toEqual(wrong.body);
  });

  test('an invited user awaits activation', async () => {
    const { guest, admin } = await startOrganization();
    await admin.invite('new@example.org');
    expect(await login(guest, 'new@example.org')).toMatchObject(
      refusal(403, 'awaiting_activation'),
    );
  });

  test('an accent counts the same however the keyboard composed it', async () => {
    const { guest, admin } = await startOrganization();
    const { code } = await admin.invite('new@example.org');
    await guest.activate('new@example.org', code, 'caf\u00e9 au lait');
    expect((await login(guest, 'new@example.org', 'cafe\u0301 au lait')).status).toBe(200);
  });
});

describe('codes', () => {
  test('work once, in any case and spacing, for their own user', async () => {
    const { guest, admin, context } = await startOrganization();
    const { code } = await admin.invite('new@example.org');
    const stored = JSON.stringify(await context.db.selectFrom('codes').selectAll().execute());
    expect(stored).not.toMatch(new RegExp(code.replaceAll('-', '-?')));

    expect(await activate(guest, 'admin@example.org', code)).toMatchObject(
      refusal(400, 'invalid_code'),
    );
    const typed = code.toLowerCase().replaceAll('-', ' ');
    const replies = await Promise.all([1, 2].map(() => activate(guest, 'new@example.org', typed)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    [
      'an invitation',
      7 * DAY,
      async (admin) => (await admin.invite('new@example.org')).code,
      'new@example.org',
    ],
    [
      'a reset',
      2 * HOUR,
      async (admin, id) => (await admin.ok('POST', `/users/${id}/code`)).code,
      'worker@example.org',
    ],
  ])('%s expires', async (_, lifetime, issue, email) => {
    const { guest, admin, worker, clock } = await startOrganization();
    const code = await issue(admin, worker.id);
    clock.now += lifetime;
    expect(await activate(guest, email, code)).toMatchObject(refusal(400, 'invalid_code'));
    clock.now -= MINUTE;
    expect((await activate(guest, email, code)).status).toBe(200);
  });

  test('an administrator’s new code replaces the last, and a stranger’s reset does not', async () => {
    const { guest, admin } = await startOrganization();
    const first = await admin.invite('new@example.org');
    const second = await admin.ok('POST', `/users/${first.id}/code`);
    const asked = await guest.ok('POST', '/auth/reset', { email: 'new@example.org' });
    expect(await guest.ok('POST', '/auth/reset', { email: 'nobody@example.org' })).toEqual(asked);
    expect((await activate(guest, 'new@example.org', first.code)).status).toBe(400);
    expect((await activate(guest, 'new@example.org', second.code)).status).toBe(200);
  });
});

describe('rate limits', () => {
  const LIMITED = refusal(429, 'rate_limited');

  test('guesses lock one account from one address, for a while', async () => {
    const server = await startOrganization({ rateLimits: true });
    const { guest, clock } = server;
    const guesses = Array.from({ length: 14 }, () => login(guest, 'worker@example.org', 'a guess'));
    expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);

    expect(await login(guest, 'worker@example.org')).toMatchObject(LIMITED);
    expect((await login(guest, 'admin@example.org')).status).toBe(200);
    expect(
      (await login(clientOf(server, undefined, '192.0.2.7'), 'worker@example.org')).status,
    ).toBe(200);
    clock.now += 15 * MINUTE;
    expect((await login(guest, 'worker@example.org')).status).toBe(200);
  });

  test('guesses at a code from many addresses add up', async () => {
    const server = await startOrganization({ rateLimits: true });
    const guess = (host) =>
      activate(clientOf(server, undefined, `192.0.2.${host}`), 'worker@example.org', 'AAA');
    for (let host = 0; host < 100; host++) expect((await guess(host)).status).toBe(400);
    expect(await guess(100)).toMatchObject(LIMITED);
  });

  test('honest use is not limited, and a flood is', async () => {
    const { guest } = await startOrganization({ rateLimits: true });
    for (let count = 0; count < 40; count++) await guest.logIn('worker@example.org');
    const flood = Array.from({ length: 601 }, () =>
      guest.call('POST', '/sync/marks', { marks: [] }),
    );
    expect((await Promise.all(flood)).filter(({ status }) => status !== 200)).toMatchObject([
      LIMITED,
    ]);
  });
});
