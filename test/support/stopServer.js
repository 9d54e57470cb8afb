module.exports = function stopServer() {
  return globalThis.apiServer.stop();
};
