import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMe } from './useMe';
import { RECEIPTS_KEY, useReceiptRedemption } from './useReceipts';
import { useServices } from './useServices';
import { wrapError } from '../libs/errors';
import { combinePacks } from '../libs/purchases';
import { fetchCreditPacks } from '../network/purchases';

const CREDIT_PACKS_KEY = ['creditPacks'];

/** Awaits a call to `Billing`, and converts a failure that is not an `AppError` to `errorCode`. */
async function awaitBilling(promise, errorCode) {
  try {
    return await promise;
  } catch (error) {
    throw wrapError(error, errorCode);
  }
}

async function fetchPricedPacks(billing) {
  const packs = await fetchCreditPacks();
  const productIds = packs.map(({ productId }) => productId);
  const prices = await awaitBilling(billing.listPacks(productIds), 'prices_unavailable');
  return combinePacks(packs, prices);
}

/** The packs that both the server and the store know. Needs `services.billing`. */
export function useCreditPacks() {
  const { billing } = useServices();
  return useQuery({ queryKey: CREDIT_PACKS_KEY, queryFn: () => fetchPricedPacks(billing) });
}

/** A mutation that takes a product id and ends once the receipt is saved or the user cancels. */
export function usePurchase() {
  const queryClient = useQueryClient();
  const { billing, receiptStore } = useServices();
  const accountId = useMe().data?.id;
  const { redeemReceipt } = useReceiptRedemption();

  async function purchasePack(productId) {
    const payment = billing.purchase(productId, { accountToken: accountId });
    const receipt = await awaitBilling(payment, 'purchase_failed');
    if (!receipt) return;
    await receiptStore.saveReceipt(accountId, receipt);
    redeemReceipt(receipt);
    await queryClient.invalidateQueries({ queryKey: RECEIPTS_KEY });
  }

  return useMutation({ mutationFn: purchasePack });
}
