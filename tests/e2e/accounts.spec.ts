import { expect, PASSWORD, test } from './support';

const NEW_PASSWORD = 'another long password';

test('the printed link sets up an organization', async ({ server, openDevice }) => {
  const phone = await openDevice();
  await phone.page.goto(/\S+\/setup\?code=\S+/.exec(server.output)[0]);
  await phone.fill({
    'Organization name': 'River Aid',
    Country: 'Kenya',
    Currency: 'shilling',
    'Your name': 'Amina Otieno',
    'E-mail': ' Amina@Example.org ',
    Password: PASSWORD,
  });
  await phone.see('Enter a currency code such as INR.');
  await expect(phone.button('Create organization')).toBeDisabled();
  await phone.fill({ Currency: 'kes' });
  await phone.tap('Create organization');

  await phone.see('Hello, Amina Otieno');
  await phone.see('Create your first community');
  expect(phone.page.url()).not.toContain('code=');
});

test('an invited user awaits activation, then activates', async ({ admin, openDevice }) => {
  const { email, code } = await admin.invite('Ravi Kumar');
  const phone = await openDevice();
  await phone.see('Welcome');
  await phone.signIn({ email, password: 'anything' });
  await phone.see('Awaiting activation');

  await phone.tap('I have a code');
  await expect(phone.field('E-mail')).toHaveValue(email);
  await phone.fill({ Code: 'XXX-XXX-XXX', 'New password': PASSWORD });
  await phone.tap('Set password and sign in');
  await phone.see(/This code is wrong/);
  await phone.fill({ Code: code.toLowerCase().replaceAll('-', ' ') });
  await phone.tap('Set password and sign in');
  await phone.see('Ask an administrator to assign you a community');
});

test('a forgotten password is reset with a code', async ({ admin, openDevice }) => {
  const worker = await admin.addUser('Ravi Kumar');
  const phone = await openDevice();
  await phone.signIn({ email: worker.email, password: 'forgotten' });
  await phone.see('The e-mail address or password is wrong.');
  await phone.tap('Forgot password?');
  await phone.tap('Request a code');
  await phone.see(/ask an administrator/i);

  const { code } = await admin.call('POST', `/users/${worker.id}/code`);
  await phone.fill({ Code: code, 'New password': NEW_PASSWORD });
  await phone.tap('Set password and sign in');
  await phone.see('Hello, Ravi Kumar');
});

test('a changed password works, and the device stays signed in', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await phone.tab('More');
  await phone.row('Profile').click();
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'not this one', 'New password': NEW_PASSWORD });
  await phone.tap('Save');
  await phone.see('The current password is wrong.');
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Save');
  await phone.see('Password changed');

  admin.password = NEW_PASSWORD;
  const other = await openDevice(admin);
  await other.tab('More');
  await other.tap('Organization settings');
  await other.fill({ 'Organization name': 'Delta Aid' });
  await other.tap('Save');
  await phone.see('Delta Aid');
});

test('a deactivated user is signed out and told why', async ({ admin, openDevice }) => {
  const worker = await admin.addUser('Ravi Kumar');
  const phone = await openDevice(worker);
  await admin.call('POST', `/users/${worker.id}/deactivate`);
  await phone.see(/Your account has been deactivated/);
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a second tab explains itself, and takes over from the first', async ({
  admin,
  openDevice,
}) => {
  const { page } = await openDevice(admin);
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('Hello, Meera Nair')).toBeVisible();
});
