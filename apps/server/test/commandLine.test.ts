import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runCommand, serveCommand, settingsFor, temporaryFolder } from './support/command';
import { startServer, testDatabase } from './support/server';

const oneLine = (cause) => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^ngo-management: .*${cause}.*\\n$`)),
});

test('serve prints a set-up link until it is used, and keeps its data and sign-ins', async () => {
  const settings = { ...settingsFor(await testDatabase()), SETUP_CODE: '' };
  const first = await serveCommand(settings);
  const [, link, code] = /(\S+\/setup\?code=(\S+))/.exec(first.printed.stdout);
  expect(link.startsWith(first.origin)).toBe(true);
  const admin = await first.guest.setUp('admin@example.org', code);
  await admin.create('communities', { name: 'North Ward' });
  expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });

  const second = await serveCommand(settings);
  expect(second.printed.stdout).not.toContain('/setup');
  second.guest.tokens = admin.tokens;
  expect((await second.guest.pull()).communities).toMatchObject([{ name: 'North Ward' }]);
});

test('create-org and reset-admin work beside a running server', async () => {
  const settings = settingsFor(await testDatabase());
  const { guest } = await serveCommand(settings);
  await (await guest.setUp()).addUser('worker@example.org');

  const created = await runCommand(['create-org'], {
    ...settings,
    PUBLIC_URL: 'https://ngo.example.org/',
  });
  const [, code] = / https:\/\/ngo\.example\.org\/setup\?code=(\S+)/.exec(created.stdout);
  await guest.setUp('second@example.org', code);

  const reset = await runCommand(['reset-admin', 'Admin@example.org'], settings);
  await guest.activate('admin@example.org', /: (\S+)/.exec(reset.stdout)[1], 'a new password');
  await guest.logIn('admin@example.org', 'a new password');
  expect(await runCommand(['reset-admin', 'worker@example.org'], settings)).toMatchObject(
    oneLine('not an administrator'),
  );
});

test('the data folder is private, and a taken port stops a second server', async () => {
  const DATA_DIR = join(temporaryFolder(), 'data');
  const { port } = new URL((await serveCommand({ DATA_DIR })).origin);
  for (const path of [DATA_DIR, join(DATA_DIR, 'ngo-management.sqlite')]) {
    expect(statSync(path).mode & 0o077).toBe(0);
  }
  expect(await runCommand(['serve'], { PORT: port })).toMatchObject(
    oneLine(`${port} is already in use`),
  );
});

test.each([
  [['serve'], { PORT: 'eighty' }, 'PORT must be'],
  [['serve'], { DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must'],
  [['serve'], { SMTP_URL: 'mail.example.org' }, 'SMTP_URL must'],
  [['serve'], { TRUST_PROXY: 'nginx' }, 'TRUST_PROXY must'],
  [['serve'], { HOST: '0.0.0.0', TRUST_PROXY: 'false' }, 'unencrypted'],
  [['demo'], { HOST: '0.0.0.0' }, 'unencrypted'],
  [['serve'], { TLS_CERT: 'cert.pem' }, 'both TLS_CERT and TLS_KEY'],
  [['serve'], { TLS_CERT: 'package.json', TLS_KEY: 'package.json' }, 'PEM certificate'],
  [['serve'], { DATA_DIR: 'package.json/data' }, 'not a directory'],
  [['serve', '--port=1'], {}, '--port'],
  [['launch'], {}, 'launch'],
  [['backup'], {}, 'no database'],
])('%j with %j stops with one line', async (args, settings, cause) => {
  expect(await runCommand(args, settings)).toMatchObject(oneLine(cause));
});

test('a database that is damaged, or from a newer release, is left alone', async () => {
  const DATA_DIR = temporaryFolder();
  writeFileSync(join(DATA_DIR, 'ngo-management.sqlite'), 'Not a database, only some text.');
  expect(await runCommand(['serve'], { DATA_DIR })).toMatchObject(oneLine('not a database'));

  const database = await testDatabase();
  const { context } = await startServer({ database: database.location });
  await sql`insert into migrations values (999)`.execute(context.db);
  expect(await runCommand(['serve'], settingsFor(database))).toMatchObject(
    oneLine('newer release'),
  );
});

test('the demo’s printed sign-ins open a year of work', async () => {
  const { guest, printed } = await serveCommand({}, 'demo');
  const [, password] = /password (\S+)/.exec(printed.stdout);
  const [admin, worker] = await Promise.all(
    printed.stdout
      .match(/\S+@\S+/g)
      .map(async (email) => (await guest.logIn(email, password)).pull()),
  );
  const kinds = (rows, field) => new Set(rows.map((row) => row[field])).size;
  expect(kinds(admin.service_requests, 'status')).toBe(5);
  expect(kinds(admin.donors, 'stage')).toBe(3);
  expect(
    new Set(admin.request_updates.map((row) => row.created_at.slice(0, 7))).size,
  ).toBeGreaterThan(5);
  expect([admin.communities.length, worker.communities.length, worker.donors.length]).toEqual([
    5, 3, 0,
  ]);
});
