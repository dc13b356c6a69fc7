import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { databases } from '@/platform/databases';
import { phone } from './support/phone';

beforeEach(phone.reset);
afterEach(phone.wipe);

test('a file that came from a backup without its key gives way to a new database', async () => {
  writeFileSync(join(phone.folder, 'ngo.db'), 'encrypted with a key of another phone'.repeat(200));
  const first = await databases.open('ngo.db');
  await first.exec(`create table saved as select 'kept' as text`);
  await first.close();

  const again = await databases.open('ngo.db');
  expect(await again.all('select text from saved')).toEqual([{ text: 'kept' }]);
});

test('a keychain that fails to answer costs no data', async () => {
  const first = await databases.open('ngo.db');
  await first.exec(`create table saved as select 'kept' as text`);
  await first.close();
  jest.spyOn(phone.keychain, 'get').mockImplementationOnce(() => {
    throw new Error('locked');
  });

  await expect(databases.open('ngo.db')).rejects.toThrow('locked');
  const again = await databases.open('ngo.db');
  expect(await again.all('select text from saved')).toEqual([{ text: 'kept' }]);
});

test('one query asked many times at once gives each its rows, and leaves no statement behind', async () => {
  const sql = await databases.open('ngo.db');
  const ask = async (n) => (await sql.all('select ? as n', [n]))[0].n;
  expect(await Promise.all([1, 2, 3].map(ask))).toEqual([1, 2, 3]);
  expect(await Promise.all([4, 5, 6].map(ask))).toEqual([4, 5, 6]);
  await sql.close();
  expect(phone.statements.size).toBe(0);
});
