import { useLayoutEffect } from 'react';

import { useServiceContext } from './useServiceContext';
import { useStores } from './useStores';

/** Drives the lock store from the app's lifecycle. `isAppLockOn` is undefined until the settings load. */
export function useAppLockLifecycle(isAppLockOn: boolean | undefined): void {
  const { appLifecycle, appLock, clock, logError } = useServiceContext();
  const { enterBackground, enterForeground, unlock } = useStores().lock.getState();

  useLayoutEffect(() => {
    if (isAppLockOn === false) unlock();
    if (isAppLockOn !== true) return;

    appLock.setAppSwitcherProtection(true).catch(logError);
    const unsubscribe = appLifecycle.subscribe((state) => {
      const now = { wallTime: clock.getTime(), monotonicTime: appLock.getMonotonicTime() };
      // `inactive` is ignored: iOS reports it for the biometric prompt itself.
      if (state === 'background') enterBackground(now);
      if (state === 'active') enterForeground(now);
    });
    return () => {
      unsubscribe();
      appLock.setAppSwitcherProtection(false).catch(logError);
    };
  }, [isAppLockOn, appLifecycle, appLock, clock, logError, enterBackground, enterForeground, unlock]);
}
