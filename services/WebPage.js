import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../constants/theme';
import { AppError } from '../libs/errors';
import { showErrorToast } from '../libs/toast';

// The library's own handling of other schemes asks `canOpenURL`, which on Android 11 and later
// answers false for a scheme that the manifest does not list.
const ORIGIN_WHITELIST = ['http://*', 'https://*', 'mailto:*'];

function handleNavigationRequest({ url }) {
  if (!url.startsWith('mailto:')) return true;
  openURL(url).catch(() => showErrorToast(new AppError('mail_app_missing')));
  return false;
}

/** The in-app browser, for static pages. `onError` also reports an HTTP error status. */
export function WebPage({ url, title, onLoad, onError }) {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      javaScriptEnabled={false}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background }
});
