import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { LayerContext } from './layerContext';

/**
 * Has the screen reader speak `message`; iOS ignores `aria-live`. It waits while a sheet or App Lock
 * covers the caller, because `message` can hold the user's text.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isLayerActive = use(LayerContext) === 'active';
  useEffect(() => {
    if (message && isLayerActive) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLayerActive]);
}
