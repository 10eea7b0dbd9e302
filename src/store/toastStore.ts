import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastRequest {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
  /** `ToastHost` chooses the duration when this is absent. */
  durationMs?: number;
}

export interface Toast extends ToastRequest {
  id: number;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the toast on screen. */
  showToast: (request: ToastRequest) => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  let lastId = 0;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (request) => {
      lastId += 1;
      set({ toast: { ...request, id: lastId } });
    },
    dismissToast: () => {
      set({ toast: null });
    },
  }));
}
