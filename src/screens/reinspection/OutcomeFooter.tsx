import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { spacing } from '../../constants/theme';
import type { WalkItem } from '../../db/queries/reinspectionResults';
import { hasErrorCode } from '../../domain/errors';
import { OUTCOME_LABELS } from '../../domain/reinspection';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePageTurn } from '../../hooks/usePageTurn';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { recordOutcome, type OutcomeChange } from '../../services/reinspection/editResult';
import { DoneStatusSheet } from './DoneStatusSheet';

interface OutcomeFooterProps {
  item: WalkItem;
  nextResultId: string | undefined;
  onShowResult: (resultId: string | undefined) => void;
}

export function OutcomeFooter({ item, nextResultId, onShowResult }: OutcomeFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const { haptics } = useServiceContext();
  const { showToast } = useToast();
  const [isAskingForStatus, setIsAskingForStatus] = useState(false);
  const isPageTurning = usePageTurn(item.resultId);

  const undoing = useServiceMutation(recordOutcome, {
    onSuccess: (_, { resultId }) => onShowResult(resultId),
  });
  const recording = useServiceMutation(recordOutcome, {
    handleError: (error) => {
      const isStatusRequired = hasErrorCode(error, 'doneStatusRequired');
      setIsAskingForStatus(isStatusRequired);
      return isStatusRequired;
    },
  });

  function submitAnswer(answer: Omit<OutcomeChange, 'resultId'>): void {
    const { resultId, outcome, statusId } = item;
    const undoChange: OutcomeChange = { resultId, outcome, doneStatusId: statusId };
    function onSuccess(): void {
      haptics.playFeedback('success');
      showToast({
        message: `Marked ${OUTCOME_LABELS[answer.outcome].toLowerCase()}`,
        tone: answer.outcome === 'fixed' ? 'success' : 'info',
        action: { label: 'Undo', onPress: () => undoing.mutate(undoChange) },
      });
      onShowResult(nextResultId);
    }
    setIsAskingForStatus(false);
    recording.mutate({ resultId, ...answer }, { onSuccess });
  }

  const disabled = isPageTurning || recording.isPending;
  return (
    <Footer>
      <ButtonRow>
        {item.outcome === 'pending' ? (
          <Button
            label="Skip"
            variant="ghost"
            disabled={disabled}
            onPress={() => onShowResult(nextResultId)}
          />
        ) : (
          <Button
            label="Clear answer"
            variant="ghost"
            onPress={() => undoing.mutate({ resultId: item.resultId, outcome: 'pending' })}
          />
        )}
        <Button
          label="Not fixed"
          icon={X}
          variant="secondary"
          disabled={disabled}
          onPress={() => submitAnswer({ outcome: 'notFixed' })}
        />
      </ButtonRow>
      <View style={styles.mainRow}>
        <IconButton
          label="Add today’s photo"
          icon={Camera}
          variant="accent"
          onPress={() =>
            navigation.navigate('AddPhoto', {
              findingId: item.findingId,
              reinspectionResultId: item.resultId,
            })
          }
        />
        <Button
          label="Fixed"
          icon={Check}
          disabled={disabled}
          onPress={() => submitAnswer({ outcome: 'fixed' })}
          style={styles.fixedButton}
        />
      </View>
      {isAskingForStatus && (
        <DoneStatusSheet
          onSelect={(doneStatusId) => submitAnswer({ outcome: 'fixed', doneStatusId })}
          onClose={() => setIsAskingForStatus(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fixedButton: { flex: 1 },
});
