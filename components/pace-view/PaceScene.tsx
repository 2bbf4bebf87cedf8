import { useIsFocused } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PaceBoatLabel } from '@/components/pace-view/PaceBoatLabel';
import { SceneLayers } from '@/components/pace-view/SceneLayers';
import { useSceneFrame } from '@/components/pace-view/useSceneFrame';
import { getLeadM, type PaceBoat } from '@/lib/analysis/paceBoat';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { getOverflowDirection } from '@/lib/pace-view/boatDepths';
import { createCamera } from '@/lib/pace-view/camera';
import { getNearestMarkerIndex } from '@/lib/pace-view/courseMarkers';
import { createSceneSample } from '@/lib/pace-view/sceneSample';
import type { LiveWorkout } from '@/types/live';
import { formatCount, formatPace } from '@/utils/format';

function describeScene(hasPaceBoat: boolean, leadM: number): string {
  if (!hasPaceBoat) return 'Your boat on the course';
  if (leadM === 0) return 'Your boat is level with the pace boat';
  return `Your boat is ${formatCount(Math.abs(leadM), 'metre')} ${leadM < 0 ? 'behind' : 'ahead of'} the pace boat`;
}

export function PaceScene({
  workout,
  paceBoat,
}: {
  workout: LiveWorkout;
  paceBoat: PaceBoat | null;
}): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const hasPaceBoat = paceBoat !== null;
  const camera = useMemo(
    () => createCamera(width, height, hasPaceBoat),
    [width, height, hasPaceBoat],
  );

  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const sample = useMemo(() => createSceneSample(workout), [workout]);
  const frame = useSceneFrame(sample, isFocused && !isMotionReduced);

  const { distanceM, target } = workout.piece;
  const leadM = hasPaceBoat ? getLeadM(distanceM, paceBoat) : 0;
  return (
    <View
      accessible
      role="img"
      aria-label={describeScene(hasPaceBoat, leadM)}
      onLayout={onLayout}
      className="flex-1 overflow-hidden"
    >
      {width > 0 && height > 0 && (
        <View className="pointer-events-none absolute inset-0">
          <SceneLayers
            camera={camera}
            frame={frame}
            hasPaceBoat={hasPaceBoat}
            isBehind={leadM < 0}
            isWaterStill={isMotionReduced}
            nearestMarkerIndex={getNearestMarkerIndex(distanceM)}
            finishM={target?.type === 'distance' ? target.targetValue : null}
          />
          {hasPaceBoat && (
            <PaceBoatLabel
              camera={camera}
              frame={frame}
              text={formatPace(paceBoat.pace)}
              overflowDirection={getOverflowDirection(leadM)}
            />
          )}
        </View>
      )}
    </View>
  );
}
