import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANT_COLORS = {
  primary: { text: 'onDark', pressed: 'brandPressed' },
  secondary: { text: 'brand', pressed: 'brandTintStrong' },
  accent: { text: 'onAccent', pressed: 'accentPressed' },
  danger: { text: 'onDark', pressed: 'criticalPressed' },
  ghost: { text: 'brand', pressed: 'brandTint' },
  ghostDark: { text: 'onDark', pressed: 'darkSurface' },
} satisfies Record<string, { text: ColorName; pressed: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where the visible text alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { text, pressed } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      label={accessibilityLabel}
      onPress={isLoading ? undefined : onPress}
      disabled={disabled}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
      pressedStyle={{ backgroundColor: colors[pressed] }}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isLoading && icon && <Icon icon={icon} color={text} size={sizes.iconSmall} />}
      <AppText variant="bodyBold" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand, borderBottomWidth: 2, borderColor: colors.brandPressed },
  secondary: { backgroundColor: colors.brandTintLight, borderWidth: 1, borderColor: colors.brand },
  accent: { backgroundColor: colors.accent, borderBottomWidth: 2, borderColor: colors.accentPressed },
  danger: { backgroundColor: colors.critical, borderBottomWidth: 2, borderColor: colors.criticalPressed },
  ghost: { paddingHorizontal: spacing.sm },
  ghostDark: { paddingHorizontal: spacing.sm },
});
