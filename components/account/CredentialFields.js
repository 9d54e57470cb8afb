import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../constants/limits';
import { FormField } from '../FormField';

/** A field of a `useAccountForm`. Its return key focuses the field `nextName`, or else submits. */
function AccountField({ form, nextName, ...fieldProps }) {
  return (
    <FormField
      control={form.control}
      enterKeyHint={nextName ? 'next' : 'go'}
      submitBehavior="submit"
      onSubmitEditing={nextName ? () => form.setFocus(nextName) : form.submit}
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <AccountField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with a username, not with an e-mail address.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  return <AccountField isPassword autoComplete="current-password" {...fieldProps} />;
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();

  return (
    <AccountField
      isPassword
      hint={t('account.passwordHint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...fieldProps}
    />
  );
}
