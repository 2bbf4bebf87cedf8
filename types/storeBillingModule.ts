// What modules/store-billing exposes on each platform. It reports the store's data unchanged.
import type { PurchaseOutcome, TrialPeriod } from '@/types/billing';

interface StoreEventSource {
  addListener(name: 'onPurchasesChange', listener: () => void): { remove(): void };
}

export interface AppStoreProduct {
  id: string;
  displayPrice: string;
  price: number;
  isFamilyShareable: boolean;
  isEligibleForIntroOffer: boolean;
  /** The introductory offer if it is free, whether or not this account is eligible. */
  freeTrial?: TrialPeriod;
}

export interface AppStoreTransaction {
  productId: string;
  expiresAt?: number;
  isFreeTrial: boolean;
}

export interface AppStoreModule extends StoreEventSource {
  getProducts(productIds: string[]): Promise<AppStoreProduct[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  syncPurchases(): Promise<'completed' | 'cancelled'>;
  /** Verified transactions only. StoreKit omits expired and revoked ones. */
  getCurrentEntitlements(): Promise<AppStoreTransaction[]>;
}

export interface PlayPricingPhase {
  formattedPrice: string;
  priceMicros: number;
  /** An ISO 8601 duration, such as "P2W". */
  billingPeriod: string;
}

/** A base plan, or an offer for which this account is eligible. */
export interface PlayOffer {
  productId: string;
  /** Null for a base plan. */
  offerId: string | null;
  offerToken: string;
  /** The last phase is the one that recurs. */
  phases: PlayPricingPhase[];
}

export interface PlayPurchase {
  productId: string;
  purchaseToken: string;
  purchasedAt: number;
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
  isSuspended: boolean;
}

export interface PlayModule extends StoreEventSource {
  packageName: string;
  getOffers(productIds: string[]): Promise<PlayOffer[]>;
  purchase(
    productId: string,
    offerToken: string,
  ): Promise<{ responseCode: number; purchases: PlayPurchase[] }>;
  getPurchases(): Promise<PlayPurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}
