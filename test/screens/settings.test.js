import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findHome,
  openFromMenu,
  submitPasswordChange,
  submitSignIn,
  waitForCache
} from '../support/accountSteps';
import {
  dropResponses,
  failRequests,
  fillField,
  press,
  renderSignedInApp,
  restartApp,
  setOnline
} from '../support/app';
import { createAccount, createClient } from '../support/server';
import { openFabricStep } from '../support/steps';

const NEW_PASSWORD = 'linen and light';
const CONFIRMATION_LABEL = 'Type DELETE to confirm';

async function openSettings(accountOptions) {
  const app = await renderSignedInApp(accountOptions);
  await openFromMenu('Settings');
  return app;
}

/** Opens Settings for a user who has a draft with a photo, and a cached History. */
async function openSettingsWithLocalData() {
  const app = await renderSignedInApp({ generationCount: 1 });
  await openFabricStep();
  await waitForCache('outputs');
  await restartApp(app.services);
  await openFromMenu('Settings');
  return app;
}

async function expectNoLocalData({ account, services }) {
  await waitFor(() => expect(services.imageCache.clear).toHaveBeenCalled());
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const userData = new RegExp([account.id, account.email, 'outputs', 'fileName'].join('|'));
  expect(JSON.stringify(entries)).not.toMatch(userData);
  expect(services.photoFiles.draftPhotos.size).toBe(0);
  expect(await services.tokenStore.readToken()).toBeNull();
}

function findSignIn() {
  return screen.findByRole('button', { name: 'Sign in' });
}

describe('the role', () => {
  const fetchRole = async (account) => (await account.api.get('/me')).data.role;

  test('is saved when chosen and cleared when pressed again', async () => {
    const { account } = await openSettings();

    await press('Dealer', 'checkbox');
    await waitFor(async () => expect(await fetchRole(account)).toBe('dealer'));
    await press('Dealer', 'checkbox');

    await waitFor(async () => expect(await fetchRole(account)).toBe('unset'));
  });

  test('reverts with an error if it is not saved', async () => {
    await openSettings();
    failRequests('PATCH /me');

    await press('Dealer', 'checkbox');

    expect(await screen.findByText(/We can’t reach Pleatwise/)).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: 'Dealer', checked: false })).toBeEnabled();
  });
});

describe('a password change', () => {
  test('with a wrong current password shows an error and keeps the session', async () => {
    await openSettings();
    await press('Change password');

    await submitPasswordChange('not the password', NEW_PASSWORD);

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('on another phone leads to Sign in at the next request, and keeps the draft', async () => {
    const { account } = await openSettingsWithLocalData();
    const { data: otherSession } = await createClient().post('/auth/sign-in', {
      email: account.email,
      password: account.password
    });
    await createClient({ Authorization: `Bearer ${otherSession.token}` }).post('/me/password', {
      currentPassword: account.password,
      newPassword: NEW_PASSWORD
    });

    await press('Dealer', 'checkbox');
    await screen.findByText('Your session has ended. Sign in again to continue.');
    await submitSignIn({ email: account.email, password: NEW_PASSWORD });

    expect(await screen.findByRole('button', { name: /Continue your project/ })).toBeOnTheScreen();
  });
});

describe('a legal page', () => {
  test.each([
    ['Terms of use', '/legal/terms'],
    ['Privacy policy', '/legal/privacy']
  ])('"%s" opens %s in the app', async (title, path) => {
    await openSettings();

    await press(title);

    const { url } = (await screen.findByTestId('web-page')).props;
    expect(url).toBe(process.env.TEST_API_URL + path);
    expect((await createClient().get(url)).data).toContain(`<h1>${title}</h1>`);
  });

  test('that fails to load can be retried', async () => {
    await openSettings();
    await press('Terms of use');

    await fireEvent(await screen.findByTestId('web-page'), 'error');
    await press('Try again');

    expect(await screen.findByTestId('web-page')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('revokes the token and leaves no page, image or draft', async () => {
    const app = await openSettingsWithLocalData();

    await press('Sign out');

    await findSignIn();
    await expectNoLocalData(app);
    await waitFor(() => expect(app.account.api.get('/me')).rejects.toMatchObject({ status: 401 }));
  });

  test('works offline', async () => {
    const app = await openSettingsWithLocalData();
    await setOnline(app.services, false);

    await press('Sign out');

    await findSignIn();
    await expectNoLocalData(app);
  });

  test('shows the next user nothing of the previous one', async () => {
    await openSettingsWithLocalData();
    await press('Sign out');
    await findSignIn();
    failRequests('GET /generations');

    await submitSignIn(await createAccount());

    await findHome();
    expect(screen.queryByText(/Today|Continue your project/)).toBeNull();
  });

  test('does nothing unless it is confirmed', async () => {
    const { account, services } = await openSettings();
    services.dialogs.confirm.mockResolvedValue(false);

    await press('Sign out');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(await services.tokenStore.readToken()).toBe(account.token);
  });
});

describe('deleting the account', () => {
  test('is disabled until DELETE is typed in full, and offline', async () => {
    const { services } = await openSettings();
    await press('Delete account');
    const getButton = () => screen.getByRole('button', { name: 'Delete my account' });

    await fillField(CONFIRMATION_LABEL, 'DELET');
    expect(getButton()).toBeDisabled();
    await fillField(CONFIRMATION_LABEL, 'DELETE ');
    expect(getButton()).toBeEnabled();
    await setOnline(services, false);
    expect(getButton()).toBeDisabled();
  });

  test('leaves nothing on the phone, not even a saved receipt', async () => {
    const app = await openSettingsWithLocalData();
    await app.services.receiptStore.saveReceipt(app.account.id, { id: 'unsettled' });
    await press('Delete account');

    await fillField(CONFIRMATION_LABEL, 'DELETE');
    await press('Delete my account');

    await screen.findByText('Your account was deleted.');
    await expectNoLocalData(app);
  });

  test('leaves nothing on the phone after a lost response', async () => {
    const app = await openSettingsWithLocalData();
    const restoreResponses = dropResponses('DELETE /me');
    await press('Delete account');
    await fillField(CONFIRMATION_LABEL, 'DELETE');
    await press('Delete my account');
    await screen.findByText(/We can’t reach Pleatwise/);

    restoreResponses();
    await press('Delete my account');

    await findSignIn();
    await expectNoLocalData(app);
  });
});
