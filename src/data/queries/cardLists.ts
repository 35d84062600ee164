import {
  type InfiniteData,
  type Query,
  type QueryClient,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Schemas } from '../../types/api';
import { CURSOR_PAGINATION, listPageItems, type PagedQuery } from './pagination';
import { PERSISTED } from './persistence';

export type ListingCard = Schemas['ListingCard'];
export type CardPages = InfiniteData<Schemas['ListingCardPage']>;

export const CARD_LISTS_KEY = ['listings', 'cards'];

/** A refetch requests every loaded page in turn, so a longer list is truncated first. */
const MAX_REFETCH_PAGE_COUNT = 3;

export interface CardList {
  query: PagedQuery<ListingCard>;
  /** Reloads the first page and drops the rest. */
  refresh(): Promise<unknown>;
}

interface CardListOptions {
  /** Identifies the list among the card lists. */
  name: string;
  fetchPage(cursor: string | undefined): Promise<Schemas['ListingCardPage']>;
  staleTimeMs?: number;
  isPersisted?: boolean;
}

function truncateList(query: Query | undefined, pageCount: number): void {
  const data = query?.state.data as CardPages | undefined;
  if (query && data && data.pages.length > pageCount) {
    // Unlike setQueryData, setState leaves the query as stale as it was.
    query.setState({
      data: {
        pages: data.pages.slice(0, pageCount),
        pageParams: data.pageParams.slice(0, pageCount),
      },
    });
  }
}

export function useCardList({
  name,
  fetchPage,
  staleTimeMs = 10_000,
  isPersisted = true,
}: CardListOptions): CardList {
  const queryCache = useQueryClient().getQueryCache();
  const queryKey = useMemo(() => [...CARD_LISTS_KEY, name], [name]);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    // A long list never goes stale by age, so that a member keeps her scroll position.
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > MAX_REFETCH_PAGE_COUNT ? Infinity : staleTimeMs,
    refetchOnMount: 'always',
    ...CURSOR_PAGINATION,
    ...(isPersisted && PERSISTED),
  });

  useEffect(() => {
    const cachedQuery = queryCache.find({ queryKey });
    const unsubscribe = queryCache.subscribe(event => {
      const isInvalidation = event.type === 'updated' && event.action.type === 'invalidate';
      if (isInvalidation && event.query === cachedQuery) {
        truncateList(cachedQuery, MAX_REFETCH_PAGE_COUNT);
      }
    });
    return () => {
      unsubscribe();
      truncateList(cachedQuery, MAX_REFETCH_PAGE_COUNT);
    };
  }, [queryCache, queryKey]);

  function refresh() {
    truncateList(queryCache.find({ queryKey }), 1);
    return query.refetch();
  }

  return { query, refresh };
}

export function findCachedCard(
  queryClient: QueryClient,
  listingId: string,
): ListingCard | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: CARD_LISTS_KEY })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query => listPageItems(query.state.data as CardPages | undefined))
    .find(card => card.id === listingId);
}
