import type { Workspace } from '@ngo/offline';
import { QueryClient } from '@tanstack/react-query';

const PAUSE_MS = 100;
const PAUSE_WHILE_DOWNLOADING_MS = 2_000;

// In its default mode react-query would not read even the device's database while offline.
export const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

/** Reads local queries again after each commit: at once, and then no more often than a pause. */
export function refetchOnChange(queries: QueryClient, { store, status }: Workspace): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seen = store.revision.get();

  function refetch() {
    if (timer || seen === store.revision.get()) return;
    seen = store.revision.get();
    void queries.invalidateQueries({ queryKey: ['local'] });
    const { activity } = status.get();
    const midDownload = activity?.phase === 'pulling' && activity.progress % 1 > 0;
    timer = setTimeout(
      () => {
        timer = undefined;
        refetch();
      },
      midDownload ? PAUSE_WHILE_DOWNLOADING_MS : PAUSE_MS,
    );
  }

  const unsubscribe = store.revision.subscribe(refetch);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
