const { expect, test } = require('./support/app');
const { createAccount, fetchBalance, fetchItems } = require('../support/server');

function collectConsoleErrors(page) {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  return errors;
}

async function dragHorizontally(page, box, fromFraction, toFraction) {
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * fromFraction, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * toFraction, y, { steps: 10 });
  await page.mouse.up();
}

async function readDownload(page, startDownload) {
  const download = page.waitForEvent('download');
  await startDownload();
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}

function buildGenerationRequest(projectId) {
  const style = { treatment: 'roman', heading: 'flat', mount: 'outside', length: 'sill' };
  return { projectId, fabricIds: ['oat-linen'], ...style, openingState: 'open', variants: 1 };
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

test('a homeowner goes from Sign in to a saved preview, with no console error', async ({
  app,
  page
}) => {
  const consoleErrors = collectConsoleErrors(page);
  const account = await createAccount({ balance: 5 });
  await app.open();
  await app.fill('E-mail', account.email);
  await app.fill('Password', account.password);
  await app.press('Sign in');
  await app.openReviewStep(['Oat Linen', 'Harbor Velvet']);
  await app.getControl('Generate').dblclick();

  const slider = app.getControl('Compare Before and After', 'slider');
  await dragHorizontally(page, await slider.boundingBox(), 0.2, 0.7);
  await expect(slider).toHaveAttribute('aria-valuenow', '70');

  const savedImage = await readDownload(page, () => app.press('Save'));
  expect(savedImage.subarray(0, 3)).toEqual(JPEG_SIGNATURE);

  await app.press('Share');
  const sharedImage = await readDownload(page, () => app.press('Share picture'));
  expect(sharedImage.subarray(0, 3)).toEqual(JPEG_SIGNATURE);

  expect(await fetchBalance(account)).toBe(3);
  expect(consoleErrors).toEqual([]);
});

test('a zoomed preview follows a drag and stops at its edge', async ({ app, page }) => {
  await app.openSignedIn({ generationCount: 1 });
  await app.press(/Today/);
  await app.press('View full screen');
  const viewport = { x: 0, y: 0, ...page.viewportSize() };
  const image = page.getByRole('img').last();

  await app.press('Zoom in');
  await expect.poll(async () => (await image.boundingBox()).width).toBe(viewport.width * 2.5);
  await dragHorizontally(page, viewport, 0.02, 0.98);

  await expect.poll(async () => (await image.boundingBox()).x).toBe(0);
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

  await account.api.post('/generations', buildGenerationRequest(generation.projectId), {
    headers: { 'Idempotency-Key': crypto.randomUUID() }
  });

  await expect(app.getControl(/Today/)).toHaveCount(2);
});
