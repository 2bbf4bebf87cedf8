import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { StoredEntitlement } from '@/types/billing';

export function useEntitlement(): StoredEntitlement {
  return useStore(useRuntime().entitlement.store);
}

export function useIsPro(): boolean {
  return useStore(useRuntime().entitlement.store, ({ active }) => active);
}
