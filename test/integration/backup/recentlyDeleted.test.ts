import { millisecondsInDay } from 'date-fns/constants';

import { getFindingPhotos } from '../../../src/db/queries/photos';
import { getLiveRecord } from '../../../src/db/queries/records';
import { getTrashItems } from '../../../src/db/queries/trash';
import { ENTITIES, type Finding } from '../../../src/domain/records';
import { getRemainingDays } from '../../../src/domain/retention';
import { isBareTombstone } from '../../../src/domain/tombstones';
import type { TrashItem } from '../../../src/domain/trashItem';
import { addDraftPhoto } from '../../../src/services/capture/editDraft';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { deleteListItem } from '../../../src/services/lists/deleteListItem';
import { createListItem } from '../../../src/services/lists/editListItems';
import { listMediaFiles } from '../../../src/services/media/listMediaFiles';
import { createPurgeJob } from '../../../src/services/trash/purgeJob';
import { deletePermanently, emptyTrash } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { SILENT_TASK } from '../../support/backupFiles';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readState } from './support/readState';

const ORPHAN_PATH = 'media/photos/orphan.jpg';

let context: TestContext;
let finding: Finding;

beforeEach(async () => {
  context = await createTestContext();
  const shapes = [
    { type: 'label' as const, points: [0.5, 0.5], color: '#FFFFFF', strokeWidth: 0.01, text: 'Leak' },
  ];
  finding = await captureFinding(context, {
    text: 'Gutter leaking',
    photos: [{ shapes }, {}],
    voiceNoteSeconds: 3,
  });
});

const listItems = (): Promise<TrashItem[]> =>
  context.database.read((connection) => getTrashItems(connection, 50));
const getFinding = (id = finding.id): Promise<Finding | null> =>
  context.database.read((connection) => getLiveRecord(connection, 'finding', id));
const restoreFinding = (): Promise<void> => restoreFromTrash(context, { entity: 'finding', id: finding.id });

async function runJobAfterDays(dayCount: number): Promise<void> {
  context.clock.advanceTime(dayCount * millisecondsInDay);
  await createPurgeJob(context).run(SILENT_TASK.signal);
}

async function runJobDaily(dayCount: number): Promise<void> {
  for (let day = 0; day < dayCount; day += 1) await runJobAfterDays(1);
}

/** Deletes a second finding, and a minute later the visit. */
async function deleteSiblingThenVisit(): Promise<Finding> {
  const sibling = await captureFinding(context, { text: 'Loose tile' });
  await deleteFinding(context, sibling.id);
  context.clock.advanceTime(60_000);
  await deleteVisit(context, finding.visitId);
  return sibling;
}

describe('restoring', () => {
  test('a finding comes back with its media', async () => {
    const { records, checksums } = await readState(context);
    await deleteFinding(context, finding.id);

    await restoreFinding();

    const expectedFinding = { ...finding, updatedAt: finding.updatedAt + 2 };
    expect(await readState(context)).toMatchObject({
      records: { ...records, finding: [expectedFinding] },
      checksums,
    });
    expect(await listItems()).toEqual([]);
  });

  test('a visit is one item, apart from a finding that was deleted before it', async () => {
    await deleteSiblingThenVisit();

    expect(await listItems()).toMatchObject([
      { entity: 'visit', findingCount: 1 },
      { entity: 'finding', title: 'Loose tile', isVisitDeleted: true },
    ]);
  });

  test('a visit brings back only the findings that were deleted with it', async () => {
    const sibling = await deleteSiblingThenVisit();

    await restoreFromTrash(context, { entity: 'visit', id: finding.visitId });

    expect(await getFinding()).not.toBeNull();
    expect(await listItems()).toMatchObject([{ id: sibling.id, isVisitDeleted: false }]);
  });

  test('a finding brings back its deleted visit, whose other findings stay restorable', async () => {
    const sibling = await deleteSiblingThenVisit();

    await restoreFromTrash(context, { entity: 'finding', id: sibling.id });

    expect((await readState(context)).records.visit).toMatchObject([{ deletedAt: null }]);
    expect(await listItems()).toMatchObject([{ entity: 'finding', id: finding.id }]);
  });

  test('a finding whose visit was purged gets a named visit', async () => {
    const sibling = await deleteSiblingThenVisit();
    await deletePermanently(context, { entity: 'visit', id: finding.visitId });

    await restoreFromTrash(context, { entity: 'finding', id: sibling.id });

    expect((await readState(context)).records.visit).toMatchObject([
      { name: 'Restored findings', deletedAt: null },
    ]);
  });

  test('a finding whose list item was deleted meanwhile has an empty field and needs review', async () => {
    const owner = await createListItem(context, 'owner', { name: 'Roofer' });
    finding = await captureFinding(context, { text: 'Roofer to refix' });
    await deleteFinding(context, finding.id);
    await deleteListItem(context, owner.id);

    await restoreFinding();

    expect(finding.ownerId).toBe(owner.id);
    expect(await getFinding()).toMatchObject({ ownerId: null, needsReview: true });
  });

  test('a purged finding cannot be restored', async () => {
    await deleteFinding(context, finding.id);
    await emptyTrash(context);

    await expect(restoreFinding()).rejects.toMatchObject({ code: 'notInTrash' });
  });
});

describe('deleting permanently', () => {
  test('leaves bare tombstones and no media', async () => {
    await deleteVisit(context, finding.visitId);

    await emptyTrash(context);

    const { records } = await readState(context);
    expect(
      ENTITIES.flatMap((entity) => records[entity].filter((record) => !isBareTombstone(entity, record))),
    ).toEqual([]);
    expect(await listMediaFiles(context.fileStore)).toEqual([]);
  });

  test('does not free the finding number', async () => {
    await deleteFinding(context, finding.id);
    await emptyTrash(context);

    expect((await captureFinding(context, { text: 'Next' })).sequenceNumber).toBe(2);
  });

  test('refuses a live finding', async () => {
    await expect(deletePermanently(context, { entity: 'finding', id: finding.id })).rejects.toMatchObject({
      code: 'notInTrash',
    });
  });
});

describe('the purge job', () => {
  test('purges a finding on day 30 and not before', async () => {
    await deleteFinding(context, finding.id);

    await runJobDaily(29);
    expect(await listMediaFiles(context.fileStore)).toHaveLength(3);
    await runJobDaily(1);

    expect(await listItems()).toEqual([]);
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

    const remainingDays = (await listItems()).map(({ trashedAt, markedAt }) =>
      getRemainingDays(trashedAt, markedAt, context.clock.getTime()),
    );
    expect(remainingDays).toEqual([7]);
  });

  test('a clock set forward and corrected leaves the full 30 days', async () => {
    await deleteFinding(context, finding.id);
    await runJobAfterDays(365);
    await runJobAfterDays(-365);

    await runJobDaily(29);

    expect(await listItems()).toHaveLength(1);
  });

  test('a finding deleted while the clock was set back outlasts the correction', async () => {
    await runJobAfterDays(-365);
    await deleteFinding(context, finding.id);
    await runJobAfterDays(365);

    await runJobDaily(6);

    expect(await listItems()).toHaveLength(1);
  });

  test('a finding that is restored and deleted again gets a new 30 days', async () => {
    await deleteFinding(context, finding.id);
    await runJobDaily(29);
    await restoreFinding();
    await deleteFinding(context, finding.id);

    await runJobDaily(29);

    expect(await listItems()).toHaveLength(1);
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
});
