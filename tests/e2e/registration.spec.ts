import { expect, test } from './support';
import {
  createFamily,
  openHousehold,
  openHouseholdForm,
  registerFamilyOfThree,
  seeFamilyOfThree,
} from './support/families';

for (const reloads of [false, true]) {
  test(`AC2 a family saved offline reaches an administrator${reloads ? ' after a reload' : ''}`, async ({
    admin,
    openDevice,
  }) => {
    const north = await admin.create('communities', { name: 'North Ward' });
    const phone = await openDevice(await admin.addUser('Ravi Kumar', [north]));
    await phone.setOffline(true);
    await registerFamilyOfThree(phone);
    await phone.seeNo('Add head as member');
    if (reloads) {
      await phone.relaunch();
      await expect(phone.field('People: 3')).toBeVisible();
    }
    await phone.tab('Home');
    await phone.see('4 pending');
    expect(await admin.rows('households')).toEqual([]);

    await phone.setOffline(false);
    await phone.see('0 pending');
    expect(await admin.rows('households')).toMatchObject([
      { head_name: 'Asha Devi', phone: '+919712345678' },
    ]);
    await seeFamilyOfThree(await openDevice(admin));
  });
}

test('AC4 a denied location is explained, and typed coordinates save', async ({
  admin,
  openDevice,
}) => {
  await admin.create('communities', { name: 'North Ward' });
  const phone = await openDevice(admin, { permissions: [] });
  await openHouseholdForm(phone);
  await phone.tap('Use my location');
  await phone.see(/^Location permission is off/);
  await phone.fill({ 'Head of household': 'Asha Devi', Latitude: '18,52' });
  await phone.tap('Save');
  await phone.see('Enter the longitude too, or leave both empty.');
  await phone.fill({ Longitude: '73,85' });
  await phone.tap('Save');
  await phone.see('No members yet');
  await expect
    .poll(() => admin.rows('households'))
    .toMatchObject([{ lat: 18.52, lng: 73.85, gps_accuracy_m: null }]);
});

test('a poor reading warns, and its accuracy is kept', async ({ admin, openDevice }) => {
  await admin.create('communities', { name: 'North Ward' });
  const geolocation = { latitude: 18.52, longitude: 73.85, accuracy: 250 };
  const phone = await openDevice(admin, { permissions: ['geolocation'], geolocation });
  await openHouseholdForm(phone);
  await phone.fill({ 'Head of household': 'Asha Devi' });
  await phone.tap('Use my location');
  await phone.see(/only accurate to about 250 m/);
  await phone.tap('Save');
  await phone.tab('Details');
  await phone.see('About 250 m');
});

test('AC10 a future birth date disables saving, with an inline error', async ({
  admin,
  openDevice,
}) => {
  await createFamily(admin);
  const phone = await openDevice(admin, { timezoneId: 'Pacific/Honolulu' });
  await openHousehold(phone);
  await phone.tap('Add member');
  await phone.fill({ Name: 'Kiran', 'Birth date': `${new Date().getFullYear() + 2}-01-01` });
  await phone.see('A birth date cannot be in the future.');
  await expect(phone.button('Save')).toBeDisabled();
  await expect(phone.button('Save and add another member')).toBeDisabled();
  await phone.checkScreen('member-form');

  await phone.relaunch();
  await expect(phone.field('Name')).toHaveValue('Kiran');
  await phone.fill({ 'Birth date': '1999-01-01' });
  await phone.tap('Save');
  await expect(phone.field('People: 2')).toBeVisible();
  await phone.row('Kiran').click();
  await phone.see('1 Jan 1999');
});
