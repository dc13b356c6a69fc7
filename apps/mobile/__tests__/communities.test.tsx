import { fireEvent } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import {
  choose,
  fill,
  launch,
  newOrganization,
  open,
  phone,
  renderApp,
  screen,
  see,
  seeNo,
  setOnline,
  tab,
  tap,
  waitFor,
} from './support';

let admin;
beforeEach(async () => {
  admin = await newOrganization();
});

const expectOnServer = (rows) =>
  waitFor(async () => expect(await admin.rows('communities')).toMatchObject(rows));

test('a community saved offline is marked unsent until it syncs', async () => {
  await renderApp(admin);
  await setOnline(false);
  await tab('Communities');
  await tap('New community');
  await fill({ Name: '  North   Ward ' });
  await choose('Ward');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await see('Unsent');
  await seeNo('Create your first community');

  await setOnline(true);
  await seeNo('Unsent');
  await expectOnServer([{ name: 'North Ward', type: 'ward' }]);
});

test('an error disables Save until it is corrected, from either field', async () => {
  await renderApp(admin, 'CommunityForm');
  await fill({ Name: 'North Ward', Latitude: '18,52' });
  await tap('Save');
  await see('Enter the longitude too, or leave both empty.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await fill({ Latitude: '' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
});

test('location is asked for only on the tap; a denial and a poor reading are explained', async () => {
  await renderApp(admin, 'CommunityForm');
  await fill({ Name: 'North Ward' });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('Use my location');
  await see(/Location permission is off/);

  phone.position = { latitude: 18.5204303, longitude: -73.8567437, accuracy: 100.2 };
  await tap('Use my location');
  await see(/only accurate to about 101 m/);
  await tap('Save');
  await expectOnServer([{ lat: 18.52043, lng: -73.856744 }]);
});

test('on a full disk the form stays open, says so, and saves later', async () => {
  await renderApp(admin, 'CommunityForm');
  await fill({ Name: 'North Ward' });
  phone.diskFull = true;
  await tap('Save');
  await see(/no storage left/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North Ward');
  phone.diskFull = false;
  await tap('Save');
  await expectOnServer([{ name: 'North Ward' }]);
});

test('a restored draft changes only what was typed', async () => {
  const id = await admin.create('communities', { name: 'North Ward', district: 'Pune' });
  await renderApp(admin, 'CommunityForm', { id });
  await fill({ Name: 'Upper Ward' });
  await admin.update('communities', id, { district: 'Satara' });

  await launch();
  await tab('Communities');
  await see('Satara');
  await open('CommunityForm', { id });
  await screen.findByDisplayValue('Upper Ward');
  await tap('Save');
  await expectOnServer([{ name: 'Upper Ward', district: 'Satara' }]);
});

test('leaving asks first, and a discarded draft does not come back', async () => {
  await renderApp(admin, 'CommunityForm');
  await fill({ Name: 'North Ward' });
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North Ward');
  await tap('Back');
  await tap('Discard');
  await see('Hello, Meera Nair');
  await open('CommunityForm');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
