import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const EXIT_ANIMATION = SlideOutDown.duration(180);

export interface SheetProps {
  title: string;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** `form` scrolls with padding, `rows` scrolls without, and `list` leaves scrolling to `children`. */
  layout?: 'form' | 'rows' | 'list';
}

export function SheetPanel({ title, onClose, children, footer, layout = 'form' }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 220, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  useAnnouncement(title);
  useBackButton(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-scrim"
        onPress={onClose}
        style={[styles.scrim, { minHeight: insets.top + spacing.md }]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        {layout === 'list' ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles[layout]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // It stays mounted during the exit animation, and must not intercept touches then.
  container: { flex: 1, pointerEvents: 'box-none' },
  scrim: { flexGrow: 1 },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  form: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  rows: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 12 },
});
