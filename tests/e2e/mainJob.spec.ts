import { expect, PASSWORD, test } from './support';
import { registerFamilyOfThree, seeFamilyOfThree } from './support/families';

test('the main job: from an empty server to a family on an administrator’s device', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const administrator = { email: 'meera@example.org', password: PASSWORD };
  const desk = await openDevice();
  await desk.page.goto(/\S+\/setup\?code=\S+/.exec(server.output)[0]);
  await desk.fill({
    'Organization name': 'River Aid',
    Country: 'India',
    Currency: 'INR',
    'Your name': 'Meera Nair',
    'E-mail': administrator.email,
    Password: PASSWORD,
  });
  await desk.tap('Create organization');
  await desk.tab('Communities');
  await desk.tap('New community');
  await desk.fill({ Name: 'North Ward' });
  await desk.tap('Save');
  await expect(desk.row('North Ward')).not.toContainText('Unsent');

  await desk.tab('More');
  await desk.row('Users').click();
  await desk.tap('Invite user');
  await desk.fill({ Name: 'Ravi Kumar', 'E-mail': 'ravi@example.org' });
  await desk.tap('Create invitation');
  const code = await desk.text(/^[A-Z\d]+(-[A-Z\d]+){2,}$/).innerText();
  await desk.tap('Assign communities');
  await desk.role('checkbox', /North Ward/).click();
  await desk.tap('Save');
  await desk.see('Communities assigned');

  const phone = await openDevice();
  await phone.signIn({ email: 'ravi@example.org', password: PASSWORD });
  await phone.see('Awaiting activation');
  await phone.tap('I have a code');
  await phone.fill({ Code: code, 'New password': PASSWORD });
  await phone.tap('Set password and sign in');
  await phone.see(/^Last sync /);
  await phone.setOffline(true);
  await registerFamilyOfThree(phone);
  await phone.tab('Home');
  await phone.see('4 pending');
  await phone.setOffline(false);
  await phone.see('0 pending');
  await seeFamilyOfThree(desk);

  await server.restart();
  // A new device holds nothing, so all that it shows comes from the restarted server.
  await seeFamilyOfThree(await openDevice(administrator));
});
