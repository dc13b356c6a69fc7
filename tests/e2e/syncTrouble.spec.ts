import Database from 'better-sqlite3';
import { join } from 'node:path';
import { expect, test } from './support';
import { openSyncStatus, saveOffline, village } from './support/syncStatus';

const liveFile = (server) => join(server.dataDir, 'ngo-management.sqlite');

/** Copies one SQLite file over another, also while the server has it open. */
async function copyDatabase(from, to) {
  const source = new Database(from);
  await source.backup(to);
  source.close();
}

async function deleteOffline(phone, id) {
  await phone.visit(`/communities/household/${id}`);
  await phone.tap('Delete household');
  await phone.answer('Delete');
  await phone.see('Household deleted');
}

test('changes that meet a merge or an edit each have their way out', async ({
  admin,
  openDevice,
}) => {
  const { north, asha, bina, ravi } = await village(admin);
  const [lata, uma] = await admin.createMany(
    'households',
    ['Lata Das', 'Uma Sen'].map((head_name) => ({ community_id: north, head_name })),
  );
  const phone = await openDevice(ravi);
  await saveOffline(phone, `household-form?id=${bina}`, { Address: 'Well Road' });
  for (const id of [lata, uma]) {
    await deleteOffline(phone, id);
    await admin.update('households', id, { notes: 'Still lives here' });
  }
  await admin.call('POST', `/records/households/${bina}/merge`, { into: asha });
  await phone.setOffline(false);
  await openSyncStatus(phone);
  await phone.see('3 need attention');
  await phone.see('This record was merged into another one.');
  await phone.checkScreen('sync-merged');

  await phone.tap('Apply to the merged record');
  await phone.see('2 need attention');
  await phone.see('Still lives here');
  await phone.checkScreen('sync-delete-conflict');
  await phone.button('Keep the record').first().click();
  await phone.seeNo('Deleted household: Lata Das');
  await phone.tap('Delete anyway');
  await phone.see('Nothing is waiting');
  const households = await admin.rows('households');
  expect(Object.fromEntries(households.map(({ id, address }) => [id, address]))).toEqual({
    [asha]: 'Well Road',
    [lata]: '',
  });
});

test('a failing change shows its tries, and returns after the server is restored', async ({
  server,
  admin,
  openDevice,
}) => {
  const { north, ravi } = await village(admin);
  const backup = join(server.dataDir, 'before.sqlite');
  await copyDatabase(liveFile(server), backup);
  const phone = await openDevice(ravi);
  const network = phone.page.context();
  await network.route('**/sync/push', (route) => route.fulfill({ body: '<h1>Wi-Fi</h1>' }));
  await saveOffline(phone, `household-form?communityId=${north}`, { 'Head of household': 'Lata' });
  await phone.setOffline(false);
  await openSyncStatus(phone);
  for (const text of ['Tries', /^In (1 minute|\d+ seconds)$/]) await phone.see(text);
  await phone.checkScreen('sync-tries');
  await network.unrouteAll();
  await phone.tap('Sync now');
  await phone.see('Nothing is waiting');

  // The new download gets pages of three rows, and its second page waits.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await network.route('**/sync/pull?*', async (route) => {
    const url = route.request().url();
    if (url.includes('since=0.')) await released;
    await route.continue({ url: url.replace(/limit=\d+/, 'limit=3') });
  });
  await phone.setOffline(true);
  await copyDatabase(backup, liveFile(server));
  await phone.setOffline(false);
  await phone.see(/^The server was restored from a backup/);
  await phone.see(/^Downloading records: \d+%$/);
  release();
  await phone.see('Nothing is waiting');
  expect(await admin.rows('households')).toContainEqual(
    expect.objectContaining({ head_name: 'Lata' }),
  );
});

test('a phone that has not synced for days stands out', async ({ server, admin, openDevice }) => {
  const { ravi } = await village(admin);
  await ravi.call('GET', '/sync/pull?unsent=7');
  const file = new Database(liveFile(server));
  const lastWeek = new Date(Date.now() - 7 * 24 * 3_600_000).toISOString();
  file.prepare('update devices set last_sync_at = ? where user_id = ?').run(lastWeek, ravi.id);
  file.close();

  const desk = await openDevice(admin);
  await desk.tab('More');
  await desk.row('Users').click();
  await expect(desk.row('Ravi Kumar')).toContainText(/Silent.*7 days ago.*7/);
  await expect(desk.row('Meera Nair')).toContainText('Active');
  await desk.checkScreen('users-silent');
});
