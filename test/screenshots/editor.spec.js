const { expect, test } = require('../browser/support/app');
const { EditorPage } = require('../browser/support/editor');
const { setGeneratorMode } = require('../support/server');

const ROOM_PHOTO = '../../assets/sample-rooms/living-room.jpg';

const isPlacementRequest = (url) => url.pathname.endsWith('/placement');
const isProjectRequest = (url) => /^\/projects\/[^/]+$/.test(url.pathname);

async function openReview(app) {
  await app.openSignedIn();
  await app.openReviewStep(['Harbor Velvet'], ROOM_PHOTO);
}

function waitForPlacement(page) {
  return page.waitForResponse((response) => isPlacementRequest(new URL(response.url())));
}

test('Editor with the Windows tool', async ({ app, page }) => {
  const editor = new EditorPage(page);
  await openReview(app);
  await app.waitForText('Red shows where');
  await app.capture('review-silhouette');
  await app.press('Adjust');
  await app.capture('editor-windows');

  const [x, y] = await editor.findPoint(app.getControl('Bottom right corner'));
  await editor.beginDrag([x, y], [x + 0.01, y + 0.01]);
  await app.capture('editor-magnifier');
  await page.mouse.up();

  await app.press('Width');
  await app.fill('Width with the frame (optional)', '4');
  await app.press('Done');
  await app.capture('editor-width-error');
  await app.fill('Width with the frame (optional)', '59 1/2');
  await app.capture('editor-width');
  await app.press('Done');
  await app.press('Add a window');
  await app.press('Switch off');
  await app.capture('editor-switched-off');
});

test('Editor with the Floor and Furniture tools', async ({ app, page }) => {
  const editor = new EditorPage(page);
  await openReview(app);
  await app.press('Adjust');
  await app.press('Floor', 'radio');
  await expect(app.getControl('Raise')).toBeEnabled();
  await app.capture('editor-floor');

  await app.press('Furniture', 'radio');
  await app.capture('editor-furniture');
  await editor.beginDrag([0.35, 0.55], [0.45, 0.5], [0.55, 0.55]);
  await app.capture('editor-painting');
  await Promise.all([waitForPlacement(page), page.mouse.up()]);

  await app.press('Save');
  await app.waitForText('Red shows where');
  await app.capture('review-adjusted');
});

test('Editor with the Curtains tool', async ({ app, page }) => {
  const editor = new EditorPage(page);
  await openReview(app);
  await app.press('Adjust');
  await app.press('Curtains', 'radio');
  await editor.beginDrag([0.28, 0.25], [0.28, 0.45], [0.28, 0.65]);
  await Promise.all([waitForPlacement(page), page.mouse.up()]);
  await app.capture('editor-curtains');
  await app.press('Save');
  await app.waitForText('Purple will be taken down');
  await app.capture('review-old-curtains');
});

test('Editor after a doubtful detection', async ({ app }) => {
  await setGeneratorMode('low_confidence');
  await openReview(app);
  await app.waitForText('Red shows where');
  await app.capture('review-low-confidence');
});

test('Editor without a detected window', async ({ app }) => {
  await setGeneratorMode('no_window');
  await openReview(app);
  await app.press('Mark the window myself');
  await app.capture('editor-mark-window');
  await app.press('Remove');
  await app.capture('editor-empty');
});

test('Editor without a connection to the server', async ({ app, page, context }) => {
  await page.route(isPlacementRequest, (route) => route.abort());
  await openReview(app);
  await app.waitForText(/found$|check the outline/);
  await app.capture('review-without-silhouette');
  await app.press('Adjust');
  await app.press('Floor', 'radio');
  await app.waitForText('Reload the fabric’s shape');
  await app.capture('editor-placement-failed');

  await app.press('Windows', 'radio');
  await page.route(isProjectRequest, (route) => route.abort());
  await app.press('Save');
  await app.waitForText('We can’t reach Pleatwise');
  await app.capture('editor-save-failed');
  await context.setOffline(true);
  await app.capture('editor-offline');
});

test('Editor while the project loads', async ({ app, page }) => {
  await openReview(app);
  await app.generatePreviews();
  await page.route(isProjectRequest, () => {});
  await app.press('Adjust the window');
  await app.capture('editor-loading');
});
