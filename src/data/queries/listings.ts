import { useQuery } from '@tanstack/react-query';

import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { PERSISTED } from './persistence';

export function getListingQueryKey(listingId: string) {
  return ['listings', 'detail', listingId];
}

export function useListingQuery(listingId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getListingQueryKey(listingId),
    queryFn: () =>
      api
        .GET('/listings/{listing_id}', { params: { path: { listing_id: listingId } } })
        .then(readData),
    ...PERSISTED,
  });
}
