import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** A card of `Row`, `SwitchRow` and `CheckboxRow` elements. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View style={styles.rows}>{children}</View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { padding: 0 },
  clip: { overflow: 'hidden', borderRadius: radii.card },
  // Every row draws its own top border; this clips the first one.
  rows: { marginTop: -1 },
});
