module.exports = async function stopServers() {
  await Promise.all(globalThis.apiServers.map((server) => server.stop()));
};
