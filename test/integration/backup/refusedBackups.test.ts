import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';

import type { Dump } from '../../../src/domain/backup/format';
import { listMediaFiles } from '../../../src/services/media/listMediaFiles';
import { exportBackupFile, restoreBackupFile } from '../../support/backupFiles';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import {
  readDocuments,
  readEntries,
  replaceDump,
  replaceManifest,
  writeEntries,
  writeTemporaryFile,
  type Entries,
} from './support/editArchive';
import { readState } from './support/readState';
import { seedContent } from './support/seedContent';

const UNREADABLE = { code: 'backupUnreadable', userMessage: 'Backup could not be read' };

let archivePath: string;
let entries: Entries;
let target: TestContext;

beforeEach(async () => {
  const source = await createTestContext();
  await seedContent(source);
  archivePath = await exportBackupFile(source);
  entries = readEntries(archivePath);
  target = await createTestContext();
  await captureFinding(target, { text: 'Current work', photos: 1 });
});

async function expectRefusal(path: string, expectedError: object = UNREADABLE): Promise<void> {
  const expectedState = await readState(target);
  await expect(restoreBackupFile(target, path)).rejects.toMatchObject(expectedError);
  expect(await readState(target)).toEqual(expectedState);
  expect(await listMediaFiles(target.fileStore)).toEqual(Object.keys(expectedState.checksums));
  expect(await target.fileStore.listDirectory('temporary')).toEqual([]);
}

function getPhotoEntryPath(): string {
  return Object.keys(entries).find((path) => path.startsWith('photos/')) ?? '';
}

function patchAll<Row extends object>(records: Row[], changes: Partial<Row>): void {
  for (const record of records) Object.assign(record, changes);
}

test('partial restore: a truncated zip changes nothing', async () => {
  const bytes = readFileSync(archivePath);

  for (const length of [0, 10, Math.floor(bytes.length / 2), bytes.length - 30]) {
    await expectRefusal(writeTemporaryFile(bytes.subarray(0, length)));
  }
});

test('partial restore: a zip that lacks a file its manifest lists changes nothing', async () => {
  const remainingEntries = Object.entries(entries).filter(([path]) => path !== getPhotoEntryPath());

  await expectRefusal(writeEntries(Object.fromEntries(remainingEntries)));
});

test('a photo with one changed bit is refused', async () => {
  const path = getPhotoEntryPath();

  await expectRefusal(
    writeEntries({
      ...entries,
      [path]: new Uint8Array(entries[path] ?? []).map((byte, index) => (index === 50 ? byte ^ 1 : byte)),
    }),
  );
});

test('a dump that differs from its checksum is refused', async () => {
  const dumpText = JSON.stringify(readDocuments(entries).dump).replace('Plot 4', 'Plot 5');

  await expectRefusal(writeEntries({ ...entries, 'records.json': strToU8(dumpText) }));
});

test('a zip that is not a backup is refused', async () => {
  await expectRefusal(writeEntries({ 'manifest.json': strToU8('{"name":"another app"}') }));
});

test.each(['version', 'recordVersion'])('a newer %s says to update the app', async (field) => {
  const manifest = { format: 'snagwren-backup', version: 1, recordVersion: 1, [field]: 999 };

  await expectRefusal(writeEntries(replaceManifest({}, manifest)), {
    userMessage: expect.stringContaining('Update the app') as unknown,
  });
});

test('an entry whose path leaves the output directory is refused', async () => {
  await expectRefusal(writeEntries({ ...entries, '../../../media/photos/extra.jpg': strToU8('extra') }));
});

test.each<[string, (records: Dump['records']) => void]>([
  [
    'a media path outside the media directory',
    ({ voiceNote }) => patchAll(voiceNote, { filePath: 'SQLite/snagwren.db' }),
  ],
  [
    'a media path that the manifest omits',
    ({ voiceNote }) => patchAll(voiceNote, { filePath: 'media/audio/other.m4a' }),
  ],
  ['a finding without its visit', ({ finding }) => patchAll(finding, { visitId: 'absent' })],
  ['a photo without its finding', ({ photo }) => patchAll(photo, { findingId: 'absent' })],
  ['a duplicate ID', ({ photo }) => patchAll(photo, { id: 'same' })],
  ['fewer records than the manifest counts', ({ listItem }) => void listItem.pop()],
  ['a visit that re-inspects itself', ({ visit }) => patchAll(visit, { previousVisitId: visit[0]?.id })],
])('a dump with %s is refused', async (_, editRecords) => {
  const { dump } = readDocuments(entries);
  editRecords(dump.records);

  await expectRefusal(writeEntries(replaceDump(entries, dump)));
});

test('a backup that expands past the free space is refused before extraction', async () => {
  const extractArchive = jest.spyOn(target.archiver, 'extractArchive');
  target.disk.setFreeBytes(21_000_000);

  await expectRefusal(writeEntries({ ...entries, padding: new Uint8Array(2_000_000) }), {
    code: 'insufficientSpace',
  });
  expect(extractArchive).not.toHaveBeenCalled();
});

test('references that sync has not delivered yet are accepted', async () => {
  const { dump } = readDocuments(entries);
  patchAll(dump.records.visit, { previousVisitId: 'absent' });
  patchAll(dump.records.finding, { ownerId: 'absent' });

  await restoreBackupFile(target, writeEntries(replaceDump(entries, dump)));

  expect((await readState(target)).records).toEqual(dump.records);
});
