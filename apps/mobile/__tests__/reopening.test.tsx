import { act } from '@testing-library/react-native';
import { choose, newOrganization, open, renderApp, screen, see, tap } from './support';

test('an update form that is opened again starts from the request’s status now', async () => {
  const admin = await newOrganization();
  const community_id = await admin.create('communities', { name: 'North Ward' });
  const requestId = await admin.create('service_requests', {
    household_id: await admin.create('households', { community_id, head_name: 'Asha Devi' }),
    service_type_id: await admin.create('service_types', { name: 'Rice' }),
  });
  const workspace = await renderApp(admin, 'RequestUpdateForm', { requestId });
  await screen.findByRole('radio', { name: 'In progress' });
  await tap('Back');
  await act(() => workspace.change((editor) => editor.addUpdate(requestId, { to: 'in_progress' })));

  await open('RequestUpdateForm', { requestId });
  await choose('Resolved');
  expect(screen.queryByRole('radio', { name: 'In progress' })).toBeNull();
});

test('a user’s communities, opened again, show what a colleague assigned meanwhile', async () => {
  const admin = await newOrganization();
  const north = await admin.create('communities', { name: 'North Ward' });
  const worker = await admin.addUser('Ravi Kumar');
  const workspace = await renderApp(admin, 'UserCommunities', { id: worker.id });
  await see('North Ward');
  await tap('Back');
  await act(() => admin.assign(worker, [north]).then(() => workspace.syncNow()));

  await open('UserCommunities', { id: worker.id });
  expect(await screen.findByRole('checkbox', { name: /North Ward/ })).toBeChecked();
});
