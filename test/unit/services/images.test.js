import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { imageProcessor } from '../../../services/imageProcessor';
import { mediaLibrary } from '../../../services/mediaLibrary';
import { shareSheet } from '../../../services/shareSheet';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn()
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const FILE_URI = 'file:///cache/preview.jpg';

beforeEach(() => jest.clearAllMocks());

test('downscale bounds both sides while decoding, saves a JPEG and frees the bitmap', async () => {
  const result = { uri: FILE_URI, width: 2048, height: 1536 };
  const image = { saveAsync: jest.fn(async () => result), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });

  expect(await imageProcessor.downscale('file:///room.heic', 2048)).toEqual(result);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///room.heic', {
    maxWidth: 2048,
    maxHeight: 2048
  });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('saving asks for write access only', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await mediaLibrary.saveImage(FILE_URI);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
});

test('saving rejects if the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(mediaLibrary.saveImage(FILE_URI)).rejects.toMatchObject({
    code: 'save_permission_denied'
  });
});

test('a view is captured as a JPEG', async () => {
  const viewRef = { current: 1 };

  await imageProcessor.captureView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, expect.objectContaining({ format: 'jpg' }));
});

test('closing the share sheet is not a failure', async () => {
  await shareSheet.shareImage(FILE_URI);

  expect(Share.open).toHaveBeenCalledWith({
    url: FILE_URI,
    type: 'image/jpeg',
    failOnCancel: false
  });
});
