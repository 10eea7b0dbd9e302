import { changeSettings } from '../../../src/services/settings/changeSettings';
import { grantPro } from '../../billing.fake';
import type { ScenarioContext } from '../seedScenario';

/** App Lock is on, and biometrics fail until the control panel says otherwise. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await grantPro(context);
  await changeSettings(context, { isOnboarded: true, appLockOn: true });
  context.appLock.setAuthenticationSucceeds(false);
}
