import { readdirSync } from 'node:fs';

import { render, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { DEFAULT_TRANSCRIPT } from '../../../dev/standIns/transcriber';
import { App } from '../../../src/App';
import { getSettings } from '../../../src/db/queries/settings';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../src/services/findings/editFindings';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { exportBackupFile, restoreBackupFile } from '../../support/backupFiles';
import { captureFinding } from '../../support/captureFinding';
import { registerCleanup } from '../../support/cleanup';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestDependencies } from '../../support/createTestDependencies';
import { navigateTo, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { writeTemporaryFile } from './support/editArchive';
import { readState } from './support/readState';

async function openSettings(context?: TestContext): Promise<TestContext> {
  const appContext = await renderApp({ context });
  await pressControl('tab', 'Settings');
  return appContext;
}

async function chooseFile(context: TestContext, path: string): Promise<void> {
  context.documentPicker.setSelection(path);
  navigateTo('RestoreBackup');
  await pressButton('Choose backup file');
}

async function createBackup(): Promise<string> {
  const source = await createTestContext();
  await captureFinding(source, { photos: 1, voiceNoteSeconds: 3 });
  return exportBackupFile(source);
}

test('Settings prompts for old work until a backup is saved', async () => {
  const context = await createTestContext();
  await captureFinding(context, { text: 'Loose tile' });
  context.clock.advanceTime(15 * millisecondsInDay);
  context.directoryPicker.setSelection(createTemporaryDirectory());
  await openSettings(context);

  for (const name of ['Back up now', 'Create backup', 'Save to a folder', 'Done']) await pressButton(name);

  expect(await screen.findByRole('button', { name: 'Export backup, Today' })).toBeVisible();
  expect(screen.queryByText('Back up now')).toBeNull();
  await waitFor(async () => expect(await context.fileStore.listDirectory('temporary')).toEqual([]));
});

test('a shared backup counts only when the user confirms that it arrived', async () => {
  const context = await openSettings();
  for (const name of ['Export backup, Never', 'Create backup', 'Share', 'Not yet']) await pressButton(name);
  expect((await context.database.read(getSettings)).lastBackupAt).toBeNull();

  for (const name of ['Share', 'Yes, it’s saved']) await pressButton(name);

  expect(await screen.findByText('Backup saved')).toBeVisible();
  expect((await context.database.read(getSettings)).lastBackupAt).toBe(context.clock.getTime());
});

test('the screen stays on during an export, and not after it', async () => {
  const context = await openSettings();
  await pressButton('Export backup, Never');

  await pressButton('Create backup');
  expect(context.wakeLock.isHeld()).toBe(true);

  await screen.findByText('Now save it somewhere safe');
  expect(context.wakeLock.isHeld()).toBe(false);
});

test('a corrupt archive shows "Backup could not be read"', async () => {
  const context = await renderApp();

  await chooseFile(context, writeTemporaryFile(new Uint8Array(100)));

  expect(await screen.findByText('Backup could not be read')).toBeVisible();
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('leaving the review changes nothing and removes the staged files', async () => {
  const context = await renderApp();
  await captureFinding(context, { text: 'Current work' });
  const expectedState = await readState(context);
  await chooseFile(context, await createBackup());
  expect(await screen.findByText('Backup from 13 October 2026')).toBeVisible();
  expect(
    await screen.findByText('Your current data will be replaced, including 1 visit and 1 finding.'),
  ).toBeVisible();

  await pressButton('Back');

  await waitFor(async () => expect(await context.fileStore.listDirectory('temporary')).toEqual([]));
  expect(await readState(context)).toEqual(expectedState);
});

test('a restore says that sync is off, and background work catches up', async () => {
  const context = await renderApp();
  await changeSettings(context, { syncOn: true });
  await chooseFile(context, await createBackup());

  for (const name of ['Restore this backup', 'Replace and restore']) await pressButton(name);

  expect(await screen.findByText(/^Sync is now off/)).toBeVisible();
  await waitFor(async () => {
    expect((await readState(context)).records.finding).toMatchObject([{ transcript: DEFAULT_TRANSCRIPT }]);
    expect(await context.fileStore.listDirectory('derived')).not.toEqual([]);
  });
});

test('a restore schedules the reminders of the backup and cancels the replaced ones', async () => {
  async function captureWithReminder(context: TestContext, text: string): Promise<void> {
    const { id } = await captureFinding(context, { text });
    await editFindings(context, [id], { reminderAt: context.clock.getTime() + millisecondsInDay });
  }
  const source = await createTestContext();
  await captureWithReminder(source, 'Restored reminder');
  const context = await renderApp();
  await captureWithReminder(context, 'Replaced reminder');
  const getScheduledText = (): string => JSON.stringify(context.notifications.getState().scheduled);
  await waitFor(() => expect(getScheduledText()).toContain('Replaced reminder'));

  await restoreBackupFile(context, await exportBackupFile(source));

  await waitFor(() => expect(getScheduledText()).toContain('Restored reminder'));
  expect(getScheduledText()).not.toContain('Replaced reminder');
});

describe('Recently deleted', () => {
  async function openDeletedFinding(): Promise<TestContext> {
    const context = await createTestContext();
    await deleteFinding(context, (await captureFinding(context, { text: 'Loose tile' })).id);
    await openSettings(context);
    await pressButton('Recently deleted');
    await pressButton('#1 Loose tile, Site visit 13 Oct, 30 days left');
    return context;
  }

  test('restores a finding', async () => {
    const context = await openDeletedFinding();

    await pressButton('Restore');

    expect(await screen.findByText('Nothing recently deleted.')).toBeVisible();
    expect((await readState(context)).records.finding).toMatchObject([
      { text: 'Loose tile', deletedAt: null },
    ]);
  });

  test('asks before deleting permanently', async () => {
    const context = await openDeletedFinding();
    await pressButton('Delete permanently');
    await screen.findByText('Delete Finding #1 permanently?');

    await pressButton('Delete permanently');

    expect(await screen.findByText('Nothing recently deleted.')).toBeVisible();
    expect((await readState(context)).records.finding).toMatchObject([{ text: null }]);
  });
});

describe('when the database cannot be opened', () => {
  async function renderFailedApp() {
    const dependencies = await createTestDependencies();
    dependencies.disk.setDatabaseWritesFailing(true);
    registerCleanup(render(<App dependencies={dependencies} />).unmount);
    await screen.findByText('Couldn’t open your data');
    dependencies.takeLoggedErrors();
    return dependencies;
  }

  test('"Try again" opens the app once the cause is gone', async () => {
    const dependencies = await renderFailedApp();
    dependencies.disk.setDatabaseWritesFailing(false);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
  });

  test('the raw files can be saved', async () => {
    const dependencies = await renderFailedApp();
    const outputDirectory = createTemporaryDirectory();
    dependencies.directoryPicker.setSelection(outputDirectory);

    for (const name of ['Export raw files', 'Save to a folder']) await pressButton(name);

    expect(await screen.findByText('Files saved.')).toBeVisible();
    expect(readdirSync(outputDirectory)).toEqual(['Snagwren raw files 2026-10-13 10.00.zip']);
  });
});
