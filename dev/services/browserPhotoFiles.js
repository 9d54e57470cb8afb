import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

const KEY_PREFIX = 'draftPhoto:';

async function fetchBlob(uri, headers) {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Stand-in for services/photoFiles.js that keeps draft photos in localStorage as data URLs. */
export const browserPhotoFiles = {
  async inspectFile(uri, headerLength) {
    const blob = await fetchBlob(uri);
    const header = new Uint8Array(await blob.slice(0, headerLength).arrayBuffer());
    return { byteCount: blob.size, header };
  },

  async loadBundledPhoto(assetModule) {
    const { uri, width, height } = Asset.fromModule(assetModule);
    return { uri, width, height };
  },

  async storeDraftPhoto(uri) {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(KEY_PREFIX + fileName, await readDataUrl(await fetchBlob(uri)));
    return fileName;
  },

  getDraftPhotoUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName),

  deleteDraftPhoto: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),

  async createUploadPart(fileName) {
    const blob = await fetchBlob(browserPhotoFiles.getDraftPhotoUri(fileName));
    return new File([blob], fileName, { type: blob.type });
  },

  downloadImage: async ({ uri, headers }) => URL.createObjectURL(await fetchBlob(uri, headers)),

  storeCapture: async (uri) => uri,

  deleteAll() {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key));
  }
};
