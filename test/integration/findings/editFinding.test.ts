import { getFindingPhotos } from '../../../src/db/queries/photos';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings, setFindingsReviewed } from '../../../src/services/findings/editFindings';
import { editNote } from '../../../src/services/findings/editNote';
import { moveFinding } from '../../../src/services/findings/moveFinding';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { createListItem } from '../../../src/services/lists/editListItems';
import { createVisit } from '../../../src/services/visits/createVisit';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';

let context;
let roof;
let kitchen;

beforeEach(async () => {
  context = await createTestContext();
  roof = await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });
  kitchen = await createListItem(context, 'area', { name: 'Kitchen' });
});

const readFinding = ({ id }) => readRecord(context, 'finding', id);

test('editing a note matches its fields again', async () => {
  const finding = await captureFinding(context, { text: 'Gutter leaking' });

  await editNote(context, finding.id, 'Kitchen tap leaking');

  expect((await readFinding(finding)).areaId).toBe(kitchen.id);
});

test('editing a note keeps a field that was set by hand', async () => {
  const finding = await captureFinding(context, { text: 'Leak' });
  await editFindings(context, [finding.id], { areaId: roof.id });

  await editNote(context, finding.id, 'Leak above the kitchen');

  expect((await readFinding(finding)).areaId).toBe(roof.id);
});

test('filling every field by hand leaves the finding in the Inbox', async () => {
  const finding = await captureFinding(context, { text: 'Leak' });
  const [status, owner, category] = await Promise.all(
    ['status', 'owner', 'category'].map((kind) => createListItem(context, kind, { name: 'Item' })),
  );

  await editFindings(context, [finding.id], {
    areaId: roof.id,
    statusId: status.id,
    ownerId: owner.id,
    categoryId: category.id,
  });
  await editNote(context, finding.id, 'Bad leak');

  expect((await readFinding(finding)).needsReview).toBe(true);
});

test('a reviewed finding stays reviewed when its note is edited', async () => {
  const finding = await captureFinding(context, { text: 'Leak' });
  await setFindingsReviewed(context, [finding.id], true);

  await editNote(context, finding.id, 'Gutter leak');

  expect(await readFinding(finding)).toMatchObject({
    needsReview: false,
    reviewedAt: context.clock.getTime(),
  });
});

test('a reviewed finding returns to the Inbox when matching closes it', async () => {
  await createListItem(context, 'status', { name: 'Signed off', isDone: true });
  const finding = await captureFinding(context, { text: 'Leak' });
  await setFindingsReviewed(context, [finding.id], true);

  await editNote(context, finding.id, 'Leak, signed off');

  expect((await readFinding(finding)).needsReview).toBe(true);
});

test('a note over the limit is refused and the stored note is kept', async () => {
  const finding = await captureFinding(context, { text: 'Leak' });

  await expect(editNote(context, finding.id, 'x'.repeat(20_001))).rejects.toMatchObject({
    code: 'textTooLong',
  });
  expect((await readFinding(finding)).text).toBe('Leak');
});

test('clearing the note of a finding with no media is refused', async () => {
  const finding = await captureFinding(context, { text: 'Leak' });

  await expect(editNote(context, finding.id, ' ')).rejects.toMatchObject({ code: 'findingEmpty' });
  expect((await readFinding(finding)).text).toBe('Leak');
});

test('removing the only photo of a finding with no text is refused', async () => {
  const finding = await captureFinding(context, { photos: 1 });
  const [photo] = await context.database.read((connection) => getFindingPhotos(connection, [finding.id]));

  await expect(removePhoto(context, photo.id)).rejects.toMatchObject({ code: 'findingEmpty' });
});

test('an edit advances updatedAt when the clock is behind', async () => {
  const finding = await captureFinding(context, { text: 'Leak' });
  context.clock.advanceTime(-86_400_000);

  await editFindings(context, [finding.id], { priority: 'critical' });

  expect((await readFinding(finding)).updatedAt).toBe(finding.updatedAt + 1);
});

test('the number of a deleted finding is not given out again', async () => {
  await deleteFinding(context, (await captureFinding(context, { text: 'First' })).id);

  expect((await captureFinding(context, { text: 'Second' })).sequenceNumber).toBe(2);
});

test('a moved finding takes the next number of its new visit', async () => {
  const finding = await captureFinding(context, { text: 'Wrong visit' });
  const visit = await createVisit(context, { name: 'Plot 15' });
  await captureFinding(context, { text: 'Already here' });

  await moveFinding(context, finding.id, visit.id);

  expect(await readFinding(finding)).toMatchObject({ visitId: visit.id, sequenceNumber: 2 });
});
