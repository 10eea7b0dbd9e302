import type { ReactElement } from 'react';

import { getDueShortcuts, getDueTime } from '../../domain/followUp';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceContext } from '../../hooks/useServiceContext';
import { TimeChoiceSheet } from './TimeChoiceSheet';

interface DueDateSheetProps {
  /** Undefined for several findings. */
  dueAt: number | null | undefined;
  onSelect: (dueAt: number | null) => void;
  onClose: () => void;
}

export function DueDateSheet({ dueAt, onSelect, onClose }: DueDateSheetProps): ReactElement {
  const { clock } = useServiceContext();
  const { formatShortDate } = useDateFormat();
  return (
    <TimeChoiceSheet
      mode="date"
      value={dueAt}
      shortcuts={getDueShortcuts(clock.getTime())}
      formatShortcut={formatShortDate}
      onSelect={(day) => onSelect(day === null ? null : getDueTime(day))}
      onClose={onClose}
    />
  );
}
