const { once } = require('node:events');
const os = require('node:os');
const { parseArgs } = require('node:util');

const { startApiServer } = require('./apiServer');
const { spawnExpoServer } = require('./expoServer');

const USAGE = `Usage: npm run dev -- [options]
  --lan              listen on the local network, for a phone
  --generator MODE   real (default), or the fake's success, error, no_window or hang
  --reset            recreate the development database
  --api-port PORT    default 8000
  --app-port PORT    default 8081`;

const OPTIONS = {
  lan: { type: 'boolean', default: false },
  generator: { type: 'string', default: 'real' },
  reset: { type: 'boolean', default: false },
  'api-port': { type: 'string', default: '8000' },
  'app-port': { type: 'string', default: '8081' },
  help: { type: 'boolean', default: false }
};

function findLanAddress() {
  const address = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('--lan needs a network connection with an IPv4 address.');
  return address;
}

function printAddresses({ apiUrl, inboxUrl, logins }, phoneHost, appPort) {
  const phone = phoneHost
    ? `http://${phoneHost}:${appPort} in a development build`
    : `http://localhost:${appPort} in a simulator; for a device, run npm run dev -- --lan`;
  const loginLines = logins.map(({ email, password }) => `  Sign in   ${email} / ${password}`);

  console.log(`
  Browser   http://localhost:${appPort}
  Phone     ${phone}
  API       ${apiUrl}
  E-mails   ${inboxUrl}
${loginLines.join('\n')}
`);
}

async function runDevelopmentServers(options) {
  const lanAddress = options.lan ? findLanAddress() : null;
  const server = await startApiServer([
    `--host=${lanAddress ?? '127.0.0.1'}`,
    `--port=${options['api-port']}`,
    `--generator=${options.generator}`,
    ...(options.reset ? ['--reset'] : [])
  ]);
  printAddresses(server, lanAddress, options['app-port']);

  const expo = spawnExpoServer({
    apiUrl: server.apiUrl,
    port: options['app-port'],
    isLan: options.lan
  });
  const [exitCode] = await Promise.race([once(expo, 'exit'), server.exited]);
  return exitCode ?? 0;
}

async function main() {
  // Both child processes are stopped by their handlers of this process's 'exit' event.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  const { values: options } = parseArgs({ options: OPTIONS });
  if (options.help) console.log(USAGE);
  else process.exit(await runDevelopmentServers(options));
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
