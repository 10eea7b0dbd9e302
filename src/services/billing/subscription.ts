import { Mutex } from 'async-mutex';

import { hasErrorCode } from '../../domain/errors';
import type { StoreEntitlement } from '../../platform/Billing';
import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { changeSettings } from '../settings/changeSettings';
import { getCacheStatus, setCachedEntitlement, type CacheStatus } from './entitlementCache';

export type PurchaseOutcome = 'purchased' | 'restored' | 'cancelled' | 'pending' | 'nothingToRestore';

/** Serializes concurrent answers. The keychain is too slow to wait for inside the database's mutex. */
const cacheMutex = new Mutex();

/** Caches `answer`, unless `isOutdated` says that the cache holds a later one. */
async function recordAnswer(
  context: ServiceContext,
  answer: StoreEntitlement,
  isOutdated: (cacheStatus: CacheStatus) => boolean = () => false,
): Promise<void> {
  const replacedStatus = await cacheMutex.runExclusive(async () => {
    const cacheStatus = await getCacheStatus(context);
    if (isOutdated(cacheStatus)) return null;
    await setCachedEntitlement(context, { ...answer, checkedAt: context.clock.getTime() });
    return cacheStatus;
  });
  if (replacedStatus === null) return;

  const wasPro = replacedStatus === 'pro';
  if (wasPro !== answer.isPro || replacedStatus === 'unreadable') {
    // This write also notifies the queries and jobs that follow the settings. Its failure must not fail a purchase.
    await changeSettings(context, { hasUnseenLapse: wasPro }).catch(context.logError);
  }
}

/** Asks the store. When it is unavailable, the cached entitlement continues to apply, however old. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const initialStatus = await getCacheStatus(context);
  try {
    const answer = await context.billing.getEntitlement();
    // A slow answer must not undo a purchase that completed while the request was pending.
    await recordAnswer(context, answer, (cacheStatus) => cacheStatus === 'pro' && initialStatus !== 'pro');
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
