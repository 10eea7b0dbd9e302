import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { BACKUP_FORMAT, MANIFEST_FILE_NAME } from '../../../src/domain/backup/format';
import { chooseBackup, confirmRestore, downloadBackup, type BackupUpload } from '../../e2e/support/backup';
import { navigateTo, pressButton } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** A string or a pattern presses the button of that name. */
function createEntry(name: string, scenario: string, ...steps: Step[]): ScreenshotEntry {
  return {
    name,
    scenario,
    async runSteps(page) {
      for (const step of steps) {
        if (typeof step === 'function') await step(page);
        else await pressButton(page, step);
      }
    },
  };
}

function createFailureEntry(...parameters: Parameters<typeof createEntry>): ScreenshotEntry {
  return { ...createEntry(...parameters), expectsLoggedError: true };
}

const waitForText =
  (text: string | RegExp): Step =>
  (page) =>
    page.getByText(text).waitFor();
const openExport: Step = (page) => navigateTo(page, 'ExportBackup');
const openRestore: Step = (page) => navigateTo(page, 'RestoreBackup');
const openTrash: Step = (page) => navigateTo(page, 'RecentlyDeleted');
const openSettings: Step = (page) => page.getByRole('tab', { name: 'Settings' }).click();
const lowerFreeSpace: Step = (page) => page.evaluate(() => window.snagwren.disk.setFreeBytes(1_000_000));
const failDatabaseWrites: Step = (page) =>
  page.evaluate(() => window.snagwren.disk.setDatabaseWritesFailing(true));
const removeVoiceFile: Step = (page) =>
  page.evaluate(() => window.snagwren.fileStore.deletePath('media/audio/plot-14-7.wav'));
const stallArchiver: Step = (page) =>
  page.evaluate(() => {
    window.snagwren.archiver.createArchive = () => new Promise(() => undefined);
  });
const chooseDamagedFile: Step = (page) =>
  chooseBackup(page, { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from('damaged') });

const stallChecksums = (page: Page): Promise<void> =>
  page.evaluate(() => {
    window.snagwren.fileStore.getChecksum = () => new Promise(() => undefined);
  });

function chooseNewerBackup(page: Page): Promise<void> {
  const manifest = { format: BACKUP_FORMAT, version: 999, recordVersion: 999 };
  const buffer = Buffer.from(zipSync({ [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(manifest)) }));
  return chooseBackup(page, { name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function exportOwnBackup(page: Page): Promise<BackupUpload> {
  await navigateTo(page, 'ExportBackup');
  const file = await downloadBackup(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await navigateTo(page, 'RestoreBackup');
  return file;
}

async function chooseOwnBackup(page: Page): Promise<void> {
  await chooseBackup(page, await exportOwnBackup(page));
  await page.getByText('In this backup').waitFor();
}

async function stallOwnBackupCheck(page: Page): Promise<void> {
  const file = await exportOwnBackup(page);
  await stallChecksums(page);
  await chooseBackup(page, file);
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  createEntry('prompt', 'recently-deleted', openSettings),
  createEntry('export', 'demo', openExport),
  createEntry('export-progress', 'demo', stallArchiver, openExport, 'Create backup', waitForText('50%')),
  createEntry(
    'export-missing-file',
    'demo',
    removeVoiceFile,
    openExport,
    'Create backup',
    waitForText('Missing files'),
  ),
  createEntry('export-shared', 'demo', openExport, 'Create backup', 'Share'),
  createEntry('export-saved', 'demo', openExport, downloadBackup),
  createFailureEntry('export-no-space', 'demo', lowerFreeSpace, openExport, 'Create backup'),
  createFailureEntry(
    'export-damaged',
    'damaged-record',
    openExport,
    'Create backup',
    waitForText(/is damaged/),
  ),
  createFailureEntry(
    'export-damaged-saved',
    'damaged-record',
    openExport,
    'Create backup',
    'Save to a folder',
    waitForText('File saved'),
  ),
  createEntry('restore', 'empty', openRestore),
  createFailureEntry('restore-unreadable', 'empty', openRestore, chooseDamagedFile),
  createFailureEntry('restore-newer', 'empty', openRestore, chooseNewerBackup, waitForText(/Update the app/)),
  createEntry('restore-checking', 'demo', stallOwnBackupCheck, waitForText('50%')),
  createEntry('restore-review', 'demo', chooseOwnBackup),
  createEntry('restore-confirm', 'demo', chooseOwnBackup, 'Restore this backup'),
  createEntry(
    'restore-progress',
    'demo',
    chooseOwnBackup,
    stallChecksums,
    confirmRestore,
    waitForText('Restoring your work'),
  ),
  createEntry('restore-sync-off', 'synced', chooseOwnBackup, confirmRestore, waitForText(/^Sync is now off/)),
  createEntry('restore-done', 'demo', chooseOwnBackup, confirmRestore, waitForText('Backup restored')),
  createFailureEntry(
    'restore-failed',
    'demo',
    chooseOwnBackup,
    failDatabaseWrites,
    confirmRestore,
    waitForText(/^Couldn’t restore/),
  ),
  createEntry('trash', 'recently-deleted', openTrash),
  createEntry('trash-actions', 'recently-deleted', openTrash, /^#2 /),
  createEntry('trash-delete', 'recently-deleted', openTrash, /Visit with/, 'Delete permanently'),
  createEntry('trash-empty', 'empty', openTrash),
  createFailureEntry('database-failure', 'database-failure'),
  createFailureEntry('raw-files', 'database-failure', 'Export raw files', 'Save to a folder'),
];
