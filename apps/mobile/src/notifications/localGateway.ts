import { takeAssignments, type Workspace } from '@ngo/offline';
import { t } from '@/i18n';
import { reportException } from '@/platform/crashReports';
import { newId } from '@/platform/ids';
import { secrets } from '@/platform/secrets';
import { tray } from '@/platform/tray';
import type { Push, PushGateway } from './types';

const TOKEN_KEY = 'push-token';

/** What sync has brought since anyone last asked. */
export async function takePushes({ store }: Workspace): Promise<Push[]> {
  const assignments = await takeAssignments(store);
  return assignments.map(({ requestId, service, household }) => ({
    message: t.notifications.assigned(service, household),
    requestId,
  }));
}

/** Needs no vendor: assignments arrive by sync, and the token only names this installation. */
export const localGateway = (workspace: Workspace): PushGateway => ({
  async register() {
    if (!(await tray.askPermission())) return null;
    const token = (await secrets.get(TOKEN_KEY)) ?? `local:${newId()}`;
    await secrets.set(TOKEN_KEY, token);
    return token;
  },
  onReceive: (listener) =>
    workspace.status.subscribe(() => {
      if (workspace.status.get().activity) return;
      takePushes(workspace)
        .then((pushes) => pushes.forEach((push) => listener(push)))
        .catch(reportException);
    }),
  onOpen: tray.onTap,
});
