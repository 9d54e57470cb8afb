import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingReceipts, useReceiptRedemption } from '../../hooks/useReceipts';
import { Notice } from '../Notice';

/** Renders nothing unless a purchase is waiting for its credits. */
export function PendingPurchaseNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { receipts, isVerifying } = usePendingReceipts();
  const { retryReceipts } = useReceiptRedemption();

  if (receipts.length === 0) return null;
  if (isVerifying) {
    return <Notice title={t('store.verifying')} message={t('store.verifyingHint')} />;
  }
  return (
    <Notice
      tone="warning"
      title={t('store.pending', { count: receipts.length })}
      message={t('store.pendingHint')}
      action={isOnline && { label: t('store.checkAgain'), onPress: () => retryReceipts() }}
    />
  );
}
