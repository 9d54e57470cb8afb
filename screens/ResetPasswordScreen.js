import { useTranslation } from 'react-i18next';

import { CodeField } from '../components/account/CodeField';
import { NewPasswordField } from '../components/account/CredentialFields';
import { FormIntro } from '../components/account/FormIntro';
import { FormScreen } from '../components/account/FormScreen';
import { ResendCode } from '../components/account/ResendCode';
import { useAccountForm } from '../hooks/useAccountForm';
import { usePasswordReset, useResetCodeRequest } from '../hooks/useAuth';
import { resetPasswordSchema } from '../libs/accountSchemas';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const passwordReset = usePasswordReset();
  const codeRequest = useResetCodeRequest();
  const form = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    onSubmit: (values) => passwordReset.mutateAsync({ email, ...values })
  });

  return (
    <FormScreen form={form} submitLabel={t('resetPassword.submit')}>
      <FormIntro heading={t('code.heading')} message={t('resetPassword.message', { email })} />
      <CodeField control={form.control} onComplete={() => form.setFocus('newPassword')} />
      <NewPasswordField form={form} name="newPassword" label={t('account.newPassword')} />
      <ResendCode email={email} mutation={codeRequest} hint={t('resetPassword.hint')} />
    </FormScreen>
  );
}
