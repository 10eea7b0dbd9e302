import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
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
  // The border outlines the card on a sheet, which has the same background.
  card: { padding: 0, borderWidth: 1, borderColor: colors.surfaceMuted },
  clip: { overflow: 'hidden', borderRadius: radii.card },
  // Every row draws its own top border; this clips the first one.
  rows: { marginTop: -1 },
});
