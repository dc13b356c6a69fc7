import { expect, test } from './support';

test('AC1 a new organization’s first community replaces the empty state', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await phone.tab('Communities');
  await phone.see('Create your first community');
  await phone.checkScreen('communities-empty');
  await phone.tap('New community');
  await phone.fill({ Name: 'North Ward', District: 'Pune' });
  await phone.choose('Ward');
  await phone.button('Save').dblclick();

  await expect(phone.row('North Ward')).toBeVisible();
  await phone.seeNo('Create your first community');
  await expect
    .poll(() => admin.rows('communities'))
    .toMatchObject([{ name: 'North Ward', type: 'ward', district: 'Pune' }]);
  await phone.tab('Home');
  await expect(phone.field('Households: 0')).toBeVisible();
  await phone.seeNo('Create your first community');
});

test('AC3 a field worker sees neither other communities nor Donors', async ({
  admin,
  openDevice,
}) => {
  const [north] = await admin.createMany('communities', [
    { name: 'North Ward' },
    { name: 'South Colony' },
  ]);
  const desk = await openDevice(admin);
  await desk.tab('Communities');
  await desk.see('South Colony');
  await expect(desk.role('tab', 'Donors')).toBeVisible();

  const phone = await openDevice(await admin.addUser('Ravi Kumar', [north]));
  await phone.tab('Communities');
  await phone.see('North Ward');
  await phone.seeNo('South Colony');
  await expect(phone.role('tab', 'Donors')).toHaveCount(0);
  await expect(phone.button('New community')).toHaveCount(0);
  await phone.page.goto('/donors');
  await phone.see('Hello, Ravi Kumar');
});

test('a long list pages in, and is searched without accents', async ({ admin, openDevice }) => {
  const villages = Array.from({ length: 100 }, (_, n) => ({
    name: `Village ${100 + n}`,
    district: 'Satara',
  }));
  await admin.createMany('communities', [{ name: 'San José', type: 'colony' }, ...villages]);
  const phone = await openDevice(admin, { viewport: { width: 320, height: 640 } });
  await phone.tab('Communities');
  await phone.see('San José');
  await phone.page.mouse.move(100, 300);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.text('Village 199')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });

  await phone.fill({ 'Search communities': 'JOSE' });
  await expect(phone.text('San José')).toBeInViewport();
  await phone.seeNo('Village 199');
  await phone.fill({ 'Search communities': 'nowhere' });
  await phone.see('Nothing matches');
});

test('a draft survives a relaunch offline, and Back asks before dropping it', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await phone.tab('Communities');
  await phone.tap('New community');
  await phone.fill({ Name: 'Hill Village' });
  await phone.page.goBack();
  await phone.see('Discard what you typed?');
  await phone.answer('Keep editing');
  await expect(phone.page).toHaveURL(/communities\/community-form/);

  await phone.setOffline(true);
  await phone.relaunch();
  await expect(phone.field('Name')).toHaveValue('Hill Village');
  await phone.tap('Save');
  await expect(phone.row('Hill Village')).toContainText('Unsent');
  await phone.tap('New community');
  await expect(phone.field('Name')).toHaveValue('');
  await phone.page.goBack();
  await phone.setOffline(false);
  await expect(phone.row('Hill Village')).not.toContainText('Unsent');
});

test('only a community without households can be deleted', async ({ admin, openDevice }) => {
  const [north, south] = await admin.createMany('communities', [
    { name: 'North Ward' },
    { name: 'South Colony' },
  ]);
  await admin.create('households', { community_id: north, head_name: 'Asha Devi' });
  const phone = await openDevice(admin);
  const remove = async (id) => {
    await phone.page.goto(`/communities/community-form?id=${id}`);
    await phone.tap('Delete community');
    await phone.answer('Delete');
  };

  await remove(north);
  await phone.see('A community that has households cannot be deleted.');
  await remove(south);
  await phone.see('North Ward');
  await phone.seeNo('South Colony');
  await expect.poll(() => admin.rows('communities')).toMatchObject([{ id: north }]);
});
