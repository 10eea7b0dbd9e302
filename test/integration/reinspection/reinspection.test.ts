import { getFindingPhotos } from '../../../src/db/queries/photos';
import { getWalkItems } from '../../../src/db/queries/reinspectionResults';
import { getSettings } from '../../../src/db/queries/settings';
import { getVisitFindings } from '../../../src/db/queries/visitFindings';
import { getVisitCounts } from '../../../src/db/queries/visitSummaries';
import { editFindings } from '../../../src/services/findings/editFindings';
import { moveFinding } from '../../../src/services/findings/moveFinding';
import { createListItem } from '../../../src/services/lists/editListItems';
import { insertPhotos } from '../../../src/services/media/insertMedia';
import { recordOutcome } from '../../../src/services/reinspection/editResult';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { createVisit } from '../../../src/services/visits/createVisit';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';

let context, openStatus, doneStatus, firstVisit, secondVisit, leak, crack;

beforeEach(async () => {
  context = await createTestContext();
  openStatus = await createListItem(context, 'status', { name: 'Open' });
  doneStatus = await createListItem(context, 'status', { name: 'Signed off', isDone: true });
  firstVisit = await createVisit(context, { name: 'Plot 14', site: 'Alder Row', clientName: 'The buyer' });
  leak = await captureFinding(context, { text: 'Leak, open' });
  crack = await captureFinding(context, { text: 'Crack' });
  await captureFinding(context, { text: 'Scuff, signed off' });
  context.clock.advanceTime(1000);
  secondVisit = await startReinspection(context, firstVisit.id);
});

const readItems = (visit) => context.database.read((connection) => getWalkItems(connection, visit.id));
const readFindingIds = async (visit) => (await readItems(visit)).map((item) => item.findingId);
const readStatusId = async (finding) => (await readRecord(context, 'finding', finding.id)).statusId;
const readResultId = async (finding) =>
  (await readItems(secondVisit)).find((item) => item.findingId === finding.id).resultId;

async function answer(finding, outcome, doneStatusId?) {
  await recordOutcome(context, { resultId: await readResultId(finding), outcome, doneStatusId });
}

describe('starting', () => {
  test('links a visit for the same site and client', () => {
    expect(secondVisit).toMatchObject({
      name: 'Plot 14, re-inspection',
      site: 'Alder Row',
      clientName: 'The buyer',
      previousVisitId: firstVisit.id,
    });
  });

  test('carries only the findings that are not done', async () => {
    expect(await readFindingIds(secondVisit)).toEqual([leak.id, crack.id]);
  });

  test('a third visit carries what is still open from both', async () => {
    await answer(leak, 'fixed');
    const newFinding = await captureFinding(context, { text: 'New chip' });

    expect(await readFindingIds(await startReinspection(context, secondVisit.id))).toEqual([
      crack.id,
      newFinding.id,
    ]);
  });

  test('is refused for a visit that is not the latest of its chain', async () => {
    await expect(startReinspection(context, firstVisit.id)).rejects.toMatchObject({
      code: 'visitReinspected',
    });
  });

  test('is refused when everything is done', async () => {
    await answer(leak, 'fixed');
    await answer(crack, 'fixed');

    await expect(startReinspection(context, secondVisit.id)).rejects.toMatchObject({
      code: 'nothingToReinspect',
    });
  });
});

describe('the new visit', () => {
  test('continues the numbering', async () => {
    expect((await captureFinding(context, { text: 'New chip' })).sequenceNumber).toBe(4);
  });

  test('counts carried and new findings', async () => {
    await answer(leak, 'fixed');
    await captureFinding(context, { text: 'New chip' });

    const getCounts = await context.database.read((connection) =>
      getVisitCounts(connection, [secondVisit.id]),
    );

    expect(getCounts(secondVisit.id)).toMatchObject({ findingCount: 3, openCount: 2 });
  });

  test('searches carried and new findings', async () => {
    await captureFinding(context, { text: 'New crack' });
    const filter = { visitId: secondVisit.id, searchQuery: 'crack', fields: {} };

    const { findings } = await context.database.read((connection) =>
      getVisitFindings(connection, filter, 10),
    );

    expect(findings.map((finding) => finding.text)).toEqual(['Crack', 'New crack']);
  });

  test('keeps a carried finding from being moved', async () => {
    await expect(moveFinding(context, leak.id, secondVisit.id)).rejects.toMatchObject({
      code: 'findingReinspected',
    });
  });
});

describe('an outcome', () => {
  test('of fixed sets the only done status', async () => {
    await answer(leak, 'fixed');

    expect(await readStatusId(leak)).toBe(doneStatus.id);
  });

  test('of fixed is undone with its status', async () => {
    await answer(leak, 'fixed');

    await answer(leak, 'pending');

    expect(await readStatusId(leak)).toBe(openStatus.id);
  });

  test('of not fixed reopens a finding that was marked done meanwhile', async () => {
    await editFindings(context, [leak.id], { statusId: doneStatus.id });

    await answer(leak, 'notFixed');

    expect(await readStatusId(leak)).toBeNull();
  });

  test('of fixed asks when there are several done statuses', async () => {
    await createListItem(context, 'status', { name: 'Waived', isDone: true });

    await expect(answer(leak, 'fixed')).rejects.toMatchObject({ code: 'doneStatusRequired' });
  });

  test('of fixed reuses the done status chosen earlier on the walk', async () => {
    const waived = await createListItem(context, 'status', { name: 'Waived', isDone: true });
    await answer(leak, 'fixed', waived.id);

    await answer(crack, 'fixed');

    expect(await readStatusId(crack)).toBe(waived.id);
  });

  test('is not a capture, even when the free captures are used up', async () => {
    await changeSettings(context, { captureCount: 30 });

    await answer(leak, 'fixed');

    expect((await context.database.read(getSettings)).captureCount).toBe(30);
  });

  test('cannot change once a later visit exists', async () => {
    await startReinspection(context, secondVisit.id);

    await expect(answer(leak, 'fixed')).rejects.toMatchObject({ code: 'visitReinspected' });
  });
});

describe('deleting', () => {
  async function addResultPhoto(finding) {
    const photos = [{ id: 'after', filePath: 'media/photos/after.jpg', width: 4, height: 3, shapes: [] }];
    const insertion = {
      findingId: finding.id,
      reinspectionResultId: await readResultId(finding),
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
    await answer(leak, 'fixed');
    await answer(crack, 'fixed');

    await deleteVisit(context, secondVisit.id);

    expect([await readStatusId(leak), await readStatusId(crack)]).toEqual([openStatus.id, null]);
  });

  test('a re-inspection keeps a status that the user has set since', async () => {
    const disputed = await createListItem(context, 'status', { name: 'Disputed' });
    await answer(leak, 'fixed');
    await editFindings(context, [leak.id], { statusId: disputed.id });

    await deleteVisit(context, secondVisit.id);

    expect(await readStatusId(leak)).toBe(disputed.id);
  });

  test('a re-inspection removes its photos from the carried findings', async () => {
    await addResultPhoto(leak);

    await deleteVisit(context, secondVisit.id);

    expect(await readPhotos(leak)).toEqual([]);
  });

  test('is reversed whole by Recently deleted', async () => {
    await answer(leak, 'fixed');
    await addResultPhoto(leak);
    const readState = async () => [
      await readItems(secondVisit),
      await readStatusId(leak),
      await readPhotos(leak),
    ];
    const expectedState = await readState();
    await deleteVisit(context, secondVisit.id);

    await restoreFromTrash(context, { entity: 'visit', id: secondVisit.id });

    expect(await readState()).toEqual(expectedState);
  });

  test('and restoring leaves a fixed outcome that can still be undone', async () => {
    await answer(leak, 'fixed');
    await deleteVisit(context, secondVisit.id);
    await restoreFromTrash(context, { entity: 'visit', id: secondVisit.id });

    await answer(leak, 'pending');

    expect(await readStatusId(leak)).toBe(openStatus.id);
  });
});
