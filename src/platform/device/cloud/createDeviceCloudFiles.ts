import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CloudFiles } from '../../CloudFiles';
import type { FileStore } from '../../FileStore';
import { createDriveFiles } from './driveFiles';
import { createICloudFiles } from './iCloudFiles';

/** `extra.sync` in the app config. */
interface SyncConfig {
  iCloudContainerId?: string;
  googleWebClientId?: string;
}

export function createDeviceCloudFiles(fileStore: FileStore): CloudFiles {
  const { iCloudContainerId, googleWebClientId } = (Constants.expoConfig?.extra?.sync ?? {}) as SyncConfig;
  return Platform.OS === 'ios'
    ? createICloudFiles(fileStore, Boolean(iCloudContainerId))
    : createDriveFiles(fileStore, googleWebClientId);
}
