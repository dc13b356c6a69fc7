/** A community with a worker, a household, a member, a service type and one open request. */
export async function seedRequest(admin) {
  const community = await admin.create('communities', { name: 'North Ward' });
  const worker = await admin.addUser('Ravi Kumar', [community]);
  const household_id = await admin.create('households', {
    community_id: community,
    head_name: 'Asha Devi',
  });
  const member = await admin.create('members', { household_id, name: 'Kiran Devi', age_approx: 9 });
  const service_type_id = await admin.create('service_types', { name: 'Rice', unit: 'kg' });
  const id = await admin.create('service_requests', { household_id, service_type_id });
  return { community, worker, household_id, member, service_type_id, id };
}

export async function openRequest(phone) {
  await phone.tab('Requests');
  await phone.row('Asha Devi').click();
  await phone.see('Timeline');
}

export async function moveRequest(phone, status, note = '') {
  await phone.tap('Add update');
  await phone.choose(status);
  await phone.fill({ Note: note });
  await phone.tap('Save');
  if (['Resolved', 'Rejected'].includes(status)) await phone.answer('Confirm');
  await phone.see('Timeline');
}
