import type { PermissionStatus } from '../../src/platform/Permissions';
import { createFakeBilling } from '../billing.fake';
import { createStandInAppLifecycle } from './appLifecycle';
import { createStandInAppLock } from './appLock';
import { createStandInAudioPlayer } from './audioPlayer';
import { createStandInClock } from './clock';
import { createStandInCloud } from './cloud';
import { createStandInDisk } from './disk';
import { createStandInHaptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import { createStandInNetwork } from './network';
import { createStandInNotifications } from './notifications';
import { createStandInPermissions } from './permissions';
import { createStandInSecureStore } from './secureStore';
import { createStandInTranscriber } from './transcriber';
import { createStandInWakeLock } from './wakeLock';

interface SharedStandInOptions {
  getBaseTime: () => number;
  initialPermissionStatus: PermissionStatus;
  storage: KeyValueStorage;
}

/** The stand-ins that both the preview and Node use. None imports React Native or a Node module. */
export function createSharedStandIns({
  getBaseTime,
  initialPermissionStatus,
  storage,
}: SharedStandInOptions) {
  const clock = createStandInClock(getBaseTime);
  const network = createStandInNetwork();
  const permissions = createStandInPermissions(storage, initialPermissionStatus);
  return {
    appLifecycle: createStandInAppLifecycle(),
    appLock: createStandInAppLock(storage),
    audioPlayer: createStandInAudioPlayer(clock),
    billing: createFakeBilling({ clock, network, storage }),
    clock,
    cloud: createStandInCloud(storage),
    disk: createStandInDisk(),
    haptics: createStandInHaptics(),
    network,
    notifications: createStandInNotifications(clock, storage),
    permissions,
    secureStore: createStandInSecureStore(storage),
    transcriber: createStandInTranscriber(),
    wakeLock: createStandInWakeLock(),
  };
}
