import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { useInvalidateResources } from './queryClient';

const POLL_INTERVAL_MS = 10_000;

export function useStaffQueuesQuery({ isPolling }: { isPolling: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: ['staff', 'queues'],
    queryFn: () => api.GET('/staff/queues').then(readData),
    staleTime: 0,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

export function useClaimTranscriptQuery(claimId: string) {
  const api = useApi();
  const path = { claim_id: claimId };
  return useInfiniteQuery({
    queryKey: ['threads', 'claim-transcript', claimId],
    queryFn: async ({ pageParam }) =>
      readData(
        await api.GET('/staff/claims/{claim_id}/messages', {
          params: { path, query: { cursor: pageParam } },
        }),
      ),
    ...CURSOR_PAGINATION,
  });
}

export function useReportTranscriptQuery(reportId: string) {
  const api = useApi();
  const path = { report_id: reportId };
  return useInfiniteQuery({
    queryKey: ['threads', 'report-transcript', reportId],
    queryFn: async ({ pageParam }) =>
      readData(
        await api.GET('/staff/reports/{report_id}/messages', {
          params: { path, query: { cursor: pageParam } },
        }),
      ),
    ...CURSOR_PAGINATION,
  });
}

export function useStaffListingSearchQuery(searchText: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['staff', 'listings', searchText],
    queryFn: async ({ pageParam }) =>
      readData(
        await api.GET('/staff/listings', {
          params: { query: { q: searchText || undefined, cursor: pageParam } },
        }),
      ),
    ...CURSOR_PAGINATION,
  });
}

export function useTakedownMutation(listingId: string) {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  const params = { path: { listing_id: listingId } };
  return useMutation({
    mutationFn: (reason: string) =>
      api.POST('/staff/listings/{listing_id}/take-down', { params, body: { reason } }),
    onSettled: () => invalidateResources('staff', 'badges', 'listings', 'shops'),
  });
}
