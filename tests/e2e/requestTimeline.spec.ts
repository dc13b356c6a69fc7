import { expect, test } from './support';
import { moveRequest, openRequest, seedRequest } from './support/requests';

test('AC5 two moves resolve a request, and no further move is offered', async ({
  admin,
  openDevice,
}) => {
  const { worker } = await seedRequest(admin);
  const phone = await openDevice(worker);
  await openRequest(phone);
  await phone.tap('Add update');
  await expect(phone.page.getByRole('radio')).toHaveText([
    /No change/,
    'In progress',
    'On hold',
    'Rejected',
  ]);
  await phone.checkScreen('request-update');
  await phone.page.goBack();
  await moveRequest(phone, 'In progress', 'Visited the family');
  await moveRequest(phone, 'Resolved');

  await phone.see('2 updates');
  await phone.see('Open → In progress');
  await phone.see('In progress → Resolved');
  await phone.see('Resolved on');
  await expect
    .poll(() => admin.rows('service_requests'))
    .toMatchObject([{ status: 'resolved', resolved_at: expect.any(String) }]);
  expect(await admin.rows('request_updates')).toHaveLength(2);
  await expect(phone.button('Add update')).toHaveCount(0);

  await phone.tap('Add note');
  await phone.fill({ Note: 'The family called to say thanks' });
  await expect(phone.page.getByRole('radio')).toHaveCount(0);
  await phone.tap('Save');
  await phone.see('3 updates');
  await phone.tap('New request from this one');
  await expect(phone.button('Service type: Rice')).toBeVisible();
  await phone.tap('Save');
  await phone.see('0 updates');
});

test('partial deliveries add up offline, and corrections stay in the history', async ({
  admin,
  openDevice,
}) => {
  const { worker } = await seedRequest(admin);
  const phone = await openDevice(worker);
  await openRequest(phone);
  await phone.setOffline(true);
  const deliver = async (quantity, answer) => {
    await phone.tap('Record service delivered');
    await phone.fill({ 'Quantity (kg)': quantity });
    await phone.tap('Save');
    await phone.answer(answer);
  };
  await deliver('5', 'Keep open');
  await deliver('2.5', 'Keep open');
  await phone.see('Rice, 7.5 kg');
  await phone.see('0 updates');
  await phone.see('Unsent');
  await phone.setOffline(false);
  await phone.seeNo('Unsent');

  await phone.button('Correct this delivery').first().click();
  await phone.fill({ 'Quantity (kg)': '4' });
  await phone.tap('Save');
  await phone.see(/^Delivery corrected: Rice, 5 kg .* → Rice, 4 kg/);
  await phone.button('Correct this delivery').last().click();
  await phone.tap('Delete record');
  await phone.answer('Delete');
  await phone.see(/^Delivery deleted: Rice, 2.5 kg/);

  await deliver('6', 'Resolve');
  await phone.see('Rice, 10 kg');
  await expect.poll(() => admin.rows('service_requests')).toMatchObject([{ status: 'resolved' }]);
  await phone.seeNo('Unsent');
  await expect(phone.text(/^(Open|In progress) → /)).toHaveText([
    'Open → In progress',
    'In progress → Resolved',
  ]);
  await phone.seeNo('Merged');
  await phone.see(/^Delivery deleted: Rice, 2.5 kg/);
  await phone.text('In progress → Resolved').scrollIntoViewIfNeeded();
  await phone.checkScreen('request-timeline');
});

for (const [first, mark] of [
  ['final', 'Not applied'],
  ['later', 'Merged'],
]) {
  test(`a final status beats a later offline move when the ${first} one syncs first`, async ({
    admin,
    openDevice,
  }) => {
    const { worker } = await seedRequest(admin);
    const phones = { final: await openDevice(admin), later: await openDevice(worker) };
    for (const phone of Object.values(phones)) {
      await openRequest(phone);
      await phone.setOffline(true);
    }
    await moveRequest(phones.final, 'Rejected', 'Not eligible');
    await moveRequest(phones.later, 'In progress', 'On my way');
    await phones[first].setOffline(false);
    await expect.poll(() => admin.rows('request_updates')).toHaveLength(1);
    await phones[first === 'final' ? 'later' : 'final'].setOffline(false);

    for (const phone of Object.values(phones)) {
      for (const text of [mark, 'Not eligible', 'On my way', 'Add note']) await phone.see(text);
    }
    expect(await admin.rows('service_requests')).toMatchObject([{ status: 'rejected' }]);
  });
}

for (const year of [1970, 2035]) {
  test(`a phone set to ${year} shows true ages and stamps true times`, async ({
    admin,
    openDevice,
  }) => {
    const { worker } = await seedRequest(admin);
    const phone = await openDevice(worker);
    await phone.page.clock.setSystemTime(`${year}-06-01`);
    await phone.relaunch();
    await openRequest(phone);
    await phone.see('0 days');
    await moveRequest(phone, 'Rejected');
    await expect.poll(() => admin.rows('service_requests')).toMatchObject([{ status: 'rejected' }]);
    const [{ closed_at }] = await admin.rows('service_requests');
    expect(Math.abs(Date.parse(closed_at) - Date.now())).toBeLessThan(300_000);
    await phone.seeNo(new RegExp(`Jun ${year}`));
  });
}

test('a copy of a closed request leaves out a service that is no longer offered', async ({
  admin,
  openDevice,
}) => {
  const { worker, id, service_type_id } = await seedRequest(admin);
  await admin.create('request_updates', {
    request_id: id,
    from_status: 'open',
    to_status: 'rejected',
  });
  await admin.update('service_types', service_type_id, { active: false });
  const phone = await openDevice(worker);
  await phone.page.goto(`/requests/request/${id}`);
  await phone.tap('New request from this one');
  await phone.see('No service types yet');
  await expect(phone.button('Household: Asha Devi')).toBeVisible();
  await expect(phone.button('Service type: Choose…')).toBeVisible();
});
