import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { STACK_SCREEN_OPTIONS } from './Header';
import { ROUTES } from './routes';
import { SignInScreen } from '../screens/SignInScreen';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  const { t } = useTranslation();

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name={ROUTES.signIn}
        component={SignInScreen}
        options={{ title: t('common.appName') }}
      />
    </Stack.Navigator>
  );
}
