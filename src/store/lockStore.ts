import { createStore, type StoreApi } from 'zustand/vanilla';

import { shouldLockOnResume, type ClockReading } from '../domain/appLock';

export interface LockState {
  /** True from launch until the user authenticates, or the settings say that App Lock is off. */
  isLocked: boolean;
  /** When the unlocked app went to the background. It is covered meanwhile, so no frame shows on resume. */
  backgroundedAt: ClockReading | null;
  enterBackground: (now: ClockReading) => void;
  enterForeground: (now: ClockReading) => void;
  unlock: () => void;
}

export function createLockStore(): StoreApi<LockState> {
  return createStore<LockState>((set, get) => ({
    isLocked: true,
    backgroundedAt: null,
    enterBackground(now) {
      set({ backgroundedAt: get().backgroundedAt ?? now });
    },
    enterForeground(now) {
      const { backgroundedAt } = get();
      if (backgroundedAt !== null)
        set({ isLocked: shouldLockOnResume(backgroundedAt, now), backgroundedAt: null });
    },
    unlock() {
      set({ isLocked: false, backgroundedAt: null });
    },
  }));
}
