import { expect, test } from './support';

async function registerAsha(admin) {
  const community_id = await admin.create('communities', { name: 'North Ward' });
  const household = { community_id, head_name: 'Asha Devi', address: 'Well Road' };
  const id = await admin.create('households', { ...household, phone: '+919712345678' });
  await admin.create('members', { household_id: id, name: 'Geeta', id_number: 'AB-123' });
  return { community_id, id };
}

test('an administrator merges a family registered twice, and a late change follows it', async ({
  admin,
  openDevice,
}) => {
  const { community_id, id } = await registerAsha(admin);
  const twin = await admin.create('households', { community_id, head_name: 'Aasha Dewi' });
  await admin.create('members', { household_id: twin, name: 'Gita', id_number: 'ab123' });
  const worker = await openDevice(await admin.addUser('Ravi Meena', [community_id]));
  await worker.page.goto(`/communities/household/${twin}`);
  await worker.setOffline(true);
  await worker.tap('Add member');
  await worker.fill({ Name: 'Mohan' });
  await worker.tap('Save');
  await worker.see('Member saved');

  const phone = await openDevice(admin);
  await phone.tab('More');
  await phone.row('Likely duplicates').click();
  await phone.see('Similar name');
  await phone.tap('Keep this one: Asha Devi');
  await phone.answer('Merge');
  await phone.see('No likely duplicates');
  await phone.choose('Members');
  await phone.see('Same ID number');
  await phone.tap('Keep this one: Geeta');
  await phone.answer('Merge');
  await phone.see('No likely duplicates');
  expect(await admin.rows('households')).toMatchObject([{ id }]);
  await phone.visit(`/more/changes/households/${id}`);
  await phone.see(/^Merged into this record/);
  await phone.see('Aasha Dewi');

  await worker.setOffline(false);
  await expect
    .poll(() => admin.rows('members'))
    .toMatchObject(['Geeta', 'Mohan'].map((name) => ({ name, household_id: id })));
});

test('a pair found by a typing slip is dismissed for good', async ({ admin, openDevice }) => {
  const { community_id } = await registerAsha(admin);
  await admin.create('households', { community_id, head_name: 'Asha Dvei' });
  const phone = await openDevice(admin);
  await phone.visit('/more/duplicates');
  await phone.tap('Not the same');
  await phone.answer('Not the same');
  await phone.see('No likely duplicates');
  expect(await admin.rows('households')).toHaveLength(2);
});

test('an administrator restores a deleted household with its members', async ({
  admin,
  openDevice,
}) => {
  const { id } = await registerAsha(admin);
  await admin.push([
    { table: 'households', row_id: id, op: 'delete', payload: {}, base_version: 1 },
  ]);
  const phone = await openDevice(admin);
  await phone.tab('More');
  await phone.row('Deleted records').click();
  await phone.see('Asha Devi');
  await phone.tap('Restore Asha Devi');
  await phone.see('Nothing to restore');
  expect(await admin.rows('members')).toMatchObject([{ name: 'Geeta' }]);
});

test('registering offline warns of a likely match, opens it, and still saves', async ({
  admin,
  openDevice,
}) => {
  const { community_id } = await registerAsha(admin);
  const phone = await openDevice(await admin.addUser('Ravi Meena', [community_id]));
  await phone.setOffline(true);
  await phone.tab('Communities');
  await phone.row('North Ward').click();
  await phone.tap('Add household');
  await phone.fill({ 'Head of household': 'Dvei Aasha' });
  await phone.see('Similar name · Well Road · North Ward');
  await phone.field(/^Phone/).fill('097123 45678');
  await phone.see('Same phone · Well Road · North Ward');
  await phone.checkScreen('likely-match');
  await phone.row('Same phone').click();
  await phone.see('Geeta');
  await phone.tap('Back');
  await phone.tap('Save');

  await phone.tap('Add member');
  await phone.fill({ Name: 'Sita' });
  await phone.field(/^ID number/).fill('ab 123');
  await phone.see('Same ID number · Household of Asha Devi · North Ward');
});

test('a profile shows who changed which field', async ({ admin, openDevice }) => {
  const { community_id, id } = await registerAsha(admin);
  await admin.update('households', id, { address: 'Temple Lane', income_band: 'low' });
  const phone = await openDevice(await admin.addUser('Ravi Meena', [community_id]));
  await phone.page.goto(`/communities/household/${id}`);
  await phone.tap('Who changed what');
  await phone.see('Meera Nair');
  await phone.see('Well Road → Temple Lane');
  await phone.see('Unknown → Low');
  await phone.setOffline(true);
  await phone.relaunch();
  await phone.see('This needs a connection');
});
