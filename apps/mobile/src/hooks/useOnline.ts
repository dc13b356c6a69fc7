import type { Workspace } from '@ngo/offline';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Loadable } from '@/components';
import { useSession } from '@/context/session';
import { useIsInFront, useQueryKey } from './queryParts';

export type ServerApi = Workspace['api'];

/** Asks the server each time its screen comes to the front. Offline, its error says so. */
export function useOnlineQuery<Args extends unknown[], Result>(
  query: (api: ServerApi, ...args: Args) => Promise<Result>,
  ...args: NoInfer<Args>
): Loadable<Result> {
  const { api } = useSession().workspace;
  const { data, error, refetch } = useQuery({
    queryKey: useQueryKey('online', query, args),
    queryFn: () => query(api, ...args),
    enabled: useIsInFront(),
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}

/** `await online((api) => …)` changes something on the server, then brings the result here. */
export function useOnlineChange() {
  const { workspace } = useSession();
  const queries = useQueryClient();
  return async <Result>(change: (api: ServerApi) => Promise<Result>): Promise<Result> => {
    const result = await change(workspace.api);
    await Promise.all([workspace.syncNow(), queries.invalidateQueries({ queryKey: ['online'] })]);
    return result;
  };
}
