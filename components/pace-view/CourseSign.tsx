import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { ScenePartProps } from '@/components/pace-view/ScenePath';
import { Figure } from '@/components/ui/figure';
import { projectPoint } from '@/lib/pace-view/camera';
import type { CourseMarker } from '@/lib/pace-view/courseMarkers';
import { NEAR_CLIP_DEPTH_M } from '@/lib/pace-view/dimensions';
import { getCourseDepthM } from '@/lib/pace-view/sceneFrame';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { formatMeters } from '@/utils/format';

/** The sign is laid out at this many points a metre, then scaled to its depth. */
const LAYOUT_SCALE = 22;
/** The sign fades in on the horizon, and out before it would cover the oars. */
const FADE_DEPTHS_M = [15, 20, 100, 150];
const BOX_SIZE = 160;
// The box is centred on the origin, and the post ends at its centre, so scaling keeps it afloat.
const BOX_STYLE = {
  position: 'absolute',
  left: -BOX_SIZE / 2,
  top: -BOX_SIZE / 2,
  width: BOX_SIZE,
  height: BOX_SIZE,
} as const;

function getSignText({ distanceM, isFinish }: CourseMarker): string {
  if (isFinish) return 'FINISH';
  return distanceM === 0 ? 'START' : formatMeters(distanceM);
}

export function CourseSign({
  camera,
  frame,
  distanceM,
  isFinish,
}: ScenePartProps & CourseMarker): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const depthM = Math.max(getCourseDepthM(frame.get(), distanceM), NEAR_CLIP_DEPTH_M);
    const { x, y, scale } = projectPoint(camera, [0, 0, depthM]);
    return {
      opacity: interpolate(depthM, FADE_DEPTHS_M, [0, 1, 1, 0], 'clamp'),
      transform: [{ translateX: x }, { translateY: y }, { scale: scale / LAYOUT_SCALE }],
    };
  });
  return (
    <Animated.View style={[BOX_STYLE, positionStyle]}>
      <View className="h-1/2 items-center justify-end">
        <View
          className={mergeClasses(
            'rounded-md px-1.5 py-0.5',
            isFinish ? 'bg-primary' : 'bg-foreground',
          )}
        >
          <Figure size={22} className={isFinish ? 'text-primary-foreground' : 'text-background'}>
            {getSignText({ distanceM, isFinish })}
          </Figure>
        </View>
        <View className="h-5 w-0.5 bg-muted-foreground" />
      </View>
    </Animated.View>
  );
}
