const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const readline = require('node:readline');

const SERVER_DIRECTORY = path.join(__dirname, '..', '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

/**
 * Runs `python -m dev` with `serverArguments`. Once it is ready, resolves to its `apiUrl`,
 * `inboxUrl` and `logins`, with the promise `exited` and the function `stop`.
 */
async function startApiServer(serverArguments) {
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
  const server = spawn(PYTHON_PATH, ['-m', 'dev', ...serverArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit']
  });
  const exited = once(server, 'exit');
  const firstLine = once(readline.createInterface(server.stdout), 'line');
  process.on('exit', () => server.kill());

  const readyLine = await Promise.race([firstLine.then(([line]) => line), exited.then(() => null)]);
  if (readyLine === null) throw new Error('The server did not start.');

  async function stop() {
    server.kill();
    await exited;
  }

  return { ...JSON.parse(readyLine), exited, stop };
}

/** Starts a server on a free port with temporary data, which `stop` removes. */
function startIsolatedApiServer() {
  return startApiServer(['--isolated', '--port', '0']);
}

module.exports = { startApiServer, startIsolatedApiServer };
