import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { AppError } from '../libs/errors';

const IS_WRITE_ONLY = true;

export const mediaLibrary = {
  async saveImage(fileUri) {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!granted) throw new AppError('save_permission_denied');
    await Asset.create(fileUri);
  }
};
