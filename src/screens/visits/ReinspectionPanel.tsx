import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutcomeSummary } from '../../components/reinspection/OutcomeSummary';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNextVisit, useOutcomeCounts } from '../../hooks/useReinspection';
import type { VisitWithCounts } from '../../hooks/useVisits';
import { useStartReinspection } from './useStartReinspection';

/** Where a visit stands in its chain: the progress of its own re-inspection, and the visit that follows it. */
export function ReinspectionPanel({ visit }: { visit: VisitWithCounts }): ReactElement {
  const navigation = useAppNavigation();
  const { formatShortDate } = useDateFormat();
  const counts = useOutcomeCounts(visit.id).data;
  const nextVisit = useNextVisit(visit.id).data;
  const start = useStartReinspection();
  const isLatest = nextVisit === null;

  return (
    <View>
      {visit.previousVisitId !== null && counts && (
        <Card style={[styles.block, styles.progress]}>
          <OutcomeSummary counts={counts} />
          {isLatest && (
            <Button
              label={counts.pending > 0 ? 'Continue checking' : 'Review the results'}
              icon={ListChecks}
              variant={counts.pending > 0 ? 'accent' : 'ghost'}
              onPress={() => navigation.navigate('Reinspection', { visitId: visit.id })}
            />
          )}
        </Card>
      )}
      {nextVisit && (
        <View style={styles.block}>
          <Banner
            tone="info"
            icon={RefreshCw}
            message={`Re-inspected on ${formatShortDate(nextVisit.startedAt)}.`}
            action={{
              label: 'Open',
              onPress: () => navigation.push('VisitDetail', { visitId: nextVisit.id }),
            }}
          />
        </View>
      )}
      {isLatest && visit.closedAt !== null && visit.openCount > 0 && (
        <Button
          label="Re-inspect"
          icon={RefreshCw}
          variant="secondary"
          isLoading={start.isPending}
          onPress={() => start.mutate(visit.id)}
          style={styles.block}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: 10 },
  progress: { gap: 12 },
});
