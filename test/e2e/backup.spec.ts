import type { Page } from '@playwright/test';

import { chooseBackup, confirmRestore, downloadBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { navigateTo, openPreview, reloadPreview } from './support/preview';

const SYNCED_TABLES = [
  'list_items',
  'report_templates',
  'report_profiles',
  'visits',
  'findings',
  'reinspection_results',
  'photos',
  'annotations',
  'voice_notes',
];

/** Reads the stored rows and files directly, so that the comparison shares no code with the backup. */
function readStoredData(page: Page) {
  return page.evaluate(async (tableNames) => {
    const { fileStore, openSqlExecutor } = window.snagwren;
    const executor = await openSqlExecutor();
    const rows: Record<string, unknown[]> = {};
    // The order of keys in a JSON column is not content.
    const parseJsonColumn = (value: unknown): unknown =>
      typeof value === 'string' && /^[[{]/.test(value) ? JSON.parse(value) : value;
    for (const name of tableNames) {
      const tableRows = await executor.executeStatement(`select * from ${name} order by id`, []);
      rows[name] = tableRows.map((row) => row.map(parseJsonColumn));
    }
    await executor.close();

    const checksums: Record<string, string> = {};
    for (const directory of await fileStore.listDirectory('media')) {
      for (const name of await fileStore.listDirectory(`media/${directory}`)) {
        const path = `media/${directory}/${name}`;
        const digest = await crypto.subtle.digest('SHA-256', (await fileStore.readBytes(path)).slice());
        checksums[path] = new Uint8Array(digest).join();
      }
    }
    return { rows, checksums };
  }, SYNCED_TABLES);
}

test('acceptance 9: a backup restores every visit, photo, markup and voice note on a new install', async ({
  page,
}) => {
  await openPreview(page, 'demo');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export backup, Never' }).click();
  const file = await downloadBackup(page);
  const expectedData = await readStoredData(page);
  expect(file.name).toMatch(/^Snagwren backup \d{4}-\d\d-\d\d \d\d\.\d\d\.zip$/);
  for (const name of ['visits', 'photos', 'annotations', 'voice_notes'])
    expect(expectedData.rows[name]).not.toEqual([]);

  // Without a scenario the preview has separate, empty storage.
  await openPreview(page);
  expect((await readStoredData(page)).checksums).toEqual({});
  await page.getByRole('button', { name: 'New phone? Restore a backup' }).click();
  await chooseBackup(page, file);
  await confirmRestore(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('button', { name: /^Plot 14/ }).first()).toBeVisible();
  await reloadPreview(page);

  expect(await readStoredData(page)).toEqual(expectedData);
  await navigateTo(page, 'Annotate', { source: 'finding', photoId: 'plot-14-7-photo-1' });
  await expect(page.getByRole('img', { name: /^Photo with/ })).toBeVisible();
});
