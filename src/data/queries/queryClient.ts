import { MutationCache, QueryCache, QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ApiError, getErrorCode } from '../api/ApiError';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The first element of the key of every query that a mutation can invalidate. */
export type Resource =
  | 'addresses'
  | 'badges'
  | 'blocks'
  | 'claims'
  | 'config'
  | 'listings'
  | 'me'
  | 'orders'
  | 'shops'
  | 'staff'
  | 'threads';

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 && error instanceof ApiError && error.isRetryable && error.code !== 'timeout'
  );
}

export function createQueryClient(): QueryClient {
  // A 403 for a member cached as approved means that her verification has been revoked.
  function refetchMeIfForbidden(error: Error) {
    if (getErrorCode(error) === 'verification_required') {
      queryClient.invalidateQueries({ queryKey: ['me'], exact: true });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refetchMeIfForbidden }),
    mutationCache: new MutationCache({ onError: refetchMeIfForbidden }),
    defaultOptions: {
      queries: { staleTime: 10_000, retry: shouldRetryQuery },
      // A mutation fails while offline; it is never queued to be sent later.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

/** Returns a function that marks every query of the given resources stale and refetches active ones. */
export function useInvalidateResources(): (...resources: Resource[]) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (...resources) => {
      resources.forEach(resource => queryClient.invalidateQueries({ queryKey: [resource] }));
    },
    [queryClient],
  );
}
