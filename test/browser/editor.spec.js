const { expect, test } = require('./support/app');
const { EditorPage } = require('./support/editor');
const { fetchBalance, setGeneratorMode } = require('../support/server');

const expectNear = (point) => point.map((value) => expect.closeTo(value, 2));

test('drags, a pinch and strokes on the photo are saved with the project', async ({
  app,
  page
}) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await setGeneratorMode('success');
  const account = await app.openSignedIn({ balance: 5 });
  await app.openReviewStep(['Oat Linen']);
  await app.press('Adjust');
  const editor = new EditorPage(page);

  await editor.beginDrag([0.3, 0.2], [0.2, 0.15]);
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
  await page.mouse.up();
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '0');

  await app.press('Floor', 'radio');
  await expect(app.getControl('Raise')).toBeEnabled();
  await editor.drag([0.5, 0.75], [0.5, 0.85]);

  await app.press('Furniture', 'radio');
  const initialWidth = (await editor.photo.boundingBox()).width;
  await app.pinchOpen(await editor.locatePoint([0.5, 0.5]));
  await expect(app.getControl('Zoom out')).toBeVisible();
  expect((await editor.photo.boundingBox()).width).toBeGreaterThan(1.5 * initialWidth);
  await editor.drag([0.45, 0.5], [0.55, 0.55]);
  await editor.drag([0.5, 0.45]);
  await app.press('Undo');

  const response = page.waitForResponse((item) => item.request().method() === 'PATCH');
  await app.press('Save');
  const { windows, floorPoint, strokes } = (await (await response).json()).edits;

  expect(windows[0].corners[0]).toEqual(expectNear([0.2, 0.15]));
  expect(floorPoint).toEqual(expectNear([0.5, 0.85]));
  expect(strokes.map(({ points }) => points[0])).toEqual([expectNear([0.45, 0.5])]);
  await app.waitForText('Adjusted by you');
  expect(await fetchBalance(account)).toBe(5);
  expect(pageErrors).toEqual([]);
});
