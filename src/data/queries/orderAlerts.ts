import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { useInvalidateResources } from './queryClient';

export type OrderAlert = Schemas['OrderAlert'];

const COMMAND_PATHS = {
  retry: '/staff/order-alerts/{order_id}/retry',
  cancel: '/staff/order-alerts/{order_id}/cancel',
  mark_delivered: '/staff/orders/{order_id}/mark-delivered',
} as const;

export type AlertCommand = keyof typeof COMMAND_PATHS;

export function useOrderAlertsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['staff', 'orderAlerts'],
    queryFn: async ({ pageParam }) => {
      const page = readData(
        await api.GET('/staff/order-alerts', { params: { query: { cursor: pageParam } } }),
      );
      // An order has at most one alert, so its id identifies the alert.
      return { ...page, items: page.items.map(alert => ({ ...alert, id: alert.orderId })) };
    },
    ...CURSOR_PAGINATION,
  });
}

export function useAlertCommandMutation() {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: ({ orderId, command }: { orderId: string; command: AlertCommand }) =>
      api.POST(COMMAND_PATHS[command], { params: { path: { order_id: orderId } } }),
    // A refusal can mean that a colleague has resolved the alert.
    onSettled: () => invalidateResources('staff', 'orders', 'badges'),
  });
}
