import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { SafetySubject } from '../../domain/reports';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED } from './persistence';
import { type Resource, useInvalidateResources } from './queryClient';

const AFFECTED_RESOURCES: Resource[] = ['blocks', 'threads', 'listings', 'shops', 'badges'];

export function useBlocksQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['blocks'],
    queryFn: async ({ pageParam }) =>
      readData(await api.GET('/blocks', { params: { query: { cursor: pageParam } } })),
    ...CURSOR_PAGINATION,
    ...PERSISTED,
  });
}

export function useBlockMutation() {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (subject: SafetySubject) => api.POST('/blocks', { body: subject }).then(readData),
    onSuccess: () => invalidateResources(...AFFECTED_RESOURCES),
  });
}

export function useUnblockMutation() {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (blockId: string) =>
      api.DELETE('/blocks/{block_id}', { params: { path: { block_id: blockId } } }),
    onSuccess: () => invalidateResources(...AFFECTED_RESOURCES),
  });
}
