import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { LayerContext } from './layerContext';

/** Takes over Android's back button while `isEnabled`, unless a sheet or App Lock covers the caller. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const isLayerActive = use(LayerContext) === 'active';
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || !isLayerActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isLayerActive]);
}
