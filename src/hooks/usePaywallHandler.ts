import { Keyboard } from 'react-native';

import { hasErrorCode } from '../domain/errors';
import type { PlanFeature } from '../domain/plan';
import { useAppNavigation } from './useAppNavigation';

/** Returns a `handleError` for `useServiceMutation` that opens the Paywall when the plan refuses `feature`. */
export function usePaywallHandler(feature: PlanFeature): (error: Error) => boolean {
  const navigation = useAppNavigation();
  return (error) => {
    if (!hasErrorCode(error, 'planRequired')) return false;
    Keyboard.dismiss();
    navigation.navigate('Paywall', { feature });
    return true;
  };
}
