import type { BillingPeriod, Product, TrialPeriod } from '@/types/billing';
import type { PlayOffer } from '@/types/storeBillingModule';

const DURATION_UNITS: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function getOfferTrial({ phases: [firstPhase] }: PlayOffer): TrialPeriod | null {
  const match = /^P(\d+)([DWMY])$/.exec(firstPhase.billingPeriod);
  if (firstPhase.priceMicros > 0 || match === null) return null;
  return { count: Number(match[1]), unit: DURATION_UNITS[match[2]] };
}

/** A free trial or else the base plan: the only terms that the paywall can state. */
export function selectOffer(
  offers: readonly PlayOffer[],
  productId: string,
): PlayOffer | undefined {
  const productOffers = offers.filter((offer) => offer.productId === productId);
  return (
    productOffers.find((offer) => offer.phases.length === 2 && getOfferTrial(offer) !== null) ??
    productOffers.find(({ offerId }) => offerId === null)
  );
}

export function convertOfferToProduct(offer: PlayOffer, period: BillingPeriod): Product {
  const recurringPhase = offer.phases[offer.phases.length - 1];
  return {
    id: offer.productId,
    period,
    displayPrice: recurringPhase.formattedPrice,
    price: recurringPhase.priceMicros / 1e6,
    trial: getOfferTrial(offer),
    // Google Play's Family Library excludes subscriptions.
    isFamilyShareable: false,
  };
}
