import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync
} from 'expo-image-picker';

import { AppError } from '../libs/errors';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function getPhoto(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

/** Each method resolves to `{ uri, width, height }`, or to null if there is no photo. */
export const photoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera_permission_denied');
    return getPhoto(await launchCameraAsync(PICKER_OPTIONS));
  },

  async pickPhoto() {
    // iOS reports limited access as granted.
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) throw new AppError('library_permission_denied');
    return getPhoto(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  /** Recovers the result that was lost when Android destroyed the activity behind the picker. */
  async getPendingPhoto() {
    return getPhoto(await getPendingResultAsync());
  }
};
