import { use, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { contentColumn, spacing } from '../../constants/theme';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useStores } from '../../hooks/useStores';
import { OverlayContext, selectBottomBarHeight, selectTopSheetId } from '../../store/overlayStore';
import type { Toast } from '../../store/toastStore';
import { ToastCard } from './ToastCard';

function getDurationMs({ durationMs, action, tone }: Toast): number {
  return durationMs ?? (action !== undefined || tone === 'error' ? 6000 : 3000);
}

/** Shows the current toast above the bottom bars, or at the top while a sheet is open. */
export function ToastHost(): ReactElement | null {
  const { toast, dismissToast } = useStore(useStores().toast);
  const overlayStore = use(OverlayContext);
  const bottomBarHeight = useStore(overlayStore, selectBottomBarHeight);
  const hasOpenSheet = useStore(overlayStore, (state) => selectTopSheetId(state) !== undefined);
  const insets = useSafeAreaInsets();
  const visibleToast = useIsLocked() ? null : toast;

  useEffect(() => {
    if (visibleToast === null) return;
    AccessibilityInfo.announceForAccessibility(visibleToast.message);
    const timer = setTimeout(dismissToast, getDurationMs(visibleToast));
    return () => clearTimeout(timer);
  }, [visibleToast, dismissToast]);

  if (visibleToast === null) return null;
  const position = hasOpenSheet
    ? { top: insets.top + spacing.sm }
    : { bottom: Math.max(bottomBarHeight, insets.bottom) + spacing.lg };
  return (
    <KeyboardStickyView
      enabled={!hasOpenSheet}
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[styles.host, position]}
    >
      <View style={styles.column}>
        <ToastCard key={visibleToast.id} toast={visibleToast} onDismiss={dismissToast} />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: 0, end: 0 },
  column: { ...contentColumn, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
