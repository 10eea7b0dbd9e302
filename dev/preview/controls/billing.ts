import { BILLING_MODES, SUBSCRIPTION_STATES } from '../../billing.fake';
import type { ControlGroup } from '../controlPanel';
import type { PreviewDependencies } from '../createPreviewDependencies';

export function createControls({ appLifecycle, appLock, billing }: PreviewDependencies): ControlGroup[] {
  const modeActions = BILLING_MODES.map((mode) => [mode, () => billing.setMode(mode)] as const);
  const subscriptionActions = SUBSCRIPTION_STATES.map((state) => {
    function changeSubscription(): void {
      billing.setSubscription(state);
      // The app asks the store again when it returns to the foreground.
      appLifecycle.setState('inactive');
      appLifecycle.setState('active');
    }
    return [state, changeSubscription] as const;
  });
  return [
    { title: 'Store', actions: Object.fromEntries(modeActions) },
    { title: 'Subscription', actions: Object.fromEntries(subscriptionActions) },
    {
      title: 'App Lock',
      actions: {
        'Biometrics match': () => appLock.setAuthenticationSucceeds(true),
        'Biometrics fail': () => appLock.setAuthenticationSucceeds(false),
        'Passcode set': () => appLock.setHasPasscode(true),
        'No passcode': () => appLock.setHasPasscode(false),
      },
    },
  ];
}
