import { expect } from '@playwright/test';

/** A community with one household, whose only member is Meena Devi. */
export async function createFamily(admin, memberValues = {}) {
  const community_id = await admin.create('communities', { name: 'North Ward' });
  const household_id = await admin.create('households', {
    community_id,
    head_name: 'Asha Devi',
    address: '12 Well Road',
    phone: '9712345678',
    lat: 18.52,
    lng: 73.85,
    gps_accuracy_m: 12,
  });
  const member_id = await admin.create('members', {
    household_id,
    name: 'Meena Devi',
    ...memberValues,
  });
  return { community_id, household_id, member_id };
}

export async function openHouseholdForm(phone) {
  await phone.tab('Communities');
  await phone.row('North Ward').click();
  await phone.tap('Add household');
}

export async function openHousehold(phone) {
  await phone.tab('Communities');
  await phone.row('North Ward').click();
  await phone.row('Asha Devi').click();
}

export async function registerFamilyOfThree(phone) {
  await openHouseholdForm(phone);
  await phone.fill({ 'Head of household': ' Asha  Devi ', Phone: '+91 (९७१) 234-5678' });
  await phone.button('Save').dblclick();
  await phone.tap('Add member');
  await phone.fill({ Name: 'राम थापा', 'Birth date': '25 Mar 1990' });
  await phone.tap('Save and add another member');
  await expect(phone.field('Name')).toHaveValue('');
  await expect(phone.field('Name')).toBeFocused();
  await phone.fill({ Name: 'Meena Devi', 'Approximate age': '٩' });
  await phone.tap('Save');
  await phone.tap('Add head as member');
  await expect(phone.field('Name')).toHaveValue('Asha Devi');
  await phone.tap('Save');
  await expect(phone.field('People: 3')).toBeVisible();
}

export async function seeFamilyOfThree(phone) {
  await openHousehold(phone);
  await phone.see('राम थापा');
  await expect(phone.row('Meena Devi')).toContainText('9 years (approximate)');
  await expect(phone.field('People: 3')).toBeVisible();
}
