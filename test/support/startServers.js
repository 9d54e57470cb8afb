const { startIsolatedApiServer } = require('../../dev/scripts/apiServer');

/** Starts one API server per Jest worker; selectServer.js picks the worker's own. */
module.exports = async function startServers({ maxWorkers }) {
  const startups = Array.from({ length: maxWorkers }, () => startIsolatedApiServer());
  globalThis.apiServers = await Promise.all(startups);
  process.env.TEST_API_URLS = JSON.stringify(globalThis.apiServers.map(({ apiUrl }) => apiUrl));
};
