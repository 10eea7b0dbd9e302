import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutcomeBadge } from '../../components/reinspection/OutcomeBadge';
import { PhotoLinks } from '../../components/reinspection/PhotoLinks';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ColorDot } from '../../components/ui/ColorDot';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { colors, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { FindingDetail } from '../../hooks/useFindings';
import { useFindingHistory } from '../../hooks/useReinspection';

/** When and where the finding was made, then each re-inspection of it. */
export function FindingHistory({ finding, visit, photos }: FindingDetail): ReactElement {
  const entries = useFindingHistory(finding.id).data ?? [];
  return (
    <View style={styles.section}>
      <SectionLabel>History</SectionLabel>
      <Card>
        <HistoryStep
          badge={<Badge label="Found" tone="info" />}
          time={finding.capturedAt}
          visitName={visit?.name}
          isLast={entries.length === 0}
        />
        {entries.map((entry, index) => (
          <HistoryStep
            key={entry.id}
            badge={<OutcomeBadge outcome={entry.outcome} />}
            time={entry.checkedAt ?? entry.visitStartedAt}
            visitName={entry.visitName}
            isLast={index === entries.length - 1}
          >
            {entry.note !== null && <AppText>{entry.note}</AppText>}
            <PhotoLinks
              noun="re-inspection photo"
              photos={photos.filter((photo) => photo.reinspectionResultId === entry.id)}
            />
          </HistoryStep>
        ))}
      </Card>
    </View>
  );
}

interface HistoryStepProps {
  badge: ReactElement;
  time: number;
  visitName: string | undefined;
  isLast: boolean;
  children?: ReactNode;
}

function HistoryStep({ badge, time, visitName, isLast, children }: HistoryStepProps): ReactElement {
  const { formatRelativeDateTime } = useDateFormat();
  return (
    <View style={styles.step}>
      <View style={styles.timeline}>
        <ColorDot color={colors.link} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View style={styles.heading}>
          <AppText variant="bodyMedium">{formatRelativeDateTime(time)}</AppText>
          {badge}
        </View>
        <AppText variant="caption" color="textSecondary">
          {visitName}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  step: { flexDirection: 'row', gap: 12 },
  timeline: { alignItems: 'center', gap: 6, paddingTop: 6 },
  line: { flex: 1, width: 2, backgroundColor: colors.brandTintStrong },
  content: { flex: 1, gap: spacing.xs },
  spaced: { paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
