import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';

const CHIP_ICON_SIZE = 16;

const VARIANT_COLORS = {
  light: { text: 'text', fill: 'card', outline: 'borderStrong' },
  add: { text: 'open', fill: 'card', outline: 'openFill' },
  dark: { text: 'onDark', fill: 'darkControl', outline: 'darkBorder' },
  critical: { text: 'onDark', fill: 'critical', outline: 'critical' },
  lightSelected: { text: 'onDark', fill: 'brand', outline: 'brand' },
  darkSelected: { text: 'onAccent', fill: 'accent', outline: 'accent' },
} satisfies Record<string, Record<'text' | 'fill' | 'outline', ColorName>>;

interface ChipProps {
  label: string;
  /** Without it the chip is plain text. */
  onPress?: () => void;
  variant?: 'light' | 'dark' | 'add' | 'critical';
  isSelected?: boolean;
  hasDropdown?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
  /** `checkbox` and `radio` announce `isSelected` as their checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  variant = 'light',
  isSelected = false,
  hasDropdown = false,
  icon,
  dotColor,
  role = 'button',
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const hasSelectedColors = isSelected && (variant === 'light' || variant === 'dark');
  const { text, fill, outline } =
    VARIANT_COLORS[hasSelectedColors ? (`${variant}Selected` as const) : variant];
  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        variant === 'add' && styles.dashed,
        hasDropdown && styles.dropdown,
      ]}
    >
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      {icon && <Icon icon={icon} color={text} size={CHIP_ICON_SIZE} />}
      <AppText variant="captionMedium" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasDropdown && <Icon icon={ChevronDown} color={text} size={CHIP_ICON_SIZE} />}
    </View>
  );

  if (!onPress) {
    return <View style={[styles.target, style]}>{pill}</View>;
  }
  return (
    <AppPressable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      {pill}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  dropdown: { gap: spacing.xs, paddingEnd: spacing.sm },
  dashed: { borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
