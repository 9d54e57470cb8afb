import { screen } from '@testing-library/react-native';

import { openFromMenu, submitPasswordChange, submitSignIn } from '../support/accountSteps';
import { fillField, interceptRequests, press, renderSignedInApp } from '../support/app';
import { createClient } from '../support/server';

test('11. a new password of 9 characters is blocked, and one of 12 is saved', async () => {
  const { account } = await renderSignedInApp();
  const forwardRequest = jest.fn((config, sendToServer) => sendToServer());
  interceptRequests('POST /me/password', forwardRequest);
  await openFromMenu('Settings');
  await press('Change password');

  await submitPasswordChange(account.password, 'nine-char');
  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(forwardRequest).not.toHaveBeenCalled();

  await submitPasswordChange(account.password, 'twelve-chars');
  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  const credentials = { email: account.email, password: 'twelve-chars' };
  expect((await createClient().post('/auth/sign-in', credentials)).status).toBe(200);
});

test('12. typing DELETE and confirming signs out, and signing in again fails', async () => {
  const { account } = await renderSignedInApp();
  await openFromMenu('Settings');
  await press('Delete account');

  await fillField('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  await submitSignIn(account);
  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});
