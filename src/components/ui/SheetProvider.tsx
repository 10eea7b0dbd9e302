import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { createOverlayStore, OverlayContext, selectTopSheetId } from '../../store/overlayStore';
import { Layer } from './Layer';

interface SheetProviderProps {
  children: ReactNode;
  /** Drawn above the sheets: the `ToastHost`. */
  topLayer?: ReactNode;
}

/**
 * Draws sheets as ordinary views above `children`. A native modal would draw above the App Lock
 * cover, and iOS drops one that is presented while another is being dismissed.
 */
export function SheetProvider({ children, topLayer }: SheetProviderProps): ReactElement {
  const [store] = useState(createOverlayStore);
  const hasOpenSheet = useStore(store, (state) => selectTopSheetId(state) !== undefined);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hasOpenSheet ? 1 : 0, { duration: 180 }),
  }));
  return (
    <OverlayContext value={store}>
      <View style={styles.root}>
        <Layer state={hasOpenSheet ? 'covered' : 'active'}>{children}</Layer>
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <OpenSheets />
        {topLayer}
      </View>
    </OverlayContext>
  );
}

function OpenSheets(): ReactElement[] {
  const store = use(OverlayContext);
  const sheets = useStore(store, (state) => state.sheets);
  const topSheetId = useStore(store, selectTopSheetId);
  return [...sheets].map(([id, sheet]) => (
    <Layer key={id} state={id === topSheetId ? 'active' : 'hidden'}>
      {sheet.content}
    </Layer>
  ));
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
});
