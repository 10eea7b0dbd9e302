import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { colors } from '../../constants/theme';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { DatePickerProps } from '../DatePicker';

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <SheetDatePicker {...props} /> : <DialogDatePicker {...props} />;
}

function SheetDatePicker({ mode, title, value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => new Date(value));
  return (
    <Sheet
      title={title}
      layout="rows"
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(date.getTime())} />}
    >
      <DateTimePicker
        mode={mode}
        // The inline calendar's time field opens a native popover, which App Lock cannot hide.
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        themeVariant="light"
        accentColor={colors.link}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

/** Android has no combined dialog: `datetime` asks for the date and then the time. */
function DialogDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): null {
  const [step, setStep] = useState<{ mode: 'date' | 'time'; date: Date }>(() => ({
    mode: mode === 'time' ? 'time' : 'date',
    date: new Date(value),
  }));
  const isLocked = useIsLocked();
  const cancelPicker = useEffectEvent(onCancel);
  const completeStep = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && step.mode === 'date') setStep({ mode: 'time', date });
    else onConfirm(date.getTime());
  });

  // A dialog draws above the App Lock cover, so it closes while the app is locked and reopens afterwards.
  useEffect(() => {
    if (isLocked) return;
    let isOpen = true;
    DateTimePickerAndroid.open({
      mode: step.mode,
      value: step.date,
      onValueChange: (_event, date) => completeStep(date),
      onDismiss: () => {
        if (isOpen) cancelPicker();
      },
      onError: () => cancelPicker(),
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss(step.mode);
    };
  }, [step, isLocked]);

  return null;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
