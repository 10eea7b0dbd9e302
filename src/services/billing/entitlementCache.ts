import type { Entitlement } from '../../domain/plan';
import type { ServiceContext } from '../ServiceContext';

type CacheContext = Pick<ServiceContext, 'secureStore'>;

const ENTITLEMENT_KEY = 'entitlement';

export async function getCachedEntitlement(context: CacheContext): Promise<Entitlement | null> {
  const json = await context.secureStore.getItem(ENTITLEMENT_KEY);
  return json === null ? null : (JSON.parse(json) as Entitlement);
}

export function setCachedEntitlement(context: CacheContext, entitlement: Entitlement): Promise<void> {
  return context.secureStore.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

/** `missing` means that the store has never answered; `unreadable`, that reading or parsing the cache failed. */
export type CacheStatus = 'pro' | 'free' | 'missing' | 'unreadable';

/** Never rejects: a keychain failure must not block a save, an unlock, or the answer that repairs the cache. */
export async function getCacheStatus(context: ServiceContext): Promise<CacheStatus> {
  try {
    const entitlement = await getCachedEntitlement(context);
    if (entitlement === null) return 'missing';
    return entitlement.isPro ? 'pro' : 'free';
  } catch (error) {
    context.logError(error);
    return 'unreadable';
  }
}
