import { gzipSync } from 'node:zlib';
import { COLUMNS, TABLES, errorReply } from '@ngo/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASSWORD, refusal, upsert } from './support/client';
import { startOrganization } from './support/server';

const MEGABYTE = 2 ** 20;
const GZIP = { 'content-encoding': 'gzip' };

const awkward = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; --",
    '2026-02-30',
    '2026-01-05',
    'open',
    'in_progress',
    '__proto__',
  ),
  fc.constantFrom(-1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, 1e-320, true, null),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

test('oversize, deep and highly compressed bodies are refused with their limit', async () => {
  const { worker, guest } = await startOrganization();
  const push = (body, headers?) => worker.call('POST', '/sync/push', Buffer.from(body), headers);
  const expectRefusal = (reply, status, limit) =>
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(limit) } });

  // Members of a gzip file add up: this is 8 GB, more than one buffer can hold.
  const bomb = Buffer.concat(Array(1_000).fill(gzipSync(Buffer.alloc(8 * MEGABYTE))));
  const peakBefore = process.resourceUsage().maxRSS;
  expectRefusal(await push(bomb, GZIP), 413, '10 MB');
  expectRefusal(await push(' '.repeat(10 * MEGABYTE + 1)), 413, '10 MB');
  expectRefusal(await push('['.repeat(10 * MEGABYTE)), 400, '32 levels');
  expectRefusal(await push(`{"ops":[${'{},'.repeat(3_000_000)}{}]}`), 413, '1,000 operations');
  expectRefusal(
    await guest.call('POST', '/auth/login', gzipSync(' '.repeat(2 * MEGABYTE)), GZIP),
    413,
    '1 MB',
  );
  expect(process.resourceUsage().maxRSS - peakBefore).toBeLessThan(150 * 1_024);

  expect(await push('{"ops":')).toMatchObject(refusal(400, 'invalid'));
  expect(await push('{}', { 'content-encoding': 'br' })).toMatchObject(refusal(415, 'invalid'));
  expect((await push('{"ops":[]}'.padEnd(10 * MEGABYTE))).status).toBe(200);
});

test('a malformed operation gets a result, and never fails its batch', async () => {
  const { admin, worker, north } = await startOrganization();
  const valid = {
    communities: { name: 'East' },
    households: { community_id: north, head_name: 'Asha' },
  };
  const household_id = await admin.create('households', valid.households);
  const service_type_id = await admin.create('service_types', { name: 'Food' });
  valid.members = { household_id, name: 'Mohan' };
  valid.service_requests = { household_id, service_type_id };
  const request_id = await admin.create('service_requests', valid.service_requests);
  valid.request_updates = { request_id, from_status: 'open', to_status: 'on_hold' };
  valid.service_records = { ...valid.service_requests, date: '2026-01-05', quantity: 1 };
  valid.contributions = {
    donor_id: await admin.create('donors', { name: 'Anjali' }),
    date: '2026-01-05',
    amount: 5,
  };

  const id = fc.oneof(fc.uuid(), fc.constantFrom(north, household_id, request_id));
  const time = fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2026-03-10T08:00:00Z',
  );
  const operations = fc.constantFrom(...TABLES, ...Object.keys(valid)).chain((table) => {
    const field = fc.constantFrom(...COLUMNS[table], 'constructor', '__proto__', 'seq', '\0');
    const envelope = fc.constantFrom(
      'op_id',
      'table',
      'row_id',
      'op',
      'payload',
      'base_version',
      'made_at',
      'replaces',
    );
    return fc
      .tuple(
        fc.record({
          op_id: fc.uuid(),
          row_id: id,
          made_at: time,
          op: fc.constantFrom('upsert', 'upsert', 'delete'),
          base_version: fc.constantFrom(0, 0, 1, 2 ** 40),
        }),
        fc.dictionary(field, fc.oneof(awkward, id), { maxKeys: 2 }),
        fc.dictionary(envelope, awkward, { maxKeys: 1 }),
      )
      .map(([op, fields, broken]) => ({
        ...op,
        table,
        payload: { ...valid[table], ...fields },
        ...broken,
      }));
  });

  const batch = fc.array(fc.oneof({ arbitrary: operations, weight: 9 }, awkward), {
    minLength: 20,
    maxLength: 40,
  });
  const property = fc.asyncProperty(batch, time, fc.boolean(), async (ops, sent_at, asAdmin) => {
    const good = { ops: [...ops, upsert('households', valid.households)], sent_at };
    const { results } = await (asAdmin ? admin : worker).ok('POST', '/sync/push', good);
    expect(results).toHaveLength(ops.length + 1);
    expect(results.at(-1).reason ?? 'accepted').toMatch(/accepted|parent_deleted/);
  });
  await fc.assert(property, { seed: 20_260_310, numRuns: 250, endOnFailure: true });
  expect((await admin.pull()).members.length).toBeGreaterThan(0);
});

test('no body or query makes any endpoint fail', async () => {
  const { admin, worker, north } = await startOrganization();
  const { cursor } = await admin.pull();
  const person = { name: 'Ravi', email: 'new@example.org', role: 'field', password: PASSWORD };
  const valid = {
    ...person,
    ...worker.tokens,
    code: 'AAA',
    current_password: 'x',
    country: 'India',
    currency: 'INR',
    time_zone: 'UTC',
    push_token: 'token',
    community_ids: [north],
    marks: ['a'],
    ops: [],
    admin: person,
    organization: {},
  };
  const endpoint = fc.constantFrom(
    ...['setup', 'login', 'refresh', 'reset', 'activate', 'logout'].map(
      (name) => `POST /auth/${name}`,
    ),
    ...['push', 'marks', 'handover'].map((name) => `POST /sync/${name}`),
    ...['POST /me/password', 'PUT /me/push-token', 'PUT /organization', 'POST /users'],
    ...[`PATCH /users/${worker.id}`, `PUT /users/${worker.id}/communities`, 'POST /users/%00/code'],
  );
  const expectClean = (reply) => {
    expect(reply.status, reply.text).toBeLessThan(500);
    if (reply.status >= 400) errorReply.parse(reply.body);
  };
  const spoiled = fc.dictionary(fc.constantFrom(...Object.keys(valid)), awkward, {
    minKeys: 1,
    maxKeys: 6,
  });
  const bodies = fc.oneof(
    { arbitrary: spoiled.map((fields) => ({ ...valid, ...fields })), weight: 9 },
    awkward,
  );
  await fc.assert(
    fc.asyncProperty(endpoint, bodies, async (name, body) =>
      expectClean(await admin.call(...name.split(' '), body)),
    ),
    { seed: 20_260_310, numRuns: 1_500, endOnFailure: true },
  );
  expectClean(await admin.call('PUT', '/me/push-token', { push_token: 'a\0b' }));

  const parameter = fc.constantFrom('since', 'limit', 'device', 'unsent', 'mark');
  const values = fc.oneof(
    awkward.map((value) => JSON.stringify(value)),
    fc.constant(cursor.replace(/\d+/, '9'.repeat(15))),
  );
  await fc.assert(
    fc.asyncProperty(fc.dictionary(parameter, values), async (query) =>
      expectClean(await worker.call('GET', `/sync/pull?${new URLSearchParams(query)}`)),
    ),
    { seed: 20_260_310, numRuns: 200 },
  );
});
