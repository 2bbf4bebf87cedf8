import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Camera } from '@/lib/pace-view/camera';
import { SCENE_COLORS } from '@/lib/theme/sceneColors';

const HEIGHT_FRACTION = 0.1;

/** Blends the bottom of the scene into the screen. */
export function EdgeFade({ camera }: { camera: Camera }): ReactElement {
  const size = { width: camera.width, height: Math.round(camera.height * HEIGHT_FRACTION) };
  return (
    <Svg {...size} style={{ position: 'absolute', bottom: -1 }}>
      <Defs>
        <LinearGradient id="edgeFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SCENE_COLORS.edge} stopOpacity={0} />
          <Stop offset="0.95" stopColor={SCENE_COLORS.edge} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill="url(#edgeFade)" />
    </Svg>
  );
}
