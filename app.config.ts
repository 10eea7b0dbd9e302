import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/constants/theme';

const APPLICATION_ID = 'com.snagwren.app';

// Sync is set up on a platform only when its value is present. docs/sync.md has the steps.
const iCloudContainerId = process.env.SNAGWREN_ICLOUD_CONTAINER_ID;
const googleWebClientId = process.env.SNAGWREN_GOOGLE_WEB_CLIENT_ID;

/** The plugin adds iCloud entitlements, with which a build cannot be signed unless the container exists. */
const iCloudPlugins: ExpoConfig['plugins'] = iCloudContainerId
  ? [['react-native-cloud-storage', { iCloudContainerIdentifier: iCloudContainerId }]]
  : [];

// Several plugins write each purpose string, and the last one wins, so each gets the same text.
const cameraPermission = 'Snagwren uses the camera to photograph your findings.';
const microphonePermission = 'Snagwren uses the microphone to record your voice notes.';
const faceIDPermission = 'Snagwren uses Face ID to unlock the app when App Lock is on.';
const photosPermission = 'Snagwren adds the photos you choose to a finding or a report.';
const speechRecognitionPermission =
  'Snagwren turns your voice notes into text on this phone. The audio is not sent away.';

/** The reasons that React Native and the Expo modules declare in their own privacy manifests. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Snagwren',
  slug: 'snagwren',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.brand,
    },
    // Without it, Android 12 and later may deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { sync: { iCloudContainerId, googleWebClientId } },
  plugins: [
    ...iCloudPlugins,
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-localization', { supportsRTL: true }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.link }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.brand },
    ],
  ],
};

export default config;
