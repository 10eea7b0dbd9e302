import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, contentColumn, radii, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { BottomBar } from '../ui/BottomBar';

/** The dark panel below a photo. */
export function ToolPanel({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <BottomBar style={[styles.panel, { paddingBottom: Math.max(bottomInset, spacing.sm) }]}>
      <View style={styles.content}>{children}</View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.darkSurface,
  },
  content: { ...contentColumn, gap: spacing.xs },
});
