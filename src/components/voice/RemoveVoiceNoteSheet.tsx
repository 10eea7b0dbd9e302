import type { ReactElement } from 'react';

import { ConfirmSheet } from '../ui/ConfirmSheet';

interface RemoveVoiceNoteSheetProps {
  title?: string;
  message: string;
  onRemove: () => void;
  onClose: () => void;
}

export function RemoveVoiceNoteSheet({
  title = 'Remove the voice note?',
  message,
  onRemove,
  onClose,
}: RemoveVoiceNoteSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Remove voice note"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={() => {
        onClose();
        onRemove();
      }}
      onClose={onClose}
    />
  );
}
