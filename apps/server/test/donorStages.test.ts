import { HOUR } from '@ngo/domain';
import { expect, test } from 'vitest';
import { updateDonorStages } from '../src/jobs/donorStages';
import { ORGANIZATION, upsert } from './support/client';
import { startOrganization } from './support/server';

test('donors lapse at the organization’s midnight, once, and no edit conflicts with it', async () => {
  const { admin, guest, context, clock } = await startOrganization();
  await admin.ok('PUT', '/organization', { ...ORGANIZATION, time_zone: 'Asia/Kolkata' });
  const addDonor = async (name, ...dates) => {
    const donor_id = await admin.create('donors', { name });
    for (const date of dates) await admin.create('contributions', { donor_id, date, amount: 500 });
    return donor_id;
  };
  const id = await addDonor('Lapsing', '2024-06-01', '2025-03-10');
  await addDonor('Faithful', '2025-03-10', '2026-01-05');
  await addDonor('Lead');

  clock.now = Date.parse('2026-03-10T23:30:00+05:30');
  expect(await updateDonorStages(context)).toHaveLength(1);
  const { cursor } = await (await guest.logIn('admin@example.org')).pull();

  clock.now += HOUR;
  const runs = await Promise.all([updateDonorStages(context), updateDonorStages(context)]);
  expect(runs.flat()).toHaveLength(1);
  const device = await guest.logIn('admin@example.org');
  expect((await device.pull(cursor)).donors).toMatchObject([{ id, stage: 'lapsed', version: 1 }]);
  expect(await device.push(upsert('donors', { name: 'Renamed' }, id, 1))).toMatchObject([
    { status: 'accepted' },
  ]);
});
