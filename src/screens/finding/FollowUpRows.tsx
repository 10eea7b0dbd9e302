import { useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { DueBadge } from '../../components/followUp/DueBadge';
import { DueDateSheet } from '../../components/followUp/DueDateSheet';
import { NotificationBanner } from '../../components/followUp/NotificationBanner';
import { TimeChoiceSheet } from '../../components/followUp/TimeChoiceSheet';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { getReminderShortcuts, getReminderTime } from '../../domain/followUp';
import type { Finding } from '../../domain/records';
import { isDoneStatus } from '../../domain/review';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDueState } from '../../hooks/useDueState';
import { useListItems } from '../../hooks/useListItems';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { editFindings } from '../../services/findings/editFindings';
import { setReminder } from '../../services/reminders/setReminder';

const NOT_SET = 'Not set';

export function FollowUpRows({ finding }: { finding: Finding }): ReactElement {
  const { dueAt, reminderAt } = finding;
  const now = useServiceContext().clock.getTime();
  const queryClient = useQueryClient();
  const listItems = useListItems();
  const dueState = useDueState(finding, listItems);
  const { formatRelativeDay, formatRelativeDateTime } = useDateFormat();
  const [openSheet, setOpenSheet] = useState<'dueDate' | 'reminder' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const dueEditing = useServiceMutation((context, time: number | null) =>
    editFindings(context, [finding.id], { dueAt: time }),
  );
  const reminderEditing = useServiceMutation(
    (context, time: number | null) => setReminder(context, finding.id, time),
    {
      onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['permission'] }),
    },
  );

  const dueText = dueAt === null ? NOT_SET : formatRelativeDay(dueAt);
  const isReminderUpcoming = reminderAt !== null && reminderAt > now;
  const isDone = isDoneStatus(finding.statusId, listItems);

  return (
    <>
      <RowGroup>
        <Row
          icon={CalendarDays}
          label="Due"
          value={dueText}
          valueTone={dueAt === null ? 'muted' : 'strong'}
          accessory={dueState?.isOverdue && <DueBadge dueState={dueState} />}
          accessibilityLabel={dueState?.isOverdue ? `Due, ${dueText}, ${dueState.label}` : undefined}
          onPress={() => setOpenSheet('dueDate')}
        />
        <Row
          icon={Bell}
          label="Reminder"
          value={reminderAt === null ? NOT_SET : formatRelativeDateTime(reminderAt)}
          valueTone={isReminderUpcoming ? 'strong' : 'muted'}
          description={isReminderUpcoming && isDone ? 'Off while this finding is done' : undefined}
          onPress={() => setOpenSheet('reminder')}
        />
      </RowGroup>
      {isReminderUpcoming && !isDone && (
        <NotificationBanner message="Notifications are off, so this reminder won’t appear." />
      )}
      {openSheet === 'dueDate' && (
        <DueDateSheet dueAt={dueAt} onSelect={dueEditing.mutate} onClose={closeSheet} />
      )}
      {openSheet === 'reminder' && (
        <TimeChoiceSheet
          mode="datetime"
          value={reminderAt}
          shortcuts={getReminderShortcuts(now, dueAt)}
          formatShortcut={formatRelativeDateTime}
          onSelect={(time) => reminderEditing.mutate(time === null ? null : getReminderTime(time))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
