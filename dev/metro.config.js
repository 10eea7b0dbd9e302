const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
require('tsx/cjs');

const releaseConfig = require('../metro.config');
const { createPreviewMiddleware } = require('./server/previewMiddleware.ts');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = (metroMiddleware) => createPreviewMiddleware(metroMiddleware);

module.exports = config;
