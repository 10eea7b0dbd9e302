import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  message?: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({
  message = 'What you changed here has not been saved.',
  onDiscard,
  onClose,
}: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
