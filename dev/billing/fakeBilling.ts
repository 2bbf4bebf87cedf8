import { addDays } from 'date-fns/addDays';
import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createMemorySettingsStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import { APP_STORE_MANAGEMENT_URL, PLAY_MANAGEMENT_URL } from '@/lib/billing/managementUrls';
import {
  BILLING_PERIODS,
  getBillingPeriod,
  NO_ENTITLEMENT,
  PRODUCT_IDS,
} from '@/lib/billing/products';
import { createPersistedStore } from '@/lib/settings/persistedStore';
import type { Billing } from '@/types/billing';
import type { DeviceInfo } from '@/types/services';
import { delay } from '@/utils/delay';

export const SUBSCRIPTION_STATUSES = ['none', 'trial', 'active', 'lapsed', 'suspended'] as const;
export const STORE_RESPONSES = ['normal', 'slow', 'error'] as const;
export const PURCHASE_RESULTS = ['purchased', 'pending', 'cancelled', 'refused'] as const;

const SLOW_RESPONSE_MS = 60_000;
const PRICES = { year: 19.99, month: 2.99 };
const LENGTH_DAYS = { year: 365, month: 30, trial: 14 };

const stateSchema = z.object({
  subscription: z.enum(SUBSCRIPTION_STATUSES).default('none'),
  period: z.enum(BILLING_PERIODS).default('year'),
  response: z.enum(STORE_RESPONSES).default('normal'),
  purchaseResult: z.enum(PURCHASE_RESULTS).default('purchased'),
});

export type FakeBillingState = z.infer<typeof stateSchema>;

export interface FakeBilling extends Billing {
  /** A change of `subscription` emits a store event. */
  store: StoreApi<FakeBillingState>;
}

/** Like the real stores, it reports an expiry date and family sharing on iOS only. */
export function createFakeBilling(
  platform: DeviceInfo['platform'],
  entries: TextEntries = new Map(),
): FakeBilling {
  const isAppStore = platform === 'ios';
  const store = createPersistedStore({
    storage: createMemorySettingsStorage(entries),
    key: 'dev.billing',
    schema: stateSchema,
    defaultState: stateSchema.parse({}),
  });

  /** Resolves with the state at the time of the request, so that a slow response is also stale. */
  async function requestState(): Promise<FakeBillingState> {
    const state = store.getState();
    if (state.response === 'error') throw new Error('Store unavailable: response = error');
    if (state.response === 'slow') await delay(SLOW_RESPONSE_MS);
    return state;
  }

  return {
    store,
    async getProducts() {
      const { subscription } = await requestState();
      return BILLING_PERIODS.map((period) => ({
        id: PRODUCT_IDS[period],
        period,
        displayPrice: `£${PRICES[period]}`,
        price: PRICES[period],
        trial: subscription === 'none' ? { count: 2, unit: 'week' } : null,
        isFamilyShareable: isAppStore,
      }));
    },
    async purchase(productId) {
      const { subscription, purchaseResult } = await requestState();
      const period = getBillingPeriod(productId);
      if (period === undefined || purchaseResult === 'refused') {
        throw new Error(`Purchase refused: productId = ${productId}`);
      }
      if (purchaseResult === 'purchased') {
        store.setState({ period, subscription: subscription === 'none' ? 'trial' : 'active' });
      }
      return purchaseResult;
    },
    async restore() {
      await requestState();
      return 'completed';
    },
    async getEntitlement() {
      const { subscription, period } = await requestState();
      if (subscription === 'none' || subscription === 'lapsed') return NO_ENTITLEMENT;
      const productId = PRODUCT_IDS[period];
      if (subscription === 'suspended') return { ...NO_ENTITLEMENT, productId, isSuspended: true };
      const inTrial = subscription === 'trial';
      const periodEnd = addDays(Date.now(), LENGTH_DAYS[inTrial ? 'trial' : period]);
      const expiresAt = isAppStore ? periodEnd.getTime() : null;
      return { active: true, productId, expiresAt, inTrial, isSuspended: false };
    },
    getManagementUrl: () => (isAppStore ? APP_STORE_MANAGEMENT_URL : PLAY_MANAGEMENT_URL),
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.subscription !== previousState.subscription) listener();
      }),
  };
}
