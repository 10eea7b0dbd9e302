/** Exports the release bundles, and fails when one holds development code or exceeds the size limit. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/export';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;

/** The Hermes compiler has no build for Linux on Arm, where only the sources are checked. */
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
  'expo',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  },
);

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapPaths = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(directory, name));
  const sources = mapPaths.flatMap(
    (path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources,
  );
  // Source paths in another form would make the next check pass without seeing anything.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx relative to the project root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);

  const byteCount = mapPaths.reduce((sum, path) => sum + statSync(path.slice(0, -'.map'.length)).size, 0);
  console.log(
    `${platform}: ${sources.length} sources, ${byteCount} bytes of ${hasBytecode ? 'bytecode' : 'JavaScript'}`,
  );
  if (hasBytecode && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
}
