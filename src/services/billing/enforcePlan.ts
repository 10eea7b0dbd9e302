import type { Connection } from '../../db/Database';
import { getSettings } from '../../db/queries/settings';
import { AppError } from '../../domain/errors';
import { isFeatureAllowed, type Plan, type PlanFeature } from '../../domain/plan';
import type { ServiceContext } from '../ServiceContext';
import { getCacheStatus } from './entitlementCache';

/** Reads the cached entitlement and never asks the store. */
export async function getPlan(context: ServiceContext, connection: Connection): Promise<Plan> {
  const cacheStatus = await getCacheStatus(context);
  const { captureCount } = await getSettings(connection);
  return { isPro: cacheStatus === 'pro', isCacheUnreadable: cacheStatus === 'unreadable', captureCount };
}

/** Throws an `AppError` with the code `planRequired` when `plan` does not allow `feature`. */
export function assertFeatureAllowed(plan: Plan, feature: PlanFeature): void {
  if (isFeatureAllowed(plan, feature)) return;
  throw new AppError(
    'planRequired',
    `Feature "${feature}" requires Pro (captureCount ${plan.captureCount})`,
    {
      userMessage: 'This needs Snagwren Pro.',
    },
  );
}
