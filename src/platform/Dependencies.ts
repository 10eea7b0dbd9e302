import type { ComponentType } from 'react';

import type { AppLifecycle } from './AppLifecycle';
import type { AppLockDevice } from './AppLockDevice';
import type { Archiver } from './Archiver';
import type { AudioPlayer } from './AudioPlayer';
import type { Billing } from './Billing';
import type { CameraProps } from './Camera';
import type { Clock } from './Clock';
import type { CloudFiles } from './CloudFiles';
import type { DatePickerProps } from './DatePicker';
import type { DirectoryPicker } from './DirectoryPicker';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { Graphics } from './Graphics';
import type { Haptics } from './Haptics';
import type { Locale } from './Locale';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { Permissions } from './Permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import type { Printer } from './Printer';
import type { Recorder } from './Recorder';
import type { ReportFonts } from './ReportFonts';
import type { SecureStore } from './SecureStore';
import type { ShareSheet } from './ShareSheet';
import type { SqlExecutor } from './SqlExecutor';
import type { Transcriber } from './Transcriber';
import type { WakeLock } from './WakeLock';

/** Everything that touches the device. An entry point builds it and hands it to `<App>`. */
export interface Dependencies {
  appLifecycle: AppLifecycle;
  appLock: AppLockDevice;
  archiver: Archiver;
  audioPlayer: AudioPlayer;
  billing: Billing;
  Camera: ComponentType<CameraProps>;
  clock: Clock;
  cloudFiles: CloudFiles;
  /** Returns a new UUID. */
  createId: () => string;
  /** The system picker. It is open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  directoryPicker: DirectoryPicker;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  getLocale: () => Locale;
  graphics: Graphics;
  haptics: Haptics;
  loadReportFonts: () => Promise<ReportFonts>;
  /** Records an error that no screen shows, such as the failure of a background job. */
  logError: (error: unknown) => void;
  network: Network;
  notifications: Notifications;
  openSqlExecutor: () => Promise<SqlExecutor>;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  recorder: Recorder;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  transcriber: Transcriber;
  wakeLock: WakeLock;
}
