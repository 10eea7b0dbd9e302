import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { OverlayContext, selectBottomBarHeight } from '../../store/overlayStore';

interface ScrollBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling content. It keeps the focused input above the keyboard and the footer. */
export function ScrollBody({ children, contentStyle }: ScrollBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const bottomBarHeight = useStore(use(OverlayContext), selectBottomBarHeight);
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomBarHeight + spacing.lg}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
