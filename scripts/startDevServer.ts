/** `npm run dev`: serves the phone's development build and the browser preview. It takes `--port`, `--localhost` and `--clear`. */
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: DEFAULT_PORT },
    localhost: { type: 'boolean' },
    clear: { type: 'boolean' },
  },
});
if (!/^\d+$/.test(values.port)) throw new Error(`--port must be a number, got "${values.port}"`);

console.log(`Preview: http://localhost:${values.port}/preview.html`);
console.log(`With demo data: http://localhost:${values.port}/preview.html?scenario=demo`);

const expo = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--port',
    values.port,
    ...(values.localhost ? ['--localhost'] : []),
    ...(values.clear ? ['--clear'] : []),
  ],
  {
    stdio: 'inherit',
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      // Headless mode skips the DevTools download and Bonjour, which serve only a person at a terminal.
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => {
  process.exitCode = code ?? 0;
});
