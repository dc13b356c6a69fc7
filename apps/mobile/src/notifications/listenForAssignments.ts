import type { Workspace } from '@ngo/offline';
import { openScreen } from '@/navigation/openScreen';
import { reportException } from '@/platform/crashReports';
import { tray } from '@/platform/tray';
import { localGateway } from './localGateway';
import type { PushGateway } from './types';

/** Registers once there is a sync to follow, and sends the token after each until the server has it. */
function storeToken({ api, status }: Workspace, gateway: PushGateway): () => void {
  let registration: Promise<string | null> | undefined;
  let triedAfter: string | null = null;
  const stop = status.subscribe(() => {
    const { lastSyncAt, online } = status.get();
    if (!online || lastSyncAt === triedAfter) return;
    triedAfter = lastSyncAt;
    (registration ??= gateway.register())
      .then((push_token) => api.call('PUT', '/me/push-token', { body: { push_token } }))
      .then(stop, () => {});
  });
  return stop;
}

/** Shows assignments while the app runs, and opens the one that is tapped. */
export function listenForAssignments(workspace: Workspace): () => void {
  const gateway = localGateway(workspace);
  const stops = [
    storeToken(workspace, gateway),
    gateway.onReceive((push) => void tray.show(push).catch(reportException)),
    gateway.onOpen((id) => openScreen('Request', { id })),
  ];
  return () => stops.forEach((stop) => stop());
}
