import { useMemo } from 'react';

import { useServices } from './useServices';
import { useSessionStore } from './useSession';
import { getAuthorizationHeaders, resolveApiUrl } from '../network/client';

/** Converts the `image` prop of `Picture` to an expo-image source. */
export function useImageSource({ asset, fileName, mediaKey, path }) {
  const { photoFiles } = useServices();
  const token = useSessionStore((session) => session.token);

  return useMemo(() => {
    if (asset) return asset;
    if (fileName) return { uri: photoFiles.getDraftPhotoUri(fileName) };
    if (path) return { uri: resolveApiUrl(path) };
    const uri = resolveApiUrl(`/media/${mediaKey}`);
    // Without `cacheKey`, Android includes the headers in the key, and a new token empties the cache.
    return { uri, cacheKey: mediaKey, headers: getAuthorizationHeaders(token) };
  }, [asset, fileName, mediaKey, path, photoFiles, token]);
}
