import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { type FormPhoto, isPhotoFile } from '../../domain/photos';
import type { PhotoFile, PhotoStore } from '../../services/DeviceServices';
import { useServices } from '../../services/ServicesContext';
import { useApi } from '../api/ApiContext';
import { ApiError } from '../api/ApiError';
import { type ApiClient, readData } from '../api/client';

const UPLOAD_RETRY_COUNT = 3;
// The server deletes an unattached upload after 7 days, so an older one is sent again.
const UPLOAD_LIFETIME_MS = 6 * 24 * 60 * 60 * 1000;

/** An upload is a query whose data is the photo's URL, so a draft stores only file names. */
function createUploadOptions(api: ApiClient, photoStore: PhotoStore, file: PhotoFile) {
  return queryOptions({
    queryKey: ['uploads', file.fileName],
    queryFn: async () => {
      const body = await photoStore.createUploadBody(file).catch(() => {
        const message = 'A photo is no longer on this phone. Remove it and add it again.';
        throw new ApiError(422, { code: 'file_missing', message });
      });
      const upload = api.POST('/media', { body: { file: '' }, bodySerializer: () => body });
      return readData(await upload).url;
    },
    // Attempts fail while offline, so that a submit which awaits them ends with an error.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: (failureCount, error) =>
      failureCount < UPLOAD_RETRY_COUNT && error instanceof ApiError && error.isRetryable,
    staleTime: UPLOAD_LIFETIME_MS,
    gcTime: 60 * 60_000,
  });
}

/** Uploads `file` in the background for as long as the caller is mounted and `isEnabled`. */
export function useUploadQuery(file: PhotoFile, isEnabled: boolean) {
  const options = createUploadOptions(useApi(), useServices().photoStore, file);
  return useQuery({ ...options, enabled: isEnabled });
}

/** Returns a function that waits for, or retries, each photo's upload and gives the URLs. */
export function useResolvePhotoUrls(): (photos: FormPhoto[]) => Promise<string[]> {
  const api = useApi();
  const { photoStore } = useServices();
  const queryClient = useQueryClient();
  return photos =>
    Promise.all(
      photos.map(photo =>
        isPhotoFile(photo)
          ? queryClient.fetchQuery(createUploadOptions(api, photoStore, photo))
          : photo.url,
      ),
    );
}

export function useHasUploadFailed(): (photo: FormPhoto) => boolean {
  const queryClient = useQueryClient();
  return photo =>
    isPhotoFile(photo) &&
    queryClient.getQueryState(['uploads', photo.fileName])?.status === 'error';
}
