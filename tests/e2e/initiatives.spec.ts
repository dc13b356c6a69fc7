import { readFile } from 'node:fs/promises';
import { expect, test } from './support';

/** In March 2024 the initiative reaches Asha, Ravi and a guest. Sita's service is in April. */
async function recordWork(admin, initiative_id) {
  const [north, south] = await admin.createMany('communities', [
    { name: 'San José, north' },
    { name: '=1+1;@A1' },
  ]);
  const [first, second] = await admin.createMany('households', [
    { community_id: north, head_name: 'Asha Devi' },
    { community_id: south, head_name: 'Sita Bai' },
  ]);
  const [asha, ravi, sita] = await admin.createMany('members', [
    { household_id: first, name: 'Asha Devi', age_approx: 40 },
    { household_id: first, name: 'Ravi Kumar', age_approx: 18 },
    { household_id: second, name: 'Sita Bai', age_approx: 60 },
  ]);
  const service_type_id = await admin.create('service_types', { name: 'Filter', unit: 'piece' });
  const service = { service_type_id, initiative_id, quantity: 1, date: '2024-03-01' };
  await admin.createMany('service_records', [
    { ...service, household_id: first, member_id: asha },
    { ...service, household_id: first, member_id: asha, initiative_id: null },
    { ...service, household_id: second, date: '2024-03-31' },
    { ...service, household_id: second, member_id: sita, date: '2024-04-01' },
  ]);
  const date = '2024-03-10';
  const training = { title: 'Hygiene', community_id: north, initiative_id, start: date, end: date };
  const training_id = await admin.create('trainings', training);
  const session_id = await admin.create('sessions', { training_id, date });
  await admin.createMany('attendance', [
    { session_id, member_id: asha },
    { session_id, member_id: ravi },
    { session_id, guest_name: 'Gopal' },
  ]);
  return { ravi };
}

test('an initiative counts each member once, without guests or deleted rows', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await phone.tab('More');
  await phone.row('Initiatives').click();
  await phone.see('No initiatives yet');
  await phone.tap('New initiative');
  await phone.fill({ Name: 'Clean water', Goal: 'A filter in every home' });
  await phone.tap('Save');
  await phone.see('0 reached · No target');

  await expect.poll(() => admin.rows('initiatives')).toHaveLength(1);
  const [{ id }] = await admin.rows('initiatives');
  const { ravi } = await recordWork(admin, id);
  await phone.row('Clean water').click();
  await phone.fill({ Target: '2' });
  await phone.tap('Save');
  await phone.see('3 of 2 reached · 100%');
  await expect(phone.row('Clean water')).toContainText('Households served2Guests1');

  await admin.push([
    { table: 'members', row_id: ravi, op: 'delete', payload: {}, base_version: 1 },
  ]);
  await phone.row('Clean water').click();
  await phone.fill({ Target: '3' });
  await phone.tap('Save');
  await phone.see('2 of 3 reached · 66%');

  await phone.row('Clean water').click();
  await phone.tap('Delete initiative');
  await phone.answer('Delete');
  await phone.see('No initiatives yet');
});

test('the funder report covers its dates, and its CSV has no names or formulas', async ({
  admin,
  openDevice,
}) => {
  await recordWork(admin, await admin.create('initiatives', { name: 'Clean water' }));
  const phone = await openDevice(admin);
  const exported = async () => {
    const download = phone.page.waitForEvent('download');
    await phone.tap('Export CSV');
    return (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  };
  await phone.tab('More');
  await phone.row('Funder report').click();
  await phone.see('Nothing recorded in this period');
  await phone.fill({ From: '2024-03-01', To: '2024-02-01' });
  await phone.tap('Show report');
  await phone.see('The last day must be on or after the first.');
  await phone.fill({ To: '2024-03-31' });
  await phone.tap('Show report');
  await phone.see('Total, 1 Mar 2024 – 31 Mar 2024');

  const period = '2024-03-01,2024-03-31';
  expect(await exported()).toEqual([
    '\ufeffFrom,To,Initiative,Community,Services delivered,Households served,Members reached,Guests',
    `${period},Clean water,"'=1+1;'@A1",1,1,0,0`,
    `${period},Clean water,"San José, north",1,1,2,1`,
    `${period},No initiative,"San José, north",1,1,1,0`,
    `${period},Total,All communities,3,2,2,1`,
  ]);

  await phone.tap('Initiative: All initiatives');
  await phone.choose(/Clean water/);
  expect((await exported()).slice(3)).toEqual([`${period},Total,All communities,2,2,2,1`]);
});
