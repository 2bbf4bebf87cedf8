import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { NO_ENTITLEMENT } from '@/lib/billing/products';
import { createPersistedStore } from '@/lib/settings/persistedStore';
import type { Billing, Entitlement, PurchaseOutcome, StoredEntitlement } from '@/types/billing';
import type { AppLifecycle, SettingsStorage } from '@/types/services';
import { withTimeout } from '@/utils/withTimeout';

/** How long a screen waits for a store call that shows no system prompt. */
export const STORE_TIMEOUT_MS = 15_000;

const storedEntitlementSchema: z.ZodType<StoredEntitlement, z.ZodTypeDef, unknown> = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.number().nullable(),
  inTrial: z.boolean(),
  isSuspended: z.boolean(),
  checkedAt: z.number().nullable(),
});

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

export interface EntitlementManager {
  store: StoreApi<StoredEntitlement>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  dispose(): void;
}

interface EntitlementDependencies {
  billing: Billing;
  lifecycle: AppLifecycle;
  settingsStorage: SettingsStorage;
}

/** Only a response from the store changes the entitlement, so a slow or failing call keeps it. */
export function createEntitlementManager({
  billing,
  lifecycle,
  settingsStorage,
}: EntitlementDependencies): EntitlementManager {
  const store = createPersistedStore<StoredEntitlement>({
    storage: settingsStorage,
    key: 'entitlement',
    schema: storedEntitlementSchema,
    defaultState: { ...NO_ENTITLEMENT, checkedAt: null },
  });
  let lastRequestId = 0;
  let lastAppliedRequestId = 0;
  let isDisposed = false;

  // Responses can arrive out of order, and a stale one must not undo a purchase.
  function applyEntitlement(entitlement: Entitlement, requestId: number): void {
    if (isDisposed || requestId < lastAppliedRequestId) return;
    lastAppliedRequestId = requestId;
    store.setState({ ...entitlement, checkedAt: Date.now() });
  }

  async function checkEntitlement(): Promise<void> {
    const requestId = ++lastRequestId;
    applyEntitlement(await billing.getEntitlement(), requestId);
  }

  function refreshEntitlement(): void {
    checkEntitlement().catch(() => undefined);
  }

  const subscriptions = [
    billing.subscribe(refreshEntitlement),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) refreshEntitlement();
    }),
  ];
  refreshEntitlement();

  return {
    store,
    async purchaseProduct(productId) {
      const outcome = await billing.purchase(productId);
      if (outcome === 'purchased') {
        // The purchase unlocks Pro even if the query for its details then fails.
        applyEntitlement({ ...NO_ENTITLEMENT, active: true, productId }, ++lastRequestId);
        refreshEntitlement();
      }
      return outcome;
    },
    async restorePurchases() {
      if ((await billing.restore()) === 'cancelled') return 'cancelled';
      await withTimeout(checkEntitlement(), STORE_TIMEOUT_MS);
      return store.getState().active ? 'restored' : 'nothingToRestore';
    },
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
