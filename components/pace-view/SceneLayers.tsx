import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Backdrop } from '@/components/pace-view/Backdrop';
import { Boat } from '@/components/pace-view/Boat';
import { CourseLine } from '@/components/pace-view/CourseLine';
import { CourseSign } from '@/components/pace-view/CourseSign';
import { EdgeFade } from '@/components/pace-view/EdgeFade';
import { GapBand } from '@/components/pace-view/GapBand';
import type { ScenePartProps } from '@/components/pace-view/ScenePath';
import { Water } from '@/components/pace-view/Water';
import { listCourseMarkers } from '@/lib/pace-view/courseMarkers';

interface SceneLayersProps extends ScenePartProps {
  hasPaceBoat: boolean;
  isBehind: boolean;
  isWaterStill: boolean;
  nearestMarkerIndex: number;
  finishM: number | null;
}

/** Memoised: its props change a few times a minute, and `frame` moves it between renders. */
export const SceneLayers = memo(function SceneLayers({
  hasPaceBoat,
  isBehind,
  isWaterStill,
  nearestMarkerIndex,
  finishM,
  ...scene
}: SceneLayersProps): ReactElement {
  const markers = listCourseMarkers(nearestMarkerIndex, finishM);
  return (
    <>
      <Backdrop camera={scene.camera} />
      {hasPaceBoat && <GapBand {...scene} isBehind={isBehind} />}
      <Svg width={scene.camera.width} height={scene.camera.height} style={StyleSheet.absoluteFill}>
        <Water {...scene} isStill={isWaterStill} />
        {markers.map((marker) => (
          <CourseLine key={marker.distanceM} {...scene} {...marker} />
        ))}
        {hasPaceBoat && <Boat {...scene} name="paceBoat" />}
        <Boat {...scene} name="rower" />
      </Svg>
      {markers.map((marker) => (
        <CourseSign key={marker.distanceM} {...scene} {...marker} />
      ))}
      <EdgeFade camera={scene.camera} />
    </>
  );
});
