import { LIMITS } from '../constants/limits';

/** The store's last answer. Only a later answer changes `isPro`; `expiresAt` is informational. */
export interface Entitlement {
  isPro: boolean;
  expiresAt: number | null;
  checkedAt: number;
}

/** Something that a plan may refuse. It is also the reason that the Paywall opens with. */
export type PlanFeature =
  'capture' | 'reportFilters' | 'reportFormats' | 'reportTemplates' | 'sync' | 'appLock';

export interface Plan {
  isPro: boolean;
  captureCount: number;
}

/**
 * | isPro | feature   | captureCount | allowed |
 * |-------|-----------|--------------|---------|
 * | true  | any       | any          | true    |
 * | false | `capture` | below 30     | true    |
 * | false | `capture` | 30 or more   | false   |
 * | false | any other | any          | false   |
 */
export function isFeatureAllowed(plan: Plan, feature: PlanFeature): boolean {
  return plan.isPro || (feature === 'capture' && plan.captureCount < LIMITS.freeCaptures);
}
