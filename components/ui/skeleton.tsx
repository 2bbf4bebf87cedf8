import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { mergeClasses } from '@/lib/theme/mergeClasses';

const DIMMED_OPACITY = 0.45;
const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. `className` sets its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View aria-hidden style={{ opacity }}>
      <View className={mergeClasses('rounded-2xl bg-muted', className)} />
    </Animated.View>
  );
}
