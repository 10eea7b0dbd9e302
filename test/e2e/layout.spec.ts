import { expect, test } from './support/fixtures';
import { navigateTo, openPreview } from './support/preview';

test('a badge keeps its width beside a long value', async ({ page }) => {
  await openPreview(page, 'long-text');
  await navigateTo(page, 'FindingDetail', { findingId: 'long-1' });

  const badge = page.getByRole('button', { name: /^Area,/ }).getByText('Auto');

  expect(await badge.evaluate((label) => label.scrollWidth - label.clientWidth)).toBe(0);
});

test('an option sheet opens at the selected option', async ({ page }) => {
  await openPreview(page, 'demo');
  await navigateTo(page, 'FindingDetail', { findingId: 'plot-14-7' });
  await page.getByRole('button', { name: /^Area,/ }).click();
  await page.getByRole('searchbox', { name: 'Search or add new' }).fill('Plant room');
  await page.getByRole('button', { name: 'Add “Plant room”' }).click();

  await page.getByRole('button', { name: 'Area, Plant room' }).click();

  await expect(page.getByRole('radio', { name: 'Plant room' })).toBeInViewport();
});
