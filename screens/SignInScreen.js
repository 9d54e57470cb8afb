import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FooterHint } from '../components/FooterHint';
import { FormField } from '../components/FormField';
import { Notice } from '../components/Notice';
import { ScrollScreen } from '../components/Screen';
import { useSignIn } from '../hooks/useAuth';
import { useIsOnline } from '../hooks/useIsOnline';
import { signInSchema } from '../libs/accountSchemas';
import { getErrorMessage } from '../libs/errors';

export function SignInScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' }
  });
  const submit = handleSubmit((credentials) => signIn.mutate(credentials));

  const footer = (
    <>
      {!isOnline && <FooterHint message={t('signIn.offline')} />}
      <Button
        label={t('signIn.submit')}
        isDisabled={!isOnline}
        isLoading={signIn.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <AppText variant="display" role="heading">
        {t('signIn.heading')}
      </AppText>
      {signIn.isError && <Notice tone="error" message={getErrorMessage(signIn.error)} />}
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={isOnline ? submit : undefined}
      />
    </ScrollScreen>
  );
}
