import { sendUnfinishedFinding } from '../demo/otherDevice';
import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedSynced } from './synced';

export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedSynced(context);
  await sendUnfinishedFinding(context);
}
