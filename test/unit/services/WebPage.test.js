import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { showMessage } from 'react-native-flash-message';
import nativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';

import { WebPage } from '../../../services/WebPage';

// The library's JavaScript runs; only its native module is mocked.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn()
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-flash-message', () => ({ showMessage: jest.fn() }));

const PAGE_URL = 'https://api.example.com/legal/terms';
const MAIL_URL = 'mailto:support@example.com';
const LOCK_ID = 7;

async function renderPage() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  await render(<WebPage url={PAGE_URL} title="Terms of use" {...callbacks} />);
  return { ...callbacks, nativeView: screen.getByLabelText('Terms of use') };
}

function emitNativeEvent(nativeView, eventName, nativeEvent) {
  const event = { nativeEvent, persist: () => {}, isDefaultPrevented: () => false };
  return fireEvent(nativeView, eventName, event);
}

function requestNavigation(nativeView, url) {
  return emitNativeEvent(nativeView, 'shouldStartLoadWithRequest', {
    url,
    lockIdentifier: LOCK_ID
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  openURL.mockResolvedValue(true);
});

test('the page loads in the app, without scripts', async () => {
  const { nativeView, onLoad } = await renderPage();

  await requestNavigation(nativeView, PAGE_URL);
  await emitNativeEvent(nativeView, 'loadingFinish', { url: PAGE_URL });

  expect(nativeView.props).toMatchObject({
    newSource: { uri: PAGE_URL },
    javaScriptEnabled: false
  });
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, LOCK_ID);
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each([
  ['loadingError', { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }],
  ['httpError', { statusCode: 502 }]
])('the native event %s is reported as an error', async (eventName, nativeEvent) => {
  const { nativeView, onError } = await renderPage();

  await emitNativeEvent(nativeView, eventName, nativeEvent);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('an e-mail link opens the mail app and leaves the page in place', async () => {
  const { nativeView } = await renderPage();

  await requestNavigation(nativeView, MAIL_URL);

  expect(openURL).toHaveBeenCalledWith(MAIL_URL);
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, LOCK_ID);
});

test('an e-mail link without a mail app shows a message', async () => {
  const { nativeView } = await renderPage();
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await requestNavigation(nativeView, MAIL_URL);

  const toast = { message: 'This phone has no e-mail app set up.', type: 'danger' };
  await waitFor(() => expect(showMessage).toHaveBeenCalledWith(toast));
});
