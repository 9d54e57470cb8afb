import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { mediaLibrary } from './mediaLibrary';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { systemSettings } from './systemSettings';
import { tokenStore } from './tokenStore';

export const nativeServices = {
  connectivity,
  crashReporter,
  dialogs,
  haptics,
  imageProcessor,
  mediaLibrary,
  photoFiles,
  photoPicker,
  shareSheet,
  systemSettings,
  tokenStore
};
