import { dayIn } from '@ngo/domain';

/** Fills an organization with something for every screen to show, and gives the ids. */
export async function seedOrganization(admin) {
  const add = (table, values) => admin.create(table, values);
  const date = dayIn('Asia/Kolkata', Date.now());
  const phone = '5550100100';

  const community = await add('communities', {
    name: 'North Ward',
    district: 'Patna',
    lat: 25.6,
    lng: 85.1,
  });
  const inCommunity = { community_id: community };
  const [household, , doomed] = await admin.createMany('households', [
    { ...inCommunity, head_name: 'Asha Devi', address: '4 Canal Road', phone },
    { ...inCommunity, head_name: 'Binod Rao', phone },
    { ...inCommunity, head_name: 'Entered Twice' },
  ]);
  const member = await add('members', {
    household_id: household,
    name: 'Kiran Devi',
    birth_date: '2015-03-25',
  });
  const group = await add('groups', { ...inCommunity, name: 'Savings circle' });
  await add('group_members', { group_id: group, member_id: member });

  const worker = await admin.addUser('Ravi Kumar');
  const unassigned = worker.create('households', { ...inCommunity, head_name: 'Sita Bai' });
  await expect(unassigned).rejects.toThrow('out_of_scope');
  await admin.assign(worker, [community]);

  const initiative = await add('initiatives', { name: 'Clean water', target: 4 });
  const type = await add('service_types', { name: 'Rice', unit: 'kg' });
  const service = { household_id: household, service_type_id: type };
  const request = await add('service_requests', {
    ...service,
    description: 'For the monsoon',
    assignee_id: worker.id,
  });
  await add('request_updates', {
    request_id: request,
    from_status: 'open',
    to_status: 'in_progress',
  });
  const delivery = await add('service_records', {
    ...service,
    request_id: request,
    initiative_id: initiative,
    date,
    quantity: 2.5,
  });

  const training = await add('trainings', {
    ...inCommunity,
    title: 'Hygiene',
    initiative_id: initiative,
    start: date,
    end: date,
  });
  const session = await add('sessions', { training_id: training, date, topic: 'Hand washing' });
  await add('attendance', { session_id: session, member_id: member });
  await add('attendance', { session_id: session, guest_name: 'Gopal' });

  const donor = await add('donors', { name: 'Lotus Trust' });
  const contested = await add('donors', { name: 'First name' });
  const gift = await add('contributions', { donor_id: donor, date, amount: 1500.5 });
  const call = await add('interactions', { donor_id: donor, date, note: 'Asked for our report' });

  return {
    ...{ community, household, doomed, member, group, worker: worker.id },
    ...{ initiative, type, request, delivery, training, session, donor, contested, gift, call },
  };
}
