import { millisecondsInDay } from 'date-fns/constants';

import { getFindingPhotos } from '../../../src/db/queries/photos';
import { type Finding } from '../../../src/domain/records';
import { getRemainingDays } from '../../../src/domain/retention';
import { addDraftPhoto } from '../../../src/services/capture/editDraft';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { listMediaFiles } from '../../../src/services/media/listMediaFiles';
import { createPurgeJob } from '../../../src/services/trash/purgeJob';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { SILENT_TASK } from '../../support/backupFiles';
import { fillDraft } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { captureFindingWithMedia, readTrashItems } from './support/trash';

const ORPHAN_PATH = 'media/photos/orphan.jpg';

let context: TestContext;
let finding: Finding;

beforeEach(async () => {
  context = await createTestContext();
  finding = await captureFindingWithMedia(context);
});

const restoreFinding = (): Promise<void> => restoreFromTrash(context, { entity: 'finding', id: finding.id });

async function runJobAfterDays(dayCount: number): Promise<void> {
  context.clock.advanceTime(dayCount * millisecondsInDay);
  await createPurgeJob(context).run(SILENT_TASK.signal);
}

async function runJobDaily(dayCount: number): Promise<void> {
  for (let day = 0; day < dayCount; day += 1) await runJobAfterDays(1);
}

test('purges a finding on day 30 and not before', async () => {
  await deleteFinding(context, finding.id);

  await runJobDaily(29);
  expect(await listMediaFiles(context.fileStore)).toHaveLength(3);
  await runJobDaily(1);

  expect(await readTrashItems(context)).toEqual([]);
  expect(await listMediaFiles(context.fileStore)).toEqual([]);
});

test('purges a removed photo and keeps the rest of its finding', async () => {
  const [photo] = await context.database.read((connection) => getFindingPhotos(connection, [finding.id]));
  await removePhoto(context, photo?.id ?? '');

  await runJobDaily(30);

  const paths = await listMediaFiles(context.fileStore);
  expect(paths).toHaveLength(2);
  expect(paths).not.toContain(photo?.filePath);
});

test('a clock set forward a year leaves seven days, which the list shows', async () => {
  await deleteFinding(context, finding.id);

  await runJobAfterDays(365);
  await runJobAfterDays(0);

  const remainingDays = (await readTrashItems(context)).map(({ trashedAt, markedAt }) =>
    getRemainingDays(trashedAt, markedAt, context.clock.getTime()),
  );
  expect(remainingDays).toEqual([7]);
});

test('a clock set forward and corrected leaves the full 30 days', async () => {
  await deleteFinding(context, finding.id);
  await runJobAfterDays(365);
  await runJobAfterDays(-365);

  await runJobDaily(29);

  expect(await readTrashItems(context)).toHaveLength(1);
});

test('a finding deleted while the clock was set back outlasts the correction', async () => {
  await runJobAfterDays(-365);
  await deleteFinding(context, finding.id);
  await runJobAfterDays(365);

  await runJobDaily(6);

  expect(await readTrashItems(context)).toHaveLength(1);
});

test('a finding that is restored and deleted again gets a new 30 days', async () => {
  await deleteFinding(context, finding.id);
  await runJobDaily(29);
  await restoreFinding();
  await deleteFinding(context, finding.id);

  await runJobDaily(29);

  expect(await readTrashItems(context)).toHaveLength(1);
});

test('removes only media that no record or draft names', async () => {
  await fillDraft(context, { photos: 1, voiceNoteSeconds: 2 });
  const expectedPaths = await listMediaFiles(context.fileStore);
  await context.fileStore.writeFile(ORPHAN_PATH, 'left by a killed process');

  await runJobDaily(8);

  expect(await listMediaFiles(context.fileStore)).toEqual(expectedPaths);
});

test('spares a file that is written just before its row', async () => {
  await context.fileStore.writeFile(ORPHAN_PATH, 'photo');
  await runJobAfterDays(0);
  await addDraftPhoto(context, { id: 'orphan', filePath: ORPHAN_PATH, width: 4, height: 3, shapes: [] });

  await runJobDaily(15);

  expect(await listMediaFiles(context.fileStore)).toContain(ORPHAN_PATH);
});
