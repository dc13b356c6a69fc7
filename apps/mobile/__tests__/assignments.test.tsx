import { BackgroundTaskResult } from 'expo-background-task';
import { startBackgroundSync } from '@/backgroundSync';
import { createClient } from '@/client';
import { navigationRef } from '@/navigation/openScreen';
import { SignedInApi } from '../../../packages/offline/src/api/signedInApi';
import { launch, newOrganization, phone, renderApp, waitFor } from './support';
import { system, tapNotification } from './support/system';

const MESSAGE = 'New request assigned: Food ration – Asha Devi';
const shown = () => system.shown.map(({ content }) => content.body);
const runTask = () => system.tasks.get('sync')();

afterEach(() => jest.restoreAllMocks());

async function arrange() {
  const admin = await newOrganization();
  const community_id = await admin.create('communities', { name: 'North Ward' });
  const household_id = await admin.create('households', { community_id, head_name: 'Asha Devi' });
  const service_type_id = await admin.create('service_types', { name: 'Food ration' });
  const ravi = await admin.addUser('Ravi Kumar', [community_id]);
  const assign = (assignee_id = ravi.id) =>
    admin.create('service_requests', { household_id, service_type_id, assignee_id });
  return { admin, ravi, assign };
}

/** A signed-in phone whose app the system starts without a screen. */
async function closedApp({ url, email, password }) {
  const first = createClient();
  await first.signIn(url, { email, password });
  await first.state.get().workspace.syncNow();
  const client = createClient();
  startBackgroundSync(client);
  return client;
}

test('background sync announces a new assignment once, and a tap opens it from a cold start', async () => {
  const { admin, ravi, assign } = await arrange();
  await assign();
  await closedApp(ravi);
  const id = await assign();
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  await admin.update('service_requests', id, { priority: 'urgent' });
  await runTask();
  expect(shown()).toEqual([MESSAGE]);

  tapNotification(system.shown[0]);
  await launch();
  await waitFor(() =>
    expect(navigationRef.current?.getCurrentRoute()).toMatchObject({
      name: 'Request',
      params: { id },
    }),
  );
  expect(shown()).toEqual([MESSAGE]);
});

test('background sync uploads, announces each of a burst, and ends with its notifications at sign-out', async () => {
  const { admin, ravi, assign } = await arrange();
  const client = await closedApp(ravi);
  phone.setOnline(false);
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  const [{ id: community_id }] = await admin.rows('communities');
  const { workspace } = client.state.get();
  await workspace.change((editor) =>
    editor.save('households', { community_id, head_name: 'Binod Rao' }),
  );
  const ids = await Promise.all(Array.from({ length: 6 }, () => assign()));
  phone.setOnline(true);
  await runTask();
  expect(await admin.rows('households')).toHaveLength(2);
  expect(shown()).toEqual(ids.map(() => MESSAGE));
  expect(system.shown.map(({ content }) => content.data.requestId).sort()).toEqual(ids.sort());
  expect([...system.scheduled]).toEqual(['sync']);

  await client.signOut();
  expect([shown(), [...system.scheduled]]).toEqual([[], []]);
});

test('assigning a request to oneself is not announced', async () => {
  const { admin, assign } = await arrange();
  await closedApp(admin);
  await assign(admin.id);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(shown()).toEqual([]);
});

test.each([
  [true, expect.stringMatching(/^local:/)],
  [false, null],
])('with permission %s, the server is given the matching token', async (allowed, push_token) => {
  system.allowsNotifications = allowed;
  const call = jest.spyOn(SignedInApi.prototype, 'call');
  await renderApp(await newOrganization());
  const sent = ['PUT', '/me/push-token', { body: { push_token } }];
  await waitFor(() => expect(call).toHaveBeenCalledWith(...sent));
  await call.mock.results[call.mock.calls.findIndex(([method]) => method === 'PUT')].value;
});
