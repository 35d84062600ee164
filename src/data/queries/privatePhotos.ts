import { useQuery } from '@tanstack/react-query';

async function fetchDataUri(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Photo request failed: status=${response.status}`);
  }
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function isSignedUrl(url: string): boolean {
  return /[?&]signature=/.test(url);
}

/**
 * Loads a signed photo into memory as a data URI. Android's image loader writes every remote
 * photo to disk whatever its Cache-Control, and selfies, IDs and evidence must not stay there.
 */
export function usePrivatePhotoQuery(signedUrl: string) {
  const [unsignedUrl] = signedUrl.split('?');
  return useQuery({
    queryKey: ['privatePhotos', unsignedUrl],
    queryFn: () => fetchDataUri(signedUrl),
    staleTime: Infinity,
    gcTime: 30_000,
    retry: 2,
  });
}
