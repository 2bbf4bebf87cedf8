import { getBoatDepths } from '@/lib/pace-view/boatDepths';
import type { Camera } from '@/lib/pace-view/camera';
import { BOW_Z, LANE_WIDTH_M } from '@/lib/pace-view/dimensions';
import { createRectanglePath } from '@/lib/pace-view/svgPaths';

const SIDE_FEATHER_M = 2.6;
const END_FEATHER_FRACTION = 0.3;

/**
 * One layer of the water between the two bows. `inset` runs from 0, the outermost layer, to 1.
 * Stacked translucent layers give soft edges without a blur filter, which is slow on phones.
 */
export function createGapBandPath(camera: Camera, leadM: number, inset: number): string {
  'worklet';
  const { rowerDepthM, paceBoatDepthM } = getBoatDepths(leadM);
  // Screen position is linear in 1 / depth, so both ends are feathered equally on screen.
  const rowerEnd = 1 / (rowerDepthM + BOW_Z);
  const paceBoatEnd = 1 / (paceBoatDepthM + BOW_Z);
  const feather = (paceBoatEnd - rowerEnd) * END_FEATHER_FRACTION * (inset - 0.5);
  const halfWidthM = LANE_WIDTH_M - SIDE_FEATHER_M * (inset - 0.35);
  return createRectanglePath(
    camera,
    -halfWidthM,
    halfWidthM,
    1 / (rowerEnd + feather),
    1 / (paceBoatEnd - feather),
  );
}
