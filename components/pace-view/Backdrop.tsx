import { area, curveBasis } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Camera } from '@/lib/pace-view/camera';
import { BUOY_LINE_XS } from '@/lib/pace-view/courseShapes';
import { NEAR_CLIP_DEPTH_M } from '@/lib/pace-view/dimensions';
import { createLinePath } from '@/lib/pace-view/svgPaths';
import { SCENE_COLORS } from '@/lib/theme/sceneColors';

const HORIZON_DEPTH_M = 5000;

// Evenly spaced heights, as fractions of the sky's height.
const FAR_RIDGE = [0.34, 0.52, 0.3, 0.36, 0.14, 0.05, 0.08, 0.24, 0.2, 0.46, 0.34, 0.56, 0.4];
const NEAR_RIDGE = [0.24, 0.18, 0.22, 0.09, 0.03, 0.01, 0.02, 0.05, 0.13, 0.1, 0.24, 0.18, 0.28];

const STARS = Array.from({ length: 22 }, (_, index) => ({
  xFraction: ((index + 1) * 0.754878) % 1,
  yFraction: 0.12 + 0.5 * ((index * index * 0.56984) % 1),
  opacity: 0.25 + 0.5 * ((index * Math.SQRT2) % 1),
}));

/** A negative `verticalScale` gives the reflection. */
function createRidgePath(
  { width, horizonY }: Camera,
  heights: number[],
  verticalScale: number,
): string {
  const createPath = area<number>()
    .x((_, index) => (width * index) / (heights.length - 1))
    .y0(horizonY)
    .y1((height) => horizonY * (1 - height * verticalScale))
    .curve(curveBasis);
  return createPath(heights) ?? '';
}

/** The parts of the scene that never move. They have their own `Svg`, so no frame redraws them. */
export function Backdrop({ camera }: { camera: Camera }): ReactElement {
  const { width, height, horizonY, vanishingX } = camera;
  const laneLines = BUOY_LINE_XS.map((x) =>
    createLinePath(camera, [
      [x, 0, NEAR_CLIP_DEPTH_M],
      [x, 0, HORIZON_DEPTH_M],
    ]),
  );
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SCENE_COLORS.edge} />
          <Stop offset="0.4" stopColor={SCENE_COLORS.upperSky} />
          <Stop offset="1" stopColor={SCENE_COLORS.lowerSky} />
        </LinearGradient>
        <LinearGradient id="water" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SCENE_COLORS.farWater} />
          <Stop offset="0.35" stopColor={SCENE_COLORS.middleWater} />
          <Stop offset="1" stopColor={SCENE_COLORS.nearWater} />
        </LinearGradient>
        <RadialGradient id="glow">
          <Stop offset="0" stopColor={SCENE_COLORS.glow} stopOpacity={0.9} />
          <Stop offset="0.4" stopColor={SCENE_COLORS.glow} stopOpacity={0.28} />
          <Stop offset="1" stopColor={SCENE_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>

      <Rect width={width} height={horizonY + 1} fill="url(#sky)" />
      {STARS.map(({ xFraction, yFraction, opacity }) => (
        <Circle
          key={xFraction}
          cx={width * xFraction}
          cy={horizonY * yFraction}
          r={0.7}
          fill={SCENE_COLORS.glow}
          opacity={opacity}
        />
      ))}
      <Ellipse
        cx={vanishingX}
        cy={horizonY}
        rx={width * 0.45}
        ry={horizonY * 0.8}
        fill="url(#glow)"
      />
      <Circle cx={vanishingX} cy={horizonY * 0.9} r={horizonY * 0.2} fill={SCENE_COLORS.glow} />
      <Path d={createRidgePath(camera, FAR_RIDGE, 1)} fill={SCENE_COLORS.farHills} />
      <Path d={createRidgePath(camera, NEAR_RIDGE, 1)} fill={SCENE_COLORS.nearHills} />

      <Rect y={horizonY} width={width} height={height - horizonY} fill="url(#water)" />
      <Path
        d={createRidgePath(camera, FAR_RIDGE, -0.7)}
        fill={SCENE_COLORS.nearHills}
        opacity={0.22}
      />
      <Path
        d={createRidgePath(camera, NEAR_RIDGE, -0.7)}
        fill={SCENE_COLORS.nearHills}
        opacity={0.35}
      />
      <Ellipse
        cx={vanishingX}
        cy={horizonY * 1.35}
        rx={horizonY * 0.7}
        ry={horizonY * 1.3}
        fill="url(#glow)"
        opacity={0.3}
      />
      <Path d={laneLines.join('')} stroke={SCENE_COLORS.buoy} strokeOpacity={0.12} />
    </Svg>
  );
}
