const { spawn } = require('node:child_process');
const path = require('node:path');

const DEV_PROJECT_ROOT = path.join(__dirname, '..');

/** Spawns Expo's development server for dev/index.js and returns its process. */
function spawnExpoServer({ apiUrl, port, isLan = false, env, stdio = 'inherit' }) {
  const expoArguments = ['start', DEV_PROJECT_ROOT, '--dev-client', '--port', String(port)];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, isLan ? '--lan' : '--localhost'],
    {
      stdio,
      env: {
        ...process.env,
        // Development needs neither an Expo account nor Expo's servers.
        EXPO_OFFLINE: '1',
        // A lazily bundled module outside the project root has no valid URL.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        ...env
      }
    }
  );
  process.on('exit', () => expo.kill());
  return expo;
}

module.exports = { spawnExpoServer };
