import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { PERSISTED } from './persistence';
import { useInvalidateResources } from './queryClient';

const EARNINGS_KEY = ['shops', 'earnings'];

export function useEarningsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: EARNINGS_KEY,
    queryFn: () => api.GET('/shops/mine/earnings').then(readData),
    ...PERSISTED,
  });
}

export function usePayoutAccountMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (body: Schemas['PayoutAccountRequest']) =>
      api.PUT('/shops/mine/payout-account', { body }).then(readData),
    onSuccess: earnings => {
      queryClient.setQueryData(EARNINGS_KEY, earnings);
      invalidateResources('shops', 'orders', 'me', 'badges');
    },
  });
}
