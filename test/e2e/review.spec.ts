import type { Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { expect, test } from './support/fixtures';
import { navigateTo, openPreview } from './support/preview';
import { dragRow, getInboxRow } from './support/review';

/** Reads through a second connection, which sees only what the app has stored. */
function readReviewedAt(page: Page, findingId: string): Promise<unknown> {
  return page.evaluate(async (id) => {
    const executor = await window.snagwren.openSqlExecutor();
    const rows = await executor.executeStatement('select reviewed_at from findings where id = ?', [id]);
    await executor.close();
    return rows[0]?.[0];
  }, findingId);
}

test('acceptance 5: swiping Mark reviewed takes a finding out of the Inbox', async ({ page }) => {
  await openPreview(page, 'review');
  await page.getByRole('tab', { name: 'Inbox, 5 to review' }).click();
  expect(await readReviewedAt(page, 'plot-9-5')).toBeNull();
  const startTime = await page.evaluate(() => window.snagwren.clock.getTime());

  await dragRow(page, getInboxRow(page, 5), 140);
  await page.mouse.up();

  await expect(page.getByText('#5 marked reviewed')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 4 to review' })).toBeVisible();
  await expect(getInboxRow(page, 5)).toBeHidden();
  expect(await readReviewedAt(page, 'plot-9-5')).toBeGreaterThanOrEqual(startTime);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getInboxRow(page, 5)).toBeVisible();
  expect(await readReviewedAt(page, 'plot-9-5')).toBeNull();
});

test('swiping the other way opens the finding', async ({ page }) => {
  await openPreview(page, 'review');
  await page.getByRole('tab', { name: 'Inbox' }).click();

  await dragRow(page, getInboxRow(page, 2), -140);
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Finding #2' })).toBeVisible();
});

test('acceptance 6: a reminder 2 minutes ahead fires and opens its finding', async ({ page }) => {
  await openPreview(page, 'review');
  await navigateTo(page, 'FindingDetail', { findingId: 'plot-9-3' });
  await page.getByRole('button', { name: 'Reminder, Not set' }).click();
  await page.getByRole('button', { name: 'Choose a date and time' }).click();
  const inputValue = await page.evaluate((minuteMs) => {
    const time = window.snagwren.clock.getTime() + 2 * minuteMs;
    return new Date(time - new Date(time).getTimezoneOffset() * minuteMs).toISOString().slice(0, 16);
  }, millisecondsInMinute);
  await page.getByRole('dialog').getByLabel('Reminder').fill(inputValue);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^Reminder, To(day|morrow)/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  const notification = page.getByRole('button', {
    name: 'Notification: Reminder, #3 Bathroom basin trap drips',
  });
  await expect(notification).toBeHidden();

  await page.evaluate(
    (durationMs) => window.snagwren.clock.advanceTime(durationMs),
    2 * millisecondsInMinute,
  );
  await notification.click();

  await expect(page.getByRole('heading', { name: 'Finding #3' })).toBeVisible();
});
