import { randomUUID } from 'expo-crypto';

import type { Dependencies } from '../Dependencies';
import { createDeviceCloudFiles } from './cloud/createDeviceCloudFiles';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceAppLock } from './deviceAppLock';
import { deviceArchiver } from './deviceArchiver';
import { deviceAudioPlayer } from './deviceAudioPlayer';
import { DeviceCamera } from './DeviceCamera';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDirectoryPicker } from './deviceDirectoryPicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileStore } from './deviceFileStore';
import { deviceGraphics } from './deviceGraphics';
import { createDeviceHaptics } from './deviceHaptics';
import { getDeviceLocale } from './deviceLocale';
import { createDeviceNetwork } from './deviceNetwork';
import { createDeviceNotifications } from './deviceNotifications';
import { devicePermissions } from './devicePermissions';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { createDevicePrinter } from './devicePrinter';
import { createDeviceRecorder } from './deviceRecorder';
import { deviceSecureStore } from './deviceSecureStore';
import { deviceShareSheet } from './deviceShareSheet';
import { openDeviceSqlExecutor } from './deviceSqlExecutor';
import { deviceTranscriber } from './deviceTranscriber';
import { createDeviceWakeLock } from './deviceWakeLock';
import { unavailableBilling } from './unavailableBilling';
import { loadDeviceReportFonts } from './loadDeviceReportFonts';

/** Writes to the system log only: nothing leaves the phone. */
function logError(error: unknown): void {
  console.error(error);
}

export function createDeviceDependencies(): Dependencies {
  const wakeLock = createDeviceWakeLock(logError);
  return {
    appLifecycle: deviceAppLifecycle,
    appLock: deviceAppLock,
    archiver: deviceArchiver,
    audioPlayer: deviceAudioPlayer,
    billing: unavailableBilling,
    Camera: DeviceCamera,
    clock: { getTime: () => Date.now() },
    cloudFiles: createDeviceCloudFiles(deviceFileStore),
    createId: randomUUID,
    DatePicker: DeviceDatePicker,
    directoryPicker: deviceDirectoryPicker,
    documentPicker: deviceDocumentPicker,
    fileStore: deviceFileStore,
    getLocale: getDeviceLocale,
    graphics: deviceGraphics,
    haptics: createDeviceHaptics(logError),
    loadReportFonts: loadDeviceReportFonts,
    logError,
    network: createDeviceNetwork(),
    notifications: createDeviceNotifications(),
    openSqlExecutor: openDeviceSqlExecutor,
    permissions: devicePermissions,
    photoLibrary: devicePhotoLibrary,
    printer: createDevicePrinter(),
    recorder: createDeviceRecorder(wakeLock),
    secureStore: deviceSecureStore,
    shareSheet: deviceShareSheet,
    transcriber: deviceTranscriber,
    wakeLock,
  };
}
