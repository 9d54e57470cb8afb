import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { STACK_SCREEN_OPTIONS } from './Header';
import { HomeHeaderBalance, MenuButton } from './HomeHeaderItems';
import { ROUTES } from './routes';
import { FabricScreen } from '../screens/FabricScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { StyleScreen } from '../screens/StyleScreen';
import { ViewerScreen } from '../screens/ViewerScreen';

const Stack = createNativeStackNavigator();

export function MainStack() {
  const { t } = useTranslation();

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name={ROUTES.home}
        component={HomeScreen}
        options={{
          title: t('common.appName'),
          headerLeft: () => <MenuButton />,
          headerRight: () => <HomeHeaderBalance />
        }}
      />
      <Stack.Screen
        name={ROUTES.photo}
        component={PhotoScreen}
        options={{ title: t('photo.title') }}
      />
      <Stack.Screen
        name={ROUTES.fabric}
        component={FabricScreen}
        options={{ title: t('fabric.title') }}
      />
      <Stack.Screen
        name={ROUTES.style}
        component={StyleScreen}
        options={{ title: t('style.title') }}
      />
      <Stack.Screen
        name={ROUTES.review}
        component={ReviewScreen}
        options={{ title: t('review.title') }}
      />
      <Stack.Screen
        name={ROUTES.result}
        component={ResultScreen}
        // A back swipe from anywhere on the screen would compete with the swipe to compare.
        options={{ title: t('result.title'), fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name={ROUTES.viewer}
        component={ViewerScreen}
        options={{ headerShown: false, animation: 'fade', gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
