import { hasErrorCode } from '../../domain/errors';
import type { Entitlement } from '../../domain/plan';
import type { StoreEntitlement } from '../../platform/Billing';
import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { changeSettings } from '../settings/changeSettings';
import { getCachedEntitlement, setCachedEntitlement } from './entitlementCache';

export type PurchaseOutcome = 'purchased' | 'restored' | 'cancelled' | 'pending' | 'nothingToRestore';

/** Caches `answer`, unless `isOutdated` says that the cache holds a later one. */
async function recordAnswer(
  context: ServiceContext,
  answer: StoreEntitlement,
  isOutdated: (cached: Entitlement | null) => boolean = () => false,
): Promise<void> {
  // The database's mutex serializes concurrent answers.
  const hasPlanChanged = await context.database.read(async () => {
    const cached = await getCachedEntitlement(context);
    if (isOutdated(cached)) return false;
    await setCachedEntitlement(context, { ...answer, checkedAt: context.clock.getTime() });
    return answer.isPro !== (cached?.isPro ?? false);
  });
  // This write also notifies the queries and jobs that follow the settings. Its failure must not fail a purchase.
  if (hasPlanChanged)
    await changeSettings(context, { hasUnseenLapse: !answer.isPro }).catch(context.logError);
}

/** Asks the store. When it is unavailable, the cached entitlement continues to apply, however old. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const previous = await getCachedEntitlement(context);
  try {
    const answer = await context.billing.getEntitlement();
    // A slow answer must not undo a purchase that completed while it was on its way.
    await recordAnswer(context, answer, (cached) => cached?.isPro === true && previous?.isPro !== true);
  } catch (error) {
    if (!hasErrorCode(error, 'unavailable')) throw error;
  }
}

export function createEntitlementJob(context: ServiceContext): BackgroundJob {
  return {
    tables: [],
    runsOnForeground: true,
    runsOnReconnect: true,
    run: () => refreshEntitlement(context),
  };
}

export async function purchasePro(context: ServiceContext): Promise<PurchaseOutcome> {
  const answer = await context.billing.purchase();
  if (answer === 'cancelled') return 'cancelled';
  await recordAnswer(context, answer);
  return answer.isPro ? 'purchased' : 'pending';
}

export async function restorePurchases(context: ServiceContext): Promise<PurchaseOutcome> {
  const answer = await context.billing.restore();
  await recordAnswer(context, answer);
  return answer.isPro ? 'restored' : 'nothingToRestore';
}
