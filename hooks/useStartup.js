import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDraftStore } from './useDraftStore';
import { useServices } from './useServices';
import { useSessionActions, useSessionStore } from './useSession';
import { FONT_SOURCES } from '../constants/fonts';
import { showToast } from '../libs/toast';
import { i18n } from '../locales';
import { configureApiClient } from '../network/client';

function subscribeToAppFocus(setIsFocused) {
  const subscription = AppState.addEventListener('change', (state) => {
    setIsFocused(state === 'active');
  });
  return () => subscription.remove();
}

async function restoreStoredState(tokenStore) {
  await useDraftStore.persist.rehydrate();
  useSessionStore.setState({ token: await tokenStore.readToken() });
}

/** Connects the API client and restores the stored state. Returns true once screens can render. */
export function useStartup(apiUrl) {
  const { connectivity, crashReporter, tokenStore } = useServices();
  const { expireSession } = useSessionActions();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isCacheRestoring = useIsRestoring();
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    configureApiClient({
      baseUrl: apiUrl,
      getToken: () => useSessionStore.getState().token,
      onTokenRejected: () => {
        showToast(i18n.t('errors.unauthenticated'));
        expireSession();
      }
    });
  }, [apiUrl, expireSession]);

  useEffect(() => {
    onlineManager.setEventListener(connectivity.subscribe);
    focusManager.setEventListener(subscribeToAppFocus);
  }, [connectivity]);

  useEffect(() => {
    // An unreadable keystore leaves the user signed out instead of on the splash screen.
    restoreStoredState(tokenStore)
      .catch(crashReporter.recordError)
      .finally(() => setIsStateRestored(true));
  }, [crashReporter, tokenStore]);

  return isStateRestored && !isCacheRestoring && (areFontsLoaded || fontError !== null);
}
