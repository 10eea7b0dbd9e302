import { startOfDay } from 'date-fns/startOfDay';
import { and, count, desc, sql, type SQL } from 'drizzle-orm';

import type { FindingSummary } from '../../domain/findingSummary';
import { countWhere } from '../conditions';
import type { Connection } from '../Database';
import { findings } from '../schema';
import { IS_LIVE_FINDING, IS_OPEN } from './findingConditions';
import { getFindingSummaries } from './findingSummaries';

/** Each finding is in one count: overdue, or else captured today, or else back from a snooze. */
export interface DailyReviewCounts {
  totalCount: number;
  overdueCount: number;
  todayCount: number;
  snoozedCount: number;
}

/** `isOverdue` and `isFromToday` are never SQL `null`, so they can be negated and sorted. */
function createConditions(now: number): Record<'isOverdue' | 'isFromToday' | 'isIncluded', SQL> {
  const dayStart = startOfDay(now).getTime();
  const isOverdue = sql`(coalesce(${findings.dueAt} < ${now}, false) and ${IS_OPEN})`;
  const isFromToday = sql`(${findings.capturedAt} >= ${dayStart})`;
  const isIncluded = sql`(coalesce(${findings.snoozedUntil}, 0) <= ${now} and (
    (${findings.needsReview} and (${isFromToday} or ${findings.snoozedUntil} is not null))
    or (${isOverdue} and (${findings.needsReview} or coalesce(${findings.reviewedAt}, 0) < ${dayStart}))
  ))`;
  return { isOverdue, isFromToday, isIncluded };
}

export async function getDailyReviewCounts(connection: Connection, now: number): Promise<DailyReviewCounts> {
  const { isOverdue, isFromToday, isIncluded } = createConditions(now);
  const [row] = await connection
    .select({
      totalCount: count(),
      overdueCount: countWhere(isOverdue),
      todayCount: countWhere(sql`${isFromToday} and not ${isOverdue}`),
    })
    .from(findings)
    .where(and(IS_LIVE_FINDING, isIncluded));
  const { totalCount = 0, overdueCount = 0, todayCount = 0 } = row ?? {};
  return { totalCount, overdueCount, todayCount, snoozedCount: totalCount - overdueCount - todayCount };
}

/** Returns the first `limit` findings that are left: the overdue ones first, then in order of capture. */
export function getDailyReviewFindings(
  connection: Connection,
  now: number,
  limit: number,
): Promise<FindingSummary[]> {
  const { isOverdue, isIncluded } = createConditions(now);
  return getFindingSummaries(connection, {
    where: isIncluded,
    orderBy: [desc(isOverdue), findings.capturedAt, findings.sequenceNumber],
    limit,
  });
}
