import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { getVisitSubtitle } from '../../components/visits/getVisitSubtitle';
import { colors, spacing, type ColorName } from '../../constants/theme';
import { formatNumber } from '../../domain/formatQuantities';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { VisitWithCounts } from '../../hooks/useVisits';

export function VisitOverview({ visit }: { visit: VisitWithCounts }): ReactElement {
  const { formatRelativeDay } = useDateFormat();
  const counts: { label: string; value: number; color: ColorName }[] = [
    { label: 'Findings', value: visit.findingCount, color: 'text' },
    { label: 'Open', value: visit.openCount, color: 'open' },
    { label: 'Critical', value: visit.criticalCount, color: 'critical' },
  ];

  return (
    <View style={styles.overview}>
      <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.5}>
        {visit.name}
      </AppText>
      <View style={styles.subtitle}>
        <AppText variant="caption" color="textSecondary" style={styles.subtitleText}>
          {getVisitSubtitle(visit.site, visit.clientName, formatRelativeDay(visit.startedAt))}
        </AppText>
        {visit.closedAt !== null && <Badge label="Finished" tone="done" />}
      </View>
      {visit.findingCount > 0 && (
        <Card style={styles.counts}>
          {counts.map(({ label, value, color }, index) => (
            <View key={label} accessible style={[styles.count, index > 0 && styles.divided]}>
              <AppText
                variant="headline"
                color={value === 0 ? 'textSecondary' : color}
                maxFontSizeMultiplier={1.3}
              >
                {formatNumber(value)}
              </AppText>
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 2 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  subtitleText: { flexShrink: 1 },
  counts: { flexDirection: 'row', marginTop: 10, paddingHorizontal: 0, paddingVertical: spacing.sm },
  count: { flex: 1, alignItems: 'center' },
  divided: { borderStartWidth: 1, borderColor: colors.border },
});
