import { expect, test } from './support';

async function arrange(admin) {
  const [north, south] = await admin.createMany('communities', [
    { name: 'North Ward' },
    { name: 'South Colony' },
  ]);
  const [asha, binod] = await admin.createMany('households', [
    { community_id: north, head_name: 'Asha Devi' },
    { community_id: south, head_name: 'Binod Rao' },
  ]);
  const service_type_id = await admin.create('service_types', { name: 'Food ration', unit: 'kg' });
  const request = (household_id, values = {}) =>
    admin.create('service_requests', { household_id, service_type_id, ...values });
  return { north, asha, binod, request };
}

test('AC11 a request assigned on one device is announced on the other, and opens from there', async ({
  admin,
  openDevice,
}) => {
  const { north, asha, request } = await arrange(admin);
  const ravi = await admin.addUser('Ravi Kumar', [north]);
  await request(asha, { description: 'Rice for the monsoon' });
  const desk = await openDevice(admin);
  const phone = await openDevice(ravi);

  await desk.tab('Requests');
  await desk.row('Asha Devi').click();
  await desk.tap('Edit request');
  await desk.page.getByRole('button', { name: /^Assignee/ }).click();
  await desk.choose('Ravi Kumar');
  await desk.tap('Save');

  const message = 'New request assigned: Food ration – Asha Devi';
  await phone.row(message).click();
  await phone.see('Assigned to Ravi Kumar');
  await phone.see('Timeline');
  await desk.seeNo(message);
});

test('an administrator adds, renames and deactivates a service type offline', async ({
  admin,
  openDevice,
}) => {
  const desk = await openDevice(admin);
  await desk.setOffline(true);
  await desk.tab('More');
  await desk.row('Service types').click();
  await desk.see('Add your first service type');
  await desk.tap('New service type');
  await desk.fill({ Name: 'Ration' });
  await desk.field(/^Unit/).fill('kg');
  await desk.tap('Save');
  await desk.row('Ration').click();
  await expect(desk.field('Name')).toHaveValue('Ration');
  await desk.fill({ Name: 'Food ration' });
  await desk.role('switch', 'Active').click();
  await desk.tap('Save');
  await expect(desk.row('Food ration')).toContainText('Deactivated');

  await desk.setOffline(false);
  await expect
    .poll(() => admin.rows('service_types'))
    .toMatchObject([{ name: 'Food ration', unit: 'kg', active: 0 }]);
});

test('the charts on an administrator’s Home open the requests that they count', async ({
  admin,
  openDevice,
}) => {
  const { asha, binod, request } = await arrange(admin);
  await request(asha);
  const request_id = await request(binod);
  await admin.create('request_updates', { request_id, from_status: 'open', to_status: 'on_hold' });
  const desk = await openDevice(admin);
  await desk.button('0 to 7 days old: 2 requests').scrollIntoViewIfNeeded();

  for (const [bar, listed, left] of [
    ['On hold: 1 request', 'Binod Rao', 'Asha Devi'],
    ['North Ward: 1 request', 'Asha Devi', 'Binod Rao'],
  ]) {
    await desk.tap(bar);
    await expect(desk.row(listed)).toBeVisible();
    await expect(desk.row(left)).toHaveCount(0);
    await desk.tap('Back');
  }
  await desk.tap('8 to 30 days old: 0 requests');
  await desk.see('No requests match');
});
