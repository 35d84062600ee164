import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { PERSISTED } from './persistence';
import { useInvalidateResources } from './queryClient';

const POLL_INTERVAL_MS = 15_000;

export function useBadgesQuery({ isPolling }: { isPolling: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: ['badges'],
    queryFn: () => api.GET('/badges').then(readData),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    ...PERSISTED,
  });
}

/** Records that the member opened a tab, which clears the changes counted on it. */
export function useTabVisitMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (tab: Schemas['BadgeTab']) => api.POST('/badges/visits', { body: { tab } }),
    async onSuccess() {
      // Invalidation alone would reuse a first fetch that began before the visit.
      await queryClient.cancelQueries({ queryKey: ['badges'] });
      invalidateResources('badges');
    },
  });
}
