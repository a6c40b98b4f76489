import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/lib/api/api-error';

const MAX_UNWATCHED_READS = 300;

/** A read that is kept for offline never expires, so it is their number that is limited. */
function dropOldestUnwatched(cache: QueryCache): void {
  const newestFirst = cache
    .findAll({ fetchStatus: 'idle', predicate: (query) => query.getObserversCount() === 0 })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newestFirst.slice(MAX_UNWATCHED_READS)) cache.remove(query);
}

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache();
  queryCache.subscribe(({ type }) => {
    if (type === 'observerRemoved') dropOldestUnwatched(queryCache);
  });

  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && !isRefusal(error) },
      // Offline, a write fails at once. The default would hold it and fire it later.
      mutations: { networkMode: 'always', gcTime: 0 },
      // What comes back from the phone's storage stays until a screen asks for it.
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}
