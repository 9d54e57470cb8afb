import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { STACK_SCREEN_OPTIONS } from './Header';
import { HomeHeaderBalance, MenuButton } from './HomeHeaderItems';
import { ROUTES } from './routes';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AdviceRequestScreen } from '../screens/AdviceRequestScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { FabricScreen } from '../screens/FabricScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StoreScreen } from '../screens/StoreScreen';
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
        name={ROUTES.editor}
        component={EditorScreen}
        // A back swipe would compete with a drag near the photo's edge.
        options={{ title: t('editor.title'), gestureEnabled: false }}
      />
      <Stack.Screen
        name={ROUTES.result}
        component={ResultScreen}
        // A back swipe from anywhere on the screen would compete with the swipe to compare.
        options={{ title: t('result.title'), fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name={ROUTES.adviceRequest} component={AdviceRequestScreen} />
      <Stack.Screen
        name={ROUTES.viewer}
        component={ViewerScreen}
        options={{ headerShown: false, animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen
        name={ROUTES.history}
        component={HistoryScreen}
        // A back swipe from anywhere on the screen would compete with the swipe to delete.
        options={{ title: t('history.title'), fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name={ROUTES.activity}
        component={ActivityScreen}
        options={{ title: t('activity.title') }}
      />
      <Stack.Screen
        name={ROUTES.store}
        component={StoreScreen}
        options={{ title: t('store.title') }}
      />
      <Stack.Screen
        name={ROUTES.settings}
        component={SettingsScreen}
        options={{ title: t('settings.title') }}
      />
      <Stack.Screen
        name={ROUTES.changePassword}
        component={ChangePasswordScreen}
        options={{ title: t('changePassword.title') }}
      />
      <Stack.Screen
        name={ROUTES.deleteAccount}
        component={DeleteAccountScreen}
        options={{ title: t('deleteAccount.title') }}
      />
      <Stack.Screen name={ROUTES.legal} component={LegalScreen} />
    </Stack.Navigator>
  );
}
