import { expect, test } from './support';

async function threeFamilies(admin) {
  const [north, south] = await admin.createMany('communities', [
    { name: 'North Ward', district: 'Pune', lat: 18.52, lng: 73.85 },
    { name: 'South Colony' },
  ]);
  const [jose, thapa] = await admin.createMany('households', [
    {
      community_id: north,
      head_name: 'Jose\u0301 Rivera',
      address: '4 Mill Lane',
      income_band: 'low',
      lat: 18.521,
      lng: 73.852,
    },
    {
      community_id: north,
      head_name: 'राम थापा',
      phone: '+977 971-2345678',
      lat: 18.518,
      lng: 73.849,
    },
    { community_id: south, head_name: 'Josefa Cruz', income_band: 'high', lat: 19, lng: 74 },
  ]);
  await admin.createMany('members', [
    { household_id: jose, name: 'Lucía Rivera', id_number: 'AB-1234 56', disability: true },
    { household_id: thapa, name: 'Sita Thapa', is_beneficiary: true },
  ]);
  return north;
}

const heads = (phone) => phone.row('Members');

test('a family is found offline by head, member, phone, ID number or address', async ({
  admin,
  openDevice,
}) => {
  await threeFamilies(admin);
  const phone = await openDevice(admin);
  await phone.row('Find a family').click();
  await expect(heads(phone)).toHaveCount(3);
  await phone.setOffline(true);

  for (const [typed, found] of [
    ['jose', [/Rivera/, /Josefa Cruz/]],
    ['राम', [/राम थापा/]],
    ['LUCIA', [/Matching members.*Lucía Rivera/]],
    ['9712345678', [/राम थापा/]],
    ['ab123456', [/Rivera/]],
    ['९७१ २३४', [/राम थापा/]],
    ['mill lane', [/Rivera/]],
    ['lucia mill lane', [/Matching members.*Lucía Rivera/]],
    ['sita mill lane', []],
    ["%' or 1", []],
  ]) {
    await phone.fill({ 'Search families': typed });
    await expect(heads(phone)).toHaveCount(found.length);
    for (const head of found) await expect(phone.row(head)).toBeVisible();
  }
  await phone.see('Nothing matches');
});

test('a community filters its own households, and maps them', async ({ admin, openDevice }) => {
  await threeFamilies(admin);
  const phone = await openDevice(admin, { viewport: { width: 320, height: 640 } });
  await phone.tab('Communities');
  await phone.row('North Ward').click();
  await expect(heads(phone)).toHaveCount(2);
  for (const [filter, head] of [
    ['Disability', /Rivera/],
    ['Beneficiary', /राम थापा/],
    ['Low income', /Rivera/],
  ]) {
    await phone.role('checkbox', filter).click();
    await expect(heads(phone)).toHaveText([head]);
    await phone.role('checkbox', filter).click();
  }
  await phone.fill({ 'Search families': 'josefa' });
  await phone.see('Nothing matches');

  await phone.tap('Map and details');
  await expect(phone.role('img', 'Map with 3 points').locator('circle')).toHaveCount(3);
  await phone.see('Households on the map: 2');
  await phone.answer('Close');
  await phone.tap('Edit community');
  await expect(phone.field('District')).toHaveValue('Pune');
});
