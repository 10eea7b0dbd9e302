import { getFindingPhotos } from '../../../src/db/queries/photos';
import { editFindings } from '../../../src/services/findings/editFindings';
import { createListItem } from '../../../src/services/lists/editListItems';
import { insertPhotos } from '../../../src/services/media/insertMedia';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { captureFinding } from '../../support/captureFinding';
import { readRecord } from '../../support/readRecord';
import {
  readFindingIds,
  readItems,
  readResultId,
  readStatusId,
  recordAnswer,
  seedReinspection,
} from './support';

let context, openStatus, doneStatus, firstVisit, secondVisit, leak, crack;

beforeEach(async () => {
  ({ context, openStatus, doneStatus, firstVisit, secondVisit, leak, crack } = await seedReinspection());
});

describe('deleting', () => {
  async function addResultPhoto(finding) {
    const photos = [{ id: 'after', filePath: 'media/photos/after.jpg', width: 4, height: 3, shapes: [] }];
    const insertion = {
      findingId: finding.id,
      reinspectionResultId: await readResultId(context, finding),
      photos,
      firstOrder: 0,
    };
    await context.database.write((connection) =>
      insertPhotos(connection, insertion, context.clock.getTime()),
    );
  }
  const readPhotos = (finding) =>
    context.database.read((connection) => getFindingPhotos(connection, [finding.id]));

  test('a visit that has a re-inspection is refused with the reason', async () => {
    await expect(deleteVisit(context, firstVisit.id)).rejects.toMatchObject({
      userMessage: expect.stringContaining('“Plot 14, re-inspection” re-inspects this visit'),
    });
  });

  test('a re-inspection deletes its own findings and keeps the carried ones', async () => {
    const newFinding = await captureFinding(context, { text: 'New chip' });

    await deleteVisit(context, secondVisit.id);

    expect((await readRecord(context, 'finding', newFinding.id)).deletedAt).not.toBeNull();
    expect((await readRecord(context, 'finding', leak.id)).deletedAt).toBeNull();
  });

  test('a re-inspection puts back the statuses that it changed', async () => {
    await recordAnswer(context, leak, 'fixed');
    await recordAnswer(context, crack, 'fixed');

    await deleteVisit(context, secondVisit.id);

    expect([await readStatusId(context, leak), await readStatusId(context, crack)]).toEqual([
      openStatus.id,
      null,
    ]);
  });

  test('a re-inspection keeps a status that the user has set since', async () => {
    const disputed = await createListItem(context, 'status', { name: 'Disputed' });
    await recordAnswer(context, leak, 'fixed');
    await editFindings(context, [leak.id], { statusId: disputed.id });

    await deleteVisit(context, secondVisit.id);

    expect(await readStatusId(context, leak)).toBe(disputed.id);
  });

  test('a re-inspection removes its photos from the carried findings', async () => {
    await addResultPhoto(leak);

    await deleteVisit(context, secondVisit.id);

    expect(await readPhotos(leak)).toEqual([]);
  });

  test('is reversed whole by Recently deleted', async () => {
    await recordAnswer(context, leak, 'fixed');
    await addResultPhoto(leak);
    const readState = async () => [
      await readItems(context, secondVisit),
      await readStatusId(context, leak),
      await readPhotos(leak),
    ];
    const expectedState = await readState();
    await deleteVisit(context, secondVisit.id);

    await restoreFromTrash(context, { entity: 'visit', id: secondVisit.id });

    expect(await readState()).toEqual(expectedState);
  });

  test('and restoring leaves a fixed outcome that can still be undone', async () => {
    await recordAnswer(context, leak, 'fixed');
    await deleteVisit(context, secondVisit.id);
    await restoreFromTrash(context, { entity: 'visit', id: secondVisit.id });

    await recordAnswer(context, leak, 'pending');

    expect(await readStatusId(context, leak)).toBe(openStatus.id);
  });
});

describe('restoring', () => {
  const restoreVisit = (visit) => restoreFromTrash(context, { entity: 'visit', id: visit.id });
  const readPreviousVisitId = async (visit) => (await readRecord(context, 'visit', visit.id)).previousVisitId;

  async function replaceSecondVisit() {
    await deleteVisit(context, secondVisit.id);
    context.clock.advanceTime(1000);
    return startReinspection(context, firstVisit.id);
  }

  test('reopens again a finding that not fixed had reopened', async () => {
    await editFindings(context, [leak.id], { statusId: doneStatus.id });
    await recordAnswer(context, leak, 'notFixed');
    await deleteVisit(context, secondVisit.id);

    await restoreVisit(secondVisit);

    expect(await readStatusId(context, leak)).toBeNull();
  });

  test('brings back the deleted visit whose findings it carries', async () => {
    await deleteVisit(context, secondVisit.id);
    await deleteVisit(context, firstVisit.id);

    await restoreVisit(secondVisit);

    expect(await readFindingIds(context, secondVisit)).toEqual([leak.id, crack.id]);
  });

  test('links the visit before a later one that replaced it', async () => {
    const laterVisit = await replaceSecondVisit();

    await restoreVisit(secondVisit);

    expect(await readPreviousVisitId(laterVisit)).toBe(secondVisit.id);
  });

  test('links the visit after an earlier one that was restored first', async () => {
    const laterVisit = await replaceSecondVisit();
    await deleteVisit(context, laterVisit.id);
    await restoreVisit(secondVisit);

    await restoreVisit(laterVisit);

    expect(await readPreviousVisitId(laterVisit)).toBe(secondVisit.id);
  });

  test('leaves the statuses to a later visit', async () => {
    await recordAnswer(context, leak, 'fixed');
    await replaceSecondVisit();

    await restoreVisit(secondVisit);

    expect(await readStatusId(context, leak)).toBe(openStatus.id);
  });
});
