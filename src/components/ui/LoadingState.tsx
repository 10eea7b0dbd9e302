import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';

export function LoadingState({ isDark = false }: { isDark?: boolean }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={isDark ? colors.onDark : colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
});
