import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getFindingTitle, type FindingSummary } from '../../domain/findingSummary';
import type { ListItem } from '../../domain/records';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FindingThumbnail } from './FindingThumbnail';
import { FindingTitle } from './FindingTitle';
import { StatusBadge } from './StatusBadge';

interface FindingCardProps {
  finding: FindingSummary;
  listItems: readonly ListItem[];
  /** For a list that spans several visits. */
  showsVisitName?: boolean;
  onPress: (findingId: string) => void;
}

export const FindingCard = memo(function FindingCard({
  finding,
  listItems,
  showsVisitName = false,
  onPress,
}: FindingCardProps): ReactElement {
  const status = listItems.find((item) => item.id === finding.statusId);
  const owner = listItems.find((item) => item.id === finding.ownerId);
  const isCritical = finding.priority === 'critical';
  const labelParts = [
    `#${finding.sequenceNumber} ${getFindingTitle(finding)}`,
    isCritical && 'Critical',
    status?.name,
    owner?.name,
    showsVisitName && finding.visitName,
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(finding.id)}
      style={styles.card}
    >
      <FindingThumbnail finding={finding} />
      <View style={styles.texts}>
        <FindingTitle finding={finding} />
        {showsVisitName && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {finding.visitName}
          </AppText>
        )}
        <View style={styles.badges}>
          {isCritical && <Badge label="Critical" tone="critical" />}
          <StatusBadge status={status} />
          {owner && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {owner.name}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, marginBottom: 10 },
  texts: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
});
