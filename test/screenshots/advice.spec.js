const { test } = require('../browser/support/app');
const { fetchItems, setGeneratorMode } = require('../support/server');

const ROOM_PHOTO = '../../assets/sample-rooms/living-room.jpg';

async function describeLook(app, text) {
  await app.press('In my own words', 'checkbox');
  await app.fill('Describe the look', text);
}

test('Recommendations', async ({ app, page, context }) => {
  await app.openSignedIn();
  await app.press('New project');
  await app.pickPhoto(ROOM_PHOTO);
  await app.waitForText('Oat Linen');
  await app.capture('recommend-idle');
  await app.press('Recommend for me');
  await app.waitForText('All fabrics');
  await app.getControl(/: /, 'checkbox').first().click();
  await app.scrollTo('Picked for your room');
  await app.capture('recommend-filled');

  await app.press('Refine');
  await describeLook(app, 'Nursery, needs to be dark for naps, no gray');
  await app.waitForText('We understood');
  await app.capture('recommend-refine');
  await app.press('Recommend again');
  await app.waitForText('your words');
  await app.press('Continue');
  await app.capture('recommend-style');
  await app.press('Back');

  const headers = { 'Retry-After': '3600', 'Access-Control-Expose-Headers': 'Retry-After' };
  const json = { code: 'recommendation_limit_reached' };
  await page.route('**/recommend', (route) => route.fulfill({ status: 429, headers, json }));
  await app.press('Refine');
  await app.press('Recommend again');
  await app.waitForText('They reset at');
  await app.capture('recommend-limit');
  await app.holdRequests('/recommend');
  await app.press('Refine');
  await context.setOffline(true);
  await app.capture('recommend-offline');
  await context.setOffline(false);
  await app.press('Recommend again');
  await app.capture('recommend-loading');
});

test('Color schemes and room concept', async ({ app }) => {
  test.slow();
  const account = await app.openSignedIn();
  await app.openReviewStep(['Oat Linen'], ROOM_PHOTO);
  await app.generatePreviews();
  await app.scrollTo('Room concept');
  await app.capture('result-actions');

  await app.press('Color schemes');
  await app.capture('schemes-request');
  await describeLook(app, 'Something for my aunt');
  await app.scrollTo('We didn’t understand');
  await app.capture('schemes-request-not-understood');
  await app.press('Coastal', 'checkbox');
  await app.press('Create color schemes');
  await app.getControl(/#/).nth(1).click();
  await app.capture('schemes');
  await app.press('Share');
  await app.capture('schemes-share');
  await app.press('Close');

  await app.press('Room concept');
  await describeLook(app, 'Warm and cozy, not too dark');
  await app.scrollTo('We understood');
  await app.capture('concept-request');
  await app.press('Create room concept');
  await app.waitForText(/^Paint$/);
  await app.capture('concept');
  await app.scrollTo(/^Paint$/);
  await app.capture('concept-paint');
  await app.scrollTo(/^Furniture$/);
  await app.capture('concept-notes');
  await app.press('Share');
  await app.capture('concept-share');
  await app.press('Close');

  await app.press('Back');
  const [, { schemes }] = await fetchItems(account, '/generations');
  await app.getText(schemes[0].reason).click();
  await app.waitForText(/fabrics? selected/);
  await app.capture('schemes-new-project');
  await app.open();
  await app.scrollTo('Recent');
  await app.capture('home-advice');
});

test('Room concept in progress and failed', async ({ app }) => {
  await app.openSignedIn();
  await app.openReviewStep(['Oat Linen'], ROOM_PHOTO);
  await app.generatePreviews();
  await setGeneratorMode('error');
  await app.press('Room concept');
  await app.press('Create room concept');
  await app.waitForText('credit was returned');
  await app.capture('concept-failed');
  await setGeneratorMode('hang');
  await app.press('Try again');
  await app.press('Create room concept');
  await app.scrollTo('Creating your room concept');
  await app.capture('concept-progress');
});
