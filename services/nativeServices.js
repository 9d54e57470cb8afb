import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { imageProcessor } from './imageProcessor';
import { mediaLibrary } from './mediaLibrary';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { receiptStore } from './receiptStore';
import { shareSheet } from './shareSheet';
import { systemSettings } from './systemSettings';
import { tokenStore } from './tokenStore';
import { WebPage } from './WebPage';

export const nativeServices = {
  connectivity,
  crashReporter,
  dialogs,
  haptics,
  imageCache,
  imageProcessor,
  mediaLibrary,
  photoFiles,
  photoPicker,
  receiptStore,
  shareSheet,
  systemSettings,
  tokenStore,
  WebPage
};
