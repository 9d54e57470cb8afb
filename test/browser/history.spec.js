const { expect, test } = require('./support/app');
const { fetchItems } = require('../support/server');

test('a swipe reveals Delete, which removes the item after confirmation', async ({ app, page }) => {
  const account = await app.openSignedIn({ generationCount: 2 });
  const [, olderGeneration] = await fetchItems(account, '/generations');
  await app.openFromMenu('History');
  page.once('dialog', (dialog) => dialog.accept());

  await app.swipeLeft(app.getControl(/Ready/).first());
  await app.getText(/^Delete$/).click();

  await app.waitForText('Deleted from History');
  await expect(app.getControl(/Ready/)).toHaveCount(1);
  expect(await fetchItems(account, '/generations')).toEqual([olderGeneration]);
});

test('a History of 1,000 entries mounts few rows and loads only their thumbnails', async ({
  app,
  page
}) => {
  const account = await app.openSignedIn({ generationCount: 1 });
  const [generation] = await fetchItems(account, '/generations');
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...generation,
    id: String(index),
    projectName: `Project ${index}`
  }));
  await page.route('**/generations?*search=*', (route) =>
    route.fulfill({ json: { items, nextCursor: null } })
  );
  await app.openFromMenu('History');
  await app.waitForText('Ready');
  const mediaUrls = new Set();
  page.on(
    'request',
    (request) => request.url().includes('/media/') && mediaUrls.add(request.url())
  );

  await app.fill('Search by project name', 'Project');
  await app.getText(/^Project 25$/).scrollIntoViewIfNeeded();

  await expect(app.getText(/^Project 45$/)).toBeAttached();
  expect(await app.getControl(/Ready/).count()).toBeLessThan(100);
  expect([...mediaUrls]).toEqual([expect.stringContaining(generation.thumbnailKey)]);
});
