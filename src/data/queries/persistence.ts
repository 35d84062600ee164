import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../../services/DeviceServices';
import { CACHE_LIFETIME_MS } from './queryClient';

/** Change it with the shape of any persisted response, to discard caches of the earlier shape. */
const CACHE_VERSION = '1';
// Android reads at most 2 MB from one storage entry.
const MAX_QUERY_COUNT = 40;
const MAX_PAGE_COUNT = 2;
const REQUIRED_RESOURCES: unknown[] = ['config', 'me'];

/**
 * Spread into a query's options to keep it on the phone for offline use. Queries are not
 * persisted by default; never persist one that holds staff data or a signed photo URL.
 */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: CACHE_LIFETIME_MS };

export function getCacheStorageKey(userId: string | null): string {
  return `cache:${userId ?? 'signed-out'}`;
}

function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
}

/** Keeps the queries that the app needs to open, then the most recently updated ones. */
function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(
      (query, index) => index < MAX_QUERY_COUNT || REQUIRED_RESOURCES.includes(query.queryKey[0]),
    )
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        data: truncatePages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
  userId: string | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getCacheStorageKey(userId),
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    hydrateOptions: { defaultOptions: { queries: PERSISTED } },
    dehydrateOptions: {
      // A query whose last refetch failed still holds a page worth showing offline.
      shouldDehydrateQuery: (query: Query) =>
        query.meta?.isPersisted === true &&
        query.state.data !== undefined &&
        query.state.status !== 'pending',
    },
  };
}
