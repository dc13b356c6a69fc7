import { onTestFinished } from 'vitest';
import { createServer } from '../../src';
import { Client, SETUP_CODE } from './client';
import { emptyDatabase } from './emptyDatabase';

export async function testDatabase(make = emptyDatabase) {
  const database = await make();
  onTestFinished(database.drop);
  return database;
}

export const clientOf = ({ app }, tokens?, remoteAddress?) =>
  new Client(async (request) => {
    const { statusCode, headers, body } = await app.inject({ ...request, remoteAddress });
    return { status: statusCode, headers, text: body };
  }, tokens);

/** An empty server with a clock that the test moves. It goes when the test ends. */
export async function startServer(options = {}) {
  const clock = { now: Date.parse('2026-03-10T08:00:00Z') };
  const server = await createServer({
    setupCode: SETUP_CODE,
    passwordCost: 'cheap',
    rateLimits: false,
    now: () => clock.now,
    ...options,
    database: options.database ?? (await testDatabase()).location,
  });
  onTestFinished(server.close);
  return { ...server, clock, guest: clientOf(server) };
}

/** An organization with two communities, and a field worker who is assigned the north one. */
export async function startOrganization(options = {}) {
  const server = await startServer(options);
  const admin = await server.guest.setUp();
  const north = await admin.create('communities', { name: 'North Ward' });
  const south = await admin.create('communities', { name: 'South Ward' });
  const worker = await admin.addUser('worker@example.org', [north]);
  return { ...server, admin, worker, north, south };
}
