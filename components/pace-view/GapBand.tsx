import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { type ScenePartProps, ScenePath } from '@/components/pace-view/ScenePath';
import { createGapBandPath } from '@/lib/pace-view/gapBand';
import { SCENE_COLORS } from '@/lib/theme/sceneColors';

const LAYER_COUNT = 16;
const LAYER_INSETS = Array.from({ length: LAYER_COUNT }, (_, index) => index / (LAYER_COUNT - 1));
/** About one point on screen, which the soft edge hides. */
const LEAD_STEP_M = 0.1;

/**
 * A phone rasterises a whole `Svg` on the CPU when any path in it changes. These layers cover the
 * most pixels, so they have their own `Svg`, which is redrawn only when the lead moves by a step.
 */
export function GapBand({
  camera,
  frame,
  isBehind,
}: ScenePartProps & { isBehind: boolean }): ReactElement {
  const steppedLeadM = useDerivedValue(
    () => Math.round(frame.get().leadM / LEAD_STEP_M) * LEAD_STEP_M,
  );
  return (
    <Svg width={camera.width} height={camera.height} style={StyleSheet.absoluteFill}>
      {LAYER_INSETS.map((inset) => (
        <ScenePath
          key={inset}
          source={steppedLeadM}
          getShape={(leadM) => {
            'worklet';
            return { d: createGapBandPath(camera, leadM, inset) };
          }}
          fill={isBehind ? SCENE_COLORS.behindGlow : SCENE_COLORS.foam}
          fillOpacity={isBehind ? 0.04 + 0.22 * inset : 0.01}
        />
      ))}
    </Svg>
  );
}
