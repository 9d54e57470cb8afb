import AsyncStorage from '@react-native-async-storage/async-storage';

import { receiptStore } from '../../../services/receiptStore';

const RECEIPT = { id: '2000001', store: 'app_store', productId: 'credits_10', token: 'a.b.c' };

beforeEach(() => AsyncStorage.clear());

test('a receipt stored by version 1.0 is read', async () => {
  await AsyncStorage.setItem(
    'receipt:account-1:2000001',
    '{"id":"2000001","store":"app_store","productId":"credits_10","token":"a.b.c"}'
  );

  expect(await receiptStore.listReceipts('account-1')).toEqual([RECEIPT]);
});

test('a transaction that the store signed again replaces its saved receipt', async () => {
  const signedAgain = { ...RECEIPT, token: 'd.e.f' };

  await receiptStore.saveReceipt('account-1', RECEIPT);
  await receiptStore.saveReceipt('account-1', signedAgain);

  expect(await receiptStore.listReceipts('account-1')).toEqual([signedAgain]);
});

test("deleting one account's receipts keeps another's", async () => {
  await receiptStore.saveReceipt('account-1', RECEIPT);
  await receiptStore.saveReceipt('account-10', RECEIPT);

  await receiptStore.deleteReceipts('account-1');

  expect(await receiptStore.listReceipts('account-1')).toEqual([]);
  expect(await receiptStore.listReceipts('account-10')).toEqual([RECEIPT]);
});
