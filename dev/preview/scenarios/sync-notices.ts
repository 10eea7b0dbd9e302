import { updateSyncState } from '../../../src/db/queries/syncState';
import { sendUnreadableChange } from '../demo/otherDevice';
import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedSynced } from './synced';

export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedSynced(context);
  await sendUnreadableChange(context, 'damaged');
  await context.database.write((connection) => updateSyncState(connection, { trashedCount: 2 }));
}
