import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

export function SectionLabel({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <AppText role="heading" variant="captionBold" color="textSecondary" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, letterSpacing: 0.5, textTransform: 'uppercase' },
});
