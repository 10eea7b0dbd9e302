import { grantPro } from '../../billing.fake';
import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedDemo } from './demo';

export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedDemo(context);
  await grantPro(context);
}
