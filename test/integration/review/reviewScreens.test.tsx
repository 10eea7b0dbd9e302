import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { grantPro } from '../../../dev/billing.fake';
import { getReminderId } from '../../../src/domain/notifications';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import type { TestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { VISIT_ID } from '../../support/reportFixtures';
import { createReviewContext, seedFindings } from './seedFindings';

let context: TestContext;
let now: number;
beforeEach(async () => {
  context = await createReviewContext();
  now = context.clock.getTime();
  await seedFindings(context, [{ ownerId: 'Joiner' }, { dueAt: now - 2 * millisecondsInDay }]);
});

const readFinding = (id: string) => readRecord(context, 'finding', id);

async function pressLabel(label: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  fireEvent.press(screen.getByLabelText(label));
}

async function openScreen(...route: Parameters<typeof navigateTo>): Promise<void> {
  await renderApp({ context });
  navigateTo(...route);
}

describe('Inbox', () => {
  beforeEach(() => openScreen('Tabs', { screen: 'Inbox' }));

  test('a missing field is one tap from its picker, and filling it does not review the finding', async () => {
    await pressLabel('Add area, #1');
    await pressLabel('Roof');

    await screen.findByLabelText('#1 Note 1, Add category');
    expect(await readFinding('f1')).toMatchObject({ areaId: 'Roof', needsReview: true });
  });

  test('the accessibility action marks a finding reviewed', async () => {
    fireEvent(await screen.findByLabelText(/^#1 /), 'accessibilityAction', {
      nativeEvent: { actionName: 'markReviewed' },
    });

    await screen.findByText('#1 marked reviewed');
    expect(await readFinding('f1')).toMatchObject({ needsReview: false, reviewedAt: now });
  });

  test('selecting all and marking reviewed clears the Inbox', async () => {
    await pressLabel('Select');
    await screen.findByText('0 selected');
    fireEvent.press(await screen.findByLabelText(/^#1 /));
    await screen.findByText('1 selected');
    await pressLabel('Select all');
    await pressLabel('Mark reviewed');

    expect(await screen.findByText('All caught up.')).toBeOnTheScreen();
  });
});

test('Try again after a failed read shows the Inbox with its daily review', async () => {
  await renderApp({ context });
  await screen.findByLabelText('Inbox, 2 to review');
  context.disk.setDatabaseReadCondition('failing');
  navigateTo('Tabs', { screen: 'Inbox' });
  await screen.findByText('Couldn’t load the Inbox.');

  context.disk.setDatabaseReadCondition('normal');
  await pressLabel('Try again');

  expect(await screen.findByLabelText('Start daily review')).toBeOnTheScreen();
  context.takeLoggedErrors();
});

test('a selection in a visit leaves out the findings that a search hides', async () => {
  await openScreen('VisitDetail', { visitId: VISIT_ID });
  fireEvent(await screen.findByLabelText(/^#1 /), 'longPress');
  fireEvent.press(await screen.findByLabelText(/^#2 .*2 days overdue/));
  await screen.findByText('2 selected');

  fireEvent.changeText(screen.getByLabelText('Search notes and voice'), '#2');
  await screen.findByText('1 selected');
  await pressLabel('Change…');
  await pressLabel('Due date');
  await pressLabel(/^Tomorrow/);

  await screen.findByText('Due date set for 1 finding');
  expect((await readFinding('f1')).dueAt).toBeNull();
  expect((await readFinding('f2')).dueAt).toBe(Date.parse('2026-10-14T23:59:59.999+01:00'));
});

test('the daily review pages to its closing state, and Snooze keeps the due date', async () => {
  await openScreen('DailyReview');
  await screen.findByText('1 of 2');

  await pressLabel('Snooze 1 day');
  await screen.findByText('2 of 2');
  await pressLabel('Reviewed');

  await screen.findByText('That’s all for today.');
  expect(await readFinding('f2')).toMatchObject({ dueAt: now - 2 * millisecondsInDay, needsReview: true });
});

describe('a reminder', () => {
  test('in the past is refused plainly', async () => {
    await openScreen('FindingDetail', { findingId: 'f1' });
    await pressLabel('Reminder, Not set');
    await pressLabel('Choose a date and time');

    act(() => context.datePicker.getOpenPicker().onConfirm(now - millisecondsInHour));

    expect(await screen.findByText('That time has passed. Choose a later time.')).toBeOnTheScreen();
  });

  test('asks for the permission, and says so when that is denied', async () => {
    context.permissions.setStatus('notifications', 'askable');
    context.permissions.setPromptAnswer('notifications', 'denied');
    await openScreen('FindingDetail', { findingId: 'f1' });

    await pressLabel('Reminder, Not set');
    await pressLabel(/^Tomorrow/);

    await screen.findByText('Notifications are off, so this reminder won’t appear.');
    expect(context.permissions.promptedNames).toEqual(['notifications']);
  });
});

test('the daily notification follows its time in Settings, and opens the daily review', async () => {
  await openScreen('Tabs', { screen: 'Settings' });
  await pressLabel(/^Daily review, /);
  act(() => context.datePicker.getOpenPicker().onConfirm(now + millisecondsInHour));
  await waitFor(() =>
    expect(context.notifications.getState().scheduled).toMatchObject([
      { fireTime: now + millisecondsInHour },
    ]),
  );

  context.clock.advanceTime(millisecondsInHour);
  act(() => context.notifications.tapNotification(context.notifications.getState().delivered[0].id));

  expect(getCurrentRouteName()).toBe('DailyReview');
});

test('a tap that launches the app says that its finding was deleted', async () => {
  await deleteFinding(context, 'f1');
  context.notifications.tapNotification(getReminderId('f1', now), { launchesApp: true });

  await renderApp({ context });

  expect(await screen.findByText('This finding has been deleted.')).toBeOnTheScreen();
});

test('lock bypass: opening a reminder while locked', async () => {
  await grantPro(context);
  await changeSettings(context, { appLockOn: true });
  context.appLock.setAuthenticationSucceeds(false);
  context.notifications.tapNotification(getReminderId('f1', now), { launchesApp: true });
  await renderApp({ context });
  await screen.findByText('Couldn’t confirm it’s you. Try again.');

  act(() => context.notifications.tapNotification(getReminderId('f2', now)));
  expect(getCurrentRouteName()).toBe('Visits');
  expect(screen.getByText('Snagwren is locked')).toBeOnTheScreen();

  context.appLock.setAuthenticationSucceeds(true);
  await pressLabel('Unlock');
  expect(await screen.findByText('Finding #2')).toBeOnTheScreen();
});
