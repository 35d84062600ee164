import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { Schemas } from '../../types/api';
import type { operations } from '../../types/schema';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { findCachedCard, useCardList } from './cardLists';
import { useMe } from './me';
import { PERSISTED } from './persistence';

export type Listing = Schemas['ListingResponse'];
export type ListingFilters = NonNullable<operations['list_listings']['parameters']['query']>;

// Saving an item changes the ranking, which should not reorder the feed as she returns to it.
const FOR_YOU_STALE_TIME_MS = 5 * 60_000;

export function getListingQueryKey(listingId: string) {
  return ['listings', 'detail', listingId];
}

export function useListingQuery(listingId: string) {
  const api = useApi();
  const isStaff = useMe().role === 'staff';
  return useQuery({
    queryKey: getListingQueryKey(listingId),
    queryFn: () =>
      api
        .GET('/listings/{listing_id}', { params: { path: { listing_id: listingId } } })
        .then(readData),
    // Staff also open removed listings and managed shops' drafts, which must not stay on their phones.
    ...(!isStaff && PERSISTED),
  });
}

/** Returns the listing's card from any loaded list. */
export function useCachedCard(listingId: string) {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => findCachedCard(queryClient, listingId));
}

/** Lists active listings, newest first. `scope` keeps two screens from sharing their pages. */
export function useListings(scope: 'home' | 'search' | 'shop', filters: ListingFilters = {}) {
  const api = useApi();
  return useCardList({
    name: `${scope}:${JSON.stringify(filters)}`,
    fetchPage: cursor =>
      api.GET('/listings', { params: { query: { ...filters, cursor } } }).then(readData),
    // Each pause in typing is a search, and those would evict the pages worth keeping offline.
    isPersisted: !filters.q,
  });
}

export function useForYouListings() {
  const api = useApi();
  return useCardList({
    name: 'for-you',
    fetchPage: cursor => api.GET('/feed/for-you', { params: { query: { cursor } } }).then(readData),
    staleTimeMs: FOR_YOU_STALE_TIME_MS,
  });
}

export function usePublicShopQuery(shopId: string, { isEnabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['shops', 'public', shopId],
    queryFn: () =>
      api.GET('/shops/{shop_id}', { params: { path: { shop_id: shopId } } }).then(readData),
    enabled: isEnabled,
    ...PERSISTED,
  });
}
