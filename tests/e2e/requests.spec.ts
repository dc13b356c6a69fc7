import { expect, test } from './support';
import { openRequest, seedRequest } from './support/requests';

test('a request is made for a member, assigned, edited and flagged', async ({
  admin,
  openDevice,
}) => {
  const { worker } = await seedRequest(admin);
  await admin.addUser('Outside Worker');
  const desk = await openDevice(admin);
  await desk.tab('Requests');
  await desk.tap('New request');
  await desk.tap('Household: Choose…');
  await desk.fill({ Search: 'kiran' });
  await desk.choose(/Asha Devi/);
  await desk.tap('Service type: Choose…');
  await desk.choose(/Rice/);
  await desk.see(/already has an open request/);
  await desk.tap('Member: Whole household');
  await desk.choose(/Kiran Devi/);
  await desk.seeNo(/already has an open request/);
  await desk.tap('Assignee: Unassigned');
  await desk.see('Ravi Kumar');
  await desk.seeNo('Outside Worker');
  await desk.choose(/Ravi Kumar/);
  await desk.tap('Save');
  await desk.see('Assigned to Ravi Kumar');

  await desk.tap('Edit request');
  await desk.choose('Urgent');
  await desk.fill({ 'Due date': '2020-03-25' });
  await desk.tap('Save');
  await desk.see('Priority: Normal → Urgent');
  await desk.see('Due date: none → 25 Mar 2020');
  await desk.see('Overdue');
  await desk.see('0 updates');
  await desk.seeNo('Unsent');
  await expect(desk.text('Assigned to Ravi Kumar')).toHaveCount(1);

  const phone = await openDevice(worker);
  await expect(phone.row('Rice')).toHaveText([/Kiran Devi/]);
  await phone.seeNo('Needs reassigning');
  await admin.assign(worker, []);
  await desk.see('The assignee no longer has this community.');
});

test('the list puts urgent requests first, and filters and counts them', async ({
  admin,
  openDevice,
}) => {
  const { service_type_id, id } = await seedRequest(admin);
  const community_id = await admin.create('communities', { name: 'South Colony' });
  const household_id = await admin.create('households', { community_id, head_name: 'José Lima' });
  await admin.create('service_requests', {
    household_id,
    service_type_id,
    priority: 'urgent',
    assignee_id: admin.id,
    due_date: '2020-01-01',
  });
  await admin.create('request_updates', {
    request_id: id,
    from_status: 'open',
    to_status: 'on_hold',
  });
  const phone = await openDevice(admin, { viewport: { width: 320, height: 720 } });
  const [jose, asha] = [/José Lima/, /Asha Devi/];
  const shows = (...rows) => expect(phone.row('Rice')).toHaveText(rows);
  await phone.tab('Requests');
  await shows(jose, asha);

  await phone.choose('On hold 1');
  await shows(asha);
  await phone.choose('Active 2');
  for (const [label, row] of Object.entries({
    'Assigned to me': jose,
    Unassigned: asha,
    Overdue: jose,
  })) {
    await phone.role('checkbox', label).click();
    await shows(row);
    await phone.role('checkbox', label).click();
  }
  await phone.role('checkbox', 'Community').click();
  await phone.choose(/North Ward/);
  await shows(asha);
  await phone.fill({ 'Search requests': 'jose rice' });
  await phone.tap('Show all requests');
  await phone.fill({ 'Search requests': 'jose rice' });
  await shows(jose);

  await phone.page.goto('/requests?minAge=1');
  await phone.see('No requests match');
  await phone.page.goto(`/requests?maxAge=0&communityId=${community_id}`);
  await shows(jose);
});

test('a request that was entered by mistake is deleted offline', async ({ admin, openDevice }) => {
  const { worker } = await seedRequest(admin);
  const phone = await openDevice(worker);
  await phone.setOffline(true);
  await openRequest(phone);
  await phone.tap('Edit request');
  await phone.tap('Delete request');
  await phone.answer('Delete');
  await phone.see('No requests yet');
  await phone.setOffline(false);
  await expect.poll(() => admin.rows('service_requests')).toEqual([]);
});
