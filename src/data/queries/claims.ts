import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ClaimReason, StatementValues } from '../../domain/claimForm';
import type { Claim, ClaimReview } from '../../domain/claims';
import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { useInvalidateResources } from './queryClient';
import { useResolvePhotoUrls } from './uploads';

// These responses hold signed photo URLs or staff data, so none is persisted.

const PENDING_REFUND_POLL_INTERVAL_MS = 2000;
const OPEN_CLAIM_POLL_INTERVAL_MS = 15_000;
// A signed photo URL is valid for at least 8 minutes after the response that carries it.
const SIGNED_URL_REFRESH_INTERVAL_MS = 4 * 60_000;

const getClaimQueryKey = (claimId: string) => ['claims', 'detail', claimId];
const getReviewQueryKey = (claimId: string) => ['staff', 'claimReview', claimId];

function getPollInterval(claim: Claim | undefined): number {
  return claim?.status === 'open' ? OPEN_CLAIM_POLL_INTERVAL_MS : SIGNED_URL_REFRESH_INTERVAL_MS;
}

function getReviewPollInterval(review: ClaimReview | undefined): number {
  return review?.refundStatus === 'in_progress'
    ? PENDING_REFUND_POLL_INTERVAL_MS
    : getPollInterval(review);
}

export function useClaimQuery(claimId: string, { isPolling }: { isPolling: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: getClaimQueryKey(claimId),
    queryFn: () =>
      api.GET('/claims/{claim_id}', { params: { path: { claim_id: claimId } } }).then(readData),
    refetchInterval: query => isPolling && getPollInterval(query.state.data),
  });
}

/** Mutation callbacks that cache the returned claim. A refusal also means that data is stale. */
function useClaimCacheUpdates() {
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return {
    onSuccess: (claim: Claim) => queryClient.setQueryData(getClaimQueryKey(claim.id), claim),
    onSettled: () => invalidateResources('claims', 'orders', 'badges'),
  };
}

export function useCreateClaimMutation(orderId: string, idempotencyKey: string) {
  const api = useApi();
  const resolvePhotoUrls = useResolvePhotoUrls();
  return useMutation({
    mutationFn: async ({ reason, text, photos }: StatementValues & { reason: ClaimReason }) => {
      const body = { orderId, reason, text, photoUrls: await resolvePhotoUrls(photos) };
      const header = { 'Idempotency-Key': idempotencyKey };
      return api.POST('/claims', { body, params: { header } }).then(readData);
    },
    ...useClaimCacheUpdates(),
  });
}

export function useReplyToClaimMutation(claimId: string) {
  const api = useApi();
  const resolvePhotoUrls = useResolvePhotoUrls();
  return useMutation({
    mutationFn: async ({ text, photos }: StatementValues) => {
      const body = { text, photoUrls: await resolvePhotoUrls(photos) };
      const path = { claim_id: claimId };
      return api.POST('/claims/{claim_id}/reply', { body, params: { path } }).then(readData);
    },
    ...useClaimCacheUpdates(),
  });
}

export function useClaimQueueQuery(filter: { status: 'open' | 'decided'; q?: string }) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['staff', 'claims', filter],
    queryFn: async ({ pageParam }) =>
      readData(
        await api.GET('/staff/claims', { params: { query: { ...filter, cursor: pageParam } } }),
      ),
    ...CURSOR_PAGINATION,
  });
}

export function useClaimReviewQuery(claimId: string, { isPolling }: { isPolling: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: getReviewQueryKey(claimId),
    queryFn: () =>
      api
        .GET('/staff/claims/{claim_id}', { params: { path: { claim_id: claimId } } })
        .then(readData),
    staleTime: 0,
    refetchInterval: query => isPolling && getReviewPollInterval(query.state.data),
  });
}

export function useDecideClaimMutation(claimId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (body: Schemas['ClaimDecisionRequest']) =>
      api
        .POST('/claims/{claim_id}/decide', { body, params: { path: { claim_id: claimId } } })
        .then(readData),
    onSuccess: review => queryClient.setQueryData(getReviewQueryKey(claimId), review),
    // A refund that was refused or timed out changes the review too.
    onSettled: () => invalidateResources('staff', 'badges'),
  });
}
