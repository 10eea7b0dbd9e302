import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import type { TimeShortcut } from '../../domain/followUp';
import { useServiceContext } from '../../hooks/useServiceContext';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';

const VARIANTS = {
  date: { title: 'Due date', pickLabel: 'Choose a date', clearLabel: 'No due date', clearIcon: CalendarX },
  datetime: {
    title: 'Reminder',
    pickLabel: 'Choose a date and time',
    clearLabel: 'No reminder',
    clearIcon: BellOff,
  },
};

interface TimeChoiceSheetProps {
  mode: keyof typeof VARIANTS;
  /** Null hides the row that clears the value. Undefined stands for the values of several findings. */
  value: number | null | undefined;
  shortcuts: readonly TimeShortcut[];
  formatShortcut: (time: number) => string;
  /** Called after `onClose`. */
  onSelect: (time: number | null) => void;
  onClose: () => void;
}

/** Offers shortcuts, and then the system picker for any other time. */
export function TimeChoiceSheet(props: TimeChoiceSheetProps): ReactElement {
  const { mode, value, shortcuts, formatShortcut, onSelect, onClose } = props;
  const { title, pickLabel, clearLabel, clearIcon } = VARIANTS[mode];
  const { DatePicker, clock } = useServiceContext();
  const [pickerTime, setPickerTime] = useState<number | null>(null);

  function selectTime(time: number | null): void {
    onClose();
    onSelect(time);
  }

  function openPicker(): void {
    const now = clock.getTime();
    setPickerTime(typeof value === 'number' && value > now ? value : (shortcuts[0]?.time ?? now));
  }

  if (pickerTime !== null) {
    return (
      <DatePicker mode={mode} title={title} value={pickerTime} onConfirm={selectTime} onCancel={onClose} />
    );
  }
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {shortcuts.map(({ label, time }) => (
        <RowLayout
          key={label}
          isInSheet
          icon={Clock}
          label={label}
          value={formatShortcut(time)}
          valueTone="muted"
          onPress={() => selectTime(time)}
        />
      ))}
      <RowLayout isInSheet icon={CalendarDays} label={pickLabel} onPress={openPicker} />
      {value !== null && (
        <RowLayout isInSheet icon={clearIcon} label={clearLabel} onPress={() => selectTime(null)} />
      )}
    </Sheet>
  );
}
