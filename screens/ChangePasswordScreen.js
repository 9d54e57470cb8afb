import { useTranslation } from 'react-i18next';

import { NewPasswordField, PasswordField } from '../components/account/CredentialFields';
import { FormScreen } from '../components/account/FormScreen';
import { Notice } from '../components/Notice';
import { useAccountForm } from '../hooks/useAccountForm';
import { usePasswordChange } from '../hooks/useMe';
import { changePasswordSchema } from '../libs/accountSchemas';
import { showToast } from '../libs/toast';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const passwordChange = usePasswordChange();
  const form = useAccountForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    onSubmit: async (values) => {
      await passwordChange.mutateAsync(values);
      showToast(t('changePassword.done'), 'success');
      if (navigation.isFocused()) navigation.goBack();
    }
  });

  return (
    <FormScreen form={form} submitLabel={t('changePassword.submit')}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('changePassword.current')}
        nextName="newPassword"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('account.newPassword')}
        nextName="repeatedPassword"
      />
      <NewPasswordField
        form={form}
        name="repeatedPassword"
        label={t('changePassword.repeat')}
        hint={null}
      />
      <Notice message={t('changePassword.otherDevices')} />
    </FormScreen>
  );
}
