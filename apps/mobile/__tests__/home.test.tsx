import { dayIn } from '@ngo/domain';
import { newOrganization, renderApp, screen, see, seeNo } from './support';

test('Home counts households, open requests and this month’s sessions', async () => {
  const admin = await newOrganization();
  const community_id = await admin.create('communities', { name: 'North Ward' });
  const [household_id] = await admin.createMany(
    'households',
    ['Asha', 'Binod', 'Chitra'].map((head_name) => ({ community_id, head_name })),
  );
  const request = {
    household_id,
    service_type_id: await admin.create('service_types', { name: 'Food' }),
  };
  const [request_id] = await admin.createMany('service_requests', [request, request]);
  const payload = { request_id, from_status: 'open', to_status: 'rejected' };
  await admin.create('request_updates', payload);
  const today = dayIn('Asia/Kolkata', Date.now());
  const training = { community_id, title: 'Hygiene', start: '2020-01-01', end: '2100-01-01' };
  const training_id = await admin.create('trainings', training);
  const dates = [today, `${today.slice(0, 7)}-01`, `2020${today.slice(4, 7)}-01`];
  await admin.createMany(
    'sessions',
    dates.map((date) => ({ training_id, date })),
  );

  await renderApp(admin);
  for (const label of ['Households: 3', 'Open requests: 1', 'Sessions this month: 2']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  await see('0 pending');
});

test('a field worker is told to ask for a community until one is assigned', async () => {
  const admin = await newOrganization();
  const worker = await admin.addUser('Ravi Kumar');
  await renderApp(worker);
  await see('Ask an administrator to assign you a community');
  expect(screen.queryByRole('tab', { name: 'Donors' })).toBeNull();

  await admin.assign(worker, [await admin.create('communities', { name: 'North Ward' })]);
  await seeNo('Ask an administrator to assign you a community');
  await admin.call('PATCH', `/users/${worker.id}`, { role: 'admin' });
  expect(await screen.findByRole('tab', { name: 'Donors' })).toBeOnTheScreen();
});
