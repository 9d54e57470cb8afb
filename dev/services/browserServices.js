import { browserPhotoFiles } from './browserPhotoFiles';
import { BrowserWebPage } from './BrowserWebPage';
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
  imageProcessor,
  mediaLibrary: { saveImage: async (uri) => downloadFile(uri) },
  photoFiles: browserPhotoFiles,
  photoPicker,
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
