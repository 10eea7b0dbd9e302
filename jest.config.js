const expoPreset = require('jest-expo/jest-preset');

// Workers inherit the variable. The zone has daylight saving time, which UTC would leave untested.
process.env.TZ = 'Europe/London';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const DEVICE_DIRECTORY = '<rootDir>/src/platform/device/';

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'bench', 'scripts'].map((directory) => `<rootDir>/${directory}`),
  modulePathIgnorePatterns: ['<rootDir>/dev/public/', '<rootDir>/dev/node_modules/'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
};

function createScriptTransform(platform) {
  return ['<rootDir>/test/setup/transformer.js', { platform }];
}

function createReactNativeProject(platform, testOptions) {
  return {
    ...expoPreset,
    ...sharedOptions,
    ...testOptions,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/setup/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup/afterEach.ts', '<rootDir>/test/setup/reactNative.ts'],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: {
      ...expoPreset.transform,
      [SCRIPT_PATTERN]: createScriptTransform(platform),
      '\\.mjs$': createScriptTransform(platform),
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|lucide-react-native)',
      ...expoPreset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // Jest's default leaves one core free, which on two cores means no parallelism.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [DEVICE_DIRECTORY],
      setupFilesAfterEnv: ['<rootDir>/test/setup/afterEach.ts'],
      transform: { [SCRIPT_PATTERN]: createScriptTransform('ios') },
    },
    createReactNativeProject('ios', {
      testMatch: ['**/*.test.tsx', `${DEVICE_DIRECTORY}**/*.test.ts`],
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    }),
    createReactNativeProject('android', {
      testMatch: ['**/*.{android,platforms}.test.tsx', `${DEVICE_DIRECTORY}**/*.{android,platforms}.test.ts`],
    }),
  ],
};
