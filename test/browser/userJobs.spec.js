const { expect, test } = require('./support/app');
const { createEmail, fetchCodes } = require('../support/server');

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function collectConsoleErrors(page) {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  return errors;
}

async function expectJpegDownload(app, buttonName) {
  const download = app.page.waitForEvent('download');
  await app.press(buttonName);
  const bytes = Buffer.concat(await (await (await download).createReadStream()).toArray());
  expect(bytes.subarray(0, JPEG_SIGNATURE.length)).toEqual(JPEG_SIGNATURE);
}

async function signUp(app) {
  const email = createEmail();
  await app.open();
  await app.press('Create account');
  await app.fill('E-mail', email);
  await app.fill('Password', 'linen and light');
  await app.press('Create account');
  await expect.poll(() => fetchCodes(email)).toHaveLength(1);
  await app.fill('6-digit code', (await fetchCodes(email))[0]);
}

async function expectDividerToFollowDrag(app, sliderName) {
  const slider = app.getControl(sliderName, 'slider');
  await slider.scrollIntoViewIfNeeded();
  await app.dragHorizontally(await slider.boundingBox(), 0.2, 0.9);
  await expect(slider).toHaveAttribute('aria-valuenow', '90');
}

test('a new homeowner saves a preview, then tries another fabric and style on the same photo', async ({
  app,
  page
}) => {
  const consoleErrors = collectConsoleErrors(page);
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/uploads') && uploads.push(request));
  await signUp(app);
  await app.openReviewStep(['Oat Linen']);
  await app.generatePreviews();
  await expectDividerToFollowDrag(app, 'Compare Before and After');
  await expectJpegDownload(app, 'Save');

  await app.press('Try another fabric or style');
  await app.press('Remove Oat Linen');
  await app.selectFabric('Sage Stripe');
  await app.continueToReview('Roman shade');
  await app.generatePreviews();

  await expect(app.getControl('Sage Stripe', 'heading')).toBeVisible();
  await app.waitForText(/^Flat roman/);
  await app.press('Back');
  await app.waitForText('3 credits');
  expect(uploads).toHaveLength(1);
  expect(consoleErrors).toEqual([]);
});

test('a designer compares three fabrics in two styles, finds the project again and shares it', async ({
  app,
  page
}) => {
  const consoleErrors = collectConsoleErrors(page);
  await app.openSignedIn({ balance: 6, generationCount: 1 });
  await app.openReviewStep(['Oat Linen', 'Harbor Velvet', 'Sage Stripe']);
  await app.fill('Project name (optional)', 'Harper living room');
  await app.generatePreviews();
  await app.press('Try another fabric or style');
  await app.continueToReview('Roman shade');
  await app.generatePreviews();

  await app.press('Compare with: Your photo');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(6);
  await app.press(/^Harbor Velvet, Pinch pleat/, 'radio');
  await expectDividerToFollowDrag(
    app,
    'Compare Harbor Velvet · Pinch pleat and Oat Linen · Flat roman'
  );

  await app.open();
  await app.openFromMenu('History');
  await app.fill('Search by project name', 'harper');
  await expect(app.getControl(/Ready/)).toHaveCount(2);
  await app.press(/Pinch pleat.*Ready/);
  await app.press(/^Preview 2/, 'radio');
  await app.press('Share');
  await expect(page.getByRole('dialog')).toContainText(
    /BeforeAfterHarbor Velvet.*For planning only/
  );
  await expectJpegDownload(app, 'Share picture');
  expect(consoleErrors).toEqual([]);
});
