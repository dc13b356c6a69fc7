import { DEMO_PASSWORD, STAFF } from '../../../apps/server/src/demo/places';
import { Account } from '../../support/api';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshmi Subramanyam Krishnamurthy';
const LONG_PLACE = 'Ambedkar Nagar Extension Resettlement Colony, Second Phase';
const LONG_NOTE = 'Behind the old water tank, third lane after the temple; ask for the tailor. ';

/** Adds very long names and other scripts to the demo, and gives the records to look at. */
export async function crowdDemo(url) {
  const admin = await Account.signIn(url, STAFF[0].email, DEMO_PASSWORD);
  const busiest = async (table, link) => {
    const ids = (await admin.rows(table)).flatMap((row) => row[link] ?? []);
    const count = (id) => ids.filter((other) => other === id).length;
    return ids.reduce((most, id) => (count(id) > count(most) ? id : most));
  };
  const communities = await admin.rows('communities');
  const community = communities.find(({ name }) => name === 'Amarpura').id;
  const ids = {
    community,
    household: await busiest('service_requests', 'household_id'),
    member: await busiest('attendance', 'member_id'),
    request: await busiest('request_updates', 'request_id'),
    group: await busiest('group_members', 'group_id'),
    training: await busiest('sessions', 'training_id'),
    session: await busiest('attendance', 'session_id'),
    donor: await busiest('contributions', 'donor_id'),
    user: (await admin.addUser(LONG_NAME, [community])).id,
  };

  const far = await admin.create('communities', { name: LONG_PLACE, district: 'उदयपुर' });
  await admin.update('households', ids.household, { head_name: LONG_NAME, address: LONG_NOTE });
  await admin.update('members', ids.member, {
    name: 'عبد الرحمن بن محمد الهاشمي',
    id_number: 'RJ-2024-000123456789',
    disability: true,
    is_beneficiary: true,
  });
  await admin.update('donors', ids.donor, { name: `The ${LONG_PLACE} Foundation` });
  await admin.createMany(
    'members',
    ['राम बहादुर थापा', '王秀英', LONG_NAME].map((name) => ({ household_id: ids.household, name })),
  );
  const service_type_id = await admin.create('service_types', {
    name: 'Disability certificate and pension application',
    unit: 'application',
  });
  await admin.create('service_requests', {
    household_id: ids.household,
    service_type_id,
    description: LONG_NOTE.repeat(3),
    priority: 'urgent',
    assignee_id: admin.id,
  });
  const [doomed, contested] = await admin.createMany('households', [
    { community_id: far, head_name: LONG_NAME },
    { community_id: community, head_name: 'Aasha Devi', address: 'Well Road' },
    { community_id: community, head_name: 'Asha Dewi', address: LONG_NOTE },
  ]);
  return { admin, ids, doomed, contested };
}

/** Leaves a conflict and a refusal in the device's Outbox. */
export async function spoilTwoChanges(phone, { admin, doomed, contested }) {
  await phone.setOffline(true);
  for (const [form, fields] of [
    [`household-form?id=${contested}`, { Address: LONG_NOTE }],
    [`member-form?householdId=${doomed}`, { Name: LONG_NAME }],
  ]) {
    await phone.visit(`/home/${form}`);
    await phone.fill(fields);
    await phone.tap('Save');
    await phone.see(/^Last sync /);
  }
  await admin.update('households', contested, { address: 'Temple Lane' });
  await admin.push([{ table: 'households', row_id: doomed, op: 'delete', base_version: 1 }]);
  await phone.setOffline(false);
  await phone.see('2 need attention');
}
