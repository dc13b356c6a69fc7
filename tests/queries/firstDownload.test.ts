import { expect, test } from 'vitest';
import { startWorld } from '../sync/support';

const indexes = (sql) =>
  sql.all(`select name from sqlite_master where type = 'index' order by name`);

test('a screen that opens during the first download has every index', async () => {
  const { world, admin } = await startWorld();
  const all = await admin.workspace.store.read(indexes);
  const phone = await world.phone('admin@example.org');
  const { store } = phone.workspace;
  const seen = [];
  let pages = 0;
  phone.network = async (request, send) => {
    if (++pages === 3) seen.push(await store.read(indexes), await store.readForScreen(indexes));
    return send({ ...request, url: request.url.replace(/limit=\d+/, 'limit=2') });
  };
  await phone.sync();

  expect(seen[0].length).toBeLessThan(all.length);
  expect(seen[1]).toEqual(all);
  expect(await phone.rows('households')).toHaveLength(1);
  expect(await store.read(indexes)).toEqual(all);
});
