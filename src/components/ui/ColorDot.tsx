import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';

/** `color` is a colour value, such as a list item's, not a theme name. */
export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
