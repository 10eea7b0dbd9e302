import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SlidingPage } from '../../components/ui/SlidingPage';
import { spacing } from '../../constants/theme';
import { formatNumber } from '../../domain/formatQuantities';
import { usePageTurn } from '../../hooks/usePageTurn';
import { useDailyReviewPage } from '../../hooks/useReview';
import type { RootScreenProps } from '../../navigation/routes';
import { ReviewActions } from './ReviewActions';
import { ReviewCard } from './ReviewCard';
import { ReviewEnd } from './ReviewEnd';

/** Shows the first finding that is left, so Undo, a deletion or an edit elsewhere needs no state here. */
export function DailyReviewScreen({ navigation }: RootScreenProps<'DailyReview'>): ReactElement {
  const query = useDailyReviewPage();
  const { finding, remainingCount = 0 } = query.data ?? {};
  const isTurning = usePageTurn(finding?.id);
  const [totalCount, setTotalCount] = useState(0);
  if (remainingCount > totalCount) setTotalCount(remainingCount);
  const handledCount = totalCount - remainingCount;

  const footer = finding !== undefined && (
    <Footer>
      {finding ? (
        <ReviewActions finding={finding} isDisabled={isTurning} />
      ) : (
        <Button label="Done" disabled={isTurning} onPress={() => navigation.goBack()} />
      )}
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title="Daily review"
        leading="close"
        right={
          finding && (
            <AppText aria-live="polite" variant="captionMedium" color="textSecondary" style={styles.position}>
              {`${formatNumber(handledCount + 1)} of ${formatNumber(totalCount)}`}
            </AppText>
          )
        }
      />
      {totalCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar label="Daily review progress" fraction={(handledCount + 1) / totalCount} />
        </View>
      )}
      <QueryBoundary query={query} errorMessage="Couldn’t load the daily review.">
        {() => (
          <SlidingPage key={finding?.id}>
            {finding ? <ReviewCard finding={finding} /> : <ReviewEnd handledCount={handledCount} />}
          </SlidingPage>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: 12 },
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
