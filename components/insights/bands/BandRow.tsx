import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PACE_BAND_DEFINITIONS } from '@/lib/analysis/paceBands';

interface BandRowProps {
  bandIndex: number;
  /** Shown at the trailing edge. */
  children: ReactNode;
}

export function BandRow({ bandIndex, children }: BandRowProps): ReactElement {
  const { name, description } = PACE_BAND_DEFINITIONS[bandIndex];
  const intensity = (bandIndex + 1) / PACE_BAND_DEFINITIONS.length;
  return (
    <View className="flex-row items-center gap-2.5 py-3.5">
      <View className="h-10 w-[5px] rounded-full bg-accent" style={{ opacity: intensity }} />
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={1.3} className="text-lg">
          {name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
