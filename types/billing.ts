import type { Unsubscribe } from '@/types/services';

export type BillingPeriod = 'month' | 'year';

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Product {
  id: string;
  period: BillingPeriod;
  /** The recurring price, localised by the store. */
  displayPrice: string;
  /** The recurring price in units of the store's currency. Used only to compare products. */
  price: number;
  /** Null unless the store offers this account a free trial. */
  trial: TrialPeriod | null;
  isFamilyShareable: boolean;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  /** For display only: it is in the past during a grace period, and Google Play never reports it. */
  expiresAt: number | null;
  inTrial: boolean;
  /** Paused or on hold in Google Play, which would sell a second subscription beside it. */
  isSuspended: boolean;
}

export interface StoredEntitlement extends Entitlement {
  /** When the store last answered. */
  checkedAt: number | null;
}

/** `pending` awaits a parent's approval or a delayed payment, which arrives as a store event. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The platform's app store. A call rejects when the store fails or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Asks the store to reload this account's purchases, which can show a sign-in prompt. */
  restore(): Promise<'completed' | 'cancelled'>;
  getEntitlement(): Promise<Entitlement>;
  getManagementUrl(productId: string | null): string;
  /** Calls `listener` when the entitlement may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
