import { expect, test, vi } from 'vitest';
import { startWorld } from './support';

const indexesOf = (phone) =>
  [...phone.files.values()][0]
    .prepare(`select sql from sqlite_master where type = 'index' order by name`)
    .pluck()
    .all();

/** A new device whose download takes several pages. `onPage` runs before each is sent. */
async function startDownload(onPage) {
  const { world, admin, home } = await startWorld();
  for (let n = 0; n < 40; n++) await admin.create('members', { household_id: home, name: `M${n}` });
  await admin.sync();

  const phone = await world.phone('admin@example.org');
  const all = indexesOf(phone);
  const seen = [];
  phone.network = async (request, send) => {
    await phone.workspace.store.read(async () => {});
    seen.push(indexesOf(phone).length);
    await onPage(seen.length, world);
    return send({ ...request, url: request.url.replace(/limit=\d+/, 'limit=10') });
  };
  return { phone, all, seen };
}

test('a quick first download builds the indexes once, at its end', async () => {
  const { phone, all, seen } = await startDownload(() => {});
  await phone.sync();
  expect(seen.at(-1)).toBeLessThan(all.length);
  expect(indexesOf(phone)).toEqual(all);
  expect(await phone.rows('members')).toHaveLength(40);
});

test('the indexes return as soon as the link slows', async () => {
  const { phone, all, seen } = await startDownload((page, world) => {
    if (page === 3) world.now += 20_000;
  });
  await phone.sync();
  expect(seen[2]).toBeLessThan(all.length);
  expect(seen.at(-1)).toBe(all.length);
});

test('the indexes return when the download fails', async () => {
  const { phone, all, seen } = await startDownload((page) => {
    if (page === 3) throw new Error('reset');
  });
  await phone.sync();
  expect(seen[2]).toBeLessThan(all.length);
  expect(indexesOf(phone)).toEqual(all);
});

test('the indexes return when the app starts after dying in the download', async () => {
  const { phone, all, seen } = await startDownload((page) => page === 3 && new Promise(() => {}));
  void phone.sync();
  await vi.waitFor(() => expect(seen[2]).toBeLessThan(all.length));
  await phone.launch();
  expect(indexesOf(phone)).toEqual(all);
});

test('a download that filled the disk leaves the app able to open, and ends once there is room', async () => {
  const { phone, all, seen } = await startDownload((page) => page === 3 && new Promise(() => {}));
  void phone.sync();
  await vi.waitFor(() => expect(seen[2]).toBeLessThan(all.length));
  const [file] = phone.files.values();
  file.exec('vacuum; pragma max_page_count = 1');

  await phone.launch();
  const communities = (sql) => sql.all('select id from communities');
  expect(await phone.workspace.store.readForScreen(communities)).toHaveLength(2);
  await phone.sync();
  expect(phone.status.problem.code).toBe('storage');

  file.exec('pragma max_page_count = 100000');
  await phone.sync();
  expect(indexesOf(phone)).toEqual(all);
  expect(await phone.rows('members')).toHaveLength(40);
});
