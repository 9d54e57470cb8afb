import { File } from 'expo-file-system';
import { Image } from 'expo-image';

// expo-image has no call that evicts one entry. Both native caches treat a missing file as a miss.
async function deleteImage(cacheKey) {
  const path = await Image.getCachePathAsync(cacheKey);
  if (path) new File(`file://${path}`).delete();
}

/** The images that `Picture` has downloaded. A stored image's cache key is its media key. */
export const imageCache = {
  deleteImages: (cacheKeys) => Promise.all(cacheKeys.map(deleteImage)),
  clear: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
};
