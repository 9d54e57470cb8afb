import AsyncStorage from '@react-native-async-storage/async-storage';

const getKeyPrefix = (accountId) => `receipt:${accountId}:`;

async function listKeys(accountId) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(accountId)));
}

/** The receipts that the server has not settled yet, by account. They outlive a sign-out. */
export const receiptStore = {
  async listReceipts(accountId) {
    const keys = await listKeys(accountId);
    const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
    // A value is null if its receipt was deleted after the keys were read.
    return values.filter(Boolean).map((value) => JSON.parse(value));
  },

  /** Replaces a saved receipt that has the same `id`. */
  saveReceipt: (accountId, receipt) =>
    AsyncStorage.setItem(getKeyPrefix(accountId) + receipt.id, JSON.stringify(receipt)),

  deleteReceipt: (accountId, receipt) =>
    AsyncStorage.removeItem(getKeyPrefix(accountId) + receipt.id),

  async deleteReceipts(accountId) {
    const keys = await listKeys(accountId);
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  }
};
