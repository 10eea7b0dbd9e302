import { formatOverdue } from '../domain/followUp';
import type { Finding, ListItem } from '../domain/records';
import { isDoneStatus } from '../domain/review';
import { useDateFormat } from './useDateFormat';
import { useServiceContext } from './useServiceContext';

export interface DueState {
  /** "Due 14 Oct" or "2 days overdue". */
  label: string;
  isOverdue: boolean;
}

/** Returns null for a finding that has no due date or is done. */
export function useDueState({ dueAt, statusId }: Finding, listItems: readonly ListItem[]): DueState | null {
  const now = useServiceContext().clock.getTime();
  const { formatShortDate } = useDateFormat();
  if (dueAt === null || isDoneStatus(statusId, listItems)) return null;
  const isOverdue = dueAt < now;
  return { isOverdue, label: isOverdue ? formatOverdue(dueAt, now) : `Due ${formatShortDate(dueAt)}` };
}
