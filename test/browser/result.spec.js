const { expect, test } = require('./support/app');
const { fetchBalance, fetchItems, queuePreview } = require('../support/server');

test('a double click on Generate charges once', async ({ app }) => {
  const account = await app.openSignedIn({ balance: 5 });
  await app.openReviewStep(['Oat Linen']);

  await app.getControl('Generate').dblclick();

  await app.waitForText('Regenerate');
  expect(await fetchBalance(account)).toBe(4);
});

test('a zoomed preview follows a drag and stops at its edge', async ({ app, page }) => {
  await app.openSignedIn({ generationCount: 1 });
  await app.press(/Today/);
  await app.press('View full screen');
  const viewport = { x: 0, y: 0, ...page.viewportSize() };
  const image = page.getByRole('img').last();

  await app.press('Zoom in');
  await expect.poll(async () => (await image.boundingBox()).width).toBe(viewport.width * 2.5);
  await app.dragHorizontally(viewport, 0.02, 0.98);

  await expect.poll(async () => (await image.boundingBox()).x).toBe(0);
});

test('two fingers zoom the full-screen preview', async ({ app, page }) => {
  await app.openSignedIn({ generationCount: 1 });
  await app.press(/Today/);
  await app.press('View full screen');
  await expect(app.getControl('Zoom in')).toBeVisible();
  const { width, height } = page.viewportSize();

  await app.pinchOpen({ x: width / 2, y: height / 2 });

  await expect(app.getControl('Zoom out')).toBeVisible();
  expect((await page.getByRole('img').last().boundingBox()).width).toBeGreaterThan(1.5 * width);
});

test('a preview from another device appears on Home through the WebSocket', async ({
  app,
  page
}) => {
  const isSubscribed = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  const account = await app.openSignedIn({ balance: 5, generationCount: 1 });
  await isSubscribed;
  const [generation] = await fetchItems(account, '/generations');

  await queuePreview(account, generation.projectId);

  await expect(app.getControl(/Today/)).toHaveCount(2);
});
