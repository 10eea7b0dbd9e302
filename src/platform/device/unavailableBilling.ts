import { createStoreUnavailableError } from '../../domain/billingErrors';
import type { Billing } from '../Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(createStoreUnavailableError('this build has no store billing'));
}

/** The production `Billing` until a store is wired in. See docs/billing.md. */
export const unavailableBilling: Billing = {
  getProduct: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
