import { findRow, listQueuedChanges } from '@ngo/offline';
import { act } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/openScreen';
import { routes } from '@/navigation/routes';
import { newOrganization, open, renderApp, screen, setOnline, waitFor } from './support';
import { seedOrganization } from './support/seed';

/** For each route: its parameters, and texts or field values that it must show. */
const visits = (id) => ({
  Communities: [undefined, 'North Ward', 'Patna'],
  Community: [{ id: id.community }, 'Asha Devi', 'Add household'],
  CommunityForm: [{ id: id.community }, 'Patna', '25.6'],
  FamilySearch: [undefined, 'Asha Devi'],
  Household: [{ id: id.household }, 'Asha Devi', 'Kiran Devi'],
  HouseholdForm: [{ id: id.household }, '4 Canal Road'],
  Member: [{ id: id.member }, 'Kiran Devi', '25 Mar 2015'],
  MemberForm: [{ id: id.member }, '2015-03-25'],
  MemberPresence: [{ id: id.member }, 'Deceased'],
  Duplicates: [undefined, 'Same phone', 'Binod Rao'],
  DeletedRecords: [undefined, 'Entered Twice', 'Restore'],
  FieldHistory: [{ table: 'households', id: id.household }, '4 Canal Road'],
  Group: [{ id: id.group }, 'Savings circle', 'Kiran Devi'],
  GroupForm: [{ id: id.group }, 'Savings circle', '1 chosen'],

  Requests: [undefined, 'Rice', 'In progress 1'],
  Request: [{ id: id.request }, 'Open → In progress', 'Rice, 2.5 kg'],
  RequestForm: [{ id: id.request }, 'For the monsoon', 'Ravi Kumar'],
  RequestUpdateForm: [{ requestId: id.request }, 'Resolved'],
  ServiceRecordForm: [{ id: id.delivery }, '2.5', 'Clean water'],
  ServiceTypes: [undefined, 'Rice', 'kg'],
  ServiceTypeForm: [{ id: id.type }, 'kg'],

  Trainings: [undefined, 'Hygiene', 'Clean water'],
  Training: [{ id: id.training }, 'Hygiene', 'Hand washing'],
  TrainingForm: [{ id: id.training }, 'Hygiene', 'North Ward'],
  SessionForm: [{ id: id.session }, 'Hand washing'],
  Attendance: [{ sessionId: id.session }, 'Present: 1 member, 1 guest', 'Gopal', 'Kiran Devi'],
  Initiatives: [undefined, '1 of 4 reached · 25%'],
  InitiativeForm: [{ id: id.initiative }, 'Clean water', '4'],
  Report: [undefined, 'Clean water', 'Members reached'],

  Donors: [undefined, 'Lotus Trust', '₹1,500.50'],
  Donor: [{ id: id.donor }, 'Total given: ₹1,500.50', 'Active'],
  DonorForm: [{ id: id.donor }, 'Lotus Trust'],
  ContributionForm: [{ donorId: id.donor, id: id.gift }, '1500.5'],
  InteractionForm: [{ donorId: id.donor, id: id.call }, 'Asked for our report'],

  Profile: [undefined, 'meera.nair@example.org'],
  Password: [undefined, 'Current password'],
  Organization: [undefined, 'Asia/Kolkata'],
  Users: [undefined, 'Ravi Kumar', 'Field worker'],
  User: [{ id: id.worker }, 'ravi.kumar@example.org', 'North Ward'],
  UserInvite: [undefined, 'Create invitation'],
  UserForm: [{ id: id.worker }, 'Ravi Kumar'],
  UserCommunities: [{ id: id.worker }, 'North Ward'],
  HeldChanges: [undefined, /Sita Bai/, 'The community was no longer theirs'],
  SyncStatus: [undefined, 'Edited donor: Our name', 'Sync now'],
  Conflict: [{ opId: id.conflict }, 'Our name', 'Their name'],
  Resend: [{ opId: id.refused }, 'Late Child'],
  More: [undefined, 'Funder report', 'Sign out'],
  Home: [undefined, 'Hello, Meera Nair', '2 need attention'],
});

/** Two changes that the server rejects: one clashes, and one's household is gone. */
async function rejectChanges(admin, workspace, { contested, doomed }) {
  await setOnline(false);
  await workspace.change(async (editor) => {
    const opened = await findRow(editor.sql, 'donors', contested);
    await editor.save('donors', { name: 'Our name' }, opened);
    await editor.save('members', { household_id: doomed, name: 'Late Child' });
  });
  await admin.update('donors', contested, { name: 'Their name' });
  await admin.push([{ table: 'households', row_id: doomed, op: 'delete', base_version: 1 }]);
  await setOnline(true);
  await waitFor(() =>
    expect(workspace.status.get()).toMatchObject({ rejected: 2, activity: null }),
  );
  const queued = await workspace.store.read((sql) =>
    listQueuedChanges(sql, { offset: 0, limit: 2 }),
  );
  const opOf = (name) => queued.find(({ table }) => table === name).op_id;
  return { conflict: opOf('donors'), refused: opOf('members') };
}

const isShown = (text) =>
  screen.queryAllByText(text).length + screen.queryAllByDisplayValue(text).length > 0;

test('every route shows its records', async () => {
  const admin = await newOrganization();
  const seeded = await seedOrganization(admin);
  const workspace = await renderApp(admin);
  const all = visits({ ...seeded, ...(await rejectChanges(admin, workspace, seeded)) });
  expect(Object.keys(all).sort()).toEqual(Object.keys(routes).sort());

  for (const [name, [params, ...texts]] of Object.entries(all)) {
    await open(name, params);
    await waitFor(() => {
      const route = navigationRef.getCurrentRoute().name;
      const missing = texts.filter((text) => !isShown(text));
      expect({ route, missing }).toEqual({ route: name, missing: [] });
    });
    if (navigationRef.canGoBack()) await act(async () => navigationRef.goBack());
  }
}, 180_000);
