import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FindingPageCard } from '../../components/findings/FindingPageCard';
import { OutcomeBadge } from '../../components/reinspection/OutcomeBadge';
import { PhotoLinks } from '../../components/reinspection/PhotoLinks';
import { AppText } from '../../components/ui/AppText';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TextField } from '../../components/ui/TextField';
import { sizes } from '../../constants/theme';
import type { WalkItem } from '../../db/queries/reinspectionResults';
import { OUTCOME_LABELS } from '../../domain/reinspection';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useWalkPage, type WalkPage } from '../../hooks/useReinspection';
import { editResultNote } from '../../services/reinspection/editResult';

export function WalkPageContent({ item }: { item: WalkItem }): ReactElement {
  return (
    <QueryBoundary query={useWalkPage(item.findingId)} errorMessage="Couldn’t load this finding.">
      {(page) => page && <LoadedPage item={item} page={page} />}
    </QueryBoundary>
  );
}

function LoadedPage({ item, page }: { item: WalkItem; page: WalkPage }): ReactElement {
  const { resultId } = item;
  const { formatShortDate } = useDateFormat();
  const storedNote = page.history.find(({ id }) => id === resultId)?.note ?? '';
  const note = useAutosavedText(storedNote, (context, text) => editResultNote(context, resultId, text));
  const lastCheck = page.history.findLast(
    (entry) => entry.id !== resultId && (entry.outcome !== 'pending' || entry.note !== null),
  );
  const resultPhotos = page.photos.filter((photo) => photo.reinspectionResultId === resultId);
  const [firstPhoto = null, ...otherEarlierPhotos] = page.photos.filter(
    (photo) => photo.reinspectionResultId !== resultId,
  );

  return (
    <ScrollBody>
      <PhotoLinks noun="re-inspection photo" photos={resultPhotos}>
        <AppText variant="captionBold" color="textSecondary">
          Added on this visit
        </AppText>
      </PhotoLinks>
      <FindingPageCard
        finding={{ ...page.finding, firstPhoto }}
        badges={<OutcomeBadge outcome={item.outcome} />}
      >
        {lastCheck && (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {`${OUTCOME_LABELS[lastCheck.outcome]} on ${formatShortDate(lastCheck.visitStartedAt)}`}
            {lastCheck.note !== null && `: ${lastCheck.note}`}
          </AppText>
        )}
        <PhotoLinks noun="other earlier photo" photos={otherEarlierPhotos} />
      </FindingPageCard>
      <TextField
        label="Today’s note"
        isLabelHidden
        placeholder="Add a note (optional)"
        multiline
        style={styles.note}
        {...note}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.touchTarget },
});
