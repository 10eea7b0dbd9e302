import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReasonBadge } from '../../components/findings/reasonBadges';
import { AppPressable } from '../../components/ui/AppPressable';
import { Badge } from '../../components/ui/Badge';
import { sizes } from '../../constants/theme';
import type { ListKind } from '../../domain/records';

interface ReasonBadgeRowProps {
  badges: readonly ReasonBadge[];
  sequenceNumber: number;
  /** Without it every press reaches the card below. */
  onPickField: ((kind: ListKind) => void) | undefined;
}

export function ReasonBadgeRow({ badges, sequenceNumber, onPickField }: ReasonBadgeRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {badges.map(({ label, description = label, tone, icon, kind }) => {
        const badge = <Badge label={label} tone={tone} icon={icon} />;
        return kind && onPickField ? (
          <AppPressable
            key={label}
            label={`${description}, #${sequenceNumber}`}
            onPress={() => onPickField(kind)}
            style={styles.target}
          >
            {badge}
          </AppPressable>
        ) : (
          <View key={label} aria-hidden style={[styles.target, styles.passive]}>
            {badge}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets full-size touch targets take little more height than their badges.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -10,
    pointerEvents: 'box-none',
  },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  passive: { pointerEvents: 'none' },
});
