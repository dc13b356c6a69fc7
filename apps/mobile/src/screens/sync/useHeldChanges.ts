import { heldChangesReply, type Operation } from '@ngo/domain';
import { toOperation, type Client } from '@ngo/offline';
import { useQuery } from '@tanstack/react-query';
import { useOnlineQuery, useSession, type ServerApi } from '@/hooks';
import type { t } from '@/i18n';

export interface Held {
  user_id: string;
  cause: keyof typeof t.sync.held.causes;
  /** These two are known only of a change that the server holds. */
  change_id?: string;
  held_at?: string;
  operation: Operation;
}

async function heldOnServer(api: ServerApi): Promise<Held[]> {
  return (await api.call('GET', '/held-changes', { reply: heldChangesReply })).changes;
}

async function leftOnDevice(client: Client): Promise<Held[]> {
  return (await client.changesLeftByOthers()).flatMap(({ account, entries }) =>
    entries.map((entry) => ({
      user_id: account.userId,
      cause: 'left_on_device' as const,
      operation: toOperation(entry),
    })),
  );
}

/** What the server holds and what colleagues left on this device, each change once. */
export function useHeldChanges() {
  const { client } = useSession();
  const server = useOnlineQuery(heldOnServer);
  const device = useQuery({
    queryKey: ['left-on-device'],
    queryFn: () => leftOnDevice(client),
    gcTime: 0,
  });
  const all = [...(device.data ?? []), ...(server.data ?? [])];
  const once = [...new Map(all.map((held) => [held.operation.op_id, held])).values()];
  const waiting = device.isPending || (!server.data && !server.error);
  return {
    changes: waiting ? undefined : once,
    serverError: server.error,
    deviceError: device.error,
    retry() {
      server.retry();
      void device.refetch();
    },
  };
}
