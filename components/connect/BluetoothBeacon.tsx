import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';

const CONTRACTED_SCALE = 0.86;
const PULSE_DURATION_MS = 1100;
const ICON_TO_BEACON_RATIO = 0.22;

interface BluetoothBeaconProps {
  size: number;
  isPulsing: boolean;
}

export function BluetoothBeacon({ size, isPulsing }: BluetoothBeaconProps): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withTiming(CONTRACTED_SCALE, { duration: PULSE_DURATION_MS }), -1, true)
        : withTiming(1),
    );
  }, [isPulsing, scale]);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <View className="flex-1 items-center justify-center rounded-full bg-primary/10">
          <View className="h-[73%] w-[73%] rounded-full bg-primary/15" />
        </View>
      </Animated.View>
      <View className="h-[48%] w-[48%] items-center justify-center rounded-full bg-primary">
        <Icon icon={Bluetooth} color="primary-foreground" size={size * ICON_TO_BEACON_RATIO} />
      </View>
    </View>
  );
}
