import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { startWorld, syncAll } from '../sync/support';

test.runIf(process.env.RECORD)(`record what release ${version} stores`, async () => {
  const { world, admin, worker, home: household_id } = await startWorld();
  const addMember = (name) => worker.create('members', { household_id, name });
  const service_type_id = await admin.create('service_types', { name: 'Ration' });
  const donor_id = await admin.create('donors', { name: 'River Fund' });
  await admin.create('contributions', { donor_id, date: '2026-03-01', amount: 1500.5 });
  const removed = await addMember('Removed member');
  await syncAll(admin, worker);

  await admin.edit('households', household_id, { phone: '5551111' });
  await worker.edit('households', household_id, { phone: '5552222' });
  await syncAll(admin, worker);

  worker.network = () => Promise.reject(new Error('No route'));
  await addMember('Failed member');
  for (let tries = 0; tries < 5; tries++) await worker.sync();
  await addMember('Sent member');
  await worker.sync();
  const request = await worker.create('service_requests', { household_id, service_type_id });
  await worker.move(request, { to: 'in_progress' });
  await worker.remove('members', removed);
  const states = (await worker.queue()).map(({ state }) => state);
  expect(new Set(states)).toEqual(new Set(['rejected', 'failed', 'pending']));

  await world.server.close();
  // This fails if the folder exists, since a release's files never change.
  const folder = join(import.meta.dirname, version);
  mkdirSync(folder);
  const store = (name, bytes) => writeFileSync(join(folder, `${name}.gz`), gzipSync(bytes));
  store('server.sqlite', readFileSync(world.database.location));
  for (const [name, database] of worker.files) store(name, database.serialize());
});
