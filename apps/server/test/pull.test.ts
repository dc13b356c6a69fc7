import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { LIMITS, PROTOCOL, PROTOCOL_HEADER, pullReply } from '@ngo/domain';
import { expect, test, vi } from 'vitest';
import { httpClient, refusal, upsert } from './support/client';
import { startOrganization } from './support/server';

const households = (community_id, length) =>
  Array.from({ length }, (_, place) =>
    upsert('households', { community_id, head_name: `Head ${place}` }),
  );

/** Counts the waits that are listening for commits. */
function watchWaits({ feed }) {
  const waits = { open: 0 };
  const subscribe = feed.subscribe.bind(feed);
  feed.subscribe = (...args) => {
    const stop = subscribe(...args);
    waits.open++;
    return () => (waits.open--, stop());
  };
  return (count) => vi.waitFor(() => expect(waits.open).toBe(count), 10_000);
}

test('pages bring each row in scope once, and then only what has changed', async () => {
  const { admin, worker, north, south } = await startOrganization();
  const mine = households(north, 25);
  await admin.push(...mine, ...households(south, 25), upsert('donors', { name: 'Anjali Mehta' }));

  const first = await worker.pull('', 4);
  expect(first.pages).toBeGreaterThan(6);
  expect(first.households.map(({ id }) => id).sort()).toEqual(mine.map((op) => op.row_id).sort());
  expect(first).toMatchObject({
    communities: [{ id: north }],
    donors: [],
    community_assignments: [],
  });

  await admin.push({ ...upsert('households', {}, mine[3].row_id, 1), op: 'delete' });
  expect((await worker.pull(first.cursor)).households).toMatchObject([
    { id: mine[3].row_id, deleted: 1 },
  ]);
});

test('numbers and text come back to the last digit and character', async () => {
  const { admin, north } = await startOrganization();
  const notes = ['["quoted", \\]', 'two\nlines\t😀', 'null', 'राम'];
  const sent = Array.from({ length: 600 }, (_, n) => ({
    head_name: `${n}`,
    lat: 90 * Math.sin(n),
    lng: Math.cos(n) / 10 ** (n % 20),
    notes: notes[n % notes.length],
  }));
  await admin.push(
    ...sent.map((values) => upsert('households', { community_id: north, ...values })),
  );
  const pulled = (await admin.pull()).households.sort((a, b) => a.head_name - b.head_name);
  expect(pulled).toMatchObject(sent);
});

test('long notes make pages shorter, so that a phone can hold one', async () => {
  const { admin, worker, north } = await startOrganization();
  const ops = households(north, 200);
  for (const { payload, row_id } of ops) payload.notes = row_id.padEnd(10_000, 'र');
  await admin.push(...ops);
  for (const user of [admin, worker]) {
    const { tables } = await user.ok('GET', '/sync/pull?limit=25000');
    expect(Buffer.byteLength(JSON.stringify(tables))).toBeLessThan(LIMITS.pageNoteBytes);
    expect((await user.pull('', 25_000)).households).toHaveLength(200);
  }
});

test('a page is compressed, never cached, and has the agreed shape', async () => {
  const { app, admin, north } = await startOrganization();
  await admin.push(...households(north, 50));
  const headers = {
    authorization: `Bearer ${admin.tokens.access_token}`,
    'accept-encoding': 'gzip, br',
  };
  const reply = await app.inject({ url: '/sync/pull?since=', headers });
  expect(reply.headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
  expect(pullReply.parse(JSON.parse(gunzipSync(reply.rawPayload))).has_more).toBe(false);
});

test('a made-up cursor is invalid, and an unknown commit means a restored server', async () => {
  const { worker, guest } = await startOrganization();
  const { cursor, mark } = await worker.pull();
  expect(await worker.call('GET', '/sync/pull?since=2026-01-01')).toMatchObject(
    refusal(400, 'invalid'),
  );
  const RESTORED = refusal(409, 'server_restored');
  expect(
    await worker.call('GET', `/sync/pull?since=${cursor.replace(mark, 'lost')}`),
  ).toMatchObject(RESTORED);
  expect(await worker.call('POST', '/sync/push', { mark: 'lost', ops: [] })).toMatchObject(
    RESTORED,
  );
  expect(await guest.ok('POST', '/sync/marks', { marks: [mark, 'lost'] })).toEqual({
    unknown: ['lost'],
  });
});

test('only a finished pull counts as a device’s last sync', async () => {
  const { worker, admin } = await startOrganization();
  const id = randomUUID();
  await worker.ok('GET', `/sync/pull?device=${id}&limit=1`);
  expect((await admin.ok('GET', '/devices')).devices).toEqual([]);
  await worker.ok('GET', `/sync/pull?device=${id}&unsent=3&rejected=1`);
  expect((await admin.ok('GET', '/devices')).devices).toEqual([
    { id, user_id: worker.id, last_sync_at: '2026-03-10T08:00:00.000Z', unsent: 3, rejected: 1 },
  ]);
});

test('a wait ends on a change in scope, and otherwise on its timeout', async () => {
  const { worker, admin, north, south, context } = await startOrganization();
  const untilWaiting = watchWaits(context);
  const { cursor } = await worker.pull();
  await admin.push(...households(south, 1));
  expect(await worker.ok('GET', `/sync/wait?since=${cursor}&seconds=1`)).toEqual({
    changed: false,
  });

  const waiting = worker.ok('GET', `/sync/wait?since=${cursor}`);
  await untilWaiting(1);
  await admin.push(...households(north, 1));
  expect(await waiting).toEqual({ changed: true });
});

test('a wait ends when its device leaves, and when the server stops', async () => {
  const { app, worker, context, close } = await startOrganization();
  const untilWaiting = watchWaits(context);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const url = `/sync/wait?since=${(await worker.pull()).cursor}`;

  const leaving = new AbortController();
  const headers = { authorization: `Bearer ${worker.tokens.access_token}` };
  const left = fetch(origin + url, { headers, signal: leaving.signal }).catch(() => {});
  const staying = httpClient(origin, worker.tokens).ok('GET', url);
  await untilWaiting(2);
  leaving.abort();
  await left;
  await untilWaiting(1);
  await close();
  expect(await staying).toEqual({ changed: false });
});

test('every reply names the protocol, and another protocol is refused', async () => {
  const { guest, worker } = await startOrganization();
  for (const url of ['/health', '/me/scope', '/nowhere', '/%zz']) {
    expect((await guest.call('GET', url)).headers[PROTOCOL_HEADER]).toBe(String(PROTOCOL));
  }
  const pull = (version) =>
    worker.call('GET', '/sync/pull', undefined, { [PROTOCOL_HEADER]: String(version) });
  expect((await pull(PROTOCOL)).status).toBe(200);
  expect(await pull(PROTOCOL + 1)).toMatchObject(refusal(426, 'protocol_mismatch'));
  expect((await pull(PROTOCOL - 1)).body.message).toContain('app needs an update');
});
