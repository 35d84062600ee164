import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Order, OrderSide } from '../../domain/orders';
import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { useMe } from './me';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED } from './persistence';
import { useInvalidateResources } from './queryClient';

const POLL_INTERVAL_MS = 15_000;
const PAYMENT_POLL_INTERVAL_MS = 3000;

export type OrderCommand = 'pay' | 'accept' | 'decline' | 'confirm';

function getOrderQueryKey(orderId: string | undefined) {
  return ['orders', 'detail', orderId];
}

function getPollIntervalMs(order: Order | undefined): number {
  const isAwaitingProvider = order?.state === 'pending_payment' && order.isPaymentUnconfirmed;
  return isAwaitingProvider ? PAYMENT_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Loads nothing while `orderId` is undefined. */
export function useOrderQuery(orderId: string | undefined, { isPolling = false } = {}) {
  const api = useApi();
  const isStaff = useMe().role === 'staff';
  return useQuery({
    queryKey: getOrderQueryKey(orderId),
    queryFn: orderId
      ? () =>
          api.GET('/orders/{order_id}', { params: { path: { order_id: orderId } } }).then(readData)
      : skipToken,
    refetchInterval: query => isPolling && getPollIntervalMs(query.state.data),
    // The list can already show a later state than the cached order.
    refetchOnMount: 'always',
    // Staff also open the orders of managed shops, which must not stay on their phones.
    ...(!isStaff && PERSISTED),
  });
}

/** The member's orders on one `side`, or the sales of the shop that she manages as staff. */
export function useOrdersQuery(
  filter: { side: OrderSide } | { shopId: string },
  { isFocused }: { isFocused: boolean },
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['orders', 'list', filter],
    queryFn: async ({ pageParam }) =>
      readData(await api.GET('/orders', { params: { query: { ...filter, cursor: pageParam } } })),
    subscribed: isFocused,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    ...CURSOR_PAGINATION,
    ...('side' in filter && PERSISTED),
  });
}

/** Refetched whenever the app returns from the provider's page for changing the method. */
export function usePaymentMethodQuery({ isEnabled }: { isEnabled: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: ['me', 'paymentMethod'],
    queryFn: () => api.GET('/payment-method').then(readData),
    enabled: isEnabled,
    staleTime: 0,
  });
}

function useCacheOrder(): (order: Order) => void {
  const queryClient = useQueryClient();
  return order => queryClient.setQueryData(getOrderQueryKey(order.id), order);
}

export function useCreateOrderMutation() {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (request: { body: Schemas['CreateOrderRequest']; idempotencyKey: string }) =>
      api
        .POST('/orders', {
          body: request.body,
          params: { header: { 'Idempotency-Key': request.idempotencyKey } },
        })
        .then(readData),
    onSuccess: useCacheOrder(),
    // A refusal means that the price, the stock or the address on screen is out of date.
    onError: () => invalidateResources('listings', 'addresses'),
  });
}

export function useOrderCommandMutation() {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: ({ orderId, command }: { orderId: string; command: OrderCommand }) =>
      api
        .POST(`/orders/{order_id}/${command}`, { params: { path: { order_id: orderId } } })
        .then(readData),
    onSuccess: useCacheOrder(),
    // A command that was refused or timed out can also have found or left the order changed.
    onSettled: () => invalidateResources('orders', 'listings', 'shops', 'badges', 'staff'),
  });
}
