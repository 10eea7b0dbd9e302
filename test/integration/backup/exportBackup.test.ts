import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { putRecords } from '../../../src/db/queries/records';
import { getSettings } from '../../../src/db/queries/settings';
import { saveBackup } from '../../../src/services/backup/deliverArchive';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import { exportRawFiles } from '../../../src/services/backup/exportRawFiles';
import { createServiceContext } from '../../../src/services/ServiceContext';
import { emptyTrash } from '../../../src/services/trash/purgeTrash';
import { exportBackupFile, SILENT_TASK, stageBackupFile } from '../../support/backupFiles';
import { buildListItem } from '../../support/buildListItem';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { readDocuments, readEntries } from './support/editArchive';
import { readState } from './support/readState';
import { seedContent } from './support/seedContent';

test('the archive is named with the local date and time', async () => {
  const context = await createTestContext();

  expect((await exportBackup(context, SILENT_TASK)).fileName).toBe('Snagwren backup 2026-10-13 10.00.zip');
});

test('the manifest has the count of each entity and the checksum of each file', async () => {
  const context = await createTestContext();
  await seedContent(context);

  const { manifest } = readDocuments(readEntries(await exportBackupFile(context)));

  expect(manifest.recordCounts).toMatchObject({
    visit: 2,
    finding: 3,
    photo: 3,
    annotation: 1,
    voiceNote: 1,
  });
  expect(Object.fromEntries(manifest.files.map(({ path, md5 }) => [path, md5]))).toEqual(
    (await readState(context)).checksums,
  );
});

test('the dump holds no setting that belongs to one phone', async () => {
  const { dump } = readDocuments(readEntries(await exportBackupFile(await createTestContext())));

  expect(dump.settings).toEqual({ captureCount: 0, dailyReviewTime: '17:00' });
});

test('the service never reads or copies media itself', async () => {
  const context = await createTestContext();
  await seedContent(context);
  const contentMethods = {
    readBytes: jest.fn(),
    readBase64: jest.fn(),
    copyFromUri: jest.fn(),
    moveFile: jest.fn(),
  };

  await exportBackup({ ...context, fileStore: { ...context.fileStore, ...contentMethods } }, SILENT_TASK);

  expect(Object.values(contentMethods).flatMap((method) => method.mock.calls as unknown[])).toEqual([]);
});

test('a missing file is named to the user and in the manifest', async () => {
  const context = await createTestContext();
  await captureFinding(context, { photos: 1 });
  const [path = ''] = Object.keys((await readState(context)).checksums);
  await context.fileStore.deletePath(path);

  const backup = await exportBackup(context, SILENT_TASK);

  expect(backup.missingFiles).toEqual([{ path, label: 'Photo of #1 in Site visit 13 Oct' }]);
  expect(
    readDocuments(readEntries(join(context.documentDirectory, backup.path))).manifest.missingFiles,
  ).toEqual([path]);
});

test('a record that restore would refuse is exported, with a warning', async () => {
  const context = await createTestContext();
  const items = [buildListItem('area', 'Roof', { color: 'not a colour' })];
  await context.database.write((connection) => putRecords(connection, 'listItem', items));

  expect((await exportBackup(context, SILENT_TASK)).isRestorable).toBe(false);
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('a visit cycle that restore would refuse is exported, and does not count as a backup', async () => {
  const context = await createTestContext();
  const { visit } = await seedContent(context);
  await context.database.write((connection) =>
    putRecords(connection, 'visit', [{ ...visit, previousVisitId: visit.id }]),
  );
  context.directoryPicker.setSelection(createTemporaryDirectory());

  expect(await saveBackup(context, await exportBackup(context, SILENT_TASK))).toBe(true);

  expect((await context.database.read(getSettings)).lastBackupAt).toBeNull();
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('a launch frees the space of an interrupted export before it writes to the database', async () => {
  const context = await createTestContext();
  await exportBackupFile(context);
  const dependencies = await context.relaunchDependencies();
  dependencies.disk.setDatabaseWritesFailing(true);

  await expect(createServiceContext(dependencies)).rejects.toThrow();

  expect(await dependencies.fileStore.listDirectory('temporary')).toEqual([]);
});

test('export refuses to start without enough free space', async () => {
  const context = await createTestContext();
  context.disk.setFreeBytes(5_000_000);

  await expect(exportBackup(context, SILENT_TASK)).rejects.toMatchObject({
    userMessage: 'There isn’t enough space on this phone. Free up 15 MB and try again.',
  });
});

test('an aborted export leaves no temporary file', async () => {
  const context = await createTestContext();
  await seedContent(context);
  const controller = new AbortController();

  await expect(
    exportBackup(context, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow('aborted');
  expect(await context.fileStore.listDirectory('temporary')).toEqual([]);
});

test('export fails when the archiver leaves a file out', async () => {
  const context = await createTestContext();
  await seedContent(context);
  const archiver: typeof context.archiver = {
    ...context.archiver,
    createArchive: (directories, path, signal) =>
      context.archiver.createArchive(directories.slice(0, 1), path, signal),
  };

  await expect(exportBackup({ ...context, archiver }, SILENT_TASK)).rejects.toThrow(
    'differ from its manifest',
  );
});

test('a capture and a purge during an export leave it restorable', async () => {
  const context = await createTestContext();
  await seedContent(context);

  const [archivePath] = await Promise.all([
    exportBackupFile(context),
    emptyTrash(context),
    captureFinding(context, { photos: 1 }),
  ]);

  expect((await stageBackupFile(await createTestContext(), archivePath)).manifest.missingFiles).toEqual([]);
});

test('saving to a directory copies the file and records the backup', async () => {
  const context = await createTestContext();
  const outputDirectory = createTemporaryDirectory();
  context.directoryPicker.setSelection(outputDirectory);
  const backup = await exportBackup(context, SILENT_TASK);

  await saveBackup(context, backup);

  expect(readdirSync(outputDirectory)).toEqual([backup.fileName]);
  expect((await context.database.read(getSettings)).lastBackupAt).toBe(backup.createdAt);
});

test('cancelling the directory picker does not count as a backup', async () => {
  const context = await createTestContext();

  expect(await saveBackup(context, await exportBackup(context, SILENT_TASK))).toBe(false);
  expect((await context.database.read(getSettings)).lastBackupAt).toBeNull();
});

describe('raw files', () => {
  test('a damaged database is exported as it is, with the media', async () => {
    const context = await createTestContext();
    await captureFinding(context, { photos: 1 });
    const dependencies = await context.relaunchDependencies();
    writeFileSync(dependencies.databasePath, 'not a database, and long enough to have a header');
    await expect(createServiceContext(dependencies)).rejects.toThrow('not a database');

    const archive = await exportRawFiles(dependencies, SILENT_TASK);

    const entries = readEntries(join(dependencies.documentDirectory, archive.path));
    expect(Object.keys(entries)).toEqual(['snagwren.db', expect.stringMatching(/^photos\/.+\.jpg$/)]);
    expect(entries['snagwren.db']).toEqual(new Uint8Array(readFileSync(dependencies.databasePath)));
  });

  test('the export is refused when authentication fails', async () => {
    const context = await createTestContext();
    context.appLock.setAuthenticationSucceeds(false);

    await expect(exportRawFiles(context, SILENT_TASK)).rejects.toMatchObject({ code: 'notAuthenticated' });
  });
});
