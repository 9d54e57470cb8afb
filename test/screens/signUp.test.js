import { fireEvent, screen } from '@testing-library/react-native';

import { findHome, waitForCode } from '../support/accountSteps';
import { fillField, interceptRequests, press, renderApp } from '../support/app';
import { createClient, createEmail } from '../support/server';

const PASSWORD = 'linen and light';

async function fillSignUpForm(email, password = PASSWORD) {
  await renderApp();
  await press('Create account');
  await screen.findByText('Welcome to Pleatwise');
  await fillField('E-mail', email);
  await fillField('Password', password);
}

/** Signs up with a new address, and resolves to it with its first code. */
async function openCodeScreen() {
  const email = createEmail();
  await fillSignUpForm(email);
  await press('Create account');
  return { email, code: await waitForCode(email) };
}

afterEach(() => jest.restoreAllMocks());

test('a new user picks a role, enters the code and gets the welcome credits', async () => {
  const email = createEmail();
  await fillSignUpForm(` ${email.toUpperCase()} `);

  await press('Designer', 'checkbox');
  await press('Create account');
  await fillField('6-digit code', await waitForCode(email));

  expect(await screen.findByRole('button', { name: /5 credits/ })).toBeOnTheScreen();
  const { data } = await createClient().post('/auth/sign-in', { email, password: PASSWORD });
  expect(data.user.role).toBe('designer');
});

test('a short password is refused beside its field', async () => {
  await fillSignUpForm(createEmail(), 'short');

  await press('Create account');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('a second submission while the first is under way sends nothing', async () => {
  await fillSignUpForm(createEmail());
  const forwardRequest = jest.fn((config, sendToServer) => sendToServer());
  interceptRequests('POST /auth/sign-up', forwardRequest);
  const { onSubmitEditing } = screen.getByLabelText('Password').props;

  await Promise.all([onSubmitEditing(), onSubmitEditing()]);

  await screen.findByText('Check your e-mail');
  expect(forwardRequest).toHaveBeenCalledTimes(1);
});

test('a wrong code shows an error, and the right one still works when pasted with spaces', async () => {
  const { code } = await openCodeScreen();

  await fillField('6-digit code', code === '111111' ? '222222' : '111111');
  await screen.findByText(/That code is wrong or has expired/);
  await screen.findByRole('button', { name: 'Verify', busy: false });
  await fillField('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await findHome()).toBeOnTheScreen();
});

test('a new code can be requested after a delay', async () => {
  const { email } = await openCodeScreen();
  expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
  const getRealTime = Date.now;

  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);
  await press('Send a new code');
  await fillField('6-digit code', await waitForCode(email, 2));

  expect(await findHome()).toBeOnTheScreen();
});

test('reading the terms keeps the form', async () => {
  await fillSignUpForm('someone@example.com');

  await press('Terms of use');
  await fireEvent(await screen.findByTestId('web-page'), 'load');
  await press('Back');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('someone@example.com');
});
