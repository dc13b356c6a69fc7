import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@ngo/domain';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { expectNoRowSkipped } from './support/busyServer';
import { httpClient } from './support/client';
import { serveCommand, settingsFor } from './support/command';
import { startServer, testDatabase } from './support/server';

const startTwo = (database) => Promise.all([1, 2].map(() => serveCommand(settingsFor(database))));

/** Two processes that start at once on an empty database, and one sign-in used on both. */
async function startCluster() {
  const database = await testDatabase();
  const servers = await startTwo(database);
  const { tokens } = await servers[0].guest.setUp();
  return { database, clients: servers.map(({ origin }) => httpClient(origin, tokens)) };
}

async function expectLiveUpdate(waiter, writer) {
  const waiting = waiter.ok('GET', `/sync/wait?since=${(await waiter.pull()).cursor}&seconds=20`);
  expect(await Promise.race([waiting, sleep(300, 'still waiting')])).toBe('still waiting');
  await writer.create('donors', { name: 'Anjali Mehta' });
  expect(await waiting).toEqual({ changed: true });
}

test('a device that pulls amid writers on two processes skips no row', async () => {
  const { clients } = await startCluster();
  await expectNoRowSkipped(clients);
}, 120_000);

test('live updates cross processes, also after their connections were cut', async () => {
  const { clients, database } = await startCluster();
  await expectLiveUpdate(clients[0], clients[1]);
  await expectLiveUpdate(clients[1], clients[0]);

  const { db } = (await startServer({ database: database.location })).context;
  const others = sql`from pg_stat_activity where datname = current_database() and pid != pg_backend_pid()`;
  await sql`select pg_terminate_backend(pid, 5000) ${others}`.execute(db);
  const listeners = async () =>
    (await sql`select pid ${others} and query = 'listen commits'`.execute(db)).rows;
  await vi.waitFor(async () => expect(await listeners()).toHaveLength(3), 10_000);
  await expectLiveUpdate(clients[0], clients[1]);
});

test('the nightly job runs once, when two processes start after long downtime', async () => {
  const database = await testDatabase();
  const past = await startServer({
    database: database.location,
    now: () => Date.now() - 400 * DAY,
  });
  const id = await (await past.guest.setUp()).create('donors', { name: 'Anjali', stage: 'active' });
  await Promise.all((await startTwo(database)).map(({ stop }) => stop()));

  const history = past.context.db.selectFrom('history').select('changes').where('row_id', '=', id);
  expect((await history.orderBy('seq').execute()).slice(1)).toEqual([
    { changes: '{"stage":["active","lapsed"]}' },
  ]);
});
