import type { StoreApi } from 'zustand/vanilla';

import { createLockStore, type LockState } from './lockStore';
import { createToastStore, type ToastState } from './toastStore';

/** State that is not a database row. `<App>` creates one set. */
export interface Stores {
  lock: StoreApi<LockState>;
  toast: StoreApi<ToastState>;
}

export function createStores(): Stores {
  return {
    lock: createLockStore(),
    toast: createToastStore(),
  };
}
