import { millisecondsInDay } from 'date-fns/constants';

import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../src/services/findings/editFindings';
import { applyUndoableEdit, undoEdit } from '../../../src/services/review/undoableEdit';
import type { TestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { createReviewContext, seedFindings } from './seedFindings';

let context: TestContext;
beforeEach(async () => {
  context = await createReviewContext();
  await seedFindings(context, [{ areaId: 'Kitchen' }, { areaId: 'Hallway', manualFields: ['areaId'] }]);
});

const readFinding = (id: string) => readRecord(context, 'finding', id);

test('an edit of several findings is one commit', async () => {
  const listener = jest.fn();
  context.database.subscribe(['findings'], listener);

  await applyUndoableEdit(context, ['f1', 'f2'], { areaId: 'Roof' });

  expect(listener).toHaveBeenCalledTimes(1);
  expect([(await readFinding('f1')).areaId, (await readFinding('f2')).areaId]).toEqual(['Roof', 'Roof']);
});

test('Undo gives each finding its own value back, automatic or set by hand', async () => {
  await undoEdit(context, await applyUndoableEdit(context, ['f1', 'f2'], { areaId: 'Roof' }));

  expect(await readFinding('f1')).toMatchObject({ areaId: 'Kitchen', manualFields: [] });
  expect(await readFinding('f2')).toMatchObject({ areaId: 'Hallway', manualFields: ['areaId'] });
});

test('Undo keeps a later edit of another field, and a later deletion', async () => {
  const appliedEdit = await applyUndoableEdit(context, ['f1', 'f2'], { areaId: 'Roof' });
  await editFindings(context, ['f1'], { ownerId: 'Joiner' });
  await deleteFinding(context, 'f2');

  await undoEdit(context, appliedEdit);

  expect(await readFinding('f1')).toMatchObject({
    areaId: 'Kitchen',
    ownerId: 'Joiner',
    manualFields: ['ownerId'],
  });
  expect((await readFinding('f2')).deletedAt).not.toBeNull();
});

test('a due date in the past is refused, and changes nothing', async () => {
  const edit = { areaId: 'Roof', dueAt: context.clock.getTime() - millisecondsInDay };

  await expect(applyUndoableEdit(context, ['f1'], edit)).rejects.toMatchObject({ code: 'timeInPast' });

  expect(await readFinding('f1')).toMatchObject({ areaId: 'Kitchen', dueAt: null });
});
