import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Makes the button a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
}

/** An icon above its label, in a row of equal widths on a dark panel. */
export function ToolButton({ icon, label, onPress, isSelected, disabled }: ToolButtonProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'onDark';
  return (
    <AppPressable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="captionMedium" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radii.control },
  selected: { backgroundColor: colors.accent },
});
