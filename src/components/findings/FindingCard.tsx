import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getFindingTitle, type FindingSummary } from '../../domain/findingSummary';
import type { ListItem } from '../../domain/records';
import { OUTCOME_LABELS, type VisitOutcome } from '../../domain/reinspection';
import { useDueState } from '../../hooks/useDueState';
import { DueBadge } from '../followUp/DueBadge';
import { OutcomeBadge } from '../reinspection/OutcomeBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { FindingThumbnail } from './FindingThumbnail';
import { FindingTitle } from './FindingTitle';
import { StatusBadge } from './StatusBadge';

interface FindingCardProps {
  finding: FindingSummary;
  listItems: readonly ListItem[];
  /** For a list that spans several visits. */
  showsVisitName?: boolean;
  /** For the list of a re-inspection. */
  outcome?: VisitOutcome | undefined;
  /** Undefined while no selection is active. */
  isSelected?: boolean | undefined;
  onPress: (findingId: string) => void;
  /** Called for a long press, and for every press while a selection is active. */
  onToggle?: (findingId: string) => void;
}

export const FindingCard = memo(function FindingCard({
  finding,
  listItems,
  showsVisitName = false,
  outcome,
  isSelected,
  onPress,
  onToggle,
}: FindingCardProps): ReactElement {
  const status = listItems.find((item) => item.id === finding.statusId);
  const owner = listItems.find((item) => item.id === finding.ownerId);
  const isCritical = finding.priority === 'critical';
  const isSelecting = isSelected !== undefined;
  const dueState = useDueState(finding, listItems);
  const toggleFinding = onToggle && ((): void => onToggle(finding.id));
  const labelParts = [
    `#${finding.sequenceNumber} ${getFindingTitle(finding)}`,
    outcome && OUTCOME_LABELS[outcome],
    isCritical && 'Critical',
    status?.name,
    owner?.name,
    dueState?.label,
    showsVisitName && finding.visitName,
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => (isSelecting ? toggleFinding?.() : onPress(finding.id))}
      onLongPress={toggleFinding}
      style={[styles.card, isSelected && styles.selected]}
    >
      {isSelecting && <Checkbox isChecked={isSelected} />}
      <FindingThumbnail finding={finding} />
      <View style={styles.texts}>
        <FindingTitle finding={finding} />
        {showsVisitName && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {finding.visitName}
          </AppText>
        )}
        <View style={styles.badges}>
          {outcome && <OutcomeBadge outcome={outcome} />}
          {isCritical && <Badge label="Critical" tone="critical" />}
          <StatusBadge status={status} />
          {dueState && <DueBadge dueState={dueState} />}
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
  selected: { backgroundColor: colors.brandTintLight },
  texts: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
});
