import { act, fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  choose,
  fill,
  newOrganization,
  open,
  phone,
  renderApp,
  screen,
  see,
  tab,
  tap,
} from './support';

async function family() {
  const admin = await newOrganization();
  const community_id = await admin.create('communities', { name: 'North Ward' });
  const household = { community_id, head_name: 'Asha Devi', phone: '+91 97123 45678' };
  const household_id = await admin.create('households', household);
  const member_id = await admin.create('members', { household_id, name: 'Kiran' });
  await admin.create('service_types', { name: 'Rice', unit: 'kg' });
  const workspace = await renderApp(admin, 'Household', { id: household_id });
  const synced = async (table) => {
    await act(() => workspace.syncNow());
    return admin.rows(table);
  };
  return { household_id, member_id, synced };
}

/** A profile's tab, which comes before a bottom tab of the same name. */
async function topTab(name) {
  const [first] = await screen.findAllByRole('tab', { name });
  await act(async () => void fireEvent.press(first));
}

async function chooseRice() {
  await tap('Service type: Choose…');
  await choose(/Rice/);
}

afterEach(() => jest.useRealTimers());

test('a household is called with a tap, and a request starts from its profile', async () => {
  const { household_id, synced } = await family();
  Linking.openURL.mockResolvedValue(true);
  await tap('Call +919712345678');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919712345678');

  await topTab('Requests');
  await tap('New request');
  await chooseRice();
  await tap('Save');
  await see('Request saved');
  expect(await synced('service_requests')).toMatchObject([{ household_id, member_id: null }]);
});

test('a member is served from their profile, and deleted after a count of what goes', async () => {
  const { household_id, member_id, synced } = await family();
  await tap(/Kiran/);
  await see('Household and relatives');
  await tab('Services');
  await tap('Record service');
  await chooseRice();
  await fill({ 'Quantity (kg)': '2,5' });
  await tap('Save');
  await see('2.5 kg');
  expect(await synced('service_records')).toMatchObject([{ household_id, member_id }]);

  await tap('Delete member');
  await see(/along with 1 service record\./);
  await tap('Delete');
  await see('No members yet');
  expect(await synced('members')).toEqual([]);
  expect(await synced('service_records')).toEqual([]);
});

test('a position that never comes is explained after 30 seconds, and the form saves', async () => {
  const { household_id } = await family();
  await open('HouseholdForm', { id: household_id });
  const button = await screen.findByRole('button', { name: 'Use my location' });
  phone.position = new Promise(() => {});
  jest.useFakeTimers();
  await act(async () => void fireEvent.press(button));
  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(screen.queryByText(/^No position came in time/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.useRealTimers();
  await see(/^No position came in time/);
  await tap('Save');
  await see('Household saved');
});
