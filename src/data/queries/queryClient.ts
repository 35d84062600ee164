import { QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ApiError } from '../api/ApiError';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The first element of every query key. */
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
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: 10_000, retry: shouldRetryQuery },
      // A mutation fails while offline; it is never queued to be sent later.
      mutations: { networkMode: 'always' },
    },
  });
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
