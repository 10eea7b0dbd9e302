import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutcomeSummary } from '../../components/reinspection/OutcomeSummary';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SlidingPage } from '../../components/ui/SlidingPage';
import { spacing } from '../../constants/theme';
import type { WalkItem } from '../../db/queries/reinspectionResults';
import { useOutcomeCounts } from '../../hooks/useReinspection';
import { AreaChip } from './AreaChip';
import { OutcomeFooter } from './OutcomeFooter';
import { WalkEnd, WalkEndFooter } from './WalkEnd';
import { WalkPageContent } from './WalkPageContent';

interface ReinspectionWalkProps {
  visitId: string;
  items: readonly WalkItem[];
}

const isPending = (item: WalkItem): boolean => item.outcome === 'pending';

export function ReinspectionWalk({ visitId, items }: ReinspectionWalkProps): ReactElement {
  const counts = useOutcomeCounts(visitId).data;
  const firstPendingItem = items.find(isPending);
  // An ID and not an index, because editing a finding's area moves it in `items`. Undefined is the end page.
  const [resultId, setResultId] = useState((firstPendingItem ?? items[0])?.resultId);
  const index = items.findIndex((item) => item.resultId === resultId);
  const item = items[index];
  const previousItem = items[(item ? index : items.length) - 1];
  const nextPendingItem = items.slice(index + 1).find(isPending);

  const footer = item ? (
    <OutcomeFooter item={item} nextResultId={nextPendingItem?.resultId} onShowResult={setResultId} />
  ) : (
    <WalkEndFooter visitId={visitId} />
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Re-inspection" leading="close" />
      <View style={styles.progress}>
        {counts && <OutcomeSummary counts={counts} />}
        <View style={styles.position}>
          <AreaChip items={items} currentItem={item} onShowResult={setResultId} />
          <View style={styles.arrows}>
            <IconButton
              label="Previous"
              icon={ChevronLeft}
              isDirectional
              disabled={previousItem === undefined}
              onPress={() => setResultId(previousItem?.resultId)}
            />
            <IconButton
              label="Next"
              icon={ChevronRight}
              isDirectional
              disabled={item === undefined}
              onPress={() => setResultId(items[index + 1]?.resultId)}
            />
          </View>
        </View>
      </View>
      <SlidingPage key={item?.resultId}>
        {item ? (
          <WalkPageContent item={item} />
        ) : (
          <WalkEnd
            skippedCount={items.filter(isPending).length}
            onCheckSkipped={() => setResultId(firstPendingItem?.resultId)}
          />
        )}
      </SlidingPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingHorizontal: spacing.md },
  position: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  arrows: { flexDirection: 'row' },
});
