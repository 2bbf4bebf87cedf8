import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface StatProps {
  value: string;
  label: string;
  size?: number;
  className?: string;
  valueClassName?: string;
}

/** A figure above its label, which a screen reader announces as one item. */
export function Stat({
  value,
  label,
  size = 28,
  className,
  valueClassName,
}: StatProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${value} ${label}`}
      className={mergeClasses('gap-0.5', className)}
    >
      <Figure size={size} className={valueClassName}>
        {value}
      </Figure>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
