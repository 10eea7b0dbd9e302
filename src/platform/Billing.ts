export interface Product {
  id: string;
  /** The store's localized price, for example "£39.99". */
  price: string;
}

export interface StoreEntitlement {
  isPro: boolean;
  expiresAt: number | null;
}

/**
 * The platform's store. A method that cannot reach it rejects with an `AppError` whose code is
 * `unavailable`. It never resolves `isPro: false` in that case, because that answer ends Pro.
 */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<StoreEntitlement | 'cancelled'>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
