import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/shell/navigateBack';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { PurchaseOutcome } from '@/types/billing';

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | PurchaseOutcome
  | 'purchaseFailed'
  | 'restoring'
  | 'nothingToRestore'
  | 'restoreFailed';

export interface PurchaseFlow {
  status: PurchaseStatus;
  isBusy: boolean;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { entitlement } = useRuntime();
  const navigation = useNavigation();
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  return {
    status,
    isBusy: status === 'purchasing' || status === 'restoring',
    async purchaseProduct(productId) {
      setStatus('purchasing');
      const outcome = await entitlement
        .purchaseProduct(productId)
        .catch(() => 'purchaseFailed' as const);
      setStatus(outcome);
      if (outcome !== 'purchased') return;
      showToast({ type: 'success', title: 'Welcome to Pacelane Pro' });
      // The paywall can be closed, or covered by a Summary, while the store's sheet is open.
      if (navigation.isFocused()) navigateBack();
    },
    async restorePurchases() {
      setStatus('restoring');
      const outcome = await entitlement.restorePurchases().catch(() => 'restoreFailed' as const);
      setStatus(outcome === 'restored' || outcome === 'cancelled' ? 'idle' : outcome);
    },
  };
}
