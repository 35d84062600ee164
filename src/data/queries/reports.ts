import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { CURSOR_PAGINATION } from './pagination';
import { useInvalidateResources } from './queryClient';

export function useCreateReportMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ReportCreateRequest']) =>
      api.POST('/reports', { body }).then(readData),
  });
}

export function useReportQueueQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['staff', 'reports'],
    queryFn: async ({ pageParam }) =>
      readData(await api.GET('/staff/reports', { params: { query: { cursor: pageParam } } })),
    ...CURSOR_PAGINATION,
  });
}

export function useReportQuery(reportId: string) {
  const api = useApi();
  const params = { path: { report_id: reportId } };
  return useQuery({
    queryKey: ['staff', 'reports', reportId],
    queryFn: () => api.GET('/staff/reports/{report_id}', { params }).then(readData),
  });
}

export function useDecideReportMutation(
  reportId: string,
  onDecided: (decision: Schemas['ReportDecision']) => void,
) {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  const params = { path: { report_id: reportId } };
  return useMutation({
    mutationFn: (body: Schemas['ReportDecisionRequest']) =>
      api.POST('/staff/reports/{report_id}/decide', { params, body }).then(readData),
    onSuccess: (_report, { decision }) => onDecided(decision),
    // A refusal can mean that a colleague decided first.
    onSettled: () => invalidateResources('staff', 'badges', 'listings', 'shops'),
  });
}
