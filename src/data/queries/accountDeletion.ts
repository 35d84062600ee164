import { useMutation, useQuery } from '@tanstack/react-query';

import { isPhotoFile } from '../../domain/photos';
import { useServices } from '../../services/ServicesContext';
import { useDraftStore } from '../../store/drafts';
import { useSession } from '../../store/session';
import { useApi } from '../api/ApiContext';
import { getErrorCode, isRetryableError } from '../api/ApiError';
import { type ApiClient, readData } from '../api/client';
import { useInvalidateResources } from './queryClient';

export function useDeletionBlockersQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', 'deletion-blockers'],
    queryFn: async () => readData(await api.GET('/me/deletion-blockers')).items,
    staleTime: 0,
  });
}

async function deleteAccount(api: ApiClient): Promise<void> {
  try {
    await api.DELETE('/me');
  } catch (error) {
    // A deletion whose response was lost has revoked the token.
    const isDeleted =
      isRetryableError(error) &&
      (await api.GET('/me').then(
        () => false,
        checkError => getErrorCode(checkError) === 'unauthorized',
      ));
    if (!isDeleted) {
      throw error;
    }
  }
}

/** Deletes the account on the server, then its drafts, their photos and its session on the phone. */
export function useDeleteAccountMutation() {
  const api = useApi();
  const { photoStore } = useServices();
  const draftStore = useDraftStore();
  const endSession = useSession(state => state.endSession);
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: () => {
      const files = Object.values(draftStore.getState().drafts)
        .flatMap(draft => draft?.photos ?? [])
        .filter(isPhotoFile);
      draftStore.setState({ drafts: {} });
      return Promise.allSettled([...files.map(file => photoStore.deletePhoto(file)), endSession()]);
    },
    onError: () => invalidateResources('orders'),
  });
}
