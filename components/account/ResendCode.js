import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast, showToast } from '../../libs/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';

// A new code voids the one that is still on its way, and the server allows few e-mails an hour.
const RESEND_DELAY_SECONDS = 30;

/** `mutation` takes `{ email }` and sends a code. */
export function ResendCode({ email, mutation, hint }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  function handleSent() {
    restartCountdown();
    showToast(t('code.resent'), 'success');
  }

  return (
    <View>
      <Button
        variant="link"
        label={isWaiting ? t('code.resendIn', { count: remainingSeconds }) : t('code.resend')}
        isDisabled={isWaiting || !isOnline}
        isLoading={mutation.isPending}
        onPress={() =>
          mutation.mutate({ email }, { onSuccess: handleSent, onError: showErrorToast })
        }
      />
      <AppText variant="label" color="textMuted" isCentered>
        {hint}
      </AppText>
    </View>
  );
}
