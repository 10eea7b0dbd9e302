import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { FIXED_STATUS_NAME } from '../../domain/reinspection';
import { useListItems } from '../../hooks/useListItems';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { ensureFixedStatus } from '../../services/reinspection/ensureFixedStatus';

interface DoneStatusSheetProps {
  onSelect: (statusId: string) => void;
  onClose: () => void;
}

/** Asks which done status "Fixed" sets, or offers to create one. The rest of the walk reuses the answer. */
export function DoneStatusSheet({ onSelect, onClose }: DoneStatusSheetProps): ReactElement {
  const doneStatuses = useListItems().filter((item) => item.isDone);
  const creation = useServiceMutation(ensureFixedStatus, { onSuccess: (statusId) => onSelect(statusId) });

  if (doneStatuses.length === 0) {
    return (
      <ConfirmSheet
        title="None of your statuses counts as done"
        message={`Fixed findings need one. Use a status named “${FIXED_STATUS_NAME}”? You can rename it in Lists.`}
        confirmLabel={`Use “${FIXED_STATUS_NAME}”`}
        isLoading={creation.isPending}
        onConfirm={() => creation.mutate()}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet
      title="Status for fixed findings"
      options={doneStatuses.map((status) => ({
        value: status.id,
        label: status.name,
        dotColor: status.color,
      }))}
      selectedValues={[]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
