import {
  focusManager,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACTIVITY_KEY } from './useActivity';
import { useIsOnline } from './useIsOnline';
import { ME_KEY, useMe } from './useMe';
import { useServices } from './useServices';
import { showErrorToast, showToast } from '../libs/toast';
import { i18n } from '../locales';
import { verifyReceipt } from '../network/purchases';

export const RECEIPTS_KEY = ['receipts'];
const REDEMPTION_KEY = ['receiptRedemption'];
const RETRY_INTERVAL_MS = 30_000;

/** The server's final answers. After any other failure the receipt stays saved. */
const REJECTION_CODES = ['invalid_receipt', 'receipt_account_mismatch', 'sandbox_not_allowed'];

function createRedeemer(queryClient, services, accountId) {
  const { billing, crashReporter, haptics, receiptStore } = services;

  async function completePurchase(receipt, payment) {
    // If this fails, the store lists the purchase again and its replay finishes it.
    await billing.finishPurchase(receipt).catch(crashReporter.recordError);
    await receiptStore.deleteReceipt(accountId, receipt);
    queryClient.invalidateQueries({ queryKey: ME_KEY });
    queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY });
    if (payment.status === 'completed') {
      haptics.signalSuccess();
      showToast(i18n.t('store.purchased', { count: payment.units }), 'success');
    } else {
      showToast(i18n.t('store.purchaseRefunded'));
    }
  }

  /** Sends a saved receipt, and finishes its purchase only once the server has settled it. */
  async function redeemReceipt(receipt, onRejected) {
    try {
      const payment = await verifyReceipt(receipt);
      if (payment.status !== 'pending') await completePurchase(receipt, payment);
    } catch (error) {
      if (!REJECTION_CODES.includes(error.code)) return;
      // It stays unfinished with the store, which may hold it for another account on this phone.
      await receiptStore.deleteReceipt(accountId, receipt);
      onRejected?.(error);
    }
  }

  async function redeemUnsettledReceipts() {
    const awaitedIds = (await receiptStore.listReceipts(accountId)).map(({ id }) => id);
    // The saved receipts are sent even while the store is unreachable.
    const unfinishedReceipts = await billing.listUnfinishedPurchases().catch(() => []);
    for (const receipt of unfinishedReceipts) await receiptStore.saveReceipt(accountId, receipt);

    for (const receipt of await receiptStore.listReceipts(accountId)) {
      // The store keeps listing a rejected purchase, but the user is told only once.
      await redeemReceipt(receipt, awaitedIds.includes(receipt.id) ? showErrorToast : null);
    }
  }

  return { redeemReceipt, redeemUnsettledReceipts };
}

/**
 * `redeemReceipt(receipt)` sends one saved receipt. `retryReceipts()` sends all saved receipts and
 * the store's unfinished purchases. Both return at once, and the work is queued in order.
 */
export function useReceiptRedemption() {
  const queryClient = useQueryClient();
  const services = useServices();
  const redeemer = createRedeemer(queryClient, services, useMe().data?.id);

  const sharedOptions = {
    mutationKey: REDEMPTION_KEY,
    scope: { id: 'receipts' },
    onError: (error) => services.crashReporter.recordError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: RECEIPTS_KEY })
  };
  const redemption = useMutation({
    ...sharedOptions,
    mutationFn: (receipt) => redeemer.redeemReceipt(receipt, showErrorToast)
  });
  const retry = useMutation({ ...sharedOptions, mutationFn: redeemer.redeemUnsettledReceipts });

  return { redeemReceipt: redemption.mutate, retryReceipts: retry.mutate };
}

/** The `receipts` that are paid but not credited yet, and whether any is being sent now. */
export function usePendingReceipts() {
  const { receiptStore } = useServices();
  const accountId = useMe().data?.id;
  const { data: receipts = [] } = useQuery({
    queryKey: [...RECEIPTS_KEY, accountId],
    queryFn: () => receiptStore.listReceipts(accountId),
    networkMode: 'always',
    meta: { isTransient: true }
  });
  const isRedeeming = useIsMutating({ mutationKey: REDEMPTION_KEY }) > 0;

  return { receipts, isVerifying: isRedeeming && receipts.length > 0 };
}

/** Retries on launch, reconnect and return to the app, and periodically while a receipt waits. */
export function useReceiptRetries() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const accountId = useMe().data?.id;
  const { retryReceipts } = useReceiptRedemption();
  const { receipts, isVerifying } = usePendingReceipts();
  const isEnabled = Boolean(billing && accountId) && isOnline;
  const isWaiting = isEnabled && receipts.length > 0 && !isVerifying;

  useEffect(() => {
    if (!isEnabled) return undefined;
    retryReceipts();
    return focusManager.subscribe((isFocused) => isFocused && retryReceipts());
  }, [isEnabled, retryReceipts]);

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => retryReceipts(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting, retryReceipts]);
}
