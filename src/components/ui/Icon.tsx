import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

import { colors, sizes, type ColorName } from '../../constants/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  /** Mirrors an icon that points along the reading direction in a right-to-left layout. */
  isDirectional?: boolean;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'link',
  size = sizes.icon,
  strokeWidth = 2,
  isDirectional = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden style={isDirectional && I18nManager.isRTL && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
