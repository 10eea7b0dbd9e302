/**
 * babel-jest with one cache for all projects. Jest keeps a cache for each project, so a cold run would otherwise
 * transform React Native twice and the app three times.
 */
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const babelJest = require('babel-jest');

function createBabelTransformer(platform) {
  return babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    plugins: [require.resolve('./transformDynamicImport')],
  });
}

const BABEL_TRANSFORMERS = { ios: createBabelTransformer('ios'), android: createBabelTransformer('android') };

/** Outside production, the platform changes Babel's output only where it replaces `process.env.EXPO_OS`. */
function selectTransformer(sourceText, { transformerConfig }) {
  return BABEL_TRANSFORMERS[sourceText.includes('EXPO_OS') ? transformerConfig.platform : 'ios'];
}

/** babel-jest's key without the project's configuration. */
function getCacheKey(sourceText, sourcePath, options) {
  const transformer = selectTransformer(sourceText, options);
  return transformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' });
}

function transformSource(sourceText, sourcePath, options) {
  const cacheDirectory = join(options.config.cacheDirectory, 'shared-transforms');
  const cachePath = join(cacheDirectory, getCacheKey(sourceText, sourcePath, options));
  if (options.config.cache && existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

  const result = selectTransformer(sourceText, options).process(sourceText, sourcePath, options);
  // The rename keeps another worker from reading a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(result));
  renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
