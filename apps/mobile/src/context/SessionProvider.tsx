import type { Client, Workspace } from '@ngo/offline';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { listenForAssignments } from '@/notifications/listenForAssignments';
import { createQueryClient, refetchOnChange } from './queryClient';
import { SessionContext } from './session';

interface Props {
  client: Client;
  workspace: Workspace;
  children: ReactNode;
}

function syncWhileInFront(workspace: Workspace): () => void {
  workspace.startSyncing();
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'active') workspace.startSyncing();
    if (state !== 'background') return;
    workspace.pauseSyncing();
    // People save and pocket the phone.
    if (workspace.status.get().unsent > 0) void workspace.syncNow({ skipBackoff: false });
  });
  return () => {
    watch.remove();
    workspace.pauseSyncing();
  };
}

export function SessionProvider({ client, workspace, children }: Props) {
  // Each sign-in has a cache of its own, so the next user sees nothing of the last one's.
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  useEffect(() => refetchOnChange(queries, workspace), [queries, workspace]);
  useEffect(() => listenForAssignments(workspace), [workspace]);
  useEffect(() => syncWhileInFront(workspace), [workspace]);

  const { status } = workspace;
  const { user, organization } = useSyncExternalStore(status.subscribe, () => status.get().scope);
  const session = useMemo(
    () => ({ client, workspace, user, organization, isAdmin: user.role === 'admin' }),
    [client, workspace, user, organization],
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
