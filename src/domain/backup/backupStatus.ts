import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { LIMITS } from '../../constants/limits';
import { formatCount } from '../formatQuantities';

export interface BackupStatus {
  lastBackupAt: number | null;
  /** The earliest capture of a live finding. */
  firstWorkAt: number | null;
  /** The latest change to any record. */
  lastWorkAt: number | null;
}

/**
 * | Live findings | Last backup | Due when                                          |
 * |---------------|-------------|---------------------------------------------------|
 * | none          | either      | never                                             |
 * | some          | none        | the first finding is more than 14 days old        |
 * | some          | one         | the latest change is more than 14 days after that |
 */
export function isBackupDue({ lastBackupAt, firstWorkAt, lastWorkAt }: BackupStatus, now: number): boolean {
  if (firstWorkAt === null || lastWorkAt === null) return false;
  const unsavedPeriodMs = lastBackupAt === null ? now - firstWorkAt : lastWorkAt - lastBackupAt;
  return unsavedPeriodMs > LIMITS.backupPromptDays * millisecondsInDay;
}

/** "Never", "Today", "Yesterday" or "3 days ago". */
export function formatBackupAge(lastBackupAt: number | null, now: number): string {
  if (lastBackupAt === null) return 'Never';
  const dayCount = differenceInCalendarDays(now, lastBackupAt);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : `${formatCount(dayCount, 'day')} ago`;
}
