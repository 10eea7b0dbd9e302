import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ColorDot } from '../../components/ui/ColorDot';
import { Icon } from '../../components/ui/Icon';
import { getVisitSubtitle } from '../../components/visits/getVisitSubtitle';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import type { VisitSummary } from '../../db/queries/visitSummaries';
import { formatNumber } from '../../domain/formatQuantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormat } from '../../hooks/useDateFormat';

export function ActiveVisitCard({ visit }: { visit: VisitSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { formatRelativeDateTime } = useDateFormat();
  const counts = [
    { value: formatNumber(visit.findingCount), label: visit.findingCount === 1 ? 'finding' : 'findings' },
    { value: formatNumber(visit.openCount), label: 'open' },
    { value: formatNumber(visit.criticalCount), label: 'critical' },
  ];

  return (
    <View style={styles.card}>
      <AppPressable
        label={[visit.name, 'active visit', ...counts.map(({ value, label }) => `${value} ${label}`)].join(
          ', ',
        )}
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      >
        <View style={styles.overline}>
          <ColorDot color={colors.accent} />
          <AppText variant="captionBold" color="accentOnDark" style={styles.overlineText}>
            Active visit
          </AppText>
          <Icon icon={ChevronRight} color="onDarkSecondary" size={sizes.iconSmall} isDirectional />
        </View>
        <AppText variant="title" color="onDark" numberOfLines={2}>
          {visit.name}
        </AppText>
        <AppText variant="caption" color="onDarkSecondary" numberOfLines={2}>
          {getVisitSubtitle(visit.site, formatRelativeDateTime(visit.startedAt))}
        </AppText>
        <View style={styles.counts}>
          {counts.map(({ value, label }) => (
            <AppText key={label} variant="title" color="onDark">
              {value}{' '}
              <AppText variant="caption" color="onDarkSecondary">
                {label}
              </AppText>
            </AppText>
          ))}
        </View>
      </AppPressable>
      <Button
        label={visit.findingCount === 0 ? 'Start capturing' : 'Keep capturing'}
        icon={Camera}
        variant="accent"
        onPress={() => navigation.navigate('Capture', { visitId: visit.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    ...shadows.card,
  },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  overlineText: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginTop: 12 },
});
