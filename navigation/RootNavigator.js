import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';

import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { colors } from '../constants/theme';
import { useSessionStore } from '../hooks/useSession';
import { useStartup } from '../hooks/useStartup';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background }
};

preventAutoHideAsync();

export function RootNavigator({ apiUrl }) {
  const isReady = useStartup(apiUrl);
  const isSignedIn = useSessionStore((session) => session.token !== null);
  if (!isReady) return null;

  // The key discards the navigation state of the previous session.
  return (
    <NavigationContainer key={isSignedIn} theme={NAVIGATION_THEME} onReady={hideSplashScreen}>
      {isSignedIn ? <MainNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
