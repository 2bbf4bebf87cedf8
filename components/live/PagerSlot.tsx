import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface PagerSlotProps {
  index: number;
  /** The pager's scroll position, in pages. */
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

export function PagerSlot({ index, position, width, children }: PagerSlotProps): ReactElement {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, translation]}>{children}</Animated.View>;
}
