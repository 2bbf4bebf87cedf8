import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ScenePartProps } from '@/components/pace-view/ScenePath';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { projectPoint } from '@/lib/pace-view/camera';

const LABEL_ELEVATION_M = 2.3;
const BOX_WIDTH = 96;
const BOX_STYLE = {
  position: 'absolute',
  left: -BOX_WIDTH / 2,
  top: -28,
  width: BOX_WIDTH,
} as const;

interface PaceBoatLabelProps extends ScenePartProps {
  text: string;
  overflowDirection: 'up' | 'down' | null;
}

export function PaceBoatLabel({
  camera,
  frame,
  text,
  overflowDirection,
}: PaceBoatLabelProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { laneX, depthM } = frame.get().paceBoat;
    const { x, y } = projectPoint(camera, [laneX, LABEL_ELEVATION_M, depthM]);
    return {
      transform: [{ translateX: Math.min(x, camera.width - BOX_WIDTH / 2) }, { translateY: y }],
    };
  });
  return (
    <Animated.View style={[BOX_STYLE, positionStyle]}>
      <View className="flex-row items-center gap-1 self-center rounded-full bg-background/80 px-2.5 py-[3px]">
        {overflowDirection && (
          <Icon icon={overflowDirection === 'up' ? ArrowUp : ArrowDown} size={15} />
        )}
        <Text isTabular allowFontScaling={false} className="font-semibold text-sm">
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}
