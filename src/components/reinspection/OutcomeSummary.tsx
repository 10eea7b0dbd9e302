import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OutcomeCounts } from '../../db/queries/reinspectionResults';
import { formatNumber } from '../../domain/formatQuantities';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** "12 of 31 checked", with its bar. */
export function OutcomeSummary({ counts }: { counts: OutcomeCounts }): ReactElement {
  const checkedCount = counts.fixed + counts.notFixed;
  const totalCount = checkedCount + counts.pending;
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="captionBold">{`${formatNumber(checkedCount)} of ${formatNumber(totalCount)} checked`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatNumber(counts.fixed)} fixed · ${formatNumber(counts.notFixed)} not fixed`}
        </AppText>
      </View>
      <ProgressBar label="Findings checked" fraction={checkedCount / Math.max(totalCount, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
