import type { ReactElement } from 'react';

import { type ScenePartProps, ScenePath } from '@/components/pace-view/ScenePath';
import { createGapBandPath } from '@/lib/pace-view/gapBand';
import { SCENE_COLORS } from '@/lib/theme/sceneColors';

const LAYER_COUNT = 16;
const LAYER_INSETS = Array.from({ length: LAYER_COUNT }, (_, index) => index / (LAYER_COUNT - 1));

export function GapBand({
  camera,
  frame,
  isBehind,
}: ScenePartProps & { isBehind: boolean }): ReactElement {
  return (
    <>
      {LAYER_INSETS.map((inset) => (
        <ScenePath
          key={inset}
          source={frame}
          getShape={(currentFrame) => {
            'worklet';
            return { d: createGapBandPath(camera, currentFrame, inset) };
          }}
          fill={isBehind ? SCENE_COLORS.behindGlow : SCENE_COLORS.foam}
          fillOpacity={isBehind ? 0.04 + 0.22 * inset : 0.01}
        />
      ))}
    </>
  );
}
