import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { Product } from '@/types/billing';

const FIGURE_SIZES = { regular: 26, compact: 20 };
const MAX_FIGURE_SCALE = 1.5;

interface PlanPriceProps {
  product: Product;
  hasLongPrices: boolean;
}

export function PlanPrice({
  product: { displayPrice, period },
  hasLongPrices,
}: PlanPriceProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const size = FIGURE_SIZES[isNarrow || hasLongPrices ? 'compact' : 'regular'];
  if (!hasLongPrices && fontScale <= 1) {
    return <Figure size={size}>{`${displayPrice} / ${period}`}</Figure>;
  }

  // A Figure ignores the font scale, so a price that has room is scaled here.
  const scale = hasLongPrices ? 1 : Math.min(fontScale, MAX_FIGURE_SCALE);
  return (
    <View className="items-end">
      <Figure size={size * scale}>{displayPrice}</Figure>
      <Text variant="caption">a {period}</Text>
    </View>
  );
}
