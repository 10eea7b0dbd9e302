import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, contentColumn, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { BottomBar } from './BottomBar';

/** Holds a screen's main actions at the bottom edge, and above the keyboard while that is open. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <BottomBar style={[styles.bar, { paddingBottom: bottomInset }]}>
        <View style={styles.content}>{children}</View>
      </BottomBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  content: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12 },
});
