import type { AppLockDevice } from '../../src/platform/AppLockDevice';
import type { KeyValueStorage } from './keyValueStorage';

export interface StandInAppLock extends AppLockDevice {
  setHasPasscode(hasPasscode: boolean): void;
  /** Sets whether the next prompts succeed. They do by default. */
  setAuthenticationSucceeds(succeeds: boolean): void;
  advanceMonotonicTime(durationMs: number): void;
  isAppSwitcherProtected(): boolean;
  /** The message of each prompt shown, in order. */
  readonly promptMessages: string[];
}

/** Its monotonic clock stands still unless advanced, as it may on a sleeping phone. */
export function createStandInAppLock(storage: KeyValueStorage): StandInAppLock {
  const promptMessages: string[] = [];
  let monotonicTime = 0;
  let isProtected = false;
  return {
    promptMessages,
    hasPasscode: () => Promise.resolve(storage.getItem('appLock.hasPasscode') !== 'false'),
    setHasPasscode(hasPasscode) {
      storage.setItem('appLock.hasPasscode', String(hasPasscode));
    },
    authenticateUser(promptMessage) {
      promptMessages.push(promptMessage);
      return Promise.resolve(storage.getItem('appLock.succeeds') !== 'false');
    },
    setAuthenticationSucceeds(succeeds) {
      storage.setItem('appLock.succeeds', String(succeeds));
    },
    setAppSwitcherProtection(isEnabled) {
      isProtected = isEnabled;
      return Promise.resolve();
    },
    isAppSwitcherProtected: () => isProtected,
    getMonotonicTime: () => monotonicTime,
    advanceMonotonicTime(durationMs) {
      monotonicTime += durationMs;
    },
  };
}
