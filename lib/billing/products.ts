import type { BillingPeriod, Entitlement, Product } from '@/types/billing';

/** The same identifiers are configured in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  year: 'pacelane.pro.yearly',
  month: 'pacelane.pro.monthly',
};

/** In the order that the paywall lists them. */
export const BILLING_PERIODS = ['year', 'month'] as const;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
  inTrial: false,
  isSuspended: false,
};

/** Returns undefined when `productId` is not a Pro subscription. */
export function getBillingPeriod(productId: string | null): BillingPeriod | undefined {
  return BILLING_PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}

/** Rounded down, so that the paywall never overstates it. 0 when there is no saving. */
export function calculateYearlySavingPercent(products: readonly Product[]): number {
  const yearly = products.find(({ period }) => period === 'year');
  const monthly = products.find(({ period }) => period === 'month');
  if (yearly === undefined || monthly === undefined) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)));
}
