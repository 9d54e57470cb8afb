import { screen } from '@testing-library/react-native';

import {
  expandList,
  openActivityTab,
  openFromMenu,
  waitForCache,
  waitForRows
} from '../support/accountSteps';
import { failRequests, press, renderSignedInApp, restartApp, setOnline } from '../support/app';
import { buyPack, fetchItems, refundPayment } from '../support/server';

test('each tab without rows says so', async () => {
  await renderSignedInApp({ balance: 0 });
  await openFromMenu('Account activity');

  for (const tab of ['Quota', 'Ledger', 'Payments']) {
    await press(tab, 'radio');
    expect(await screen.findByText('No records yet.')).toBeOnTheScreen();
  }
});

test('Quota shows 20 rows, and the rest after "Load more"', async () => {
  await renderSignedInApp({ balance: 5, generationCount: 21 });
  await openActivityTab('Quota');
  await expandList();

  await waitForRows(20, 'listitem');
  await press('Load more');

  const rows = await waitForRows(22, 'listitem');
  expect(rows[0]).toHaveTextContent(/Credits used.*−1Balance 5/);
  expect(rows[21]).toHaveTextContent(/Credits added.*\+26Balance 26/);
});

test("a store's refund shows in Quota and Payments", async () => {
  const { account } = await renderSignedInApp({ balance: 5 });
  await refundPayment(await buyPack(account, 'credits_10'));

  await openActivityTab('Quota');
  const [revocation] = await waitForRows(3, 'listitem');
  expect(revocation).toHaveTextContent(/Purchase refunded.*−10Balance 5/);

  await press('Payments', 'radio');
  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('Ledger keeps the row of a deleted item', async () => {
  const { account } = await renderSignedInApp({ generationCount: 1 });
  const [generation] = await fetchItems(account, '/generations');
  await account.api.delete(`/generations/${generation.id}`);

  await openActivityTab('Ledger');

  expect(await screen.findByText('deleted item')).toBeOnTheScreen();
});

test('a list that fails to load can be retried', async () => {
  await renderSignedInApp();
  const { restore } = failRequests('GET /quota-events');
  await openActivityTab('Quota');
  await screen.findByText('This didn’t load');

  restore();
  await press('Try again');

  expect(await screen.findByText('Credits added')).toBeOnTheScreen();
});

test('a tab that was never viewed is visible offline after a restart', async () => {
  const { account, services } = await renderSignedInApp();
  await buyPack(account, 'credits_30');
  await openActivityTab('Quota');
  await waitForCache('credits_30');

  await setOnline(services, false);
  await restartApp(services);
  await openActivityTab('Payments');

  expect(await screen.findByText('$11.99')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
