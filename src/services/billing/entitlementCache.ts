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
