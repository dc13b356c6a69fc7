import type { Client } from '@ngo/offline';
import { startClient } from '@/client';
import { takePushes } from '@/notifications/localGateway';
import { defineBackgroundTask, scheduleBackgroundTask } from '@/platform/backgroundTask';
import { reportException } from '@/platform/crashReports';
import { tray } from '@/platform/tray';

async function syncOnce(client: Client): Promise<boolean> {
  await startClient(client);
  const state = client.state.get();
  if (state.phase !== 'signed_in') return true;
  const { workspace } = state;
  await workspace.syncNow();
  const { online, problem } = workspace.status.get();
  if (!online || problem) return false;
  for (const push of await takePushes(workspace)) await tray.show(push);
  return true;
}

/** Syncs while someone is signed in and the app is closed, through the same client as the screens. */
export function startBackgroundSync(client: Client): void {
  defineBackgroundTask(() =>
    syncOnce(client).catch((error: unknown) => {
      reportException(error);
      return false;
    }),
  );
  client.state.subscribe(() => {
    const signedIn = client.state.get().phase === 'signed_in';
    scheduleBackgroundTask(signedIn).catch(reportException);
    // Notifications name households, which the phone's next user may not be allowed to see.
    if (!signedIn) tray.clear().catch(reportException);
  });
}
