import { updateRecords, type RecordChanges } from '../../../src/db/queries/records';
import { AUTOMATIC_WRITE } from '../../../src/domain/updatedAt';
import { seedOnboarding, seedVisits, type VisitSeed } from '../demo/seedVisits';
import type { ScenarioContext } from '../seedScenario';

const FIELDS = { area: 'Kitchen', status: 'Open', owner: 'Plumber', category: 'Plumbing' };

const VISIT: VisitSeed = {
  id: 'plot-9',
  name: 'Plot 9 handover',
  site: 'Orchard Rise',
  daysAgo: 0,
  findings: [
    { text: 'Not sure what this is', photoIndexes: [2] },
    { ...FIELDS, text: 'Tap washer now fixed', status: 'Signed off', photoIndexes: [1] },
    { ...FIELDS, text: 'Bathroom basin trap drips', photoIndexes: [1] },
    { ...FIELDS, transcript: '' },
    { ...FIELDS, text: 'Sink waste runs slowly', dueInDays: -2, photoIndexes: [6] },
  ],
};

/** An Inbox with one finding for each reason to be in it. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedOnboarding(context);
  await seedVisits(context, [VISIT]);
  await context.database.write(async (connection) => {
    const updateFinding = (number: number, changes: RecordChanges<'finding'>): Promise<void> =>
      updateRecords(
        connection,
        'finding',
        [`${VISIT.id}-${number}`],
        { needsReview: true, ...changes },
        AUTOMATIC_WRITE,
      );
    await updateFinding(2, { manualFields: [] });
    await updateFinding(3, { manualFields: ['areaId'] });
    await updateFinding(4, { transcript: null, transcriptState: 'failed' });
    await updateFinding(5, {});
  });
}
