import { randomUUID } from 'node:crypto';
import { TABLES } from '@ngo/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createDemoServer } from '../src';
import { issueSetupCode } from '../src/auth/setup';
import { DEMO_PASSWORD } from '../src/demo/places';
import { refusal, upsert } from './support/client';
import { clientOf, startOrganization, startServer } from './support/server';

const PUBLIC = /^\w+ \/(health|auth\/\w+|sync\/(marks|handover))$/;
const FOR_FIELD_WORKERS =
  /^\w+ \/(me\/[\w-]+|records\/:table\/:id\/history|sync\/(push|pull|wait|seal|unseal))$/;

/** Read from the router, so that a new endpoint is guarded here without being listed. */
function endpointsOf({ app }) {
  const path = [];
  const endpoints = app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, part, methods] = /^(.*?)── (\S+) \((.*)\)/.exec(line) ?? [];
      if (!methods) return [];
      path.splice((indent.length - 1) / 4, Infinity, part);
      return methods
        .split(', ')
        .filter((method) => method !== 'HEAD')
        .map((method) => `${method} ${path.join('')}`);
    });
  expect(endpoints).toEqual(expect.arrayContaining(['PUT /users/:id/communities', 'GET /devices']));
  return endpoints.filter((endpoint) => !PUBLIC.test(endpoint));
}

function callOn(client, endpoint, { id = randomUUID(), table = 'households', body = {} } = {}) {
  const [method, url] = endpoint.replace(':table', table).replace(/:\w+/g, id).split(' ');
  return client.call(method, url, method === 'GET' ? undefined : body);
}

test('without a token, only sign-in is reached', async () => {
  const server = await startServer();
  for (const endpoint of endpointsOf(server)) {
    expect(await callOn(server.guest, endpoint), endpoint).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  }
});

test('a field worker reaches no administrator’s endpoint, nor does a demoted administrator', async () => {
  const server = await startOrganization();
  const demoted = await server.admin.addUser('demoted@example.org', [], 'admin');
  await server.admin.ok('PATCH', `/users/${demoted.id}`, { role: 'field' });
  for (const endpoint of endpointsOf(server).filter((name) => !FOR_FIELD_WORKERS.test(name))) {
    for (const user of [server.worker, demoted]) {
      expect(await callOn(user, endpoint, { id: user.id }), endpoint).toMatchObject(
        refusal(403, 'forbidden'),
      );
    }
  }
});

test('two organizations never see or change each other’s rows', async () => {
  const server = await createDemoServer();
  onTestFinished(server.close);
  const guest = clientOf(server);
  const theirs = await guest.logIn('admin@example.org', DEMO_PASSWORD);
  const theirWorker = await guest.logIn('ravi@example.org', DEMO_PASSWORD);
  await theirWorker.push(upsert('households', { community_id: randomUUID(), head_name: 'Held' }));
  const before = await theirs.pull();
  const ours = await guest.setUp('other@example.org', await issueSetupCode(server.context));
  const ourWorker = await ours.addUser('other-worker@example.org');

  const replies = [await ours.call('GET', `/sync/pull?since=${before.cursor}`)];
  for (const table of TABLES) {
    const row = before[table].at(-1);
    const body = { name: 'Taken', community_ids: [before.communities[0].id] };
    for (const endpoint of endpointsOf(server)) {
      const reply = await callOn(ours, endpoint, { id: row.id, table, body });
      if (/^(?!GET).*:/.test(endpoint)) expect(reply.status, endpoint).toBeGreaterThanOrEqual(400);
      replies.push(reply);
    }
    const edit = upsert(table, {}, row.id, row.version);
    const ops = [
      edit,
      { ...upsert(table, {}, row.id, row.version), op: 'delete' },
      upsert(table, {}, row.id, 99),
    ];
    const pushed = await ours.call('POST', '/sync/push', { ops });
    expect(pushed.body.results).toMatchObject(Array(3).fill({ status: 'rejected', version: 0 }));
    replies.push(pushed);
  }
  const child = upsert('members', { household_id: before.households[0].id, name: 'Planted' });
  expect(await ours.push(child)).toMatchObject([{ reason: 'parent_missing' }]);
  const community_ids = [before.communities[0].id];
  expect(
    (await ours.call('PUT', `/users/${ourWorker.id}/communities`, { community_ids })).status,
  ).toBe(400);

  const theirIds = new Set(TABLES.flatMap((table) => before[table].map(({ id }) => id)));
  const seen = replies.flatMap(({ text }) => text.match(/[0-9a-f-]{36}/g) ?? []);
  expect(seen.filter((id) => theirIds.has(id))).toEqual([]);
  expect(await theirs.pull()).toEqual(before);
});
