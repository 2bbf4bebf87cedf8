import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PlanPrice } from '@/components/paywall/PlanPrice';
import { PLAN_NAMES } from '@/components/paywall/subscriptionText';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Product } from '@/types/billing';

interface PlanOptionProps {
  product: Product;
  savingPercent: number;
  /** The same for every plan, so that their prices share one layout. */
  hasLongPrices: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  product,
  savingPercent,
  hasLongPrices,
  isSelected,
  ...props
}: PlanOptionProps): ReactElement {
  const { displayPrice, period } = product;
  const detail = savingPercent > 0 ? `Save ${savingPercent}%` : 'Cancel any time';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${PLAN_NAMES[period]}, ${displayPrice} a ${period}, ${detail}`}
      className={mergeClasses(
        CARD_CLASSES,
        'flex-row items-center gap-3 active:opacity-70',
        isSelected ? 'border-2 border-accent px-[15px] py-[11px]' : 'py-3',
      )}
      {...props}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'muted-foreground'}
        size={22}
      />
      <View className="flex-1">
        <Text variant="label">{PLAN_NAMES[period]}</Text>
        <Text
          variant="caption"
          className={mergeClasses(savingPercent > 0 && 'font-medium text-accent')}
        >
          {detail}
        </Text>
      </View>
      <PlanPrice product={product} hasLongPrices={hasLongPrices} />
    </Pressable>
  );
}
