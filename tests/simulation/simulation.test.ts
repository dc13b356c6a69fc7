import { emptyDatabase } from '@ngo/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Office } from './office';
import { simulate } from './simulate';

let database, office;

beforeAll(async () => {
  database = await emptyDatabase();
  office = await Office.open(database.location);
});

afterAll(async () => {
  await office.server.close();
  await database.drop();
});

test.each([1, 2, 3, 4, 5, 6, 7, 100118, 3101690])('seed %i breaks no promise', async (seed) => {
  const { broken, saves } = await simulate(office, seed);
  expect(broken).toEqual([]);
  expect(saves).toBeGreaterThan(5);
});

test('a seed replays the same run', async () => {
  expect(await simulate(office, 9)).toEqual(await simulate(office, 9));
});
