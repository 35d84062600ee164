import {
  type Query,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CARD_LISTS_KEY, type CardPages, useCardList } from './cardLists';
import { getListingQueryKey, type Listing } from './listings';
import { PERSISTED } from './persistence';

interface SavedChange {
  id: string;
  isSaved: boolean;
}

const MUTATION_KEY = ['saved-listings'];

/** An item that she unsaves here stays until the next refetch, so that she can save it again. */
export function useSavedListings() {
  const api = useApi();
  return useCardList({
    name: 'saved',
    fetchPage: cursor =>
      api.GET('/saved-listings', { params: { query: { cursor } } }).then(readData),
    staleTimeMs: 0,
  });
}

/** Always stale, so that Profile refetches it when shown and a heart tap need not. */
export function useSavedCountQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['listings', 'saved-count'],
    queryFn: async () => readData(await api.GET('/saved-listings/count')).count,
    staleTime: 0,
    ...PERSISTED,
  });
}

function updateCachedData<Data>(query: Query, update: (data: Data) => Data): void {
  function applyUpdate() {
    if (query.state.data) {
      query.setState({ data: update(query.state.data as Data) });
    }
  }
  applyUpdate();
  // A fetch in progress will replace the data with pages that were read before this update.
  if (query.state.fetchStatus === 'fetching') {
    query.promise?.then(applyUpdate, () => {});
  }
}

/** Sets the flag in every cached copy of the listing. Other cards keep their identity. */
function writeSavedFlag(queryClient: QueryClient, { id, isSaved }: SavedChange): void {
  const queryCache = queryClient.getQueryCache();
  const setFlag = <Item extends SavedChange>(item: Item) =>
    item.id === id && item.isSaved !== isSaved ? { ...item, isSaved } : item;
  for (const query of queryCache.findAll({ queryKey: getListingQueryKey(id) })) {
    updateCachedData<Listing>(query, setFlag);
  }
  for (const query of queryCache.findAll({ queryKey: CARD_LISTS_KEY })) {
    updateCachedData<CardPages>(query, data => ({
      ...data,
      pages: data.pages.map(page => ({ ...page, items: page.items.map(setFlag) })),
    }));
  }
}

/** Returns a function that saves or unsaves a listing at once, and reverts if the server refuses. */
export function useSetSaved(onError: (error: Error) => void): (change: SavedChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ id, isSaved }: SavedChange) => {
      const options = { params: { path: { listing_id: id } } };
      return isSaved
        ? api.PUT('/saved-listings/{listing_id}', options)
        : api.DELETE('/saved-listings/{listing_id}', options);
    },
    onMutate: change => writeSavedFlag(queryClient, change),
    // A refetch that began after onMutate can have read the earlier value.
    onSuccess: (_response, change) => writeSavedFlag(queryClient, change),
    onError: (error, { id, isSaved }) => {
      writeSavedFlag(queryClient, { id, isSaved: !isSaved });
      onError(error);
    },
  });
  return change => {
    // Two requests for one listing could reach the server in either order.
    const pendingCount = queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => (state.variables as SavedChange).id === change.id,
    });
    if (pendingCount === 0) {
      mutate(change);
    }
  };
}
