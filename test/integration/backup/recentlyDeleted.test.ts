import { getLiveRecord } from '../../../src/db/queries/records';
import { ENTITIES, type Finding } from '../../../src/domain/records';
import { isBareTombstone } from '../../../src/domain/tombstones';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { deleteListItem } from '../../../src/services/lists/deleteListItem';
import { createListItem } from '../../../src/services/lists/editListItems';
import { listMediaFiles } from '../../../src/services/media/listMediaFiles';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { deletePermanently, emptyTrash } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { addResultPhoto } from '../../support/addResultPhoto';
import { SILENT_TASK } from '../../support/backupFiles';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readState } from './support/readState';
import { captureFindingWithMedia, readTrashItems } from './support/trash';

let context: TestContext;
let finding: Finding;

beforeEach(async () => {
  context = await createTestContext();
  finding = await captureFindingWithMedia(context);
});

const getFinding = (id = finding.id): Promise<Finding | null> =>
  context.database.read((connection) => getLiveRecord(connection, 'finding', id));
const restoreFinding = (): Promise<void> => restoreFromTrash(context, { entity: 'finding', id: finding.id });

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
    expect(await readTrashItems(context)).toEqual([]);
  });

  test('a visit is one item, apart from a finding that was deleted before it', async () => {
    await deleteSiblingThenVisit();

    expect(await readTrashItems(context)).toMatchObject([
      { entity: 'visit', findingCount: 1 },
      { entity: 'finding', title: 'Loose tile', isVisitDeleted: true },
    ]);
  });

  test('a visit brings back only the findings that were deleted with it', async () => {
    const sibling = await deleteSiblingThenVisit();

    await restoreFromTrash(context, { entity: 'visit', id: finding.visitId });

    expect(await getFinding()).not.toBeNull();
    expect(await readTrashItems(context)).toMatchObject([{ id: sibling.id, isVisitDeleted: false }]);
  });

  test('a finding brings back its deleted visit, whose other findings stay restorable', async () => {
    const sibling = await deleteSiblingThenVisit();

    await restoreFromTrash(context, { entity: 'finding', id: sibling.id });

    expect((await readState(context)).records.visit).toMatchObject([{ deletedAt: null }]);
    expect(await readTrashItems(context)).toMatchObject([{ entity: 'finding', id: finding.id }]);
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

test('restoring a re-inspection leaves the result and photo of a purged finding purged', async () => {
  const { id: visitId } = await startReinspection(context, finding.visitId);
  const [result] = (await readState(context)).records.reinspectionResult;
  await addResultPhoto(context, result!);
  await deleteVisit(context, visitId);
  await deleteFinding(context, finding.id);
  await deletePermanently(context, { entity: 'finding', id: finding.id });
  const { photo, reinspectionResult } = (await readState(context)).records;

  await restoreFromTrash(context, { entity: 'visit', id: visitId });

  expect((await exportBackup(context, SILENT_TASK)).isRestorable).toBe(true);
  expect((await readState(context)).records).toMatchObject({ photo, reinspectionResult });
});
