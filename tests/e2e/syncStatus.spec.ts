import { readFile } from 'node:fs/promises';
import { expect, test } from './support';
import { openSyncStatus, saveOffline, village } from './support/syncStatus';

async function signOut(phone, answer) {
  await phone.tab('More');
  await phone.tap('Sign out');
  await phone.answer(answer);
}

test('AC7 the second device to edit a phone number is offered both values', async ({
  admin,
  openDevice,
}) => {
  const { asha, ravi } = await village(admin);
  const first = await openDevice(admin);
  const second = await openDevice(ravi);
  await saveOffline(first, `household-form?id=${asha}`, { Phone: '9111111111' });
  await saveOffline(second, `household-form?id=${asha}`, {
    Phone: '9222222222',
    Address: 'Well Road',
  });
  await openSyncStatus(second);
  await second.see('Edited household: Asha Devi');
  await second.see('Pending');
  await second.checkScreen('sync-pending');
  await first.setOffline(false);
  await expect
    .poll(() => admin.rows('households'))
    .toContainEqual(expect.objectContaining({ phone: '9111111111' }));

  await second.setOffline(false);
  for (const text of ['Rejected', '9111111111', '9222222222']) await second.see(text);
  await second.tap('Choose what to keep');
  await expect(second.role('radio', /^9111111111/)).toContainText('Set by Meera Nair');
  await second.tap('Keep chosen values');
  await second.see('Choose the value to keep.');
  await second.choose(/^9222222222/);
  await second.tap('Keep chosen values');
  await second.see('Nothing is waiting');
  expect(await admin.rows('households')).toContainEqual(
    expect.objectContaining({ id: asha, phone: '9222222222', address: 'Well Road' }),
  );
});

test('a member added to a deleted household is resent to another', async ({
  admin,
  openDevice,
}) => {
  const { asha, bina, ravi } = await village(admin);
  const phone = await openDevice(ravi);
  await saveOffline(phone, `member-form?householdId=${asha}`, { Name: 'Kiran' });
  await admin.push([{ table: 'households', row_id: asha, op: 'delete', base_version: 1 }]);
  await phone.setOffline(false);
  await openSyncStatus(phone);
  await phone.see('New member: Kiran');
  await phone.tap('Edit and resend');
  await phone.tap('Household: Choose…');
  await phone.choose(/Bina Rao/);
  await phone.fill({ 'Approximate age': '200' });
  await phone.tap('Resend');
  await phone.see('Enter a whole number from 0 to 120.');
  await phone.fill({ 'Approximate age': '20' });
  await phone.tap('Resend');
  await phone.see('Nothing is waiting');
  expect(await admin.rows('members')).toMatchObject([
    { name: 'Kiran', household_id: bina, age_approx: 20 },
  ]);
});

test('work in a lost community can be discarded, and is held to export and dismiss', async ({
  admin,
  openDevice,
}) => {
  const { north, ravi } = await village(admin);
  const phone = await openDevice(ravi);
  await saveOffline(phone, `household-form?communityId=${north}`, {
    'Head of household': 'Lata Das',
  });
  await phone.tap('Add member');
  await phone.fill({ Name: 'Kiran' });
  await phone.tap('Save');
  await phone.see('Member saved');
  await admin.assign(ravi, []);
  await phone.setOffline(false);
  await openSyncStatus(phone);
  await phone.see('2 need attention');
  await phone.tap('Send all again');
  await phone.see('These records are still not yours to change');
  await phone.button('Discard').first().click();
  await expect(phone.page.getByRole('dialog')).toContainText('• New member: Kiran');
  await phone.answer('Discard');
  await phone.see('Nothing is waiting');

  const desk = await openDevice(admin);
  await desk.tab('More');
  await desk.tap('Held changes');
  await desk.see('New household: Lata Das');
  await desk.checkScreen('held');
  const download = desk.page.waitForEvent('download');
  await desk.tap('Export 2 changes');
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported).toContainEqual(
    expect.objectContaining({
      user: 'Ravi Kumar',
      cause: 'out_of_scope',
      operation: expect.objectContaining({ payload: expect.objectContaining({ name: 'Kiran' }) }),
    }),
  );
  await desk.button('Dismiss').first().click();
  await desk.answer('Dismiss');
  await expect(desk.button('Export 1 change')).toBeVisible();
  await desk.seeNo('New household: Lata Das');
});

test('on a shared device, unsent changes wait for their author', async ({ admin, openDevice }) => {
  const { north, ravi } = await village(admin);
  const phone = await openDevice(ravi);
  await saveOffline(phone, `household-form?communityId=${north}`, {
    'Head of household': 'Lata Das',
  });
  await signOut(phone, 'Stay signed in');
  await phone.tap('Sign out');
  await phone.see('1 change has not been sent');
  await phone.answer('Sign out anyway');
  await phone.see('Welcome');
  await phone.setOffline(false);

  await phone.signIn(admin);
  await phone.tab('Home');
  await phone.see('0 pending');
  await expect(phone.field('Households: 2')).toBeVisible();
  await phone.tab('More');
  await phone.tap('Held changes');
  await phone.see('New household: Lata Das');
  await phone.see('Left unsent on this device');
  await phone.page.goBack();
  await signOut(phone, 'Sign out');
  await phone.see('Welcome');
  expect(await admin.rows('households')).toHaveLength(2);

  await phone.signIn(ravi);
  await expect
    .poll(() => admin.rows('households'))
    .toContainEqual(expect.objectContaining({ head_name: 'Lata Das', created_by: ravi.id }));
});

test('a browser that keeps five users’ changes turns a sixth away, and still sends them', async ({
  admin,
  openDevice,
}) => {
  const north = await admin.create('communities', { name: 'North Ward' });
  const phone = await openDevice();
  const workers = [];
  for (const name of ['Anu', 'Bir', 'Chet', 'Dil', 'Ekta']) {
    workers.push(await admin.addUser(name, [north]));
    await phone.signIn(workers.at(-1));
    await phone.tab('Home');
    await phone.see(/^Last sync /);
    await saveOffline(phone, `household-form?communityId=${north}`, { 'Head of household': name });
    await signOut(phone, 'Sign out anyway');
    await phone.see('Welcome');
    await phone.setOffline(false);
  }
  await phone.signIn(admin);
  await phone.see(/^This device keeps the work of Anu, Bir, Chet, Dil, Ekta/);

  await phone.signIn(workers[0]);
  await expect.poll(() => admin.rows('households')).toMatchObject([{ head_name: 'Anu' }]);
  await phone.tab('Home');
  await phone.see('0 pending');
  await signOut(phone, 'Sign out');
  await phone.signIn(admin);
  await phone.tab('Home');
  await expect(phone.field('Households: 1')).toBeVisible();
});

test('a wrong clock gets a notice', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await openSyncStatus(phone);
  await phone.see('Nothing is waiting');
  await phone.seeNo('This device’s clock is wrong');
  await phone.page.clock.setSystemTime(Date.now() - 3 * 24 * 3_600_000);
  await phone.tap('Sync now');
  await phone.see(/^It is 3 days behind/);
});
