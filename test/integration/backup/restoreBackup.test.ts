import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { strToU8 } from 'fflate';

import { putDraft } from '../../../src/db/queries/drafts';
import { searchFindings } from '../../../src/db/queries/findingSummaries';
import { getSettings } from '../../../src/db/queries/settings';
import { getTrashItems } from '../../../src/db/queries/trash';
import { stageBackup } from '../../../src/services/backup/stageBackup';
import { removeDraftPhoto, removeDraftVoiceNote } from '../../../src/services/capture/editDraft';
import { saveDraft } from '../../../src/services/capture/saveDraft';
import { listMediaFiles } from '../../../src/services/media/listMediaFiles';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { exportBackupFile, restoreBackupFile, SILENT_TASK, stageBackupFile } from '../../support/backupFiles';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readEntries, writeEntries } from './support/editArchive';
import { readState, type State } from './support/readState';
import { seedContent, type SeededContent } from './support/seedContent';

let source: TestContext;
let target: TestContext;
let content: SeededContent;
let expectedState: State;
let archivePath: string;

beforeEach(async () => {
  source = await createTestContext();
  target = await createTestContext();
  content = await seedContent(source);
  expectedState = await readState(source);
  archivePath = await exportBackupFile(source);
});

test('a new phone gets every record and every file', async () => {
  await restoreBackupFile(target, archivePath);

  expect(await readState(target)).toEqual(expectedState);
});

test('staging reports the live content and changes nothing', async () => {
  const stateBefore = await readState(target);

  const { counts } = await stageBackupFile(target, archivePath);

  expect(counts).toEqual({ visitCount: 2, findingCount: 1, photoCount: 1, voiceNoteCount: 1 });
  expect(await readState(target)).toEqual(stateBefore);
  expect(await listMediaFiles(target.fileStore)).toEqual([]);
});

test.each([
  [true, false],
  [false, true],
])('with isTemporaryCopy %p, the picked file exists after staging: %p', async (isTemporaryCopy, exists) => {
  await stageBackup(
    target,
    { uri: pathToFileURL(archivePath).href, isTemporaryCopy, size: null },
    SILENT_TASK,
  );

  expect(existsSync(archivePath)).toBe(exists);
});

test('the replaced media and the staging directory are removed', async () => {
  await captureFinding(target, { photos: 2, voiceNoteSeconds: 2 });

  await restoreBackupFile(target, archivePath);

  expect((await listMediaFiles(target.fileStore)).sort()).toEqual(
    Object.keys(expectedState.checksums).sort(),
  );
  expect(await target.fileStore.listDirectory('temporary')).toEqual([]);
});

test('search finds restored text', async () => {
  await restoreBackupFile(target, archivePath);

  const results = await target.database.read((connection) => searchFindings(connection, 'CAFE', 10));
  expect(results.map(({ id }) => id)).toEqual([content.finding.id]);
});

test('a deleted finding starts a new 30 days, and a bare tombstone is not listed', async () => {
  target.clock.advanceTime(90 * 86_400_000);

  await restoreBackupFile(target, archivePath);

  expect(await target.database.read((connection) => getTrashItems(connection, 10))).toMatchObject([
    { id: content.trashedFinding.id, trashedAt: target.clock.getTime() },
  ]);
});

test('the unsaved draft survives, and can be saved', async () => {
  await captureFinding(target, { text: 'In a visit that is about to be replaced' });
  await fillDraft(target, { text: 'Unsaved', photos: 1, voiceNoteSeconds: 2 });
  const { draft } = await readState(target);

  await restoreBackupFile(target, archivePath);

  const state = await readState(target);
  expect(state.draft).toEqual(draft);
  expect(Object.values(state.checksums)).not.toContain(null);
  expect(await saveDraft(target)).toMatchObject({ text: 'Unsaved' });
});

// A phone that is set up from another's system backup starts with the same draft.
test('discarding a draft keeps the files that a restored record also names', async () => {
  await fillDraft(source, { photos: 1, voiceNoteSeconds: 2 });
  const { draft } = await readState(source);
  await target.database.write((connection) => putDraft(connection, draft));
  await saveDraft(source);
  await restoreBackupFile(target, await exportBackupFile(source));

  await removeDraftPhoto(target, draft.photos[0]?.id ?? '');
  await removeDraftVoiceNote(target);

  expect(await readState(target)).toEqual(await readState(source));
});

test('sync turns off, the device ID changes, and App Lock stays', async () => {
  await changeSettings(target, { syncOn: true, appLockOn: true });
  const { deviceId } = await target.database.read(getSettings);

  expect(await restoreBackupFile(target, archivePath)).toEqual({ wasSyncOn: true });

  const settings = await target.database.read(getSettings);
  expect(settings).toMatchObject({ syncOn: false, appLockOn: true, isOnboarded: true });
  expect([deviceId, (await source.database.read(getSettings)).deviceId]).not.toContain(settings.deviceId);
});

test.each([
  [0, 3],
  [25, 25],
])('a captureCount of %i and a backup with 3 give %i', async (captureCount, expectedCount) => {
  await changeSettings(target, { captureCount });

  await restoreBackupFile(target, archivePath);

  expect((await target.database.read(getSettings)).captureCount).toBe(expectedCount);
});

test('restoring onto the same phone keeps every path', async () => {
  await restoreBackupFile(source, archivePath);

  expect(await readState(source)).toEqual(expectedState);
});

test('a file whose name is taken by other content is restored under a new name', async () => {
  const expectedPhoto = expectedState.records.photo.find(({ findingId }) => findingId === content.finding.id);
  const oldPath = expectedPhoto?.filePath ?? '';
  await source.fileStore.writeFile(oldPath, 'damaged');

  await restoreBackupFile(source, archivePath);

  const { records, checksums } = await readState(source);
  const newPath = records.photo.find(({ id }) => id === expectedPhoto?.id)?.filePath ?? '';
  expect(newPath).toMatch(/^media\/photos\/[\w-]{36}\.jpg$/);
  expect(checksums[newPath]).toBe(expectedState.checksums[oldPath]);
  expect(await source.fileStore.getFileSize(oldPath)).toBeNull();
});

test('a file that was missing at export is named, and does not stop the restore', async () => {
  await source.fileStore.deletePath('media/branding/logo.jpg');
  const incompletePath = await exportBackupFile(source);

  expect((await stageBackupFile(target, incompletePath)).missingFiles).toMatchObject([
    { label: 'Report logo' },
  ]);
  await restoreBackupFile(target, incompletePath);

  expect(await readState(target)).toEqual(await readState(source));
});

test('repacked backup: renamed, deflated, inside a top directory and with __MACOSX, it restores', async () => {
  const repackedEntries = Object.entries(readEntries(archivePath)).flatMap(
    ([path, bytes]): [string, Uint8Array][] => [
      [`Site é 50% [copy]/${path}`, bytes],
      [`__MACOSX/Site é 50% [copy]/${path.replace(/[^/]+$/, '._$&')}`, strToU8('resource fork')],
    ],
  );
  const extras = {
    'Site é 50% [copy]/': new Uint8Array(),
    'Site é 50% [copy]/photos/.DS_Store': strToU8('view'),
  };

  await restoreBackupFile(
    target,
    writeEntries({ ...Object.fromEntries(repackedEntries), ...extras }, 'Archive 2.zip'),
  );

  expect(await readState(target)).toEqual(expectedState);
  expect((await listMediaFiles(target.fileStore)).sort()).toEqual(
    Object.keys(expectedState.checksums).sort(),
  );
});
