import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { navigateTo, openPreview, pressButton, reloadPreview } from './support/preview';

async function openLists(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Lists');
}

/** Saves a typed finding, and leaves Capture open with its toast. */
async function captureNote(page: Page, note: string): Promise<void> {
  await page.getByRole('tab', { name: 'Capture' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved as #1')).toBeVisible();
}

async function openInboxFinding(page: Page, note: string): Promise<void> {
  await page.getByRole('tab', { name: 'Inbox, 1 to review' }).click();
  await page.getByRole('button', { name: note }).click();
  await expect(page.getByText('In your Inbox')).toBeVisible();
}

test('acceptance 4: a keyword sets the area, and the finding appears in the Inbox', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('radio', { name: 'Start blank' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Get started');
  await openLists(page);
  await pressButton(page, 'Add area');
  await page.getByRole('textbox', { name: 'Name' }).fill('Roof');
  await page.getByRole('textbox', { name: 'Keywords' }).fill('gutter');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await captureNote(page, 'gutter leaking');
  await pressButton(page, 'Close');

  await openInboxFinding(page, 'gutter leaking');
  await expect(page.getByRole('button', { name: 'Area, Roof, automatic' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Status|Owner|Category), not set$/ })).toHaveCount(3);
});

test('acceptance 11: deleting an owner in use empties the field and puts the finding in the Inbox', async ({
  page,
}) => {
  await openPreview(page, 'empty');
  await captureNote(page, 'Kitchen tap dripping');
  await pressButton(page, 'Close');
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await openLists(page);
  await page.getByRole('radio', { name: 'Owners' }).click();
  await pressButton(page, 'Edit Plumber');
  await pressButton(page, 'Delete');
  await expect(page.getByText('1 finding uses this owner.')).toBeVisible();
  await pressButton(page, 'Delete owner');
  await pressButton(page, 'Back');

  await openInboxFinding(page, 'Kitchen tap dripping');
  await expect(page.getByRole('button', { name: 'Owner, not set' })).toBeVisible();
});

test('a dragged item keeps its position after a restart', async ({ page }) => {
  await openPreview(page, 'empty');
  await navigateTo(page, 'Lists', { kind: 'status' });
  const rows = page.getByRole('button', { name: /^Edit / });
  const handle = await page.getByRole('button', { name: 'Move Open' }).boundingBox();
  if (handle === null) throw new Error('The drag handle has no bounding box');
  const x = handle.x + handle.width / 2;
  const y = handle.y + handle.height / 2;

  await page.mouse.move(x, y);
  await page.mouse.down();
  // The row grows when the long press starts the drag.
  await expect
    .poll(async () => (await page.getByRole('button', { name: 'Move Open' }).boundingBox())?.height)
    .toBeGreaterThan(handle.height);
  await page.mouse.move(x, y + handle.height * 1.2, { steps: 12 });
  await page.mouse.up();
  await expect(rows.first()).toHaveAccessibleName('Edit In progress');

  await reloadPreview(page);
  await navigateTo(page, 'Lists', { kind: 'status' });
  await expect(rows.nth(1)).toHaveAccessibleName('Edit Open');
});
