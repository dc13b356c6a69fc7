import type { Scope } from '@ngo/domain';
import type { Client, SyncStatus, Workspace } from '@ngo/offline';
import { createContext, use, useSyncExternalStore } from 'react';

export interface Session extends Pick<Scope, 'user' | 'organization'> {
  client: Client;
  workspace: Workspace;
  isAdmin: boolean;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

/** Renders again at every step of a sync, so use it in small components. */
export function useSyncStatus(): SyncStatus {
  const { status } = useSession().workspace;
  return useSyncExternalStore(status.subscribe, status.get);
}

/** False until the first download has ended. Until then, finding nothing proves nothing. */
export function useDownloaded(): boolean {
  const { status } = useSession().workspace;
  return useSyncExternalStore(status.subscribe, () => status.get().downloaded);
}
