import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expectNoRowSkipped } from './support/busyServer';
import { refusal } from './support/client';
import { runCommand, serveCommand, temporaryFolder } from './support/command';

async function serveOnSqlite() {
  const folder = temporaryFolder();
  const server = await serveCommand({ DATA_DIR: folder, BACKUP_KEEP: '0' });
  const admin = await server.guest.setUp();
  await admin.pull();
  const pageProcess = () => Number(execFileSync('pgrep', ['-fP', String(server.pid), 'main.ts']));
  return { ...server, folder, admin, pageProcess };
}

test('a device that pulls amid writers skips no row', async () => {
  const { admin } = await serveOnSqlite();
  await expectNoRowSkipped([admin, admin]);
});

test('a pull’s refusals keep their status and code', async () => {
  const { admin } = await serveOnSqlite();
  expect(await admin.call('GET', '/sync/pull?since=x')).toMatchObject(refusal(400, 'invalid'));
  expect(await admin.call('GET', '/sync/pull?mark=lost')).toMatchObject(
    refusal(409, 'server_restored'),
  );
});

test('a stalled page process holds up no push, and a dead one is replaced', async () => {
  const { admin, pageProcess } = await serveOnSqlite();
  const first = pageProcess();
  process.kill(first, 'SIGSTOP');
  const stalled = admin.call('GET', '/sync/pull');
  await admin
    .create('donors', { name: 'River Fund' })
    .finally(() => process.kill(first, 'SIGKILL'));
  expect(await stalled).toMatchObject(refusal(500, 'internal'));
  expect((await admin.pull()).donors).toHaveLength(1);
});

test('it outlasts a signal to the group, and a stop leaves the database in one file', async () => {
  const { admin, pageProcess, stop, folder } = await serveOnSqlite();
  const pid = pageProcess();
  process.kill(pid, 'SIGTERM');
  await admin.pull();
  expect(pageProcess()).toBe(pid);
  expect(await stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  expect(readdirSync(folder)).toEqual(['ngo-management.sqlite']);
});

test('it lets go of the database when the server is killed, so that a restore works', async () => {
  const { stop, folder } = await serveOnSqlite();
  const [settings, backup] = [{ DATA_DIR: folder }, `${folder}/copy.sqlite`];
  await runCommand(['backup', backup], settings);
  await stop('SIGKILL');
  expect(await runCommand(['restore', backup], settings)).toMatchObject({ code: 0, stderr: '' });
});
