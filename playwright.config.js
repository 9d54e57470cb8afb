const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function createScreenshotProject(name, viewport) {
  return { name, testDir: 'test/screenshots', use: { viewport, deviceScaleFactor: 2 } };
}

module.exports = defineConfig({
  globalSetup: './test/browser/support/startServers.js',
  // The tests share one server, whose generator mode they switch.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: { executablePath }, actionTimeout: 30_000 },
  projects: [
    { name: 'flows', testDir: 'test/browser', use: { viewport: REGULAR_PHONE } },
    createScreenshotProject('regular', REGULAR_PHONE),
    createScreenshotProject('small', SMALL_PHONE)
  ]
});
