import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { getListingQueryKey } from './listings';
import { useInvalidateResources } from './queryClient';

function buildListingParams(listingId: string) {
  return { params: { path: { listing_id: listingId } } };
}

/** Refreshes after a refusal too, since a conflict means that the cached listing is stale. */
function useListingMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data?: Schemas['ListingResponse'] }>,
) {
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables).then(readData),
    onSuccess: listing => queryClient.setQueryData(getListingQueryKey(listing.id), listing),
    onSettled: () => invalidateResources('listings', 'shops', 'badges'),
  });
}

export function useCreateListingMutation() {
  const api = useApi();
  return useListingMutation(
    (variables: { body: Schemas['CreateListingRequest']; idempotencyKey?: string }) =>
      api.POST('/listings', {
        params: { header: { 'Idempotency-Key': variables.idempotencyKey } },
        body: variables.body,
      }),
  );
}

export function useUpdateListingMutation() {
  const api = useApi();
  return useListingMutation(
    ({ listingId, body }: { listingId: string; body: Schemas['UpdateListingRequest'] }) =>
      api.PATCH('/listings/{listing_id}', { ...buildListingParams(listingId), body }),
  );
}

export function useListingStateMutation() {
  const api = useApi();
  return useListingMutation(
    ({ listingId, action }: { listingId: string; action: 'pause' | 'resume' }) =>
      api.POST(`/listings/{listing_id}/${action}`, buildListingParams(listingId)),
  );
}

export function useRestockMutation(listingId: string) {
  const api = useApi();
  return useListingMutation((body: Schemas['RestockRequest']) =>
    api.POST('/listings/{listing_id}/restock', { ...buildListingParams(listingId), body }),
  );
}

interface PriceDecision {
  listingId: string;
  decision: 'confirm' | 'decline';
  priceMinor: number;
}

export function usePriceDecisionMutation() {
  const api = useApi();
  return useListingMutation(({ listingId, decision, priceMinor }: PriceDecision) =>
    api.POST(`/listings/{listing_id}/${decision}-price`, {
      ...buildListingParams(listingId),
      body: { priceMinor },
    }),
  );
}

export function useDeleteListingMutation(listingId: string) {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: () => api.DELETE('/listings/{listing_id}', buildListingParams(listingId)),
    onSuccess: () => invalidateResources('listings', 'shops', 'badges'),
  });
}
