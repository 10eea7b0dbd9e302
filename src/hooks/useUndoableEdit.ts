import { useCallback } from 'react';

import { createReviewedEdit, type FindingEdit } from '../services/findings/editFindings';
import { applyUndoableEdit, undoEdit } from '../services/review/undoableEdit';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';
import { useToast } from './useToast';

interface EditRequest {
  findingIds: readonly string[];
  edit: FindingEdit;
  /** The toast's text. */
  message: string;
  onSuccess?: (() => void) | undefined;
}

interface UndoableEdit {
  applyEdit: (request: EditRequest) => void;
  /** `subject` names the findings in the toast: "#7" or "12 findings". */
  markReviewed: (findingIds: readonly string[], subject: string, onSuccess?: () => void) => void;
  isPending: boolean;
}

/** Edits findings and offers Undo in a toast. The functions are stable, for memoized rows. */
export function useUndoableEdit(): UndoableEdit {
  const { clock, haptics } = useServiceContext();
  const { showToast } = useToast();
  const undoing = useServiceMutation(undoEdit, { errorMessage: 'Couldn’t undo that.' });
  const { mutate: applyEdit, isPending } = useServiceMutation(
    (context, { findingIds, edit }: EditRequest) => applyUndoableEdit(context, findingIds, edit),
    {
      onSuccess: (appliedEdit, { message, onSuccess }) => {
        haptics.playFeedback('success');
        showToast({
          message,
          tone: 'success',
          action: { label: 'Undo', onPress: () => undoing.mutate(appliedEdit) },
        });
        onSuccess?.();
      },
    },
  );
  const markReviewed = useCallback<UndoableEdit['markReviewed']>(
    (findingIds, subject, onSuccess) =>
      applyEdit({
        findingIds,
        edit: createReviewedEdit(clock.getTime()),
        message: `${subject} marked reviewed`,
        onSuccess,
      }),
    [applyEdit, clock],
  );
  return { applyEdit, markReviewed, isPending };
}
