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
  /** The user may be a subscriber although `isPro` is false. */
  isCacheUnreadable: boolean;
  captureCount: number;
}

/**
 * | isPro | feature   | isCacheUnreadable | captureCount | allowed |
 * |-------|-----------|-------------------|--------------|---------|
 * | true  | any       | any               | any          | true    |
 * | false | `capture` | true              | any          | true    |
 * | false | `capture` | false             | below 30     | true    |
 * | false | `capture` | false             | 30 or more   | false   |
 * | false | any other | any               | any          | false   |
 */
export function isFeatureAllowed(plan: Plan, feature: PlanFeature): boolean {
  if (plan.isPro) return true;
  return feature === 'capture' && (plan.isCacheUnreadable || plan.captureCount < LIMITS.freeCaptures);
}
