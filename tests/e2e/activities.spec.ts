import { expect, test } from './support';

async function twoCommunities(admin) {
  const [north, south] = await admin.createMany('communities', [
    { name: 'North Ward' },
    { name: 'South Colony' },
  ]);
  const [near, far] = await admin.createMany('households', [
    { community_id: north, head_name: 'Ramesh Patil' },
    { community_id: south, head_name: 'Omar Khan' },
  ]);
  const [asha, bina, chetan] = await admin.createMany('members', [
    ...['Asha', 'Bina', 'Chetan'].map((name) => ({ household_id: near, name })),
    { household_id: near, name: 'Dev', presence: 'left', presence_date: '2020-01-01' },
    { household_id: far, name: 'Zara' },
  ]);
  return { north, asha, bina, chetan };
}

const box = (phone, name) => phone.page.getByRole('checkbox', { name });
const memberIds = async (admin, table) =>
  (await admin.rows(table)).map((row) => row.member_id).sort();

async function addGuest(phone, name) {
  await phone.tap('Add guest');
  await phone.fill({ 'Guest’s name': name });
  await phone.answer('Save');
}

test('a group is made offline from its community, then edited and deleted', async ({
  admin,
  openDevice,
}) => {
  const { north, asha, bina, chetan } = await twoCommunities(admin);
  const phone = await openDevice(admin);
  await phone.tab('Communities');
  await phone.row('North Ward').click();
  await phone.tab('Groups');
  await phone.see('No groups yet');
  await phone.setOffline(true);
  await phone.tap('New group');
  await phone.fill({ 'Group name': 'Savings circle', Purpose: 'Weekly savings' });
  await phone.row('Choose members').click();
  await expect(phone.page.getByRole('checkbox')).toHaveCount(3);
  await box(phone, 'Asha').click();
  await box(phone, 'Bina').click();
  await phone.answer('Done');
  await phone.relaunch();
  await phone.see('2 chosen');
  await phone.tap('Save');
  await expect(phone.row('Bina')).toContainText('Unsent');
  await phone.setOffline(false);
  await expect.poll(() => memberIds(admin, 'group_members')).toEqual([asha, bina].sort());
  const [group] = await admin.rows('groups');
  expect(group).toMatchObject({ community_id: north, purpose: 'Weekly savings' });

  await phone.tap('Edit group');
  await phone.row('Choose members').click();
  await box(phone, 'Asha').click();
  await phone.answer('Done');
  await admin.create('group_members', { group_id: group.id, member_id: chetan });
  await phone.tap('Save');
  await expect.poll(() => memberIds(admin, 'group_members')).toEqual([bina, chetan].sort());

  await phone.tap('Delete group');
  await phone.answer('Delete');
  await phone.see('Group deleted');
  await expect.poll(() => admin.rows('groups')).toEqual([]);
});

test('a field worker plans a training and takes attendance offline', async ({
  admin,
  openDevice,
}) => {
  const { north, asha, chetan } = await twoCommunities(admin);
  const phone = await openDevice(await admin.addUser('Ravi Kumar', [north]));
  await phone.tab('More');
  await phone.row('Trainings').click();
  await phone.see('No trainings yet');
  await phone.setOffline(true);
  await phone.tap('New training');
  await phone.tap('Community: Choose…');
  await phone.choose(/North/);
  await phone.fill({ Title: 'Safe water', 'Start date': '2026-03-20', 'End date': '2026-03-19' });
  await phone.field('Facilitator').click();
  await phone.see('The end date must be on or after the start date.');
  await phone.fill({ 'End date': '2026-03-21' });
  await phone.tap('Save');
  await phone.tap('Add session');
  await phone.fill({ Date: '2026-03-20', Topic: 'Boiling' });
  await phone.tap('Save');
  await box(phone, 'Asha').click();
  await box(phone, 'Bina').click();
  await phone.fill({ 'Search members': 'CHET' });
  await expect(phone.page.getByRole('checkbox')).toHaveCount(1);
  await box(phone, 'Chetan').click();
  await phone.tap('Clear search');
  await box(phone, 'Bina').click();
  await phone.see('Present: 2 members, 0 guests');
  await phone.setOffline(false);
  await expect.poll(() => memberIds(admin, 'attendance')).toEqual([asha, chetan].sort());

  await box(phone, 'Asha').click();
  await expect.poll(() => memberIds(admin, 'attendance')).toEqual([chetan]);
  await box(phone, 'Asha').click();
  await expect.poll(() => memberIds(admin, 'attendance')).toEqual([asha, chetan].sort());
  await addGuest(phone, 'Mistake');
  await box(phone, 'Mistake').click();
  await phone.answer('Delete');
  await phone.see('Present: 2 members, 0 guests');

  await phone.tap('Edit session');
  await phone.fill({ Topic: 'Filters' });
  await phone.tap('Save');
  await phone.see('20 Mar 2026 · Filters');
  await phone.tap('Back');
  await expect(phone.row('Filters')).toContainText('Present2');
  await phone.tap('Delete training');
  await phone.answer('Delete');
  await phone.see('No trainings yet');
  await expect.poll(() => admin.rows('attendance')).toEqual([]);
});

test('AC9 two members and a guest raise an initiative’s progress by 2', async ({
  admin,
  openDevice,
}) => {
  await twoCommunities(admin);
  await admin.create('initiatives', { name: 'Clean water', target: 10 });
  const phone = await openDevice(admin);
  await phone.tab('More');
  await phone.row('Initiatives').click();
  await phone.see('0 of 10 reached · 0%');

  await phone.tab('Communities');
  await phone.row('North Ward').click();
  await phone.tab('Activities');
  await phone.tap('New training');
  await phone.fill({ Title: 'Safe water' });
  await phone.tap('Initiative: None');
  await phone.choose(/Clean water/);
  await phone.tap('Save');
  await phone.tap('Add session');
  await phone.tap('Save');
  await box(phone, 'Asha').click();
  await box(phone, 'Bina').click();
  await addGuest(phone, 'Visiting aunt');
  await phone.see('Present: 2 members, 1 guest');

  await phone.tab('More');
  await phone.see('2 of 10 reached · 20%');
});
