import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { LifecycleState } from '../platform/AppLifecycle';
import { useServiceContext } from './useServiceContext';
import { useStores } from './useStores';

/** Drives the lock store from the app's lifecycle. `isAppLockOn` is undefined until the settings load. */
export function useAppLockLifecycle(isAppLockOn: boolean | undefined): void {
  const { appLifecycle, appLock, clock, logError } = useServiceContext();
  const { isLocked, enterBackground, enterForeground, unlock } = useStore(useStores().lock);

  useLayoutEffect(() => {
    if (isAppLockOn === false) unlock();
    if (isAppLockOn !== true) return;
    appLock.setAppSwitcherProtection(true).catch(logError);
    return () => void appLock.setAppSwitcherProtection(false).catch(logError);
  }, [isAppLockOn, appLock, logError, unlock]);

  useLayoutEffect(() => {
    // Android's passcode prompt backgrounds the locked app; timing that would lock it again.
    if (isAppLockOn !== true || isLocked) return;

    function applyLifecycleState(state: LifecycleState): void {
      const now = { wallTime: clock.getTime(), monotonicTime: appLock.getMonotonicTime() };
      // `inactive` is ignored: iOS reports it for the biometric prompt itself.
      if (state === 'background') enterBackground(now);
      if (state === 'active') enterForeground(now);
    }
    // A prompt can resolve after the app has entered the background.
    applyLifecycleState(appLifecycle.getState());
    return appLifecycle.subscribe(applyLifecycleState);
  }, [isAppLockOn, isLocked, appLifecycle, appLock, clock, enterBackground, enterForeground]);
}
