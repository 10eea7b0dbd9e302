import { updateRecords } from '../../../src/db/queries/records';
import { AUTOMATIC_WRITE } from '../../../src/domain/updatedAt';
import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedDemo } from './demo';

/** The demo with one record that a restore would refuse. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedDemo(context);
  await context.database.write((connection) =>
    updateRecords(connection, 'finding', ['plot-14-3'], { transcriptAttemptCount: -1 }, AUTOMATIC_WRITE),
  );
}
