import { format } from 'date-fns/format';

import { getBillingPeriod } from '@/lib/billing/products';
import type { BillingPeriod, Entitlement, Product } from '@/types/billing';
import { joinDetails } from '@/utils/format';

export const PLAN_NAMES: Record<BillingPeriod, string> = { year: 'Yearly', month: 'Monthly' };

/** For an active or suspended subscription. */
export function describeSubscription(entitlement: Entitlement): string {
  const { productId, expiresAt, inTrial, isSuspended } = entitlement;
  if (isSuspended) return 'Paused, or waiting for a payment';
  const period = getBillingPeriod(productId);
  const status = inTrial ? 'Free trial' : 'Active';
  // The date has passed during a grace period, and when a renewal happened offline.
  const hasEndDate = expiresAt !== null && expiresAt > Date.now();
  return joinDetails([
    period !== undefined && PLAN_NAMES[period],
    hasEndDate ? `${status} until ${format(expiresAt, 'd MMM yyyy')}` : status,
  ]);
}

export function describeRenewalTerms(
  { displayPrice, period, trial }: Product,
  storeName: string,
): string {
  const price = `${trial ? 'Then ' : ''}${displayPrice} a ${period}`;
  return `${price}. Renews automatically until you cancel in ${storeName}. Recording and sync stay free.`;
}
