import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

export const imageProcessor = {
  /** Writes an upright JPEG whose longer side is at most `maxSidePx`: `{ uri, width, height }`. */
  async downscale(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
    const image = await context.renderAsync();
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image.release();
      context.release();
    }
  },

  /** Writes the view that `viewRef` points to as a JPEG and resolves to its URI. */
  captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY })
};
