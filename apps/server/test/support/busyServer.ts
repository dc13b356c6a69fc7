import { expect } from 'vitest';
import { upsert } from './client';

/** Pulls through two clients in turn, while eight writers send each change through both. */
export async function expectNoRowSkipped(clients) {
  const written = [];
  let isWriting = true;
  const writers = Array.from({ length: 8 }, async (_, writer) => {
    for (let round = 0; round < 25; round++) {
      const ops = Array.from({ length: 1 + writer * 3 }, () => upsert('donors', { name: 'Donor' }));
      const [one, other] = await Promise.all(clients.map((client) => client.push(...ops)));
      expect(one).toEqual(other);
      written.push(...ops.map((op) => op.row_id));
    }
  });
  const done = Promise.all(writers).finally(() => (isWriting = false));

  const seen = [];
  let [cursor, pulls] = ['', 0];
  for (let isLast = false; !isLast; pulls++) {
    isLast = !isWriting;
    const pulled = await clients[pulls % 2].pull(cursor, 500);
    seen.push(...pulled.donors.map(({ id }) => id));
    cursor = pulled.cursor;
  }
  await done;
  expect(pulls).toBeGreaterThan(2);
  expect(seen.sort()).toEqual(written.sort());
}
