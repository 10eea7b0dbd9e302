import { useEffect, useEffectEvent } from 'react';

import { useIsLocked } from './useIsLocked';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServiceContext } from './useServiceContext';

/** Calls `onInterrupt` when the screen is covered, closed or locked, or the app leaves the foreground. */
export function useInterruption(onInterrupt: () => void): void {
  const { appLifecycle } = useServiceContext();
  const isFocused = useIsScreenFocused();
  const isLocked = useIsLocked();
  const interrupt = useEffectEvent(onInterrupt);

  useEffect(() => {
    if (!isFocused || isLocked) return;
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') interrupt();
    });
    return () => {
      unsubscribe();
      interrupt();
    };
  }, [appLifecycle, isFocused, isLocked]);
}
