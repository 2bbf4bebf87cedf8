import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PlanOption } from '@/components/paywall/PlanOption';
import { describeRenewalTerms } from '@/components/paywall/subscriptionText';
import type { PurchaseFlow } from '@/components/paywall/usePurchaseFlow';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { calculateYearlySavingPercent } from '@/lib/billing/products';
import { useBillingProducts } from '@/lib/hooks/useBillingProducts';
import { useStoreName } from '@/lib/hooks/useStoreName';

const MAX_SHORT_PRICE_LENGTH = 7;

export function PlanPicker({ flow }: { flow: PurchaseFlow }): ReactElement {
  const storeName = useStoreName();
  const { data: products, isFetching, isError, refetch } = useBillingProducts();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  if (isError && !isFetching) {
    return (
      <>
        <Notice
          icon={CloudOff}
          title={`Can’t reach ${storeName}`}
          message="Check your connection and that you are signed in to the store."
        />
        <Button label="Try again" onPress={() => refetch()} />
      </>
    );
  }
  if (products === undefined) {
    return (
      <View accessible aria-busy aria-label="Loading prices" className="gap-3">
        <Skeleton className="h-[65px]" />
        <Skeleton className="h-[65px]" />
        <Skeleton className="h-[52px] rounded-xl" />
        <Skeleton className="mx-8 h-9 rounded-lg" />
      </View>
    );
  }

  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const { trial } = selectedProduct;
  const purchaseLabel = trial ? `Start ${trial.count}-${trial.unit} free trial` : 'Subscribe';
  const hasLongPrices = products.some(
    ({ displayPrice }) => displayPrice.length > MAX_SHORT_PRICE_LENGTH,
  );
  const isPurchasing = flow.status === 'purchasing';
  return (
    <>
      <View role="radiogroup" aria-label="Plan" className="gap-3">
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            savingPercent={product.period === 'year' ? calculateYearlySavingPercent(products) : 0}
            hasLongPrices={hasLongPrices}
            isSelected={product === selectedProduct}
            disabled={flow.isBusy}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <Button
        label={isPurchasing ? `Waiting for ${storeName}…` : purchaseLabel}
        isBusy={isPurchasing}
        disabled={flow.status === 'restoring' || flow.status === 'pending'}
        onPress={() => flow.purchaseProduct(selectedProduct.id)}
      />
      <Text variant="caption" className="text-center">
        {describeRenewalTerms(selectedProduct, storeName)}
      </Text>
    </>
  );
}
