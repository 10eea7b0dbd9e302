import { millisecondsInHour } from 'date-fns/constants';

import { getVisitFindings } from '../../../src/db/queries/visitFindings';
import { createListItem } from '../../../src/services/lists/editListItems';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../src/services/findings/editFindings';
import { createVisit } from '../../../src/services/visits/createVisit';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { finishVisit, reopenVisit } from '../../../src/services/visits/editVisit';
import { getVisitList } from '../../../src/services/visits/getVisitList';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';

let context;
let visit;

beforeEach(async () => {
  context = await createTestContext();
  visit = await createVisit(context, { name: 'Plot 14' });
});

function readVisitList() {
  return context.database.read((connection) => getVisitList(connection, context.clock.getTime(), 10));
}

async function readNotes(fields = {}) {
  const filter = { visitId: visit.id, searchQuery: '', fields };
  const { findings } = await context.database.read((connection) => getVisitFindings(connection, filter, 10));
  return findings.map((finding) => finding.text);
}

describe('the active visit', () => {
  test('is the visit last started', async () => {
    const laterVisit = await createVisit(context, { name: 'Plot 15' });

    expect((await readVisitList()).activeVisit.id).toBe(laterVisit.id);
  });

  test('ends after 12 hours with no capture', async () => {
    context.clock.advanceTime(12 * millisecondsInHour);

    expect((await readVisitList()).activeVisit).toBeNull();
  });

  test('is extended by a capture', async () => {
    context.clock.advanceTime(11 * millisecondsInHour);
    await captureFinding(context, { text: 'Crack' });
    context.clock.advanceTime(11 * millisecondsInHour);

    expect((await readVisitList()).activeVisit.id).toBe(visit.id);
  });

  test('ends when the visit is finished', async () => {
    await finishVisit(context, visit.id);

    expect((await readVisitList()).activeVisit).toBeNull();
  });

  test('is a visit that was reopened', async () => {
    await finishVisit(context, visit.id);
    await createVisit(context, { name: 'Plot 15' });

    await reopenVisit(context, visit.id);

    expect((await readVisitList()).activeVisit.id).toBe(visit.id);
  });
});

test.each([
  ['blank', '  ', 'textRequired'],
  ['over 80 characters', 'x'.repeat(81), 'textTooLong'],
])('a visit name that is %s is refused', async (_, name, code) => {
  await expect(createVisit(context, { name })).rejects.toMatchObject({ code });
});

test('counts treat a finding with no status as open and leave out deleted findings', async () => {
  const done = await createListItem(context, 'status', { name: 'Signed off', isDone: true });
  await captureFinding(context, { text: 'Leak', priority: 'critical' });
  await editFindings(context, [(await captureFinding(context, { text: 'Scuff' })).id], { statusId: done.id });
  await deleteFinding(context, (await captureFinding(context, { text: 'Mistake' })).id);

  expect((await readVisitList()).activeVisit).toMatchObject({
    findingCount: 2,
    openCount: 1,
    criticalCount: 1,
  });
});

test('the cover is the photo of the first finding that has one', async () => {
  await captureFinding(context, { text: 'No photo' });
  const first = await captureFinding(context, { photos: 1 });
  await captureFinding(context, { photos: 1 });

  expect((await readVisitList()).activeVisit.coverPhoto.findingId).toBe(first.id);
});

test('findings are ordered by area order and then number, with no area last', async () => {
  await createListItem(context, 'area', { name: 'Roof' });
  await createListItem(context, 'area', { name: 'Attic' });
  for (const text of ['Elsewhere', 'Attic damp', 'Roof slate', 'Roof lead'])
    await captureFinding(context, { text });

  expect(await readNotes()).toEqual(['Roof slate', 'Roof lead', 'Attic damp', 'Elsewhere']);
});

describe('an owner filter', () => {
  let plumber;

  beforeEach(async () => {
    plumber = await createListItem(context, 'owner', { name: 'Plumber' });
    await captureFinding(context, { text: 'Plumber to look' });
    await captureFinding(context, { text: 'Unassigned' });
  });

  test('keeps that owner’s findings', async () => {
    expect(await readNotes({ ownerId: plumber.id })).toEqual(['Plumber to look']);
  });

  test('of null keeps findings with no owner', async () => {
    expect(await readNotes({ ownerId: null })).toEqual(['Unassigned']);
  });
});

test('deleting a visit deletes its findings with it', async () => {
  const finding = await captureFinding(context, { text: 'Crack' });

  await deleteVisit(context, visit.id);

  expect(await readVisitList()).toEqual({ activeVisit: null, otherVisits: [] });
  expect((await readRecord(context, 'finding', finding.id)).deletedAt).toBe(context.clock.getTime());
});
