import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { getSnoozeEndTime } from '../../domain/followUp';
import type { Finding } from '../../domain/records';
import { useOpenFinding } from '../../hooks/useOpenFinding';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

export function ReviewActions({
  finding,
  isDisabled,
}: {
  finding: Finding;
  isDisabled: boolean;
}): ReactElement {
  const { clock } = useServiceContext();
  const openFinding = useOpenFinding();
  const { applyEdit, markReviewed, isPending } = useUndoableEdit();
  const subject = `#${finding.sequenceNumber}`;
  const disabled = isDisabled || isPending;

  function snoozeFinding(): void {
    applyEdit({
      findingIds: [finding.id],
      edit: { snoozedUntil: getSnoozeEndTime(clock.getTime()) },
      message: `${subject} snoozed until tomorrow`,
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Snooze 1 day"
          icon={AlarmClock}
          variant="secondary"
          disabled={disabled}
          onPress={snoozeFinding}
          style={styles.snooze}
        />
        <Button
          label="Edit"
          icon={Pencil}
          variant="secondary"
          disabled={disabled}
          onPress={() => openFinding(finding.id)}
        />
      </ButtonRow>
      <Button
        label="Reviewed"
        icon={Check}
        disabled={disabled}
        onPress={() => markReviewed([finding.id], subject)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line at a width of 320 points.
  snooze: { gap: 6, paddingHorizontal: 2 },
});
