import { LIMITS } from '../../../src/constants/limits';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import type { ScenarioContext } from '../seedScenario';

/** The free plan with no captures left. */
export function seedScenario(context: ScenarioContext): Promise<void> {
  return changeSettings(context, { isOnboarded: true, captureCount: LIMITS.freeCaptures });
}
