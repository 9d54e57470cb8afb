import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const STORAGE_KEY = 'fakeBillingTransactions';
const STORE = Platform.OS === 'android' ? 'google_play' : 'app_store';
const PRICES = { credits_10: 4.99, credits_30: 11.99, credits_100: 29.99 };

/**
 * What the development server's verifier does with the receipt that `purchase` returns.
 * A receipt from `listUnfinishedPurchases` always verifies at once, so a retry succeeds.
 */
const VERIFIER_OPTIONS_BY_OUTCOME = {
  success: {},
  // Longer than the API client's timeout.
  slow: { delaySeconds: 20 },
  pending: { outcome: 'pending' }
};

function createReceipt({ transactionId, productId, accountToken }, verifierOptions) {
  const token = JSON.stringify({ transactionId, accountToken, ...verifierOptions });
  return { id: transactionId, store: STORE, productId, token };
}

async function readTransactions() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];
}

function writeTransactions(transactions) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(transactions));
}

function getPackPrice(productId) {
  const price = PRICES[productId];
  return { productId, displayPrice: `$${price}`, price, currency: 'USD' };
}

/**
 * Like a real store, it keeps a transaction across restarts until it is finished.
 * `chooseOutcome(packPrice)` resolves to 'success', 'slow', 'pending', 'failure' or 'cancel'.
 *
 * @returns {import('../../services/billing').Billing}
 */
export function createFakeBilling(chooseOutcome) {
  return {
    listPacks: async (productIds) => productIds.filter((id) => id in PRICES).map(getPackPrice),

    async purchase(productId, { accountToken }) {
      const outcome = await chooseOutcome(getPackPrice(productId));
      if (outcome === 'cancel') return null;
      if (outcome === 'failure') throw new Error(`Payment for productId=${productId} was declined`);

      const transaction = { transactionId: randomUUID(), productId, accountToken };
      await writeTransactions([...(await readTransactions()), transaction]);
      return createReceipt(transaction, VERIFIER_OPTIONS_BY_OUTCOME[outcome]);
    },

    async listUnfinishedPurchases() {
      const transactions = await readTransactions();
      return transactions.map((transaction) => createReceipt(transaction));
    },

    async finishPurchase(receipt) {
      const transactions = await readTransactions();
      await writeTransactions(
        transactions.filter(({ transactionId }) => transactionId !== receipt.id)
      );
    }
  };
}
