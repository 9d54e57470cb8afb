const path = require('node:path');

const playwright = require('@playwright/test');

const { createAccount, setGeneratorMode } = require('../../support/server');

const { expect } = playwright;
const FIXTURE_DIRECTORY = path.join(__dirname, '..', '..', 'fixtures');
const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', '..', '..', 'screenshots');
const FABRIC_TILE_LABEL = /, (Sheer|Light filtering|Blackout)$/;
const SETTLE_DELAY_MS = 900;
const IMAGE_FADE_DELAY_MS = 500;

// Runs in the page. Hidden images and those below the fold load lazily.
function areVisibleImagesLoaded() {
  return [...document.images]
    .filter((image) => image.checkVisibility() && image.getBoundingClientRect().top < innerHeight)
    .every((image) => image.complete);
}

/** The browser preview of the app, driven through roles and labels. */
class AppPage {
  constructor(page, projectName) {
    this.page = page;
    this.projectName = projectName;
  }

  async open() {
    await this.page.goto(process.env.TEST_APP_URL);
  }

  /** Runs `edit(argument)` on the app's origin while the app is closed, then opens the app. */
  async editStorage(edit, argument) {
    await this.page.goto(`${process.env.TEST_APP_URL}/status`);
    await this.page.evaluate(edit, argument);
    await this.open();
  }

  clearQueryCache() {
    return this.editStorage(() => localStorage.removeItem('queryCache'));
  }

  /** Leaves requests to the API's `pathname` unanswered. */
  holdRequests(pathname) {
    return this.page.route(
      (url) => url.pathname === pathname,
      () => {}
    );
  }

  failRequests(pathname) {
    return this.page.route(
      (url) => url.pathname === pathname,
      (route) => route.abort()
    );
  }

  /** Opens Home for a new account. `accountOptions` are those of `createAccount`. */
  async openSignedIn(accountOptions) {
    const account = await createAccount(accountOptions);
    await this.editStorage((token) => {
      localStorage.clear();
      localStorage.setItem('accessToken', token);
    }, account.token);
    await expect(this.getControl('New project')).toBeVisible();
    return account;
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  press(name, role) {
    return this.getControl(name, role).click();
  }

  fill(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  waitForText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  /** Scrolls until `text` is at the `edge`, 'start' or 'end', of its scroll view. */
  scrollTo(text, edge = 'start') {
    return this.getText(text).evaluate((element, block) => {
      element.style.scrollMargin = '16px';
      element.scrollIntoView({ block, container: 'nearest' });
    }, edge);
  }

  /** Starts on Home. */
  async openFromMenu(name) {
    await this.press('Open menu');
    await this.press(name);
  }

  async dragHorizontally(box, fromFraction, toFraction) {
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width * fromFraction, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width * toFraction, y, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Spreads two fingers around a point of the page, one after the other as on a real screen. */
  async pinchOpen({ x, y }) {
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y }))
      });
    await dispatchTouch('touchStart', [-30]);
    await dispatchTouch('touchStart', [-30, 30]);
    for (let offset = 35; offset <= 100; offset += 5) {
      await dispatchTouch('touchMove', [-offset, offset]);
    }
    await dispatchTouch('touchEnd', []);
  }

  async swipeLeft(control) {
    await control.hover();
    await this.dragHorizontally(await control.boundingBox(), 0.5, 0.05);
  }

  /** Picks `file`, a path that is absolute or relative to test/fixtures, on the Photo step. */
  async pickPhoto(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press('Library');
    await (await fileChooser).setFiles(path.resolve(FIXTURE_DIRECTORY, file));
  }

  async selectFabric(name) {
    await this.fill('Search fabrics', name);
    // The results move the tiles, and a click at a tile's earlier position would miss it.
    await expect(this.getControl(FABRIC_TILE_LABEL, 'checkbox')).toHaveCount(1);
    await this.press(new RegExp(`^${name},`), 'checkbox');
  }

  /** Goes from Home to the Fabric step. */
  async openSampleRoom(name = 'Living room') {
    await this.press('New project');
    await this.press('Sample room');
    await this.press(name);
    await this.waitForText('Choose fabrics');
  }

  /** Goes from the Fabric step to Review, and selects the `styleChoices` on the way. */
  async continueToReview(...styleChoices) {
    await this.press('Continue');
    await this.waitForText('Choose a style');
    for (const choice of styleChoices) await this.press(choice, 'radio');
    await this.press('Continue');
  }

  /** Goes from Review to the finished result. */
  async generatePreviews() {
    await this.press('Generate');
    await this.waitForText('Regenerate');
  }

  /** Goes from Home to Review with the default style. */
  async openReviewStep(fabricNames, file = 'room-800x600.jpg') {
    await this.press('New project');
    await this.pickPhoto(file);
    for (const name of fabricNames) await this.selectFabric(name);
    await this.continueToReview();
  }

  /** Writes screenshots/<project>/<name>.png once the images and animations have settled. */
  async capture(name) {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.waitForFunction(areVisibleImagesLoaded);
    await this.page.waitForTimeout(IMAGE_FADE_DELAY_MS);
    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, this.projectName, `${name}.png`)
    });
  }
}

const test = playwright.test.extend({
  app: async ({ page }, runTest, testInfo) => {
    await setGeneratorMode('real');
    await runTest(new AppPage(page, testInfo.project.name));
  }
});

module.exports = { expect, test };
