import { and, gt, isNotNull } from 'drizzle-orm';

import type { FindingSummary } from '../../domain/findingSummary';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { findings } from '../schema';
import { IS_OPEN } from './findingConditions';
import { getFindingSummaries } from './findingSummaries';

/** Returns the open findings with the `limit` nearest reminders after `now`. */
export function getUpcomingReminderFindings(
  connection: Connection,
  now: number,
  limit: number,
): Promise<FindingSummary[]> {
  return getFindingSummaries(connection, {
    where: and(gt(findings.reminderAt, now), IS_OPEN),
    orderBy: [findings.reminderAt, findings.sequenceNumber],
    limit,
  });
}

/** Returns those of `findingIds` that are open and have a reminder, past or future. */
export function getReminderFindings(
  connection: Connection,
  findingIds: readonly string[],
): Promise<FindingSummary[]> {
  return getFindingSummaries(connection, {
    where: and(isOneOf(findings.id, findingIds), isNotNull(findings.reminderAt), IS_OPEN),
    orderBy: [],
    limit: findingIds.length,
  });
}
