import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClasses } from '@/lib/theme/mergeClasses';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={isOn}
      onCheckedChange={onChange}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          'w-[50px] rounded-full p-[3px]',
          isOn ? 'bg-primary' : 'bg-muted-foreground/50',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-primary-foreground" />
        </Animated.View>
      </View>
    </SwitchPrimitive.Root>
  );
}
