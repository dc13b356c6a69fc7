import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR } from '@ngo/domain';
import { expect, test, vi } from 'vitest';
import { backUpDaily, copyDatabase } from '../src/backups/backup';
import { restoreDatabase } from '../src/backups/restore';
import { httpClient, refusal, upsert } from './support/client';
import { runCommand, serveCommand, temporaryFolder } from './support/command';
import { clientOf, startOrganization, startServer } from './support/server';

async function startEmbedded() {
  const folder = temporaryFolder();
  const database = join(folder, 'ngo-management.sqlite');
  return { ...(await startOrganization({ database })), folder, database };
}

test('a backup made while serving restores on a new machine, and devices notice', async () => {
  const settings = { DATA_DIR: temporaryFolder() };
  const file = join(temporaryFolder(), 'copy.sqlite');
  const first = await serveCommand(settings);
  const admin = await first.guest.setUp();
  await admin.create('donors', { name: 'Before' });
  expect(await runCommand(['backup', file], settings)).toMatchObject({ code: 0 });
  const later = upsert('donors', { name: 'After' });
  await admin.push(later);
  const { cursor } = await admin.pull();

  expect((await runCommand(['backup', file], settings)).stderr).toContain('already exists');
  expect((await runCommand(['restore', file], settings)).stderr).toContain('Stop the server');
  expect((await admin.pull()).donors).toHaveLength(2);

  const newMachine = { DATA_DIR: join(temporaryFolder(), 'data') };
  expect(await runCommand(['restore', file], newMachine)).toMatchObject({ code: 0 });
  const device = httpClient((await serveCommand(newMachine)).origin, admin.tokens);
  expect(await device.call('GET', `/sync/pull?since=${cursor}`)).toMatchObject(
    refusal(409, 'server_restored'),
  );
  expect((await device.pull()).donors).toMatchObject([{ name: 'Before' }]);
  expect(await device.push(later)).toMatchObject([{ status: 'accepted' }]);
});

test('a backup is of one moment, however busy the server is', async () => {
  const { admin, database, folder } = await startEmbedded();
  const batch = () =>
    admin.push(
      ...Array.from({ length: 100 }, () =>
        upsert('initiatives', { name: 'Aim', goal: 'x'.repeat(5_000) }),
      ),
    );
  await batch();
  let isCopying = true;
  const copied = copyDatabase(database, join(folder, 'copy')).finally(() => (isCopying = false));
  while (isCopying) await Promise.all([batch(), new Promise(setImmediate)]);
  await copied;

  const copy = await startServer({ database: join(folder, 'copy') });
  const { length } = (await clientOf(copy, admin.tokens).pull()).initiatives;
  expect([length > 0, length % 100]).toEqual([true, 0]);
});

test('a restore keeps what it replaces, even if damaged, and takes no bad file', async () => {
  const { close, database, folder, admin } = await startEmbedded();
  const [backup, cut] = [join(folder, 'backup'), join(folder, 'cut')];
  await copyDatabase(database, backup);
  await close();
  writeFileSync(cut, readFileSync(backup).subarray(0, 50_000));
  writeFileSync(join(folder, 'empty'), '');
  for (const bad of [cut, join(folder, 'empty')]) {
    await expect(restoreDatabase(bad, database, 0)).rejects.toThrow(
      'is damaged, or is not a backup',
    );
  }

  writeFileSync(database, 'What a failing disk left behind.');
  const kept = await restoreDatabase(backup, database, 0);
  expect(readFileSync(kept, 'utf8')).toBe('What a failing disk left behind.');
  expect(
    (await clientOf(await startServer({ database }), admin.tokens).pull()).communities,
  ).toHaveLength(2);
});

test('one backup is made a day, and only the oldest daily ones are removed', async () => {
  const { database, clock } = await startEmbedded();
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'backup-by-hand.sqlite'), '');
  for (let moment = clock.now; moment < clock.now + 4 * DAY; moment += 12 * HOUR) {
    await backUpDaily(database, folder, 2, moment);
  }
  expect(readdirSync(folder)).toEqual([
    'backup-by-hand.sqlite',
    'daily-2026-03-12.sqlite',
    'daily-2026-03-13.sqlite',
  ]);
});

test('the server backs up by default, once there is something to lose', async () => {
  const DATA_DIR = temporaryFolder();
  const backups = join(DATA_DIR, 'backups');
  await (await serveCommand({ DATA_DIR })).stop();
  expect(existsSync(backups)).toBe(false);

  await (await startOrganization({ database: join(DATA_DIR, 'ngo-management.sqlite') })).close();
  await serveCommand({ DATA_DIR });
  await vi.waitFor(
    () => expect(readdirSync(backups).join()).toMatch(/^daily-[\d-]+\.sqlite$/),
    10_000,
  );
});
