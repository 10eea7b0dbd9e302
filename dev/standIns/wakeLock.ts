import type { WakeLock } from '../../src/platform/WakeLock';

export interface StandInWakeLock extends WakeLock {
  isHeld(): boolean;
}

export function createStandInWakeLock(): StandInWakeLock {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol('holder');
      holders.add(holder);
      return () => {
        holders.delete(holder);
      };
    },
    isHeld: () => holders.size > 0,
  };
}
