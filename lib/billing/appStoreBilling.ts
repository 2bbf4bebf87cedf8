import { APP_STORE_MANAGEMENT_URL } from '@/lib/billing/managementUrls';
import {
  BILLING_PERIODS,
  getBillingPeriod,
  NO_ENTITLEMENT,
  PRODUCT_IDS,
} from '@/lib/billing/products';
import type { Billing } from '@/types/billing';
import type { AppStoreModule } from '@/types/storeBillingModule';

export function createAppStoreBilling(appStore: AppStoreModule): Billing {
  return {
    async getProducts() {
      const products = await appStore.getProducts(Object.values(PRODUCT_IDS));
      return BILLING_PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[period]);
        if (product === undefined) return [];
        const { freeTrial = null, isEligibleForIntroOffer, ...details } = product;
        return { ...details, period, trial: isEligibleForIntroOffer ? freeTrial : null };
      });
    },
    purchase: (productId) => appStore.purchase(productId),
    restore: () => appStore.syncPurchases(),
    async getEntitlement() {
      const transactions = await appStore.getCurrentEntitlements();
      const transaction = transactions.find(({ productId }) => getBillingPeriod(productId));
      if (transaction === undefined) return NO_ENTITLEMENT;
      const { productId, expiresAt = null, isFreeTrial } = transaction;
      return { active: true, productId, expiresAt, inTrial: isFreeTrial, isSuspended: false };
    },
    getManagementUrl: () => APP_STORE_MANAGEMENT_URL,
    subscribe(listener) {
      const subscription = appStore.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
