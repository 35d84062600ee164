import { useQuery } from '@tanstack/react-query';

import type { User } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { PERSISTED } from './persistence';

const PENDING_POLL_INTERVAL_MS = 20_000;

export function useMeQuery({ isEnabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['me'],
    queryFn: () => api.GET('/me').then(readData),
    enabled: isEnabled,
    refetchInterval: query =>
      query.state.data?.verification === 'pending' ? PENDING_POLL_INTERVAL_MS : false,
    ...PERSISTED,
  });
}

/** The signed-in member. She is loaded before any signed-in screen renders. */
export function useMe(): User {
  return useMeQuery().data!;
}
