import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { useInvalidateResources } from './queryClient';

export function useManagedShopsQuery(managedStatus: 'requested' | 'active') {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['shops', 'managed', managedStatus],
    queryFn: async ({ pageParam }) =>
      readData(
        await api.GET('/staff/shops', { params: { query: { managedStatus, cursor: pageParam } } }),
      ),
    ...CURSOR_PAGINATION,
  });
}

export function useManagedShopQuery(shopId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['shops', 'managed-shop', shopId],
    queryFn: () =>
      api.GET('/staff/shops/{shop_id}', { params: { path: { shop_id: shopId } } }).then(readData),
  });
}

export function useDecideManagementMutation(shopId: string) {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (body: Schemas['ManagementDecision']) =>
      api
        .POST('/staff/shops/{shop_id}/decide', { params: { path: { shop_id: shopId } }, body })
        .then(readData),
    onSettled: () => invalidateResources('shops', 'staff', 'badges'),
  });
}

/** The number of orders that await acceptance, by the id of their managed shop. */
export function useWaitingOrderCountsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', 'waiting-counts'],
    queryFn: async () => readData(await api.GET('/staff/waiting-orders')).items,
    select: items => new Map(items.map(item => [item.shopId, item.orderCount])),
  });
}
