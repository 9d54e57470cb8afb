const { createSampleHistory } = require('./sampleHistory');
const { expect, test } = require('../browser/support/app');
const {
  buyPack,
  createClient,
  createEmail,
  fetchCodes,
  fetchItems,
  queuePreview,
  refundPayment,
  setGeneratorMode
} = require('../support/server');

const PASSWORD = 'linen and light';

test('Sign in', async ({ app, context }) => {
  const email = createEmail();
  await app.open();
  await app.waitForText('Forgot password?');
  await app.capture('sign-in');
  await app.press('Sign in');
  await app.capture('sign-in-invalid');
  await app.fill('E-mail', email);
  await app.fill('Password', PASSWORD);
  await app.press('Sign in');
  await app.waitForText('don’t match');
  await app.capture('sign-in-wrong');
  await createClient().post('/auth/sign-up', { email, password: PASSWORD });
  await app.press('Sign in');
  await app.waitForText('Send me a code');
  await app.capture('sign-in-unverified');

  await app.press('Forgot password?');
  await app.capture('forgot-password');
  await app.press('Send code');
  await app.fill('6-digit code', '4820');
  await app.capture('reset-password');

  await app.open();
  await app.waitForText('Forgot password?');
  await context.setOffline(true);
  await app.capture('sign-in-offline');
});

test('Sign up', async ({ app }) => {
  const email = createEmail();
  await app.open();
  await app.press('Create account');
  await app.capture('sign-up');
  await app.fill('E-mail', email);
  await app.fill('Password', 'short');
  await app.press('Designer', 'checkbox');
  await app.press('Create account');
  await app.capture('sign-up-invalid');
  await app.fill('Password', PASSWORD);
  await app.press('Create account');
  await app.waitForText('Check your e-mail');
  await app.capture('verify-email');

  await expect.poll(() => fetchCodes(email)).toHaveLength(1);
  const [code] = await fetchCodes(email);
  await app.fill('6-digit code', code === '111111' ? '222222' : '111111');
  await app.waitForText('That code is wrong');
  await app.capture('verify-email-wrong');
  await app.fill('6-digit code', code);
  await app.waitForText('No previews yet');
});

test('History without items', async ({ app }) => {
  await app.openSignedIn();
  await app.openFromMenu('History');
  await app.capture('history-empty');
});

test('History with items', async ({ app, context }) => {
  const account = await app.openSignedIn({ generationCount: 17 });
  await createSampleHistory(account);
  const [{ projectId }] = await fetchItems(account, '/generations');
  await setGeneratorMode('error');
  await queuePreview(account, projectId, { fabricIds: ['sage-stripe', 'oat-linen'] });
  await app.waitForText('Refunded');
  await app.openFromMenu('History');
  await app.capture('history-filled');
  await app.fill('Search by project name', 'lakeside');
  await expect(app.getControl(/Ready/)).toHaveCount(2);
  await app.swipeLeft(app.getControl(/Ready/).first());
  await app.capture('history-swiped');
  await app.fill('Search by project name', 'Kitchen');
  await app.waitForText('No projects match');
  await app.capture('history-no-matches');
  await app.press('Clear search');
  await app.waitForText('Ready');
  await context.setOffline(true);
  await app.capture('history-offline');
  await app.scrollTo('Load more');
  // The first scroll mounts the remaining rows above the button.
  await expect(app.getControl(/Ready/)).toHaveCount(19);
  await app.scrollTo('Load more');
  await app.capture('history-offline-load-more');
});

test('Account activity', async ({ app }) => {
  const account = await app.openSignedIn({ generationCount: 2 });
  await app.openFromMenu('Account activity');
  await app.press('Payments', 'radio');
  await app.capture('activity-empty');

  await refundPayment(await buyPack(account, 'credits_10'));
  await buyPack(account, 'credits_30');
  await buyPack(account, 'credits_100', { outcome: 'pending' });
  await app.waitForText('Pending');
  await app.capture('activity-payments');
  await app.press('Ledger', 'radio');
  await app.capture('activity-ledger');
  await app.press('Quota', 'radio');
  await app.capture('activity-quota');
});

test('Store', async ({ app, context }) => {
  await app.openSignedIn();
  await app.openFromMenu('Store');
  await app.press(/^30 credits/, 'radio');
  await app.capture('store');
  await app.press(/^Buy/);
  await app.capture('store-fake-payment');
  await app.press('Decline the card');
  await app.capture('store-failed');
  await app.press(/^Buy/);
  await app.press('Pay, verify slowly');
  await app.capture('store-verifying');
  await app.waitForText('Purchase pending');
  await app.capture('store-pending');
  await app.press('Check again');
  await app.waitForText('Purchase complete');
  await app.capture('store-purchased');
  await expect(app.getText('Purchase complete')).toBeHidden();
  await context.setOffline(true);
  await app.capture('store-offline');
});

test('Store without packs', async ({ app, page }) => {
  await page.route('**/credit-packs', (route) => route.fulfill({ json: [] }));
  await app.openSignedIn();
  await app.openFromMenu('Store');
  await app.waitForText('Purchases aren’t available');
  await app.capture('store-unavailable');
});

test('Settings', async ({ app, context }) => {
  await app.openSignedIn();
  await app.openFromMenu('Settings');
  await app.press('Designer', 'checkbox');
  await app.capture('settings');
  await app.press('Privacy policy');
  await app.capture('legal');
  await app.press('Back');

  await app.press('Change password');
  await app.capture('change-password');
  await app.fill('Current password', PASSWORD);
  await app.fill('New password', 'too short');
  await app.press('Save password');
  await app.capture('change-password-invalid');
  await app.press('Back');

  await app.press('Delete account');
  await app.capture('delete-account');
  await app.fill('Type DELETE to confirm', 'DELETE');
  await app.capture('delete-account-confirmed');
  await app.press('Back');

  await app.holdRequests('/legal/terms');
  await app.press('Terms of use');
  await app.capture('legal-loading');
  await context.setOffline(true);
  await app.capture('legal-offline');
  await app.press('Back');
  await app.capture('settings-offline');
});

for (const [screenName, pathname, prefix] of [
  ['History', '/generations', 'history'],
  ['Account activity', '/quota-events', 'activity'],
  ['Store', '/credit-packs', 'store']
]) {
  test(`${screenName} without an answer from the server`, async ({ app, page, context }) => {
    const failure = Promise.withResolvers();
    await page.route(
      (url) => url.pathname === pathname,
      (route) => failure.promise.then(() => route.abort())
    );
    await app.openSignedIn();
    await app.openFromMenu(screenName);
    await app.capture(`${prefix}-loading`);

    failure.resolve();
    await app.waitForText('This didn’t load');
    await app.capture(`${prefix}-error`);

    await context.setOffline(true);
    await app.press('Try again');
    await app.waitForText('You’re offline');
    await app.capture(`${prefix}-offline-uncached`);
  });
}
