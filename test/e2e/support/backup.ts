import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export interface BackupUpload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Starts on Export backup, and ends on its last step. */
export async function downloadBackup(page: Page): Promise<BackupUpload> {
  await page.getByRole('button', { name: 'Create backup' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to a folder' }).click();
  const download = await downloadPromise;
  await page.getByText('Backup saved').waitFor();
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await download.path()),
  };
}

/** Starts on Restore backup. */
export async function chooseBackup(page: Page, file: BackupUpload): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose backup file' }).click();
  await (await chooserPromise).setFiles(file);
}

export async function confirmRestore(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await page.getByRole('button', { name: 'Replace and restore' }).click();
}
