import { MINUTE } from '@ngo/domain';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startWorld, syncAll } from './support';

const isPush = ({ url }) => url.includes('/sync/push');
const isPull = ({ url }) => url.includes('/sync/pull');
const cut = () => Promise.reject(new Error('reset'));
const direct = (request, send) => send(request);

test('a first download cut at page 3 of 10 resumes there after a restart', async () => {
  const { world, admin, home } = await startWorld();
  for (let n = 0; n < 90; n++) await admin.create('members', { household_id: home, name: `M${n}` });
  await admin.sync();

  const phone = await world.phone('admin@example.org');
  const asked = [];
  phone.network = (request, send) => {
    asked.push(new URL(request.url).searchParams.get('since'));
    if (asked.length === 3) return cut();
    return send({ ...request, url: request.url.replace(/limit=\d+/, 'limit=10') });
  };
  await phone.sync();
  expect(phone.status).toMatchObject({ downloaded: false, lastSyncAt: null });

  await phone.launch();
  await phone.sync();
  expect(asked[3]).toBe(asked[2]);
  expect(asked).toHaveLength(11);
  expect(phone.status.downloaded).toBe(true);
  expect(await phone.rows('members')).toHaveLength(90);
});

test('one op_id sent twice at once, and again after a lost reply, makes one row', async () => {
  const { admin, worker, home } = await startWorld();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  worker.network = (request, send) => Promise.all([send(request), send(request)]).then(cut);
  await worker.sync();
  expect(worker.status.unsent).toBe(1);

  worker.network = direct;
  await syncAll(worker, admin);
  expect(await worker.queue()).toEqual([]);
  expect(await admin.rows('members')).toMatchObject([{ name: 'Chandra', version: 1 }]);
});

test('when the push succeeds and the pull hangs, an error shows and last sync stays', async () => {
  const { world, worker, home } = await startWorld();
  const { lastSyncAt } = worker.status;
  world.now += MINUTE;
  await worker.create('members', { household_id: home, name: 'Chandra' });
  worker.network = (request, send) =>
    isPull(request) ? Promise.reject({ code: 'ETIMEDOUT' }) : send(request);
  await worker.sync();
  expect(worker.status).toMatchObject({ unsent: 0, lastSyncAt, problem: { code: 'timeout' } });
  expect(await worker.rows('members')).toHaveLength(1);
});

test('a portal’s 200 uses a try, backs off 1, 2, 4 … 30 minutes, and fails at the fifth', async () => {
  const { world, worker, home } = await startWorld();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  worker.online = false;
  await worker.sync();
  expect(await worker.queue()).toMatchObject([{ state: 'pending', tries: 0 }]);

  worker.online = true;
  worker.network = async () => ({ status: 200, headers: {}, body: '<html>Log in</html>' });
  const seen = [];
  for (let n = 0; n < 7; n++) {
    await worker.sync({ skipBackoff: false });
    await worker.sync({ skipBackoff: false });
    const [{ state, nextAttemptAt }] = await worker.queue();
    seen.push(`${state} ${(nextAttemptAt - world.now) / MINUTE}`);
    world.now = nextAttemptAt;
  }
  expect(seen.join()).toBe('pending 1,pending 2,pending 4,pending 8,failed 16,failed 30,failed 30');

  worker.network = direct;
  await worker.sync();
  expect(worker.status).toMatchObject({ unsent: 0, problem: null });
});

test('a change that breaks the server is singled out, and the rest go', async () => {
  const { admin, worker, home } = await startWorld();
  for (const name of ['A', 'B', 'Culprit', 'D', 'E', 'F']) {
    await worker.create('members', { household_id: home, name });
  }
  worker.network = async (request, send) =>
    isPush(request) && gunzipSync(request.body).includes('Culprit')
      ? { status: 500, headers: {}, body: '' }
      : send(request);
  await syncAll(worker, admin);
  expect(await worker.queue()).toMatchObject([{ title: 'Culprit', tries: 1 }]);
  expect(await admin.rows('members')).toHaveLength(5);
});

test('a server of another protocol leaves changes pending, and says so', async () => {
  const { worker, home } = await startWorld();
  await worker.create('members', { household_id: home, name: 'Chandra' });
  worker.network = async () => ({ status: 426, headers: { 'x-sync-protocol': '99' }, body: {} });
  await worker.sync();
  expect(worker.status.problem.code).toBe('app_outdated');
  expect(await worker.queue()).toMatchObject([{ state: 'pending', tries: 0 }]);
});

test('a full disk refuses the save whole, and the next one works', async () => {
  const { worker, home } = await startWorld();
  const [file] = worker.files.values();
  const save = () => worker.edit('households', home, { notes: 'x'.repeat(10_000) });
  file.pragma(`max_page_count = ${file.pragma('page_count', { simple: true })}`);
  await expect(save()).rejects.toThrow('full');
  expect(await worker.queue()).toEqual([]);
  expect(await worker.find('households', home)).toMatchObject({ notes: '' });

  file.pragma('max_page_count = 100000');
  await save();
  expect(worker.status.unsent).toBe(1);
});

test('an open app hears of another device’s change, and syncs every five minutes', async () => {
  const { admin, worker, home } = await startWorld();
  worker.workspace.startSyncing();
  await expect.poll(() => [...worker.timers].map(({ ms }) => ms)).toEqual([5 * MINUTE]);
  await admin.create('members', { household_id: home, name: 'Chandra' });
  await admin.sync();
  await expect.poll(() => worker.rows('members'), { timeout: 20_000 }).toHaveLength(1);
});
