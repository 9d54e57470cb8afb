import { fireEvent, screen } from '@testing-library/react-native';

import { findHome, submitSignIn, waitForCode } from '../support/accountSteps';
import { failRequests, fillField, press, renderApp, setOnline } from '../support/app';
import { createAccount, createClient, createEmail } from '../support/server';

const NEW_PASSWORD = 'linen and light';

test('an e-mail with outer spaces and capitals signs in and opens Home', async () => {
  const account = await createAccount();
  await renderApp();

  await submitSignIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

  expect(await screen.findByText('No previews yet, start with a room photo.')).toBeOnTheScreen();
});

test('a wrong password shows an error', async () => {
  const account = await createAccount();
  await renderApp();

  await submitSignIn({ ...account, password: 'not the password' });

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('an address that only the server rejects gets its error beside the field', async () => {
  await renderApp();

  await submitSignIn({ email: 'two..dots@example.com', password: NEW_PASSWORD });

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('an unreachable server shows an error and keeps what was typed', async () => {
  await renderApp();
  failRequests('POST /auth/sign-in');

  await submitSignIn({ email: 'someone@example.com', password: NEW_PASSWORD });

  expect(await screen.findByText(/We can’t reach Pleatwise/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('an unverified user gets a new code and finishes signing up', async () => {
  const credentials = { email: createEmail(), password: NEW_PASSWORD };
  await createClient().post('/auth/sign-up', credentials);
  await waitForCode(credentials.email);
  await renderApp();

  await submitSignIn(credentials);
  await screen.findByText('Verify your e-mail address before you sign in.');
  await press('Send me a code');
  await fillField('6-digit code', await waitForCode(credentials.email, 2));

  expect(await findHome()).toBeOnTheScreen();
});

test('offline, a banner shows and neither the button nor the return key submits', async () => {
  const { services } = await renderApp();
  await screen.findByLabelText('Password');

  await setOnline(services, false);
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.queryByText('Enter your password.')).toBeNull();
});

test('a forgotten password is replaced with an e-mailed code', async () => {
  const { email } = await createAccount();
  await renderApp();
  await fillField('E-mail', email);

  await press('Forgot password?');
  await press('Send code');
  await fillField('6-digit code', await waitForCode(email));
  await fillField('New password', NEW_PASSWORD);
  await press('Save and sign in');

  expect(await findHome()).toBeOnTheScreen();
  const response = await createClient().post('/auth/sign-in', { email, password: NEW_PASSWORD });
  expect(response.status).toBe(200);
});
