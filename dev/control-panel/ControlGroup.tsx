import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** A titled, wrapping row of `Chip`s. */
export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <Text variant="caption" className="font-semibold">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
