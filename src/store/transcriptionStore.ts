import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TranscriptionState {
  /** The finding whose voice note the recognizer is working on. */
  activeFindingId: string | null;
}

export function createTranscriptionStore(): StoreApi<TranscriptionState> {
  return createStore<TranscriptionState>(() => ({ activeFindingId: null }));
}
