import { set } from 'date-fns/set';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { formatTimeOfDay, parseTimeOfDay } from '../../domain/notifications';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useSettings } from '../../hooks/useSettings';
import { changeSettings } from '../../services/settings/changeSettings';

export function DailyReviewRow(): ReactElement | null {
  const { DatePicker, clock } = useServiceContext();
  const { formatTime } = useDateFormat();
  const settings = useSettings().data;
  const saving = useServiceMutation(changeSettings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (settings === undefined) return null;

  const { hour, minute } = parseTimeOfDay(settings.dailyReviewTime);
  const time = set(clock.getTime(), { hours: hour, minutes: minute }).getTime();
  return (
    <>
      <Row
        icon={Bell}
        label="Daily review"
        value={formatTime(time)}
        valueTone="muted"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="time"
          title="Daily review time"
          value={time}
          onConfirm={(pickedTime) => {
            setIsPickerOpen(false);
            saving.mutate({ dailyReviewTime: formatTimeOfDay(pickedTime) });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The library cannot read the permission's state, so the row shows wherever the permission exists. */
export function ExactAlarmRow(): ReactElement | null {
  const { openExactAlarmSettings } = useServiceContext().notifications;
  const opening = useServiceMutation(async () => openExactAlarmSettings?.(), {
    errorMessage: 'Couldn’t open the phone’s settings.',
  });
  if (openExactAlarmSettings === null) return null;
  return (
    <Row
      icon={AlarmClock}
      label="On-time reminders"
      description="Allow “Alarms & reminders”, or they can be an hour late"
      onPress={() => opening.mutate()}
    />
  );
}
