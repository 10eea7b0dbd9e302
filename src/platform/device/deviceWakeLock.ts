import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../WakeLock';

/** A failure is logged and not thrown, because the holder's work can proceed without the lock. */
export function createDeviceWakeLock(logError: (error: unknown) => void): WakeLock {
  let acquisitionCount = 0;
  return {
    acquire() {
      // The library keeps a set of tags, so holders that shared one would release each other.
      acquisitionCount += 1;
      const tag = `wake-lock-${acquisitionCount}`;
      activateKeepAwakeAsync(tag).catch(logError);
      return () => {
        deactivateKeepAwake(tag).catch(logError);
      };
    },
  };
}
