/** `npm run screenshots -- <output directory> [name filter]`. The filter is a regular expression. */
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [outputDirectory, nameFilter = '.'] = process.argv.slice(2);
if (outputDirectory === undefined)
  throw new Error('Usage: npm run screenshots -- <output directory> [name filter]');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', 'test/screenshots', '--grep', nameFilter],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) } },
);
process.exitCode = status ?? 1;
