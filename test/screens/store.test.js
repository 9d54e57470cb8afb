import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '../../libs/errors';
import { BUY_TEN_CREDITS, findHome, openFromMenu, submitSignIn } from '../support/accountSteps';
import {
  dropResponses,
  failRequests,
  holdRequests,
  press,
  renderApp,
  renderSignedInApp,
  restartApp,
  setOnline
} from '../support/app';
import { createAccount, fetchBalance, fetchItems } from '../support/server';
import { createTestServices } from '../support/services';
import { openReviewStep } from '../support/steps';

const VERIFY_ENDPOINT = 'POST /purchases/verify';
const SUCCESS_TOAST = 'Purchase complete: 10 credits added.';

async function openStore() {
  const app = await renderSignedInApp({ balance: 5 });
  await openFromMenu('Store');
  return app;
}

/** Pays for 10 credits while the verification is unreachable, and then makes it reachable. */
async function createPendingPurchase() {
  const app = await openStore();
  const { restore } = failRequests(VERIFY_ENDPOINT);
  await press(BUY_TEN_CREDITS);
  await screen.findByText('Purchase pending');
  restore();
  return app;
}

async function expectSettledOnce({ account, services }) {
  expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
  expect(await fetchBalance(account)).toBe(15);
  expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
  expect(await services.receiptStore.listReceipts(account.id)).toEqual([]);
}

test("the chosen pack is bought at the store's price", async () => {
  const { account } = await openStore();

  await press(/30 credits/, 'radio');
  await press('Buy 30 credits for $11.99');

  expect(await screen.findByText('35 credits')).toBeOnTheScreen();
  expect(await fetchItems(account, '/payments')).toMatchObject([{ productId: 'credits_30' }]);
});

test('after "Get more" and a purchase, Review can generate', async () => {
  await renderSignedInApp({ balance: 0 });
  await openReviewStep();
  await press('Get more');

  await press(BUY_TEN_CREDITS);
  await screen.findByText(SUCCESS_TOAST);
  await press('Back');

  expect(await screen.findByText('You have 10 credits')).toBeOnTheScreen();
});

test('a cancelled payment shows no error and changes nothing', async () => {
  const { account, services } = await openStore();
  services.billing.chooseOutcome.mockResolvedValue('cancel');

  await press(BUY_TEN_CREDITS);

  await screen.findByRole('button', { name: BUY_TEN_CREDITS, busy: false });
  expect(services.billing.chooseOutcome).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/purchase/i)).toBeNull();
  expect(await fetchItems(account, '/payments')).toEqual([]);
});

test('a failed payment shows an error', async () => {
  const { services } = await openStore();
  services.billing.chooseOutcome.mockResolvedValue('failure');

  await press(BUY_TEN_CREDITS);

  expect(await screen.findByText(/The purchase didn’t go through/)).toBeOnTheScreen();
});

test('a purchase that needs approval says so', async () => {
  const { services } = await openStore();
  services.billing.chooseOutcome.mockRejectedValue(new AppError('purchase_deferred'));

  await press(BUY_TEN_CREDITS);

  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
});

test('offline, buying is disabled', async () => {
  const { services } = await openStore();
  await screen.findByRole('button', { name: BUY_TEN_CREDITS });

  await setOnline(services, false);

  expect(screen.getByRole('button', { name: BUY_TEN_CREDITS })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to buy credits.')).toBeOnTheScreen();
});

test('without Billing, Store says that purchases are not available', async () => {
  const account = await createAccount();
  await renderApp({ ...createTestServices(account.token), billing: undefined });

  await openFromMenu('Store');

  expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('during a slow verification the receipt is saved and the purchase is unfinished', async () => {
  const app = await openStore();
  const releaseVerification = holdRequests(VERIFY_ENDPOINT);

  await press(BUY_TEN_CREDITS);

  await screen.findByText('Confirming your purchase…');
  expect(await app.services.receiptStore.listReceipts(app.account.id)).toHaveLength(1);
  expect(await app.services.billing.listUnfinishedPurchases()).toHaveLength(1);
  releaseVerification();
  await expectSettledOnce(app);
});

test('a purchase is credited on the next launch if the app was killed right after payment', async () => {
  const app = await renderSignedInApp({ balance: 5 });
  await app.services.billing.purchase('credits_10', { accountToken: app.account.id });

  await restartApp(app.services);

  await expectSettledOnce(app);
  expect(await screen.findByRole('button', { name: /15 credits/ })).toBeOnTheScreen();
});

test('a verification whose response is lost credits once', async () => {
  const app = await openStore();
  const restoreResponses = dropResponses(VERIFY_ENDPOINT);
  await press(BUY_TEN_CREDITS);
  await screen.findByText('Purchase pending');

  restoreResponses();
  await press('Check again');

  await expectSettledOnce(app);
});

test("a payment that the store reports as pending isn't finished until it completes", async () => {
  const app = await openStore();
  app.services.billing.chooseOutcome.mockResolvedValue('pending');

  await press(BUY_TEN_CREDITS);
  await screen.findByText('Purchase pending');
  expect(await app.services.billing.listUnfinishedPurchases()).toHaveLength(1);
  await press('Check again');

  await expectSettledOnce(app);
});

test('a rejected receipt shows an error and is no longer pending', async () => {
  const { account, services } = await openStore();
  const receipt = { id: '1', store: 'app_store', productId: 'credits_10', token: 'forged' };
  jest.spyOn(services.billing, 'purchase').mockResolvedValue(receipt);

  await press(BUY_TEN_CREDITS);

  expect(await screen.findByText(/The store didn’t confirm this purchase/)).toBeOnTheScreen();
  expect(await services.receiptStore.listReceipts(account.id)).toEqual([]);
});

describe('a pending purchase', () => {
  test('cannot be bought again', async () => {
    await createPendingPurchase();

    expect(screen.getByRole('button', { name: BUY_TEN_CREDITS })).toBeDisabled();
  });

  test('is credited on reconnect', async () => {
    const app = await createPendingPurchase();

    await setOnline(app.services, false);
    await setOnline(app.services, true);

    await expectSettledOnce(app);
  });

  test('is credited from its saved receipt on launch, even if the store is unreachable', async () => {
    const { account, services } = await createPendingPurchase();
    jest.spyOn(services.billing, 'listUnfinishedPurchases').mockRejectedValue(new Error('timeout'));

    await restartApp(services);

    expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
    expect(await fetchBalance(account)).toBe(15);
  });

  test('is neither credited nor finished for the next user of the phone', async () => {
    const { account, services } = await createPendingPurchase();
    const nextAccount = await createAccount({ balance: 0 });
    await press('Back');
    await openFromMenu('Settings');
    await press('Sign out');
    const deleteReceipt = jest.spyOn(services.receiptStore, 'deleteReceipt');

    await submitSignIn(nextAccount);

    await findHome();
    await waitFor(() =>
      expect(deleteReceipt).toHaveBeenCalledWith(nextAccount.id, expect.anything())
    );
    expect(await fetchBalance(nextAccount)).toBe(0);
    expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
    expect(await services.receiptStore.listReceipts(account.id)).toHaveLength(1);
  });
});
