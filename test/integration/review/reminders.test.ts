import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../src/services/findings/editFindings';
import { editNote } from '../../../src/services/findings/editNote';
import { createNotificationJob } from '../../../src/services/reminders/notificationJob';
import { reconcileNotifications } from '../../../src/services/reminders/reconcileNotifications';
import { setReminder } from '../../../src/services/reminders/setReminder';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import type { TestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { VISIT_ID } from '../../support/reportFixtures';
import { runJob } from '../../support/runJob';
import { createReviewContext, seedFindings } from './seedFindings';

let context: TestContext;
let now: number;
beforeEach(async () => {
  context = await createReviewContext();
  now = context.clock.getTime();
});

const getScheduled = (type: 'date' | 'daily') =>
  context.notifications.getState().scheduled.filter(({ trigger }) => trigger.type === type);
const getReminderTimes = () => getScheduled('date').map(({ fireTime }) => fireTime);
const getDelivered = () => context.notifications.getState().delivered;

/** #1 has been delivered, and #2 is scheduled. */
async function seedDeliveredAndScheduled(): Promise<void> {
  await seedFindings(context, [
    { reminderAt: now + millisecondsInMinute },
    { reminderAt: now + millisecondsInHour },
  ]);
  await reconcileNotifications(context);
  context.clock.advanceTime(millisecondsInMinute);
}

test('a reminder names its finding and visit, and stays delivered', async () => {
  await seedDeliveredAndScheduled();

  await reconcileNotifications(context);

  expect(getDelivered()).toMatchObject([{ title: 'Reminder', body: '#1 Note 1 · Plot 14 handover' }]);
  expect(getReminderTimes()).toEqual([now + millisecondsInHour]);
});

test('of 500 reminders the nearest 60 are scheduled, and each is delivered in its turn', async () => {
  const times = Array.from({ length: 500 }, (_, index) => now + (index + 1) * millisecondsInMinute);
  await seedFindings(
    context,
    times.toReversed().map((reminderAt) => ({ reminderAt })),
  );

  for (let startIndex = 0; startIndex < times.length; startIndex += 50) {
    await reconcileNotifications(context);
    expect(getReminderTimes()).toEqual(times.slice(startIndex, startIndex + 60));
    expect(getScheduled('daily')).toHaveLength(1);
    context.clock.advanceTime(50 * millisecondsInMinute);
  }

  expect(getDelivered().filter(({ title }) => title === 'Reminder')).toHaveLength(500);
});

test.each([
  ['done', () => editFindings(context, ['f1', 'f2'], { statusId: 'Done' })],
  ['deleted', () => Promise.all(['f1', 'f2'].map((id) => deleteFinding(context, id)))],
  ['in a deleted visit', () => deleteVisit(context, VISIT_ID)],
  ['without a reminder', () => editFindings(context, ['f1', 'f2'], { reminderAt: null })],
])('a finding that is %s has no notification, scheduled or delivered', async (_state, changeFindings) => {
  await seedDeliveredAndScheduled();

  await changeFindings();
  await reconcileNotifications(context);

  expect([...getScheduled('date'), ...getDelivered()]).toEqual([]);
});

test('a changed time or note replaces the scheduled reminder', async () => {
  await seedDeliveredAndScheduled();

  await setReminder(context, 'f1', now + 2 * millisecondsInHour);
  await editNote(context, 'f2', 'Gutter');
  await reconcileNotifications(context);

  expect(getScheduled('date')).toMatchObject([
    { fireTime: now + millisecondsInHour, body: expect.stringContaining('Gutter') },
    { fireTime: now + 2 * millisecondsInHour },
  ]);
});

test('a run with no change schedules nothing', async () => {
  await seedDeliveredAndScheduled();
  const scheduling = jest.spyOn(context.notifications, 'scheduleNotification');

  await reconcileNotifications(context);

  expect(scheduling).not.toHaveBeenCalled();
});

test('a due reminder that the system has not delivered yet is not cancelled', async () => {
  await seedFindings(context, [{ reminderAt: now + millisecondsInMinute }]);
  await reconcileNotifications(context);

  await reconcileNotifications(
    { ...context, clock: { getTime: () => now + millisecondsInHour } },
    { reschedulesAll: true },
  );

  expect(getReminderTimes()).toEqual([now + millisecondsInMinute]);
});

test('a reminder that came due during a force stop is scheduled again at launch', async () => {
  await seedFindings(context, [{ reminderAt: now + millisecondsInMinute }]);
  await reconcileNotifications(context);
  const scheduling = jest.spyOn(context.notifications, 'scheduleNotification');

  await reconcileNotifications(
    { ...context, clock: { getTime: () => now + millisecondsInHour } },
    { reschedulesAll: true },
  );

  expect(scheduling).toHaveBeenCalledWith(expect.objectContaining({ body: '#1 Note 1 · Plot 14 handover' }));
});

test('a delivered reminder does not fire again at launch', async () => {
  await seedDeliveredAndScheduled();

  await reconcileNotifications(context, { reschedulesAll: true });

  expect(getReminderTimes()).toEqual([now + millisecondsInHour]);
});

test('turning App Lock on removes finding text from scheduled and delivered notifications', async () => {
  await seedDeliveredAndScheduled();

  await changeSettings(context, { appLockOn: true });
  await reconcileNotifications(context);

  expect(JSON.stringify(context.notifications.getState())).not.toMatch(/Note|Plot/);
  expect(getReminderTimes()).toEqual([now + millisecondsInHour]);
});

test('after a time-zone change the daily review keeps its local time, and a reminder its instant', async () => {
  await seedFindings(context, [{ reminderAt: now + millisecondsInHour }]);
  await changeSettings(context, { dailyReviewTime: '18:30' });
  const job = createNotificationJob(context);
  job.subscribe?.(() => undefined);
  await runJob(job);

  context.appLifecycle.setState('background');
  context.notifications.setTimeZoneOffset(2 * millisecondsInHour);
  context.appLifecycle.setState('active');
  await runJob(job);

  expect(getScheduled('daily')).toMatchObject([{ fireTime: Date.parse('2026-10-13T18:30+03:00') }]);
  expect(getReminderTimes()).toEqual([now + millisecondsInHour]);
});

test('a reminder in the past is refused before the permission is asked for', async () => {
  await seedFindings(context, [{}]);
  context.permissions.setStatus('notifications', 'askable');

  await expect(setReminder(context, 'f1', now)).rejects.toMatchObject({ code: 'timeInPast' });

  expect(context.permissions.promptedNames).toEqual([]);
  expect((await readRecord(context, 'finding', 'f1')).reminderAt).toBeNull();
});

test('a reminder set without the permission is scheduled once that is granted', async () => {
  await seedFindings(context, [{}]);
  context.permissions.setStatus('notifications', 'denied');
  await setReminder(context, 'f1', now + millisecondsInHour);
  await reconcileNotifications(context);
  expect(getReminderTimes()).toEqual([]);

  context.permissions.setStatus('notifications', 'granted');
  await reconcileNotifications(context);

  expect(getReminderTimes()).toEqual([now + millisecondsInHour]);
});
