import type { StoreApi } from 'zustand/vanilla';

import { createDraftStore, type DraftState } from './draftStore';
import { createLockStore, type LockState } from './lockStore';
import { createToastStore, type ToastState } from './toastStore';
import { createTranscriptionStore, type TranscriptionState } from './transcriptionStore';

/** State that is not a database row. `<App>` creates one set. */
export interface Stores {
  draft: StoreApi<DraftState>;
  lock: StoreApi<LockState>;
  toast: StoreApi<ToastState>;
  transcription: StoreApi<TranscriptionState>;
}

export function createStores(): Stores {
  return {
    draft: createDraftStore(),
    lock: createLockStore(),
    toast: createToastStore(),
    transcription: createTranscriptionStore(),
  };
}
