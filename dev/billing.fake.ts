import { millisecondsInDay } from 'date-fns/constants';

import { createStoreUnavailableError } from '../src/domain/billingErrors';
import type { Billing, StoreEntitlement } from '../src/platform/Billing';
import type { Clock } from '../src/platform/Clock';
import type { Dependencies } from '../src/platform/Dependencies';
import type { Network } from '../src/platform/Network';
import { setCachedEntitlement } from '../src/services/billing/entitlementCache';
import type { KeyValueStorage } from './standIns/keyValueStorage';

export const BILLING_MODES = ['available', 'slow', 'unavailable', 'cancelled'] as const;
export const SUBSCRIPTION_STATES = ['none', 'active', 'expired'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

const SLOW_DELAY_MS = 3000;

export interface FakeBilling extends Billing {
  getMode(): BillingMode;
  setMode(mode: BillingMode): void;
  getSubscription(): SubscriptionState;
  /** Changes what the store knows. The app learns of it at its next refresh. */
  setSubscription(state: SubscriptionState): void;
}

interface FakeBillingOptions {
  clock: Clock;
  network: Network;
  storage: KeyValueStorage;
}

export function createFakeBilling({ clock, network, storage }: FakeBillingOptions): FakeBilling {
  const getMode = (): BillingMode =>
    BILLING_MODES.find((mode) => mode === storage.getItem('billing.mode')) ?? 'available';
  const getSubscription = (): SubscriptionState =>
    SUBSCRIPTION_STATES.find((state) => state === storage.getItem('billing.subscription')) ?? 'none';
  const setSubscription = (state: SubscriptionState): void => storage.setItem('billing.subscription', state);

  async function connectToStore(): Promise<void> {
    if (getMode() === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (getMode() === 'unavailable') throw createStoreUnavailableError('the mode is "unavailable"');
    if (!(await network.isConnected())) throw createStoreUnavailableError('the network is disconnected');
  }

  function readEntitlement(): StoreEntitlement {
    const expiryTimes = {
      none: null,
      active: clock.getTime() + 365 * millisecondsInDay,
      expired: clock.getTime() - millisecondsInDay,
    };
    return { isPro: getSubscription() === 'active', expiresAt: expiryTimes[getSubscription()] };
  }

  return {
    getMode,
    setMode: (mode) => storage.setItem('billing.mode', mode),
    getSubscription,
    setSubscription,
    getProduct: () => connectToStore().then(() => ({ id: 'pro_yearly', price: '£39.99' })),
    async purchase() {
      await connectToStore();
      if (getMode() === 'cancelled') return 'cancelled';
      setSubscription('active');
      return readEntitlement();
    },
    restore: () => connectToStore().then(readEntitlement),
    getEntitlement: () => connectToStore().then(readEntitlement),
  };
}

/** Makes the store and the cached entitlement say Pro. Call it before the app renders. */
export function grantPro(
  dependencies: Pick<Dependencies, 'clock' | 'secureStore'> & { billing: FakeBilling },
): Promise<void> {
  dependencies.billing.setSubscription('active');
  return setCachedEntitlement(dependencies, {
    isPro: true,
    expiresAt: null,
    checkedAt: dependencies.clock.getTime(),
  });
}
