import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPaceDeviations } from '@/lib/analysis/pacing';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { formatPace } from '@/utils/format';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 2;
// Workouts share this scale unless they exceed it, so that an even one looks flat.
const MIN_FULL_SCALE_S = 2;

export function describeSplitPaces(splitPaces: readonly number[]): string {
  const [fastest, slowest] = [Math.min(...splitPaces), Math.max(...splitPaces)].map(formatPace);
  return `${splitPaces.length} splits, from ${fastest} to ${slowest}`;
}

/** A small chart without axes: each split's pace against the mean, with faster above the line. */
export function DeviationBars({ splitPaces }: { splitPaces: readonly number[] }): ReactElement {
  const deviationsS = getPaceDeviations(splitPaces);
  const fullScaleS = Math.max(MIN_FULL_SCALE_S, ...deviationsS.map(Math.abs));
  return (
    <View
      accessible
      role="img"
      aria-label={describeSplitPaces(splitPaces)}
      className="flex-1 flex-row"
      style={{ height: 2 * MAX_BAR_HEIGHT }}
    >
      <View className="absolute inset-x-0 h-px bg-border" style={{ top: MAX_BAR_HEIGHT }} />
      {deviationsS.map((deviationS, index) => {
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (Math.abs(deviationS) / fullScaleS) * MAX_BAR_HEIGHT,
        );
        const isSlower = deviationS > 0;
        return (
          <View key={index} className="flex-1 items-center">
            <View
              className={mergeClasses(
                'w-3/4 max-w-6',
                isSlower ? 'rounded-b bg-muted-foreground' : 'rounded-t bg-accent',
              )}
              style={{ height, marginTop: isSlower ? MAX_BAR_HEIGHT : MAX_BAR_HEIGHT - height }}
            />
          </View>
        );
      })}
    </View>
  );
}
