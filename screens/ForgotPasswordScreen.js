import { useTranslation } from 'react-i18next';

import { EmailField } from '../components/account/CredentialFields';
import { FormIntro } from '../components/account/FormIntro';
import { FormScreen } from '../components/account/FormScreen';
import { useAccountForm } from '../hooks/useAccountForm';
import { useResetCodeRequest } from '../hooks/useAuth';
import { forgotPasswordSchema } from '../libs/accountSchemas';
import { ROUTES } from '../navigation/routes';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const codeRequest = useResetCodeRequest();
  const form = useAccountForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await codeRequest.mutateAsync({ email });
      navigation.navigate(ROUTES.resetPassword, { email });
    }
  });

  return (
    <FormScreen form={form} submitLabel={t('forgotPassword.submit')}>
      <FormIntro heading={t('forgotPassword.heading')} message={t('forgotPassword.message')} />
      <EmailField form={form} />
    </FormScreen>
  );
}
