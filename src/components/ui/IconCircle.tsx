import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '../../constants/theme';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconCircle({
  icon,
  size = 44,
  color = 'brand',
  background = 'brandTint',
}: IconCircleProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
