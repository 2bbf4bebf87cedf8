import type { ReactElement } from 'react';

import { type ScenePartProps, ScenePath } from '@/components/pace-view/ScenePath';
import type { CourseMarker } from '@/lib/pace-view/courseMarkers';
import { createCrossLinePath, createFinishLinePath } from '@/lib/pace-view/courseShapes';
import { getCourseDepthM } from '@/lib/pace-view/sceneFrame';
import { SCENE_COLORS } from '@/lib/theme/sceneColors';

export function CourseLine({
  camera,
  frame,
  distanceM,
  isFinish,
}: ScenePartProps & CourseMarker): ReactElement {
  const createPath = isFinish ? createFinishLinePath : createCrossLinePath;
  return (
    <ScenePath
      source={frame}
      getShape={(currentFrame) => {
        'worklet';
        return { d: createPath(camera, getCourseDepthM(currentFrame, distanceM)) };
      }}
      fill={SCENE_COLORS.foam}
      fillOpacity={isFinish ? 0.9 : 0.4}
    />
  );
}
