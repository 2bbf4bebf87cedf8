import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { STORE_TIMEOUT_MS } from '@/lib/billing/entitlementManager';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { Billing, Product } from '@/types/billing';
import { withTimeout } from '@/utils/withTimeout';

async function loadProducts(billing: Billing): Promise<Product[]> {
  const products = await withTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
  if (products.length === 0) throw new Error('Expected at least 1 product, received 0');
  return products;
}

/** The data is never an empty list. Prices and trial eligibility change, so each mount refetches. */
export function useBillingProducts(): UseQueryResult<Product[]> {
  const { billing } = useRuntime().services;
  return useQuery({
    queryKey: queryKeys.billingProducts,
    queryFn: () => loadProducts(billing),
    staleTime: 0,
  });
}
