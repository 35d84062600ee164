import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { VerificationValues } from '../../domain/verification';
import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { useInvalidateResources } from './queryClient';
import { useResolvePhotoUrls } from './uploads';

const getRequestKey = (requestId: string) => ['staff', 'verification-request', requestId];

export function useSubmitVerificationMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const resolvePhotoUrls = useResolvePhotoUrls();
  return useMutation({
    mutationFn: async ({ selfie, idPhoto, ...details }: VerificationValues) => {
      const [selfieUrl, idPhotoUrl] = await resolvePhotoUrls([selfie, idPhoto]);
      await api.POST('/verification-requests', { body: { ...details, selfieUrl, idPhotoUrl } });
    },
    // Also after a failure, because a request that timed out may have been applied.
    onSettled: (_data, error) => {
      const refetch = queryClient.invalidateQueries({ queryKey: ['me'] });
      return error ? undefined : refetch;
    },
  });
}

export function useVerificationQueueQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['staff', 'verification-queue'],
    queryFn: async ({ pageParam }) => {
      const params = { query: { cursor: pageParam } };
      return readData(await api.GET('/staff/verification-requests', { params }));
    },
    ...CURSOR_PAGINATION,
  });
}

export function useVerificationRequestQuery(requestId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRequestKey(requestId),
    queryFn: () =>
      api
        .GET('/staff/verification-requests/{request_id}', {
          params: { path: { request_id: requestId } },
        })
        .then(readData),
    gcTime: 0,
  });
}

export function useDecideVerificationMutation(requestId: string) {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (body: Schemas['VerificationDecision']) =>
      api
        .POST('/verification-requests/{request_id}/decide', {
          params: { path: { request_id: requestId } },
          body,
        })
        .then(readData),
    // Also after a failure, because a colleague may have decided first.
    onSettled: () => invalidateResources('staff', 'badges'),
  });
}
