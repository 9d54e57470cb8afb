const { once } = require('node:events');
const net = require('node:net');

const { expect } = require('@playwright/test');

const { startIsolatedApiServer } = require('../../../dev/scripts/apiServer');
const { spawnExpoServer } = require('../../../dev/scripts/expoServer');

const BUNDLE_TIMEOUT_MS = 600_000;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function fetchBundle(appUrl) {
  const page = await (await fetch(appUrl)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, appUrl));
  return { isBuilt: response.ok, body: await response.text() };
}

// The first request builds the bundle, which would exceed a test's timeout on a cold cache.
async function waitForBundle(appUrl) {
  let bundle;
  await expect(async () => {
    bundle = await fetchBundle(appUrl);
  }).toPass({ timeout: BUNDLE_TIMEOUT_MS });
  if (!bundle.isBuilt) throw new Error(`Metro failed to build the bundle: ${bundle.body}`);
}

/** Starts the API server and Expo, and returns the function that stops them. */
module.exports = async function startServers() {
  const apiServer = await startIsolatedApiServer();
  const port = await findFreePort();
  const expo = spawnExpoServer({
    apiUrl: apiServer.apiUrl,
    port,
    env: { CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit']
  });
  process.env.TEST_API_URL = apiServer.apiUrl;
  process.env.TEST_APP_URL = `http://localhost:${port}`;
  await waitForBundle(process.env.TEST_APP_URL);

  return async () => {
    expo.kill();
    await apiServer.stop();
  };
};
