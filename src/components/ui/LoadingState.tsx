import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';

export function LoadingState({
  message,
  isDark = false,
}: {
  message?: string;
  isDark?: boolean;
}): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={isDark ? colors.onDark : colors.link} />
      {message !== undefined && (
        <AppText color={isDark ? 'onDarkSecondary' : 'textSecondary'} align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
