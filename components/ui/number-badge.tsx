import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** The position of an item in an ordered list. */
export function NumberBadge({ value }: { value: number }): ReactElement {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-muted">
      <Text maxFontSizeMultiplier={1.2} className="font-semibold text-sm">
        {value}
      </Text>
    </View>
  );
}
