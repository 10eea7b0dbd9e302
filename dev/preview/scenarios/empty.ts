import { seedOnboarding } from '../demo/seedVisits';
import type { ScenarioContext } from '../seedScenario';

/** Onboarded, with lists and no visits. */
export function seedScenario(context: ScenarioContext): Promise<void> {
  return seedOnboarding(context);
}
