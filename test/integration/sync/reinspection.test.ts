import { putRecords } from '../../../src/db/queries/records';
import { getWalkItems } from '../../../src/db/queries/reinspectionResults';
import type { Finding, Visit } from '../../../src/domain/records';
import { recordOutcome } from '../../../src/services/reinspection/editResult';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { deletePermanently } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { addResultPhoto } from '../../support/addResultPhoto';
import { buildListItem } from '../../support/buildListItem';
import { captureFinding } from '../../support/captureFinding';
import type { TestContext } from '../../support/createTestContext';
import { createPhonePair, readPhotoChecksums, findRecord, readRecords, syncInOrder } from './phones';

const FIXED_STATUS = buildListItem('status', 'Fixed', { isDone: true });

let phoneA: TestContext;
let phoneB: TestContext;
let finding: Finding;
let reinspection: Visit;

beforeEach(async () => {
  ({ phoneA, phoneB } = await createPhonePair());
  await phoneA.database.write((connection) => putRecords(connection, 'listItem', [FIXED_STATUS]));
  finding = await captureFinding(phoneA, { text: 'Crack' });
  await syncInOrder(phoneA, phoneB);
  reinspection = await startReinspection(phoneA, finding.visitId);
  // What B does in a test is later than what A does.
  phoneA.clock.advanceTime(1_000);
  phoneB.clock.advanceTime(2_000);
});

async function getResultId(phone: TestContext, visitId: string): Promise<string> {
  const [item] = await phone.database.read((connection) => getWalkItems(connection, visitId));
  if (item === undefined) throw new Error(`Visit "${visitId}" has no live result`);
  return item.resultId;
}

async function markFixed(phone: TestContext, visitId: string): Promise<void> {
  await recordOutcome(phone, { resultId: await getResultId(phone, visitId), outcome: 'fixed' });
}

async function expectFixedReinspection(): Promise<void> {
  for (const phone of [phoneA, phoneB]) {
    expect(await findRecord(phone, 'visit', reinspection.id)).toMatchObject({ deletedAt: null });
    const result = await findRecord(phone, 'reinspectionResult', await getResultId(phone, reinspection.id));
    expect(result).toMatchObject({ outcome: 'fixed' });
    expect(await findRecord(phone, 'finding', finding.id)).toMatchObject({ statusId: FIXED_STATUS.id });
  }
}

test('deleting the second of two phones’ re-inspections keeps the status that the first has set', async () => {
  const duplicate = await startReinspection(phoneB, finding.visitId);
  await markFixed(phoneA, reinspection.id);
  await markFixed(phoneB, duplicate.id);
  await syncInOrder(phoneA, phoneB);
  await deleteVisit(phoneB, duplicate.id);
  await syncInOrder(phoneB, phoneA);
  await expectFixedReinspection();
});

test('a re-inspection that one phone deletes is restored by the other with its outcomes', async () => {
  await markFixed(phoneA, reinspection.id);
  await deleteVisit(phoneA, reinspection.id);
  await syncInOrder(phoneA, phoneB);
  await restoreFromTrash(phoneB, { entity: 'visit', id: reinspection.id });
  await syncInOrder(phoneB, phoneA);
  await expectFixedReinspection();
});

test('an outcome recorded in a deleted re-inspection brings it back', async () => {
  await syncInOrder(phoneA, phoneB);
  await deleteVisit(phoneA, reinspection.id);
  await markFixed(phoneB, reinspection.id);
  await syncInOrder(phoneA, phoneB, phoneA);
  await expectFixedReinspection();
});

test('a finding captured into a deleted re-inspection brings it back with its outcomes', async () => {
  await markFixed(phoneA, reinspection.id);
  await syncInOrder(phoneA, phoneB);
  await deleteVisit(phoneA, reinspection.id);
  await captureFinding(phoneB, { visitId: reinspection.id, text: 'New' });
  await syncInOrder(phoneA, phoneB, phoneA);
  await expectFixedReinspection();
});

test('a photo added to a purged re-inspection is visible on both phones', async () => {
  await syncInOrder(phoneA, phoneB);
  const resultId = await getResultId(phoneB, reinspection.id);
  await deleteVisit(phoneA, reinspection.id);
  await deletePermanently(phoneA, { entity: 'visit', id: reinspection.id });
  await addResultPhoto(phoneB, { id: resultId, findingId: finding.id });
  await syncInOrder(phoneB, phoneA, phoneB);
  for (const phone of [phoneA, phoneB]) {
    expect(await findRecord(phone, 'visit', reinspection.id)).toMatchObject({ deletedAt: null });
    expect(await getResultId(phone, reinspection.id)).toBe(resultId);
    expect(Object.values(await readPhotoChecksums(phone))).toEqual([expect.any(String)]);
  }
});

test('purging a re-inspection whose repair waits for a late file keeps the other phone’s photo', async () => {
  await syncInOrder(phoneA, phoneB);
  const resultId = await getResultId(phoneB, reinspection.id);
  await deleteVisit(phoneA, reinspection.id);
  phoneB.cloud.setCondition('late');
  await captureFinding(phoneB, { visitId: finding.visitId, text: 'Late' });
  await syncInOrder(phoneB);
  phoneB.cloud.setCondition('available');
  await addResultPhoto(phoneB, { id: resultId, findingId: finding.id });
  await syncInOrder(phoneB, phoneA);
  await deletePermanently(phoneA, { entity: 'visit', id: reinspection.id });
  expect(await readRecords(phoneA, 'photo')).toMatchObject([{ deletedAt: null }]);
});
