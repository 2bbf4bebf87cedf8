import { useCallback, useEffect } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { advanceMotion, createIdleMotion } from '@/lib/pace-view/boatMotion';
import { createSceneFrame, type SceneFrame } from '@/lib/pace-view/sceneFrame';
import type { SceneSample } from '@/lib/pace-view/sceneSample';

/** Every frame of a 60 Hz display is drawn, and every other one at 90 or 120 Hz. */
const MIN_FRAME_S = 1 / 75;

function createStillFrame({ rower, paceBoat }: SceneSample): SceneFrame {
  return createSceneFrame(createIdleMotion(rower), createIdleMotion(paceBoat ?? rower));
}

/** Interpolates between samples on the UI thread. Unless `isAnimated`, it follows them in steps. */
export function useSceneFrame(sample: SceneSample, isAnimated: boolean): SharedValue<SceneFrame> {
  const frame = useSharedValue(createStillFrame(sample));
  const latestSample = useSharedValue({ ...sample, ageS: 0 });
  const skippedTimeS = useSharedValue(0);

  useEffect(() => {
    if (isAnimated) latestSample.set({ ...sample, ageS: 0 });
    else frame.set(createStillFrame(sample));
  }, [frame, isAnimated, latestSample, sample]);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameS = skippedTimeS.get() + (timeSincePreviousFrame ?? 0) / 1000;
      const isSkipped = frameS < MIN_FRAME_S;
      skippedTimeS.set(isSkipped ? frameS : 0);
      if (isSkipped) return;

      const { rower, paceBoat } = latestSample.get();
      const ageS = latestSample.get().ageS + frameS;
      latestSample.set({ rower, paceBoat, ageS });
      frame.set(
        createSceneFrame(
          advanceMotion(frame.get().rower, rower, ageS, frameS),
          advanceMotion(frame.get().paceBoat, paceBoat ?? rower, ageS, frameS),
        ),
      );
    },
    [frame, latestSample, skippedTimeS],
  );
  const { setActive } = useFrameCallback(advanceFrame, false);
  useEffect(() => setActive(isAnimated), [isAnimated, setActive]);

  return frame;
}
