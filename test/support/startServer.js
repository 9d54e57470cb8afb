const { startIsolatedApiServer } = require('../../dev/scripts/apiServer');

module.exports = async function startServer() {
  globalThis.apiServer = await startIsolatedApiServer();
  process.env.TEST_API_URL = globalThis.apiServer.apiUrl;
};
