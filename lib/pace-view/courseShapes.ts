import type { Camera } from '@/lib/pace-view/camera';
import { LANE_WIDTH_M, NEAR_CLIP_DEPTH_M } from '@/lib/pace-view/dimensions';
import { createEllipsePath, createRectanglePath } from '@/lib/pace-view/svgPaths';

export const BUOY_LINE_XS = [-2, -1, 0, 1, 2].map((index) => index * LANE_WIDTH_M);
const BUOY_SPACING_M = 6.25;
const BUOY_RADIUS_M = 0.13;
const BUOY_RANGE_M = 110;

const RIPPLE_COUNT = 70;
const RIPPLE_RANGE_M = 55;
const RIPPLE_FIELD_WIDTH_M = 36;

// Multiples of irrational numbers scatter evenly and never form a visible grid.
const RIPPLES = Array.from({ length: RIPPLE_COUNT }, (_, index) => ({
  x: (((index * 0.754878) % 1) - 0.5) * RIPPLE_FIELD_WIDTH_M,
  offsetM: ((index * 0.56984) % 1) * RIPPLE_RANGE_M,
  radiusM: 0.4 + ((index * Math.SQRT2) % 1) * 0.7,
}));

const FINISH_COLUMN_COUNT = 24;
const FINISH_ROW_COUNT = 3;
const FINISH_SQUARE_DEPTH_M = 0.9;

/** The first depth past the near clip of a feature that repeats every `periodM` from `originDepthM`. */
function getFirstVisibleDepthM(originDepthM: number, periodM: number): number {
  'worklet';
  return originDepthM + Math.ceil((NEAR_CLIP_DEPTH_M - originDepthM) / periodM) * periodM;
}

/** Falls to 0 at the far end of `rangeM`, so that a feature grows into view. */
function getFadeScale(depthM: number, rangeM: number): number {
  'worklet';
  return Math.min(1, 4 * (1 - (depthM - NEAR_CLIP_DEPTH_M) / rangeM));
}

/** `startDepthM` is the distance from the camera to the start line. */
export function createBuoysPath(camera: Camera, startDepthM: number): string {
  'worklet';
  let path = '';
  const firstDepthM = getFirstVisibleDepthM(startDepthM, BUOY_SPACING_M);
  for (let z = firstDepthM; z < NEAR_CLIP_DEPTH_M + BUOY_RANGE_M; z += BUOY_SPACING_M) {
    const radiusM = BUOY_RADIUS_M * getFadeScale(z, BUOY_RANGE_M);
    for (const x of BUOY_LINE_XS) path += createEllipsePath(camera, [x, 0, z], radiusM, 0.9);
  }
  return path;
}

export function createRipplesPath(camera: Camera, startDepthM: number): string {
  'worklet';
  let path = '';
  for (const { x, offsetM, radiusM } of RIPPLES) {
    const z = getFirstVisibleDepthM(startDepthM + offsetM, RIPPLE_RANGE_M);
    path += createEllipsePath(camera, [x, 0, z], radiusM * getFadeScale(z, RIPPLE_RANGE_M), 0.05);
  }
  return path;
}

/** A line across both lanes. */
export function createCrossLinePath(camera: Camera, depthM: number): string {
  'worklet';
  const z = Math.max(depthM, NEAR_CLIP_DEPTH_M);
  return createRectanglePath(camera, -LANE_WIDTH_M, LANE_WIDTH_M, z, z + 0.16);
}

/** The light squares of a chequered strip whose near edge is at `depthM`. */
export function createFinishLinePath(camera: Camera, depthM: number): string {
  'worklet';
  const squareWidthM = (2 * LANE_WIDTH_M) / FINISH_COLUMN_COUNT;
  let path = '';
  for (let row = 0; row < FINISH_ROW_COUNT; row += 1) {
    const z = Math.max(depthM + row * FINISH_SQUARE_DEPTH_M, NEAR_CLIP_DEPTH_M);
    for (let column = row % 2; column < FINISH_COLUMN_COUNT; column += 2) {
      const x = column * squareWidthM - LANE_WIDTH_M;
      path += createRectanglePath(camera, x, x + squareWidthM, z, z + FINISH_SQUARE_DEPTH_M);
    }
  }
  return path;
}
