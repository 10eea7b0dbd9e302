import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { colors, radii, spacing } from '../../constants/theme';
import type { DailyReviewCounts } from '../../db/queries/dailyReview';
import { formatNumber } from '../../domain/formatQuantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDailyReviewCounts } from '../../hooks/useReview';

/** Below this window width, divided by the font scale, the button moves below the text. */
const MIN_ROW_WINDOW_WIDTH = 300;

function formatCounts({ todayCount, overdueCount, snoozedCount }: DailyReviewCounts): string {
  const parts = [
    todayCount > 0 && `${formatNumber(todayCount)} from today`,
    overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
    snoozedCount > 0 && `${formatNumber(snoozedCount)} back from snooze`,
  ];
  // No-break spaces keep each count with its words.
  return (
    parts.flatMap((part) => (part ? part.replaceAll(' ', '\u00A0') : [])).join(' · ') ||
    'Nothing left for today'
  );
}

export function DailyReviewCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const counts = useDailyReviewCounts().data;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WINDOW_WIDTH;
  if (counts === undefined) return null;
  return (
    <View style={[styles.card, !isStacked && styles.row]}>
      {!isStacked && <IconCircle icon={ListChecks} background="card" />}
      <View style={!isStacked && styles.texts}>
        <AppText variant="bodyBold">Daily review</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCounts(counts)}
        </AppText>
      </View>
      {counts.totalCount > 0 && (
        <Button
          label="Start"
          accessibilityLabel="Start daily review"
          onPress={() => navigation.navigate('DailyReview')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
