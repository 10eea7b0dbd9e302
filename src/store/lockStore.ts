import { createStore, type StoreApi } from 'zustand/vanilla';

export interface LockState {
  /** True until the user authenticates. */
  isLocked: boolean;
  /** True while App Lock is on and the app is in the background, so that the first frame on resume shows nothing. */
  isCovered: boolean;
}

export function createLockStore(): StoreApi<LockState> {
  return createStore<LockState>(() => ({ isLocked: false, isCovered: false }));
}
