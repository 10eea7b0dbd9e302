import { ACTIVE_VISIT } from '../demo/activeVisit';
import { EARLIER_VISITS } from '../demo/earlierVisits';
import { seedOnboarding, seedVisits } from '../demo/seedVisits';
import type { ScenarioContext } from '../seedScenario';

/** A free plan with 24 findings in four visits. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedOnboarding(context);
  await seedVisits(context, [ACTIVE_VISIT, ...EARLIER_VISITS]);
}
