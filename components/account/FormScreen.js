import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../libs/errors';
import { Button } from '../Button';
import { FooterHint } from '../FooterHint';
import { Notice } from '../Notice';
import { ScrollScreen } from '../Screen';

/**
 * A screen for a `useAccountForm`, with its error and submit button in the footer. The button is
 * disabled offline and while there is a `blockedReason`. `errorAction` goes to the error's `Notice`.
 */
export function FormScreen({ form, submitLabel, variant, blockedReason, errorAction, children }) {
  const { t } = useTranslation();
  const disabledReason = useIsOnline() ? blockedReason : t('offline.submit');

  const footer = (
    <>
      {form.error && (
        <Notice tone="error" message={getErrorMessage(form.error)} action={errorAction} />
      )}
      {disabledReason && <FooterHint message={disabledReason} />}
      <Button
        label={submitLabel}
        variant={variant}
        isDisabled={Boolean(disabledReason)}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return <ScrollScreen footer={footer}>{children}</ScrollScreen>;
}
