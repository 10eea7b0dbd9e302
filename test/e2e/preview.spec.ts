import { getAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPreview, reloadPreview } from './support/preview';

test('the demo scenario opens with no accessibility violation', async ({ page }) => {
  await openPreview(page, 'demo');

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  expect(await getAccessibilityViolations(page)).toEqual([]);
});

test('the database and the files survive a reload', async ({ page }) => {
  await openPreview(page, 'empty');
  await page.evaluate(() => window.snagwren.fileStore.writeFile('notes/note.txt', 'Gutter'));

  await reloadPreview(page);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  expect(await page.evaluate(() => window.snagwren.fileStore.readText('notes/note.txt'))).toBe('Gutter');
});

test('a large window shows the app in a phone frame beside its controls', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/preview.html?scenario=empty');

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Settings' })).toBeVisible({
    timeout: 90_000,
  });
  await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();
});

test('the dev server prints a PDF for the preview', async ({ page }) => {
  await openPreview(page, 'empty');

  const pdfText = await page.evaluate(async () => {
    const margins = { top: 0, right: 0, bottom: 0, left: 0 };
    const uri = await window.snagwren.printer.printHtml({ html: '<p>Gutter</p>', paperSize: 'a4', margins });
    return (await fetch(uri)).text();
  });

  expect(pdfText).toMatch(/^%PDF-/);
});
