import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { type ScenePartProps, ScenePath } from '@/components/pace-view/ScenePath';
import { createBuoysPath, createRipplesPath } from '@/lib/pace-view/courseShapes';
import { getCourseDepthM } from '@/lib/pace-view/sceneFrame';
import { SCENE_COLORS } from '@/lib/theme/sceneColors';

/** The ripples and buoys, which pass at the rower's speed unless `isStill`. */
export function Water({
  camera,
  frame,
  isStill,
}: ScenePartProps & { isStill: boolean }): ReactElement {
  const startDepthM = useDerivedValue(() => (isStill ? 0 : getCourseDepthM(frame.get(), 0)));
  return (
    <>
      <ScenePath
        source={startDepthM}
        getShape={(depthM) => {
          'worklet';
          return { d: createRipplesPath(camera, depthM) };
        }}
        fill={SCENE_COLORS.ripple}
        fillOpacity={0.17}
      />
      <ScenePath
        source={startDepthM}
        getShape={(depthM) => {
          'worklet';
          return { d: createBuoysPath(camera, depthM) };
        }}
        fill={SCENE_COLORS.buoy}
      />
    </>
  );
}
