import Database from 'better-sqlite3';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { Phone, World, syncAll } from '../sync/support';

const releases = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

// Each release's folder has a server, and a worker's device with an entry in every Outbox state.
test.each(releases)('what release %s stored opens whole, and its Outbox goes', async (release) => {
  const path = (name) => join(import.meta.dirname, release, name);
  const folder = mkdtempSync(join(tmpdir(), 'ngo-stored-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const location = join(folder, 'server.sqlite');
  writeFileSync(location, gunzipSync(readFileSync(path('server.sqlite.gz'))));
  const world = new World();
  await world.serve({ location });

  const worker = new Phone(world);
  const deviceFile = readdirSync(path('')).find((name) => name.startsWith('ngo-'));
  const device = new Database(gunzipSync(readFileSync(path(deviceFile))));
  worker.files.set(deviceFile.replace(/\.gz$/, ''), device);
  await (await worker.launch()).signIn('worker@example.org');
  expect((await worker.queue()).map(({ state, title }) => `${state}: ${title}`)).toEqual([
    'rejected: Asha Devi',
    'failed: Failed member',
    'pending: Sent member',
    'pending: Ration – Asha Devi',
    'pending: Ration – Asha Devi',
    'pending: Removed member',
  ]);

  const [conflict] = await worker.queue();
  await worker.repair((fix) => fix.resolve(conflict.op_id, ['phone']));
  const admin = await world.phone('admin@example.org');
  await syncAll(worker, admin);
  expect(await worker.queue()).toEqual([]);
  expect(await admin.rows('households')).toMatchObject([{ phone: '5552222' }]);
  expect((await admin.rows('members')).map(({ name }) => name).sort()).toEqual([
    'Failed member',
    'Sent member',
  ]);
  expect(await admin.rows('service_requests')).toMatchObject([{ status: 'in_progress' }]);
  expect(await admin.rows('contributions')).toMatchObject([{ amount: 1500.5 }]);
});
