import { useTranslation } from 'react-i18next';

import { CodeField } from '../components/account/CodeField';
import { FormIntro } from '../components/account/FormIntro';
import { FormScreen } from '../components/account/FormScreen';
import { ResendCode } from '../components/account/ResendCode';
import { useAccountForm } from '../hooks/useAccountForm';
import { useEmailVerification, useVerificationCodeRequest } from '../hooks/useAuth';
import { verifyEmailSchema } from '../libs/accountSchemas';

export function VerifyEmailScreen({ route }) {
  const { t } = useTranslation();
  // The navigation state is never stored or linked, and signing in discards it.
  const { email, password } = route.params;
  const verification = useEmailVerification();
  const codeRequest = useVerificationCodeRequest();
  const form = useAccountForm({
    schema: verifyEmailSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => verification.mutateAsync({ email, code, password })
  });

  return (
    <FormScreen form={form} submitLabel={t('verifyEmail.submit')}>
      <FormIntro heading={t('code.heading')} message={t('verifyEmail.message', { email })} />
      <CodeField control={form.control} onComplete={form.submit} />
      <ResendCode email={email} mutation={codeRequest} hint={t('verifyEmail.hint')} />
    </FormScreen>
  );
}
