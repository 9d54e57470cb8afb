import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../../services/photoPicker';

jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///cache/ImagePicker/room.heic', width: 4032, height: 3024 };
const PICKED = { canceled: false, assets: [{ ...PHOTO, mimeType: 'image/heic' }] };

beforeEach(() => jest.resetAllMocks());

test('limited library access opens the picker for original images', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited'
  });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  expect(await photoPicker.pickPhoto()).toEqual(PHOTO);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1
  });
});

test.each([
  ['pickPhoto', ImagePicker.requestMediaLibraryPermissionsAsync, 'library_permission_denied'],
  ['takePhoto', ImagePicker.requestCameraPermissionsAsync, 'camera_permission_denied']
])('%s rejects if the permission is denied', async (method, requestPermission, code) => {
  requestPermission.mockResolvedValue({ granted: false });

  await expect(photoPicker[method]()).rejects.toMatchObject({ code });
});

test('a canceled camera gives no photo', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toBeNull();
});

test.each([
  ['a photo', PICKED, PHOTO],
  ['nothing', null, null],
  ['an empty list', { canceled: false, assets: [] }, null],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, null]
])('a pending result with %s', async (_, result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhoto()).toEqual(expected);
});
