import type { Table } from '@ngo/domain';
import { findRow, type Page, type Reader, type Shown } from '@ngo/offline';
import {
  CancelledError,
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable, Paged } from '@/components';
import { useDownloaded, useSession } from '@/context/session';
import { useIsInFront, useQueryKey } from './queryParts';

const PAGE_SIZE = 40;

function useLocalOptions(query: unknown, args: unknown[]) {
  return {
    queryKey: useQueryKey('local', query, args),
    enabled: useIsInFront(),
    staleTime: Infinity,
    gcTime: 30_000,
    placeholderData: keepPreviousData,
  };
}

/** A query that nobody waits for by its turn is skipped, so that search keeps up with typing. */
function useRead() {
  const { store } = useSession().workspace;
  return <T>(signal: AbortSignal, query: (sql: Reader) => Promise<T>) =>
    store.readForScreen((sql) => {
      if (signal.aborted) throw new CancelledError();
      return query(sql);
    });
}

/** Reads the device's database, and again whenever it changes. A query gives null for "nothing". */
export function useLocalQuery<Args extends unknown[], Result>(
  query: (sql: Reader, ...args: Args) => Promise<Result>,
  ...args: NoInfer<Args>
): Loadable<Result> {
  const read = useRead();
  const { data, error, refetch } = useQuery({
    ...useLocalOptions(query, args),
    queryFn: ({ signal }) => read(signal, (sql) => query(sql, ...args)),
  });
  return { data, error, retry: () => void refetch() };
}

const findIfAny = async (sql: Reader, table: Table, id: string | null | undefined) =>
  id ? findRow(sql, table, id) : null;

/** One row. Its data is null when it is deleted, is not on this device, or has no id. */
export function useRecord<T extends Table>(table: T, id: string | null | undefined) {
  return useLocalQuery(findIfAny, table, id) as Loadable<Shown<T> | null>;
}

export type PagedQuery<Args extends unknown[], Item> = (
  sql: Reader,
  page: Page,
  ...args: Args
) => Promise<Item[]>;

/** The paged twin of `useLocalQuery`, for `PagedList`. */
export function usePagedQuery<Args extends unknown[], Item>(
  query: PagedQuery<Args, Item>,
  ...args: NoInfer<Args>
): Paged<Item> {
  const read = useRead();
  const downloaded = useDownloaded();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    ...useLocalOptions(query, args),
    initialPageParam: 0,
    queryFn: ({ pageParam: offset, signal }) =>
      read(signal, (sql) => query(sql, { offset, limit: PAGE_SIZE }, ...args)),
    getNextPageParam: (last, _, offset) => (last.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
  });
  const items = useMemo(() => data?.pages.flat(), [data]);
  async function loadMore() {
    // Starting a page during a refetch would cancel it, and leave the earlier pages stale.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }
  return {
    items: downloaded || items?.length ? items : undefined,
    subject: hashKey(args),
    error,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && loadMore()),
    retry: () => void refetch(),
  };
}
