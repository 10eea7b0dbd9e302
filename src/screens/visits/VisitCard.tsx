import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '../../components/findings/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { getVisitSubtitle } from '../../components/visits/getVisitSubtitle';
import { sizes, spacing } from '../../constants/theme';
import type { VisitSummary } from '../../db/queries/visitSummaries';
import { formatCount, formatNumber } from '../../domain/formatQuantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormat } from '../../hooks/useDateFormat';

export const VisitCard = memo(function VisitCard({ visit }: { visit: VisitSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { formatRelativeDay } = useDateFormat();
  const subtitle = getVisitSubtitle(visit.site, formatRelativeDay(visit.startedAt));
  const findingCountText = formatCount(visit.findingCount, 'finding');
  const openCountText = `${formatNumber(visit.openCount)} open`;

  return (
    <Card
      label={[visit.name, subtitle, findingCountText, openCountText].join(', ')}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      style={styles.card}
    >
      <Thumbnail photo={visit.coverPhoto} icon={ClipboardList} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {visit.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        <View style={styles.counts}>
          <AppText variant="caption" color="textSecondary">
            {findingCountText}
          </AppText>
          {visit.openCount > 0 && <Badge label={openCountText} tone="open" icon={null} />}
          {visit.openCount === 0 && visit.findingCount > 0 && <Badge label="All done" tone="done" />}
        </View>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={sizes.iconSmall} isDirectional />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, marginBottom: 10 },
  texts: { flex: 1, gap: 2 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
