import type { PurchaseOutcome } from '../../services/billing/subscription';

/** The tone is `success` exactly when the user now has Pro. */
export const PURCHASE_MESSAGES: Record<PurchaseOutcome, { message: string; tone: 'success' | 'info' }> = {
  purchased: { message: 'Welcome to Snagwren Pro', tone: 'success' },
  restored: { message: 'Snagwren Pro restored', tone: 'success' },
  cancelled: { message: 'Purchase cancelled. You haven’t been charged.', tone: 'info' },
  pending: { message: 'Pro starts as soon as the store approves your purchase.', tone: 'info' },
  nothingToRestore: { message: 'No subscription to restore on this store account.', tone: 'info' },
};
