import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistQueryClientOptions,
  PersistedClient,
} from '@tanstack/react-query-persist-client';
import { accountEndpoints } from '@wagabout/contract';
import { isRefusal } from '@/lib/api/api-error';
import type { KeyValueStorage } from '@/services/storage';
import { MAX_STORED_BYTES, takeWhatFits } from './storage-limit';

const OFFLINE_COPY_KEY = 'offline-copy';
const MAX_PAGES = 3;

/** Raise it when a cached reply changes shape, and phones will drop their old copy. */
const FORMAT = '1';

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The first pages of a paged list, or the end of a list that grows there, as a chat does. */
function partToKeep({ state: { data }, meta }: StoredQuery): unknown {
  if (Array.isArray(data) && typeof meta?.keepLast === 'number') return data.slice(-meta.keepLast);
  return isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;
}

function toStoredForm(query: StoredQuery): StoredQuery {
  const kept = partToKeep(query);
  return { ...query, state: { ...query.state, data: kept, status: 'success', error: null } };
}

/** The app cannot open without the account. After it, the newest reads matter most. */
function priorityOf({ queryKey, state }: StoredQuery): number {
  return queryKey[0] === accountEndpoints.get.path ? Number.MAX_VALUE : state.dataUpdatedAt;
}

function serializeWithinLimit(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(toStoredForm);
  candidates.sort((a, b) => priorityOf(b) - priorityOf(a));
  const queries = takeWhatFits(candidates, MAX_STORED_BYTES);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Keeps the reads marked `keepOffline` on the phone, so they show before or without a network. */
export function offlineCopyIn(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: OFFLINE_COPY_KEY,
      serialize: serializeWithinLimit,
    }),
    buster: FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keepOffline === true && state.data !== undefined && !isRefusal(state.error),
    },
  };
}

export function dropOfflineCopy(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(OFFLINE_COPY_KEY);
}
