import { browserPhotoFiles } from './browserPhotoFiles';
import { BrowserWebPage } from './BrowserWebPage';
import { AppError } from '../../libs/errors';
import { haptics } from '../../services/haptics';
import { imageProcessor } from '../../services/imageProcessor';
import { photoPicker } from '../../services/photoPicker';
import { receiptStore } from '../../services/receiptStore';

const TOKEN_KEY = 'accessToken';

function downloadFile(uri) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = 'pleatwise.jpg';
  link.click();
}

// In a browser, expo-image-picker reports every permission as granted.
async function takePhoto() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state === 'denied') throw new AppError('camera_permission_denied');
  return photoPicker.takePhoto();
}

// The browser's capture misplaces the text of a view inside a scaled one, so it takes a copy.
async function captureView({ current: view }) {
  const copy = view.cloneNode(true);
  Object.assign(copy.style, { position: 'fixed', left: '100%', width: `${view.offsetWidth}px` });
  document.body.append(copy);
  try {
    return await imageProcessor.captureView({ current: copy });
  } finally {
    copy.remove();
  }
}

function subscribeToConnectivity(onChange) {
  const reportState = () => onChange(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener('online', reportState, { signal: subscription.signal });
  window.addEventListener('offline', reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}

/** The services of the browser preview: stand-ins for the libraries that need a phone. */
export const browserServices = {
  connectivity: { subscribe: subscribeToConnectivity },
  crashReporter: { recordError: (error) => console.error(error) },
  dialogs: { confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
  haptics,
  // A page cannot reach the browser's HTTP cache.
  imageCache: { deleteImages: async () => {}, clear: async () => {} },
  imageProcessor: { ...imageProcessor, captureView },
  mediaLibrary: { saveImage: async (uri) => downloadFile(uri) },
  photoFiles: browserPhotoFiles,
  photoPicker: { ...photoPicker, takePhoto },
  receiptStore,
  shareSheet: { shareImage: async (uri) => downloadFile(uri) },
  systemSettings: { open: async () => window.alert('A phone opens the system settings here.') },
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY)
  },
  WebPage: BrowserWebPage
};
