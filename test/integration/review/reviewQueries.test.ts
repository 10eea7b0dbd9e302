import { millisecondsInDay } from 'date-fns/constants';

import { getDailyReviewCounts, getDailyReviewFindings } from '../../../src/db/queries/dailyReview';
import { getInboxFindings } from '../../../src/db/queries/inbox';
import { getDueTime, getSnoozeEndTime } from '../../../src/domain/followUp';
import { editFindings, setFindingsReviewed } from '../../../src/services/findings/editFindings';
import type { TestContext } from '../../support/createTestContext';
import { insertVisit } from '../../support/reportFixtures';
import { createReviewContext, seedFindings } from './seedFindings';

let context: TestContext;
let now: number;
beforeEach(async () => {
  context = await createReviewContext();
  now = context.clock.getTime();
});

async function getDailyReviewIds(time = now): Promise<string[]> {
  const findings = await context.database.read((connection) => getDailyReviewFindings(connection, time, 100));
  return findings.map(({ id }) => id);
}

test('the Inbox lists the newest visit first, and each visit’s findings by number', async () => {
  await insertVisit(context, { id: 'later', startedAt: now + 1 });
  await seedFindings(context, [
    {},
    { visitId: 'later' },
    {},
    { visitId: 'later' },
    { needsReview: false },
    { deletedAt: now },
  ]);

  const findings = await context.database.read((connection) => getInboxFindings(connection, 100));

  expect(findings.map(({ id }) => id)).toEqual(['f2', 'f4', 'f1', 'f3']);
});

test('the daily review has open overdue findings first, then today’s unreviewed ones', async () => {
  const earlier = { capturedAt: now - 3 * millisecondsInDay, needsReview: false };
  await seedFindings(context, [
    {},
    { needsReview: false },
    { ...earlier, needsReview: true },
    { ...earlier, dueAt: now - 1, statusId: null },
    { ...earlier, dueAt: now - 1, statusId: 'Done' },
    { ...earlier, dueAt: getDueTime(now) },
    { deletedAt: now },
  ]);

  expect(await getDailyReviewIds()).toEqual(['f4', 'f1']);
});

test('each finding of the daily review is counted once', async () => {
  await seedFindings(context, [
    {},
    {},
    { dueAt: now - 1 },
    { capturedAt: now - millisecondsInDay, snoozedUntil: now - 1 },
  ]);

  const counts = await context.database.read((connection) => getDailyReviewCounts(connection, now));

  expect(counts).toEqual({ totalCount: 4, todayCount: 2, overdueCount: 1, snoozedCount: 1 });
});

test('Reviewed hides an overdue finding for today only', async () => {
  await seedFindings(context, [{ dueAt: now - 1 }]);

  await setFindingsReviewed(context, ['f1'], true);

  expect(await getDailyReviewIds()).toEqual([]);
  expect(await getDailyReviewIds(now + millisecondsInDay)).toEqual(['f1']);
});

test('wrong day: a capture at 00:30 summer time is in the daily review of its local day', async () => {
  await seedFindings(context, [{ capturedAt: Date.parse('2026-10-13T00:30+01:00') }]);

  expect(await getDailyReviewIds(Date.parse('2026-10-13T23:59+01:00'))).toEqual(['f1']);
  expect(await getDailyReviewIds(Date.parse('2026-10-14T00:00+01:00'))).toEqual([]);
});

test('wrong day: a snooze on the 25-hour day of a clock change ends at local midnight', async () => {
  const snoozeTime = Date.parse('2026-10-25T00:30+01:00');
  await seedFindings(context, [{ capturedAt: snoozeTime }]);

  await editFindings(context, ['f1'], { snoozedUntil: getSnoozeEndTime(snoozeTime) });

  expect(await getDailyReviewIds(Date.parse('2026-10-25T23:59Z'))).toEqual([]);
  expect(await getDailyReviewIds(Date.parse('2026-10-26T00:00Z'))).toEqual(['f1']);
});

test('wrong day: a finding is overdue only after its local due day has ended', async () => {
  await seedFindings(context, [
    { needsReview: false, dueAt: getDueTime(Date.parse('2026-10-25T00:30+01:00')) },
  ]);

  expect(await getDailyReviewIds(Date.parse('2026-10-25T23:59Z'))).toEqual([]);
  expect(await getDailyReviewIds(Date.parse('2026-10-26T00:00Z'))).toEqual(['f1']);
});
