import type { StoreApi } from 'zustand/vanilla';

import { createToastStore, type ToastState } from './toastStore';

/** State that is not a database row. `<App>` creates one set. */
export interface Stores {
  toast: StoreApi<ToastState>;
}

export function createStores(): Stores {
  return {
    toast: createToastStore(),
  };
}
