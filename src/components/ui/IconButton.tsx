import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, type ColorName } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

const VARIANT_COLORS = {
  light: { foreground: 'brand', background: 'transparent' },
  dark: { foreground: 'onDark', background: 'darkControl' },
  ghostDark: { foreground: 'onDark', background: 'transparent' },
  primary: { foreground: 'onDark', background: 'brand' },
  accent: { foreground: 'onAccent', background: 'accent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  isDirectional?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'light',
  isDirectional,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <AppPressable {...pressableProps} style={[styles.button, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} isDirectional={isDirectional} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
