import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createClient, startClient } from '@/client';
import { openScreen } from '@/navigation';
import { setUpOrganization } from '../../../../tests/support/api';
import { App } from '../../App';
import { phone } from './phone';

export { screen, waitFor, within } from '@testing-library/react-native';
export { PASSWORD, SETUP_CODE } from '../../../../tests/support/api';
export * from './user';
export { phone };

let pool;
let running;

async function closeApp() {
  cleanup();
  await running?.state.get().workspace?.stop();
  running = undefined;
}

beforeAll(() => {
  pool = fork(require.resolve('../../../../tests/support/serverPool.ts'), {
    execArgv: ['--import', 'tsx'],
  });
});
beforeEach(phone.reset);
afterEach(async () => {
  await closeApp();
  phone.wipe();
});
afterAll(() => pool.disconnect());

/** The address of a new server with no organization. */
export async function newServer() {
  pool.send('start');
  return (await once(pool, 'message'))[0];
}

/** The administrator of a new organization on a new server. Arrange records through it. */
export const newOrganization = async () => setUpOrganization(await newServer());

/** Starts the app on what the phone holds. If it is running, it is killed first. */
export async function launch() {
  await closeApp();
  running = createClient();
  await startClient(running);
  render(<App client={running} />);
  return running;
}

/** Opens a screen in the current tab. */
export const open = (name, params?) => act(async () => openScreen(name, params));

/** The whole app, signed in and synced, on Home or the given screen. Gives its workspace. */
export async function renderApp({ url, email, password }, name?, params?) {
  const client = await launch();
  await act(() => client.signIn(url, { email, password }));
  const { workspace } = client.state.get();
  await waitFor(() => expect(workspace.status.get().lastSyncAt).not.toBeNull());
  await screen.findByRole('tab', { name: 'Home' });
  if (name) await open(name, params);
  return workspace;
}
