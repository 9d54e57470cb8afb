import { screen } from '@testing-library/react-native';

import {
  BUY_TEN_CREDITS,
  openActivityTab,
  openFromMenu,
  waitForRows
} from '../support/accountSteps';
import { press, renderSignedInApp } from '../support/app';
import { fetchBalance, fetchItems, setGeneratorMode } from '../support/server';
import { openReviewStep } from '../support/steps';

test('5. a failed run is refunded, with one debit and one credit in the ledger', async () => {
  await setGeneratorMode('error');
  const { account } = await renderSignedInApp({ balance: 5 });
  await openReviewStep();

  await press('Generate');
  await screen.findByText('1 credit was returned to you.');
  await press('Back');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /5 credits/ })).toBeOnTheScreen();
  expect(await fetchBalance(account)).toBe(5);
  await openActivityTab('Ledger');
  const [credit, debit, startingBalance] = await waitForRows(3, 'listitem');
  expect(credit).toHaveTextContent(/Refund: preview.*\+1Credit/);
  expect(debit).toHaveTextContent(/Preview.*−1Debit/);
  expect(startingBalance).toHaveTextContent(/\+5Credit/);
});

test('6. with no credits, Generate is disabled and "Get more" leads to Store', async () => {
  await renderSignedInApp({ balance: 0 });

  await openReviewStep();

  expect(await screen.findByText('You have no credits left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  await press('Get more');
  expect(await screen.findByRole('heading', { name: 'Store' })).toBeOnTheScreen();
});

test('7. a pack of 10 is credited once and listed as completed', async () => {
  const { account, services } = await renderSignedInApp({ balance: 5 });
  const finishPurchase = jest.spyOn(services.billing, 'finishPurchase');
  await openFromMenu('Store');

  await press(BUY_TEN_CREDITS);

  expect(await screen.findByText('15 credits')).toBeOnTheScreen();
  await press('Back');
  await openActivityTab('Payments');
  const [row] = await waitForRows(1, 'listitem');
  expect(row).toHaveTextContent(/^10 credits.*\$4\.99Completed$/);

  const [[{ store, productId, token }]] = finishPurchase.mock.calls;
  const replay = await account.api.post('/purchases/verify', { store, productId, token });
  expect(await fetchItems(account, '/payments')).toEqual([replay.data]);
  expect(await fetchBalance(account)).toBe(15);
});
