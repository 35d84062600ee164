import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { listMessagesAfter, type Message, type PendingMessage } from '../../domain/messages';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION, listPageItems } from './pagination';
import { PERSISTED } from './persistence';
import { getThreadKey, INBOX_KEY } from './threads';

const POLL_INTERVAL_MS = 2000;

const getPolledMessagesKey = (threadId: string) => ['threads', 'polled', threadId];
const getSendKey = (threadId: string) => ['threads', 'send', threadId];

/**
 * Returns a thread's messages, newest first. History pages backwards, and a second query collects
 * what follows it, so that a poll never refetches or overwrites a page.
 */
export function useMessages(threadId: string, { isPolling }: { isPolling: boolean }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { thread_id: threadId };

  const historyQuery = useInfiniteQuery({
    queryKey: ['threads', 'history', threadId],
    queryFn: async ({ pageParam }) =>
      readData(
        await api.GET('/threads/{thread_id}/messages', {
          params: { path, query: { cursor: pageParam } },
        }),
      ),
    ...CURSOR_PAGINATION,
    ...PERSISTED,
  });
  const history = useMemo(() => listPageItems(historyQuery.data), [historyQuery.data]);

  const { data: polledMessages } = useQuery({
    queryKey: getPolledMessagesKey(threadId),
    queryFn: async ({ queryKey }) => {
      const knownMessages = listMessagesAfter(
        history,
        queryClient.getQueryData<Message[]>(queryKey),
      );
      const afterSequence = (knownMessages[0] ?? history[0])?.sequence ?? 0;
      const { items } = await api
        .GET('/threads/{thread_id}/messages/new', { params: { path, query: { afterSequence } } })
        .then(readData);
      return [...items.reverse(), ...knownMessages];
    },
    enabled: historyQuery.data !== undefined,
    staleTime: 0,
    retry: false,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    ...PERSISTED,
  });

  const messages = useMemo(
    () => [...listMessagesAfter(history, polledMessages), ...history],
    [history, polledMessages],
  );
  return { messages, historyQuery };
}

/** Sends one message at a time. `onSent` runs even after the screen has closed. */
export function useSendMessageMutation(threadId: string, onSent: (sent: PendingMessage) => void) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: getSendKey(threadId),
    scope: { id: threadId },
    mutationFn: ({ body, idempotencyKey }: PendingMessage) =>
      api.POST('/threads/{thread_id}/messages', {
        params: { path: { thread_id: threadId }, header: { 'Idempotency-Key': idempotencyKey } },
        body: { body },
      }),
    onSuccess: async (_response, sent) => {
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
      // The response is not cached directly: the other member's message may precede it.
      await queryClient.refetchQueries({ queryKey: getPolledMessagesKey(threadId) });
      onSent(sent);
    },
    // A refusal can mean a new block.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: getThreadKey(threadId) });
    },
  });
}

/** Lists this app run's attempts to send to the thread, oldest first. */
export function useSendAttempts(threadId: string) {
  return useMutationState({
    filters: { mutationKey: getSendKey(threadId) },
    select: ({ state }) => ({
      idempotencyKey: (state.variables as PendingMessage | undefined)?.idempotencyKey,
      error: state.error,
    }),
  });
}
