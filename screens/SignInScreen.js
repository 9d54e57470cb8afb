import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmailField, PasswordField } from '../components/account/CredentialFields';
import { FormIntro } from '../components/account/FormIntro';
import { FormScreen } from '../components/account/FormScreen';
import { Button } from '../components/Button';
import { Picture } from '../components/Picture';
import { SAMPLE_PREVIEW } from '../constants/sampleRooms';
import { radii, sizes, spacing } from '../constants/theme';
import { useAccountForm } from '../hooks/useAccountForm';
import { useSignIn, useVerificationCodeRequest } from '../hooks/useAuth';
import { signInSchema } from '../libs/accountSchemas';
import { showErrorToast } from '../libs/toast';
import { ROUTES } from '../navigation/routes';

// On a shorter screen the form would leave only a strip of the picture.
const MIN_HEIGHT_FOR_PICTURE = 640;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  const signIn = useSignIn();
  const codeRequest = useVerificationCodeRequest();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn.mutateAsync
  });

  function openWithEmail(route) {
    navigation.navigate(route, { email: form.getValues('email') });
  }

  function startVerification() {
    const credentials = signIn.variables;
    codeRequest.mutate(credentials, {
      onSuccess: () => navigation.navigate(ROUTES.verifyEmail, credentials),
      onError: showErrorToast
    });
  }

  const verificationAction = form.error?.code === 'email_not_verified' && {
    label: t('signIn.sendCode'),
    isLoading: codeRequest.isPending,
    onPress: startVerification
  };

  return (
    <FormScreen form={form} submitLabel={t('signIn.submit')} errorAction={verificationAction}>
      {hasPicture && <Picture image={SAMPLE_PREVIEW} style={styles.picture} />}
      <FormIntro heading={t('home.heading')} />
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} name="password" label={t('account.password')} />
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('signIn.signUp')}
          onPress={() => openWithEmail(ROUTES.signUp)}
        />
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => openWithEmail(ROUTES.forgotPassword)}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Takes the height that the form leaves.
  picture: { flex: 1, minHeight: sizes.emblem, borderRadius: radii.card },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm
  }
});
