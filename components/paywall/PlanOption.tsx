import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PLAN_NAMES } from '@/components/paywall/subscriptionText';
import { CARD_CLASSES } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Product } from '@/types/billing';

interface PlanOptionProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  product,
  savingPercent,
  isSelected,
  ...props
}: PlanOptionProps): ReactElement {
  const { isNarrow } = useWindowLayout();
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
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View>
          <Text variant="label">{PLAN_NAMES[period]}</Text>
          <Text
            variant="caption"
            className={mergeClasses(savingPercent > 0 && 'font-medium text-accent')}
          >
            {detail}
          </Text>
        </View>
        <Figure size={isNarrow ? 20 : 26}>{`${displayPrice} / ${period}`}</Figure>
      </View>
    </Pressable>
  );
}
