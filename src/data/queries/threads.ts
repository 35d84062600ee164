import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED } from './persistence';

const POLL_INTERVAL_MS = 10_000;

export const INBOX_KEY = ['threads', 'inbox'];
export const getThreadKey = (threadId: string) => ['threads', 'detail', threadId];

export function useInboxQuery({ isPolling }: { isPolling: boolean }) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: INBOX_KEY,
    queryFn: async ({ pageParam }) =>
      readData(await api.GET('/threads', { params: { query: { cursor: pageParam } } })),
    staleTime: 0,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    ...CURSOR_PAGINATION,
    ...PERSISTED,
  });
}

/** Resolves a listing or an order to its thread's id. The request is idempotent. */
export function useThreadIdQuery(body: Schemas['ThreadOpenRequest']) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['threads', 'id', body],
    queryFn: async () => {
      const thread = await api.POST('/threads', { body }).then(readData);
      queryClient.setQueryData(getThreadKey(thread.id), thread);
      return thread.id;
    },
    staleTime: Infinity,
    ...PERSISTED,
  });
}

export function useThreadQuery(threadId: string, { isPolling }: { isPolling: boolean }) {
  const api = useApi();
  const params = { path: { thread_id: threadId } };
  return useQuery({
    queryKey: getThreadKey(threadId),
    queryFn: () => api.GET('/threads/{thread_id}', { params }).then(readData),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    ...PERSISTED,
  });
}

export function useMarkReadMutation(threadId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { thread_id: threadId } };
  return useMutation({
    mutationFn: (sequence: number) =>
      api.POST('/threads/{thread_id}/read', { params, body: { sequence } }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
      queryClient.invalidateQueries({ queryKey: ['badges'] });
    },
  });
}
