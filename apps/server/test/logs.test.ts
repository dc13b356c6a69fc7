import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PASSWORD, refusal, upsert } from './support/client';
import { startOrganization } from './support/server';

test('logs hold no personal field, token or code, even of a failure', async () => {
  const lines = [];
  const log = { level: 'info', stream: { write: (line) => lines.push(line) } };
  const { admin, worker, guest, north, context } = await startOrganization({ log });
  const { code } = await admin.invite('asha@example.org');
  await guest.call('GET', `/setup?code=${code}`);
  await guest.call('POST', '/auth/login', Buffer.from('{"email":"asha@example.org", Asha'));

  // A database's error can quote the row that it refused.
  await sql`alter table households rename column phone to lost`.execute(context.db);
  const ops = [upsert('households', { community_id: north, head_name: 'Asha Devi' })];
  expect(await worker.call('POST', '/sync/push', { ops })).toMatchObject(refusal(500, 'internal'));
  context.newId = () => {
    throw new Error('Failing row contains\n    at Asha Devi');
  };
  expect(
    (await guest.call('POST', '/auth/login', { email: 'worker@example.org', password: PASSWORD }))
      .status,
  ).toBe(500);

  const logged = lines.join('');
  expect(logged.match(/request failed/g)).toHaveLength(2);
  expect(logged).toContain('"route":"/users/:id/communities"');
  expect(logged).not.toMatch(new RegExp(`Asha|Meera|Ravi|example\\.org|horse|eyJ|${code}`));
});
