import {
  fill,
  launch,
  newOrganization,
  newServer,
  PASSWORD,
  phone,
  renderApp,
  see,
  SETUP_CODE,
  tap,
} from './support';

async function launchAt(address) {
  await launch();
  await fill({ 'Server address': address });
  await tap('Continue');
}

test('a phone refuses an address without TLS, then signs in at a good one', async () => {
  const admin = await newOrganization();
  await launchAt('http://records.invalid');
  await see(/must start with https/);
  await fill({ 'Server address': ` ${admin.url}/setup?code=1 ` });
  await tap('Continue');
  await fill({ 'E-mail': admin.email.toUpperCase(), Password: PASSWORD });
  await tap('Sign in');
  await see('Hello, Meera Nair');
  expect(JSON.parse(phone.keychain.get('session').password).tokens.refresh_token).toBeTruthy();
});

test('an organization is set up from a phone', async () => {
  await launchAt(await newServer());
  await tap('Set up an organization');
  await fill({
    'Set-up code': 'WRONG',
    'Organization name': 'River Aid',
    Country: 'Nepal',
    Currency: 'NPR',
    'Your name': 'राम थापा',
    'E-mail': 'ram@example.org',
    Password: PASSWORD,
  });
  await tap('Create organization');
  await see(/This code is wrong/);
  await fill({ 'Set-up code': SETUP_CODE });
  await tap('Create organization');
  await see('Hello, राम थापा');
});

test('a launch without a network opens the records', async () => {
  await renderApp(await newOrganization());
  phone.setOnline(false);
  await launch();
  await see('Offline');
  await see('Create your first community');
});

test('a sign-in that the server has ended says so', async () => {
  const admin = await newOrganization();
  await renderApp(admin);
  await admin.call('POST', '/me/password', { current_password: PASSWORD, password: 'a newer one' });
  await launch();
  await see(/Your sign-in has expired/);
});
