import { navigateTo, pressButton } from '../../e2e/support/preview';
import { dragRow, getInboxRow } from '../../e2e/support/review';
import type { ScreenshotEntry } from '../ScreenshotEntry';

const openInbox = (page) => page.getByRole('tab', { name: 'Inbox' }).click();
const openDailyReview = (page) => navigateTo(page, 'DailyReview');
const denyNotifications = (page) =>
  page.evaluate(() => window.snagwren.permissions.setStatus('notifications', 'denied'));

async function selectTwoFindings(page) {
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
}

async function startSelection(page) {
  await openInbox(page);
  await pressButton(page, 'Select');
  await selectTwoFindings(page);
}

async function openFollowUpSheet(page, name) {
  await navigateTo(page, 'FindingDetail', { findingId: 'plot-9-5' });
  await page.getByRole('button', { name }).click();
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'inbox', scenario: 'demo', isMainScreen: true, runSteps: openInbox },
  { name: 'inbox-reasons', scenario: 'review', runSteps: openInbox },
  { name: 'inbox-long-text', scenario: 'long-text', runSteps: openInbox },
  { name: 'inbox-empty', scenario: 'empty', runSteps: openInbox },
  {
    name: 'inbox-swipe',
    scenario: 'review',
    async runSteps(page) {
      await openInbox(page);
      await dragRow(page, getInboxRow(page, 2), 140);
    },
  },
  { name: 'inbox-selection', scenario: 'review', runSteps: startSelection },
  {
    name: 'inbox-selection-fields',
    scenario: 'review',
    async runSteps(page) {
      await startSelection(page);
      await pressButton(page, 'Change…');
    },
  },
  {
    name: 'visit-selection',
    scenario: 'review',
    async runSteps(page) {
      await navigateTo(page, 'VisitDetail', { visitId: 'plot-9' });
      await pressButton(page, 'Visit options');
      await page.getByRole('button', { name: 'Select findings' }).click();
      await selectTwoFindings(page);
    },
  },
  { name: 'daily', scenario: 'demo', isMainScreen: true, runSteps: openDailyReview },
  { name: 'daily-long-text', scenario: 'long-text', runSteps: openDailyReview },
  { name: 'daily-empty', scenario: 'empty', runSteps: openDailyReview },
  {
    name: 'daily-end',
    scenario: 'review',
    async runSteps(page) {
      await openDailyReview(page);
      for (const position of [1, 2, 3, 4, 5]) {
        await page.getByText(`${position} of 5`).waitFor();
        await pressButton(page, position === 2 ? 'Snooze 1 day' : 'Reviewed');
      }
      await page.getByRole('button', { name: 'Done', disabled: false }).waitFor();
    },
  },
  { name: 'due-date-sheet', scenario: 'review', runSteps: (page) => openFollowUpSheet(page, /^Due, /) },
  { name: 'reminder-sheet', scenario: 'review', runSteps: (page) => openFollowUpSheet(page, /^Reminder, /) },
  {
    name: 'reminder-denied',
    scenario: 'review',
    async runSteps(page) {
      await denyNotifications(page);
      await openFollowUpSheet(page, /^Reminder, /);
      await page.getByRole('button', { name: /^Tomorrow/ }).click();
      await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-denied',
    scenario: 'empty',
    async runSteps(page) {
      await denyNotifications(page);
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByText('Notifications are off').waitFor();
    },
  },
];
