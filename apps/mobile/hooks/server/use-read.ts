import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type { Endpoint, Page, RequestOf, ResponseOf } from '@wagabout/contract';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSession } from '@/hooks/app/use-session';
import { connectionError, isRefusal } from '@/lib/api/api-error';
import { keyOf } from '@/lib/cache/query-keys';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps a copy on the phone, shown at the next start and when there is no network. */
  keepOffline?: boolean;
  /** Goes on showing the last request's answer while this one loads, as a search does. */
  keepPrevious?: boolean;
}

export interface Read<Data> {
  data: Data | undefined;
  /** Why there is no data, or why the data may be old. */
  error: Error | null;
  updatedAt: number;
  refresh(): Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

interface QueryOptions {
  queryKey: QueryKey;
  enabled: boolean;
  meta: { keepOffline: boolean };
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
}

export function toQueryOptions(
  queryKey: QueryKey,
  { enabled = true, keepOffline = false, keepPrevious = false }: ReadOptions,
): QueryOptions {
  return {
    queryKey,
    enabled,
    meta: { keepOffline },
    ...(keepOffline && { gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isPlaceholderData: boolean;
  refetch(): Promise<unknown>;
}

export function toRead<Data>(query: QueryResult<Data>, isOnline: boolean): Read<Data> {
  // Hides data that the server now refuses, and a previous request's data while offline.
  const isWithdrawn = isRefusal(query.error) || (query.isPlaceholderData && !isOnline);
  return {
    data: isWithdrawn ? undefined : query.data,
    error: isOnline ? query.error : connectionError('offline'),
    updatedAt: query.dataUpdatedAt,
    // Offline, a refetch would wait for the network, and so would its spinner.
    refresh: async () => isOnline && query.refetch(),
  };
}

export function useRead<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: ReadOptions = {},
): Read<ResponseOf<E>> {
  const { api } = useSession();
  const query = useQuery({
    ...toQueryOptions(keyOf(endpoint, request), options),
    queryFn: ({ signal }) => api.call(endpoint, request, { signal }),
  });
  return toRead(query, useIsOnline());
}

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a list a page at a time. One request is read with this or `useRead`, never both. */
export function usePagedRead<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> & { query?: object },
  options: ReadOptions = {},
): PagedRead<ItemOf<E>> {
  const { api } = useSession();
  const query = useInfiniteQuery({
    ...toQueryOptions(keyOf(endpoint, request), options),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = { ...request, query: { ...request.query, cursor } };
      return (await api.call(endpoint, page, { signal })) as Page<ItemOf<E>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<ItemOf<E>>,
  });
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  return {
    ...toRead(query, useIsOnline()),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
