import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  { onPress: () => void; label: string } | { onPress?: undefined; label?: undefined }
);

export function Card({ children, style, onPress, label }: CardProps): ReactElement {
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <AppPressable label={label} onPress={onPress} style={[styles.card, style]} pressedStyle={styles.pressed}>
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card, ...shadows.card },
  pressed: { backgroundColor: colors.brandTintLight },
});
