import { useStore } from 'zustand';

import { useStores } from './useStores';

/** True while App Lock hides the app. Screens stay mounted, but must not play audio, record or navigate. */
export function useIsLocked(): boolean {
  return useStore(useStores().lock, (state) => state.isLocked || state.backgroundedAt !== null);
}
