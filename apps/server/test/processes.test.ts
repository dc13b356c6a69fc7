import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { httpClient, upsert } from './support/client';
import { serveCommand, settingsFor } from './support/command';
import { testDatabase } from './support/server';

const donors = (length) => Array.from({ length }, () => upsert('donors', { name: 'Anjali Mehta' }));

test('SIGKILL in the middle of pushes loses no acknowledged write, and doubles none', async () => {
  const settings = settingsFor(await testDatabase());
  let server = await serveCommand(settings);
  const { tokens } = await server.guest.setUp();
  const [acknowledged, unanswered] = [[], []];

  for (const delay of [0, 3, 11, 29]) {
    const admin = httpClient(server.origin, tokens);
    const goal = acknowledged.length + 200;
    const writers = [1, 2, 3].map(async () => {
      for (;;) {
        const ops = donors(20);
        const reply = await admin.call('POST', '/sync/push', { ops }).catch(() => {});
        if (!reply) return unanswered.push(...ops);
        expect(reply.status).toBe(200);
        acknowledged.push(...ops.map((op) => op.row_id));
      }
    });
    await vi.waitFor(() => expect(acknowledged.length).toBeGreaterThan(goal), 20_000);
    await sleep(delay);
    await server.stop('SIGKILL');
    await Promise.all(writers);
    server = await serveCommand(settings);
  }

  const admin = httpClient(server.origin, tokens);
  const stored = new Set((await admin.pull()).donors.map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(await admin.push(...unanswered)).toMatchObject(
    unanswered.map(() => ({ status: 'accepted', version: 1 })),
  );
  expect((await admin.pull()).donors).toHaveLength(acknowledged.length + unanswered.length);
}, 120_000);

test('SIGTERM lets a push in flight finish', async () => {
  const settings = settingsFor(await testDatabase());
  const { origin, guest, stop } = await serveCommand(settings);
  const { tokens } = await guest.setUp();
  const upload = request(`${origin}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${tokens.access_token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const stopped = stop('SIGTERM');
  await vi.waitFor(() => expect(guest.call('GET', '/health')).rejects.toThrow(), 10_000);
  upload.end(JSON.stringify({ ops: donors(500) }));
  const [reply] = await once(upload, 'response');
  expect(JSON.parse(await text(reply)).results).toHaveLength(500);
  expect(await stopped).toMatchObject({ code: 0, stderr: '' });

  const restarted = await serveCommand(settings);
  expect((await httpClient(restarted.origin, tokens).pull()).donors).toHaveLength(500);
});
