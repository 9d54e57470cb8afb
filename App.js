import './locales';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createQueryClient, persistOptions } from './network/queryClient';

/** `services` holds the device adapters listed in services/nativeServices.js. */
export function App({ apiUrl, services }) {
  const [queryClient] = useState(createQueryClient);
  const markRestoredDataStale = () => queryClient.invalidateQueries({ refetchType: 'none' });
  // A cached response may have caused the error, and would cause it again on every launch.
  const clearCachedData = () => queryClient.clear();

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={markRestoredDataStale}
      >
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              <ErrorBoundary onError={services.crashReporter.recordError} onReset={clearCachedData}>
                <RootNavigator apiUrl={apiUrl} />
              </ErrorBoundary>
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
