import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED } from './persistence';
import { useInvalidateResources } from './queryClient';

const MY_SHOP_KEY = ['shops', 'mine'];

export function useMyShopQuery() {
  const api = useApi();
  return useQuery({
    queryKey: MY_SHOP_KEY,
    queryFn: () => api.GET('/shops/mine').then(readData),
    ...PERSISTED,
  });
}

/** A shop's listings in `state`. A member without a shop has an empty list. */
export function useInventoryQuery(
  shopId: string | null,
  state: Schemas['ListingState'],
  isOwner: boolean,
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['listings', 'inventory', shopId, state],
    queryFn: async ({ pageParam }): Promise<Schemas['InventoryPage']> => {
      if (shopId === null) {
        return { items: [], nextCursor: null };
      }
      const params = { path: { shop_id: shopId }, query: { state, cursor: pageParam } };
      return api.GET('/shops/{shop_id}/inventory', { params }).then(readData);
    },
    ...CURSOR_PAGINATION,
    ...(isOwner && PERSISTED),
  });
}

/** The first `limit` staff prices that await the owner. */
export function usePriceProposalsQuery(shopId: string, limit: number) {
  const api = useApi();
  return useQuery({
    queryKey: ['listings', 'price-proposals', shopId, limit],
    queryFn: () =>
      api
        .GET('/shops/{shop_id}/price-proposals', {
          params: { path: { shop_id: shopId }, query: { limit } },
        })
        .then(readData),
    ...PERSISTED,
  });
}

function useMyShopMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data?: Schemas['MyShopResponse'] }>,
) {
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables).then(readData),
    onSuccess: shop => {
      queryClient.setQueryData(MY_SHOP_KEY, shop);
      invalidateResources('shops', 'listings', 'staff', 'badges');
    },
  });
}

export function useRenameShopMutation() {
  const api = useApi();
  return useMyShopMutation((name: string) => api.PATCH('/shops/mine', { body: { name } }));
}

/** Requests a managed shop when given true, and withdraws or ends it when given false. */
export function useShopManagementMutation() {
  const api = useApi();
  return useMyShopMutation((isRequested: boolean) =>
    isRequested ? api.PUT('/shops/mine/management') : api.DELETE('/shops/mine/management'),
  );
}
