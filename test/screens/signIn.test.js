import { screen } from '@testing-library/react-native';

import { fillField, press, renderApp, setOnline } from '../support/app';
import { createAccount } from '../support/server';

async function signIn(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await press('Sign in');
}

test('an e-mail with outer spaces and capitals signs in and opens Home', async () => {
  const account = await createAccount();
  await renderApp();

  await signIn(` ${account.email.toUpperCase()} `, account.password);

  expect(await screen.findByText('No previews yet, start with a room photo.')).toBeOnTheScreen();
});

test('a wrong password shows an error', async () => {
  const account = await createAccount();
  await renderApp();

  await signIn(account.email, 'not the password');

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('offline, a banner shows and the button is disabled', async () => {
  const { services } = await renderApp();

  await setOnline(services, false);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
