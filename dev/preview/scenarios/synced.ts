import { runSync } from '../../../src/services/sync/runSync';
import { turnSyncOn } from '../../../src/services/sync/syncSettings';
import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedDemoPro } from './demo-pro';

export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedDemoPro(context);
  await turnSyncOn(context);
  await runSync(context);
}
