const { createSampleHistory } = require('./sampleHistory');
const { test } = require('../browser/support/app');
const { setGeneratorMode } = require('../support/server');

const ROOM_PHOTO = '../../assets/sample-rooms/dining-room.jpg';
const FABRIC_NAMES = ['Oat Linen', 'Harbor Velvet', 'Sage Stripe'];

test('Home', async ({ app, page, context }) => {
  await app.openSignedIn();
  await app.waitForText('No previews yet');
  await app.capture('home-empty');
  await app.press('Open menu');
  await app.capture('menu');

  await app.holdRequests('/generations');
  await app.clearQueryCache();
  await app.scrollTo('Recent');
  await app.capture('home-loading');
  await app.failRequests('/generations');
  await app.clearQueryCache();
  await app.scrollTo('Try again');
  await app.capture('home-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await createSampleHistory(await app.openSignedIn({ balance: 12 }));
  await app.waitForText('See all');
  await app.capture('home-filled');
  await context.setOffline(true);
  await app.capture('home-offline');
});

test('An unexpected error', async ({ app, page }) => {
  await app.openSignedIn();
  await page.route('**/generations?*', (route) => route.fulfill({ json: { items: [{}] } }));
  await app.clearQueryCache();
  await app.waitForText('Back to Home');
  await app.capture('crash');
});

test('Photo', async ({ app, context, page }) => {
  await app.openSignedIn();
  await app.press('New project');
  await app.capture('photo-empty');
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);
  await app.press('Camera');
  await app.waitForText('Open settings');
  await app.capture('photo-permission-denied');
  await app.pickPhoto('room-400x300.jpg');
  await app.waitForText('Photo too small');
  await app.capture('photo-too-small');
  await app.press('Sample room');
  await app.capture('photo-samples');
  await app.press('Bedroom');
  await app.waitForText('Choose fabrics');
  await app.press('Back');
  await app.capture('photo-filled');
  await page.reload();
  await app.waitForText('Continue your project');
  await app.capture('home-draft');
});

test('Fabric', async ({ app }) => {
  await app.openSignedIn();
  await app.openSampleRoom();
  await app.capture('fabric-filled');
  for (const name of FABRIC_NAMES) await app.selectFabric(name);
  await app.press('Clear search');
  await app.capture('fabric-selected');
  await app.press('Details of Sage Stripe');
  await app.capture('fabric-details');
  await app.press('Close');
  await app.press('Color');
  await app.capture('fabric-colors');
  await app.press('Blue', 'radio');
  await app.press('Sheer', 'checkbox');
  await app
    .getControl(/, Sheer$/, 'checkbox')
    .first()
    .click();
  await app.capture('fabric-limit');
  await app.fill('Search fabrics', 'tartan dinosaur');
  await app.waitForText('No fabrics match');
  await app.capture('fabric-empty');
});

test('Fabric without a connection to the server', async ({ app, context }) => {
  await app.openSignedIn();
  await app.holdRequests('/fabrics');
  await app.failRequests('/uploads');
  await app.openSampleRoom();
  await app.waitForText('Upload failed, try again');
  await app.capture('fabric-loading-upload-failed');
  await app.failRequests('/fabrics');
  await app.press('Sheer', 'checkbox');
  await app.scrollTo('This didn’t load');
  await app.capture('fabric-error');
  await context.setOffline(true);
  await app.press('Blackout', 'checkbox');
  await app.scrollTo('You’re offline');
  await app.capture('fabric-offline');
});

test('Style', async ({ app }) => {
  await app.openSignedIn();
  await app.openSampleRoom();
  await app.selectFabric('Harbor Velvet');
  await app.press('Continue');
  await app.capture('style-drapery');
  await app.scrollTo('Mount');
  await app.capture('style-mount');
  await app.press('In my own words', 'checkbox');
  await app.fill('Describe the look', 'Calm and collected, like a boutique hotel');
  await app.scrollTo('Hardware');
  await app.capture('style-direction');
  await app.press('Roman shade', 'radio');
  await app.press('Inside', 'radio');
  await app.scrollTo('Fold');
  await app.capture('style-roman');
});

test('Review', async ({ app, context }) => {
  await app.openSignedIn({ balance: 2 });
  await app.openReviewStep(FABRIC_NAMES, ROOM_PHOTO);
  await app.waitForText(/^Window found|windows found/);
  await app.capture('review-low-balance');
  await app.press('2 previews', 'radio');
  await app.scrollTo('Edit fabrics');
  await app.capture('review-filled');
  await context.setOffline(true);
  await app.scrollTo('Project name');
  await app.capture('review-offline');
});

test('Result', async ({ app, context }) => {
  await app.openSignedIn({ balance: 6 });
  await app.openSampleRoom();
  for (const name of FABRIC_NAMES) await app.selectFabric(name);
  await app.continueToReview('Roman shade');
  await app.generatePreviews();
  await app.press('Try another fabric or style');
  await app.continueToReview('Drapery');
  await app.generatePreviews();
  await app.press(/^Preview 2/, 'radio');
  await app.scrollTo(/^Before$/, 'end');
  await app.capture('result');
  await app.press('Side by side', 'radio');
  await app.capture('result-side-by-side');
  await app.press('Swipe', 'radio');
  await app.press(/^Compare with/);
  await app.capture('result-baselines');
  await app.press(/^Sage Stripe, Flat roman/, 'radio');
  await app.scrollTo(/^Sage Stripe\sFlat roman$/, 'end');
  await app.capture('result-two-styles');
  await app.press('Name this project');
  await app.capture('result-rename');
  await app.press('Close');
  await app.press('Share');
  await app.capture('result-share');
  await app.press('Close');
  await app.press('View full screen');
  await app.press('Zoom in');
  await app.capture('result-zoomed');
  await app.press('Close');
  await context.setOffline(true);
  await app.capture('result-offline');
});

test('Result of a portrait photo', async ({ app, page }) => {
  await app.openSignedIn();
  await app.openReviewStep(['Sage Stripe'], '../../server/tests/fixtures/rooms/oblique.jpg');
  await app.fill('Project name (optional)', 'The long name of a client’s upstairs guest room');
  await app.generatePreviews();
  await app.capture('result-portrait');
  await app.press('Share');
  await app.capture('result-portrait-share');
  await page.route('**/media/**', (route) => route.abort());
  await page.reload();
  await app.press(/Today/);
  await app.waitForText('The picture didn’t load');
  await app.capture('result-image-failed');
});

for (const [mode, name, text] of [
  ['no_window', 'result-no-window', 'was returned to you'],
  ['error', 'result-refunded', 'was returned to you'],
  ['hang', 'result-generating', 'Creating your preview']
]) {
  test(`Result with the generator in mode ${mode}`, async ({ app }) => {
    await setGeneratorMode(mode);
    await app.openSignedIn();
    await app.openReviewStep(['Oat Linen'], ROOM_PHOTO);
    if (mode === 'no_window') {
      await app.waitForText('No window found in this photo');
      await app.capture('review-no-window');
    }
    await app.press('Generate');
    await app.waitForText(text);
    await app.capture(name);
  });
}
