import { PASSWORD, expect, test } from './support';

const CODE = /^\w{3}-\w{3}-\w{3}$/;

test('an invited worker gets the assigned community, until deactivated', async ({
  admin,
  openDevice,
}) => {
  await admin.createMany('communities', [{ name: 'North Ward' }, { name: 'South Colony' }]);
  const desk = await openDevice(admin);
  await desk.tab('More');
  await desk.row('Users').click();
  await desk.tap('Invite user');
  await desk.fill({ Name: 'Ravi Kumar', 'E-mail': admin.email });
  await desk.tap('Create invitation');
  await expect(desk.field('E-mail')).toHaveAttribute('aria-invalid', 'true');
  await desk.fill({ 'E-mail': ' Ravi@Example.org' });
  await desk.tap('Create invitation');
  const code = await desk.text(CODE).innerText();
  await desk.checkScreen('invited');
  await desk.tap('Assign communities');
  await desk.role('checkbox', 'North Ward').click();
  await desk.tap('Save');
  await desk.tap('Done');
  await expect(desk.row('Ravi Kumar')).toContainText('Invited');

  const phone = await openDevice();
  await phone.tap('I have a code');
  await phone.fill({ 'E-mail': 'ravi@example.org', Code: code, 'New password': PASSWORD });
  await phone.tap('Set password and sign in');
  await phone.tab('Communities');
  await phone.see('North Ward');
  await phone.seeNo('South Colony');

  await expect(desk.row('Ravi Kumar')).toContainText('Active');
  await desk.row('Ravi Kumar').click();
  await desk.see('just now');
  await desk.tap('New code');
  await desk.answer('New code');
  await expect(desk.text(CODE)).not.toHaveText(code);
  await desk.tap('Deactivate');
  await desk.answer('Deactivate');
  await phone.see(/^Your account has been deactivated/);
  await desk.tap('Reactivate');
  await desk.tap('Edit name and role');
  await desk.choose(/^Administrator/);
  await desk.tap('Save');
  await desk.see('User saved');
  await phone.signIn({ email: 'ravi@example.org', password: PASSWORD });
  await expect(phone.role('tab', 'Donors')).toBeVisible();
});

test('the last administrator cannot be deactivated', async ({ admin, openDevice }) => {
  const desk = await openDevice(admin);
  await desk.page.goto(`/more/user/${admin.id}`);
  await desk.tap('Deactivate');
  await desk.answer('Deactivate');
  await desk.see(/^This is the last active administrator/);
  expect(await admin.rows('users')).toMatchObject([{ status: 'active' }]);
});
