import { expect, test } from './support';
import { createFamily, openHousehold } from './support/families';

const createRation = (admin) => admin.create('service_types', { name: 'Ration', unit: 'kg' });

test('AC6 an open request blocks deletion until it is closed', async ({ admin, openDevice }) => {
  const { household_id, member_id } = await createFamily(admin);
  const service_type_id = await createRation(admin);
  const request_id = await admin.create('service_requests', {
    household_id,
    member_id,
    service_type_id,
  });
  const phone = await openDevice(admin);
  await openHousehold(phone);
  await phone.row('Meena Devi').click();
  await phone.tap('Delete member');
  await phone.see('Resolve or reject 1 open request first.');
  await phone.answer('Close');
  await phone.page.goBack();
  await phone.tap('Delete household');
  await phone.see('Resolve or reject 1 open request first.');
  await expect(phone.row('Ration')).toContainText('Meena Devi');
  expect(await admin.rows('households')).toHaveLength(1);
  await phone.row('Ration').click();
  await expect(phone.page).toHaveURL(new RegExp(request_id));
  await phone.page.goBack();

  const payload = { request_id, note: 'Not eligible', from_status: 'open', to_status: 'rejected' };
  await admin.push([
    { table: 'request_updates', row_id: crypto.randomUUID(), payload, base_version: 1 },
  ]);
  await phone.tab('History');
  await phone.see('Ration request rejected');
  await phone.tap('Delete household');
  await phone.see(/along with 1 member, 1 closed request\./);
  await phone.answer('Delete');
  await expect(phone.button('Add household')).toBeVisible();
  await phone.seeNo('Asha Devi');
  await expect.poll(() => admin.rows('members')).toEqual([]);
});

test('profiles tell a family’s whole story offline', async ({ admin, openDevice }) => {
  const { community_id, household_id, member_id } = await createFamily(admin, {
    age_approx: 64,
    relation: 'Mother',
    id_number: 'AB-1234',
    disability: true,
    is_beneficiary: true,
  });
  const service_type_id = await createRation(admin);
  await admin.create('service_requests', { household_id, member_id, service_type_id });
  await admin.createMany('service_records', [
    { household_id, service_type_id, date: '2024-02-01', quantity: 20 },
    { household_id, member_id, service_type_id, date: '2024-03-01', quantity: 5 },
  ]);
  const group_id = await admin.create('groups', { community_id, name: 'Savings circle' });
  await admin.create('group_members', { group_id, member_id });
  const date = '2024-02-15';
  const training_id = await admin.create('trainings', {
    community_id,
    title: 'Hygiene',
    start: date,
    end: date,
  });
  const session_id = await admin.create('sessions', { training_id, date });
  await admin.create('attendance', { session_id, member_id });
  const phone = await openDevice(await admin.addUser('Ravi Kumar', [community_id]));
  const topTab = (name) => phone.role('tab', name).first().click();
  await phone.setOffline(true);

  await openHousehold(phone);
  await expect(phone.field('60 and over: 1')).toBeVisible();
  await topTab('Requests');
  await phone.see('Ration');
  await topTab('Services');
  await expect(phone.row('20 kg')).toContainText('Whole family');
  await expect(phone.row('5 kg')).toContainText('Meena Devi');
  await topTab('History');
  await phone.see('Ration requested');
  await topTab('Details');
  await expect(phone.button('Call 9712345678')).toBeVisible();
  await phone.seeNo('Move to another community');

  await topTab('Members');
  await phone.row('Meena Devi').click();
  await phone.see('Savings circle');
  await phone.seeNo('AB-1234');
  await phone.tap('Show ID number');
  await phone.see('AB-1234');
  await topTab('Services');
  await phone.see('5 kg');
  await phone.seeNo('20 kg');
  await topTab('Trainings');
  await expect(phone.row('Hygiene')).toContainText('15 Feb 2024');
});

test('a member moves with their history, and is marked as deceased', async ({
  admin,
  openDevice,
}) => {
  const { community_id, household_id, member_id } = await createFamily(admin);
  const other = await admin.create('households', { community_id, head_name: 'Gopal Rao' });
  const service_type_id = await createRation(admin);
  await admin.create('service_requests', { household_id, member_id, service_type_id });
  const phone = await openDevice(admin);
  await phone.setOffline(true);
  await openHousehold(phone);
  await phone.row('Meena Devi').click();
  await phone.tap('Move to another household');
  await phone.choose(/Gopal Rao/);
  await phone.answer('Move');
  await phone.see('Household of Gopal Rao');

  await phone.tap('Mark as left or deceased');
  await phone.choose('Deceased');
  await phone.tap('Save');
  await phone.see('Enter the date.');
  await phone.tap('Open calendar');
  // The browser's own calendar is outside the page, so the day is set as the calendar would.
  await phone.page.locator('input[type=date]').evaluate((input) => {
    input.valueAsDate = new Date('2025-01-02');
    input.dispatchEvent(new Event('change', { bubbles: true }));
  });
  await phone.page.keyboard.press('Escape');
  await phone.tap('Save');
  await phone.see('Deceased, 2 Jan 2025');
  await phone.row('Household of Gopal Rao').click();
  await expect(phone.field('People: 0')).toBeVisible();
  await phone.tab('History');
  await phone.see('Meena Devi came from another household');
  await phone.see('Ration requested');
  await phone.visit(`/home/household/${household_id}`);
  await phone.tab('History');
  await phone.see('Meena Devi moved to another household');

  await phone.setOffline(false);
  await expect
    .poll(() => admin.rows('members'))
    .toMatchObject([{ household_id: other, presence: 'deceased', presence_date: '2025-01-02' }]);
  expect(await admin.rows('service_requests')).toMatchObject([{ household_id: other }]);
});

test('an administrator edits a household and moves it to another community', async ({
  admin,
  openDevice,
}) => {
  await createFamily(admin);
  const south = await admin.create('communities', { name: 'South Colony' });
  const phone = await openDevice(admin);
  await openHousehold(phone);
  await phone.tap('Edit household');
  await phone.fill({ Address: '3 Hill Lane' });
  await phone.tap('Save');
  await phone.tab('Details');
  await phone.tap('Move to another community');
  await phone.choose(/South Colony/);
  await phone.answer('Move');
  await phone.see('3 Hill Lane · South Colony');
  await expect.poll(() => admin.rows('members')).toMatchObject([{ community_id: south }]);
});
