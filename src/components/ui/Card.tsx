import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';

type ControlProps = Pick<PressableProps, 'role' | 'aria-checked' | 'onLongPress'>;

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  ({ onPress: () => void; label: string } & ControlProps) | { onPress?: undefined; label?: undefined }
);

export function Card({ children, style, onPress, label, ...controlProps }: CardProps): ReactElement {
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <AppPressable
      {...controlProps}
      label={label}
      onPress={onPress}
      style={[styles.card, style]}
      pressedStyle={styles.pressed}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card, ...shadows.card },
  pressed: { backgroundColor: colors.brandTintLight },
});
