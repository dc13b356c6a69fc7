export async function village(admin) {
  const north = await admin.create('communities', { name: 'North Ward' });
  const [asha, bina] = await admin.createMany('households', [
    { community_id: north, head_name: 'Asha Devi', phone: '9000000000' },
    { community_id: north, head_name: 'Bina Rao' },
  ]);
  return { north, asha, bina, ravi: await admin.addUser('Ravi Kumar', [north]) };
}

export async function saveOffline(phone, form, fields) {
  await phone.setOffline(true);
  await phone.page.goto(`/communities/${form}`);
  await phone.fill(fields);
  await phone.tap('Save');
  await phone.see(/ saved$/);
}

export async function openSyncStatus(phone) {
  await phone.tab('Home');
  await phone.row(/\d pending/).click();
}
