import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STACK_SCREEN_OPTIONS } from './Header';
import { ROUTES } from './routes';
import { Logo } from '../components/Logo';
import { sizes, spacing } from '../constants/theme';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen';

const Stack = createNativeStackNavigator();

function HeaderLogo() {
  return (
    <View style={styles.logo}>
      <Logo size={sizes.swatchDot} />
    </View>
  );
}

export function AuthNavigator() {
  const { t } = useTranslation();

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name={ROUTES.signIn}
        component={SignInScreen}
        options={{ title: t('common.appName'), headerLeft: () => <HeaderLogo /> }}
      />
      <Stack.Screen
        name={ROUTES.signUp}
        component={SignUpScreen}
        options={{ title: t('signUp.title') }}
      />
      <Stack.Screen
        name={ROUTES.verifyEmail}
        component={VerifyEmailScreen}
        options={{ title: t('verifyEmail.title') }}
      />
      <Stack.Screen
        name={ROUTES.forgotPassword}
        component={ForgotPasswordScreen}
        options={{ title: t('resetPassword.title') }}
      />
      <Stack.Screen
        name={ROUTES.resetPassword}
        component={ResetPasswordScreen}
        options={{ title: t('resetPassword.title') }}
      />
      <Stack.Screen name={ROUTES.legal} component={LegalScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  logo: { paddingLeft: spacing.md }
});
