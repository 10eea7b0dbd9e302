import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from './AppText';

export function ProBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onAccent" style={styles.label}>
        PRO
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 6, backgroundColor: colors.accent },
  label: { fontSize: 12 },
});
