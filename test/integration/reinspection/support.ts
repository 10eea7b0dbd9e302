import { getWalkItems } from '../../../src/db/queries/reinspectionResults';
import { createListItem } from '../../../src/services/lists/editListItems';
import { recordOutcome } from '../../../src/services/reinspection/editResult';
import { getFindingHistory } from '../../../src/services/reinspection/getFindingHistory';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { createVisit } from '../../../src/services/visits/createVisit';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';

/** A visit with an open leak, a crack with no status and a done scuff, and its re-inspection. */
export async function seedReinspection() {
  const context = await createTestContext();
  const openStatus = await createListItem(context, 'status', { name: 'Open' });
  const doneStatus = await createListItem(context, 'status', { name: 'Signed off', isDone: true });
  const firstVisit = await createVisit(context, {
    name: 'Plot 14',
    site: 'Alder Row',
    clientName: 'The buyer',
  });
  const leak = await captureFinding(context, { text: 'Leak, open' });
  const crack = await captureFinding(context, { text: 'Crack' });
  await captureFinding(context, { text: 'Scuff, signed off' });
  context.clock.advanceTime(1000);
  const secondVisit = await startReinspection(context, firstVisit.id);
  return { context, openStatus, doneStatus, firstVisit, secondVisit, leak, crack };
}

export const readItems = (context, visit) =>
  context.database.read((connection) => getWalkItems(connection, visit.id));
export const readFindingIds = async (context, visit) =>
  (await readItems(context, visit)).map((item) => item.findingId);
export const readStatusId = async (context, finding) =>
  (await readRecord(context, 'finding', finding.id)).statusId;

/** Returns the ID of the finding's earliest live result. */
export async function readResultId(context, finding) {
  const [result] = await context.database.read((connection) => getFindingHistory(connection, finding.id));
  return result.id;
}

export async function recordAnswer(context, finding, outcome, doneStatusId?) {
  await recordOutcome(context, { resultId: await readResultId(context, finding), outcome, doneStatusId });
}
