import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import type { Toast } from '../../store/toastStore';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { MESSAGE_TONES } from './Banner';
import { Icon } from './Icon';

export function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { foreground, background, icon } = MESSAGE_TONES[toast.tone];
  const { action } = toast;
  const offset = useSharedValue<number>(spacing.md);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);

  return (
    <Animated.View
      role="status"
      style={[
        styles.card,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
        slideStyle,
      ]}
    >
      <Icon icon={icon} color={foreground} size={sizes.iconSmall} />
      <AppText style={styles.message}>{toast.message}</AppText>
      {action && (
        <AppPressable
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyBold" color={foreground}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderStartWidth: 4,
    borderRadius: radii.control,
    ...shadows.raised,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: 14 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
