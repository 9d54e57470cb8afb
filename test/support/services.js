import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { View } from 'react-native';

import { createFakeBilling } from '../../dev/services/fakeBilling';
import { receiptStore } from '../../services/receiptStore';

function describeFixture(fileName, width, height) {
  return { uri: path.join(__dirname, '..', 'fixtures', fileName), width, height };
}

/** Results of the photo picker. */
export const PHOTOS = {
  room: describeFixture('room-800x600.jpg', 800, 600),
  small: describeFixture('room-400x300.jpg', 400, 300),
  gif: describeFixture('blank-800x600.gif', 800, 600)
};

function createConnectivity() {
  const listeners = new Set();
  let isOnline = true;

  return {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach((onChange) => onChange(value));
    }
  };
}

function createPhotoFiles() {
  const draftPhotos = new Map();

  return {
    draftPhotos,
    inspectFile: jest.fn(async (uri, headerLength) => {
      const bytes = fs.readFileSync(uri);
      return { byteCount: bytes.length, header: bytes.subarray(0, headerLength) };
    }),
    loadBundledPhoto: jest.fn(async () => PHOTOS.room),
    async storeDraftPhoto(uri) {
      const fileName = `${randomUUID()}.jpg`;
      draftPhotos.set(fileName, uri);
      return fileName;
    },
    getDraftPhotoUri: (fileName) => draftPhotos.get(fileName),
    deleteDraftPhoto: (fileName) => draftPhotos.delete(fileName),
    createUploadPart: async (fileName) =>
      new File([fs.readFileSync(draftPhotos.get(fileName))], fileName, { type: 'image/jpeg' }),
    downloadImage: jest.fn(async (source, fileName) => `file:///cache/${fileName}`),
    storeCapture: async (uri) => uri,
    deleteAll: () => draftPhotos.clear()
  };
}

function createTokenStore(initialToken) {
  let token = initialToken;

  return {
    readToken: async () => token,
    writeToken: async (value) => (token = value),
    deleteToken: async () => (token = null)
  };
}

/** The fake `Billing`, with the mock function `chooseOutcome` that decides each payment. */
function createBilling() {
  const chooseOutcome = jest.fn(async () => 'success');
  return { ...createFakeBilling(chooseOutcome), chooseOutcome };
}

/** In-memory stand-ins for services/nativeServices.js. Dialogs are confirmed by default. */
export function createTestServices(token = null) {
  return {
    billing: createBilling(),
    connectivity: createConnectivity(),
    crashReporter: { recordError: jest.fn() },
    dialogs: { confirm: jest.fn(async () => true) },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalWarning: jest.fn() },
    imageCache: { deleteImages: jest.fn(async () => {}), clear: jest.fn(async () => {}) },
    imageProcessor: {
      downscale: jest.fn(async (uri) => Object.values(PHOTOS).find((photo) => photo.uri === uri)),
      captureView: jest.fn(async () => 'file:///cache/capture.jpg')
    },
    mediaLibrary: { saveImage: jest.fn() },
    photoFiles: createPhotoFiles(),
    photoPicker: {
      takePhoto: jest.fn(async () => PHOTOS.room),
      pickPhoto: jest.fn(async () => PHOTOS.room),
      getPendingPhoto: jest.fn(async () => null)
    },
    receiptStore,
    shareSheet: { shareImage: jest.fn() },
    systemSettings: { open: jest.fn() },
    tokenStore: createTokenStore(token),
    WebPage: (pageProps) => <View testID="web-page" {...pageProps} />
  };
}
