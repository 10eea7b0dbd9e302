import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

/** The web platform exists only for the preview. */
const config: ExpoConfig = { ...appConfig, platforms: ['ios', 'android', 'web'] };

export default config;
