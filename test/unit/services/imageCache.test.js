import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { imageCache } from '../../../services/imageCache';

jest.mock('expo-image', () => ({
  Image: { getCachePathAsync: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }
}));

test('deleteImages deletes the cached files and skips the keys that have none', async () => {
  const file = new File(Paths.cache, 'cached-image');
  file.create();
  // Both platforms return a path without a scheme.
  const path = file.uri.replace('file://', '');
  Image.getCachePathAsync.mockImplementation(async (key) => (key === 'viewed' ? path : null));

  await imageCache.deleteImages(['viewed', 'unviewed']);

  expect(file.exists).toBe(false);
});

test('clear empties the memory and the disk', async () => {
  await imageCache.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
