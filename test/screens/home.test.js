import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { findHome, submitSignIn, waitForCache } from '../support/accountSteps';
import { press, renderApp, renderSignedInApp, restartApp, setOnline } from '../support/app';
import { createAccount, fetchItems } from '../support/server';
import { createTestServices } from '../support/services';
import { openFabricStep, openStyleStep } from '../support/steps';

const DRAFT_ROW = /Continue your project/;

/** Leaves a draft with a photo, and the app on Sign in because its token was revoked. */
async function expireSessionWithDraft() {
  const { account, services } = await renderSignedInApp();
  await openFabricStep();
  await account.api.post('/auth/sign-out');
  await restartApp(services);
  await screen.findByRole('button', { name: 'Sign in' });
  return { account, services };
}

async function signIn(account) {
  await submitSignIn(account);
  await findHome();
}

async function findRecentThumbnail() {
  const row = await screen.findByRole('button', { name: /Today/ });
  return row.queryAll(({ props }) => 'cachePolicy' in props)[0];
}

test('Home shows the balance and the three most recent generations', async () => {
  await renderSignedInApp({ balance: 7, generationCount: 5 });

  expect(await screen.findAllByRole('button', { name: /Today/ })).toHaveLength(3);
  expect(screen.getByRole('button', { name: /7 credits/ })).toBeOnTheScreen();
});

test('a recent result opens offline after a restart', async () => {
  const { services } = await renderSignedInApp({ generationCount: 1 });
  await waitForCache('outputs');

  await setOnline(services, false);
  await restartApp(services);
  await press(/Today/);

  expect(await screen.findByRole('slider')).toBeOnTheScreen();
});

test("a thumbnail's cache key does not depend on the token", async () => {
  const { account } = await renderSignedInApp({ generationCount: 1 });
  const [{ thumbnailKey }] = await fetchItems(account, '/generations');

  const image = await findRecentThumbnail();

  expect(image.props).toMatchObject({
    cachePolicy: 'memory-disk',
    source: [{ cacheKey: thumbnailKey }]
  });
});

test('a thumbnail that fails offline loads again on reconnect', async () => {
  const { services } = await renderSignedInApp({ generationCount: 1 });
  const failedImage = await findRecentThumbnail();
  await setOnline(services, false);
  await fireEvent(failedImage, 'error', { nativeEvent: { error: 'offline' } });

  await setOnline(services, true);

  expect(failedImage).not.toBeOnTheScreen();
  expect(await findRecentThumbnail()).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const { services } = await renderSignedInApp();
  const [fabricName] = await openStyleStep();
  await press('Ripple fold', 'radio');

  await restartApp(services);
  await press(new RegExp(`Continue your project.*${fabricName}`));

  expect(await screen.findByRole('radio', { name: 'Ripple fold' })).toBeChecked();
});

test('New project keeps the unfinished draft unless the user confirms', async () => {
  const { services } = await renderSignedInApp();
  await openFabricStep();
  await restartApp(services);
  services.dialogs.confirm.mockResolvedValue(false);

  await press('New project');

  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: DRAFT_ROW })).toBeOnTheScreen();
});

test('a draft stored as version 1 opens', async () => {
  const account = await createAccount();
  const storedDraft = require('../fixtures/draft-v1.json');
  await AsyncStorage.setItem('draft', JSON.stringify(storedDraft));
  await renderApp(createTestServices(account.token));

  await press(/Continue your project.*Study/);

  expect(await screen.findByRole('radio', { name: 'Relaxed' })).toBeChecked();
  expect(screen.getByLabelText('Describe the look')).toHaveDisplayValue('Quiet and warm');
});

test('an expired session keeps the draft for the same user', async () => {
  const { account } = await expireSessionWithDraft();

  await signIn(account);

  expect(screen.getByRole('button', { name: DRAFT_ROW })).toBeOnTheScreen();
});

test('an expired session deletes the cached images', async () => {
  const { services } = await expireSessionWithDraft();

  expect(services.imageCache.clear).toHaveBeenCalled();
});

test('a cached response that breaks Home is discarded on the way back', async () => {
  const { services } = await renderSignedInApp({ generationCount: 1 });
  await waitForCache('outputs');
  const cacheJson = await AsyncStorage.getItem('queryCache');
  await AsyncStorage.setItem('queryCache', cacheJson.replace('"outputs"', '"renamed"'));
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await restartApp(services);

  await press('Back to Home');

  expect(await screen.findByRole('button', { name: /Today/ })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('another user gets neither the draft nor its photo', async () => {
  const { services } = await expireSessionWithDraft();

  await signIn(await createAccount());

  expect(screen.queryByRole('button', { name: DRAFT_ROW })).toBeNull();
  expect(services.photoFiles.draftPhotos.size).toBe(0);
});
