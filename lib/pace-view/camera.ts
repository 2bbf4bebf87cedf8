import {
  BOW_Z,
  LANE_WIDTH_M,
  NEAREST_BOAT_DEPTH_M,
  ROWER_LANE_X,
} from '@/lib/pace-view/dimensions';

const HORIZON_FRACTION = 0.2;
/** How far down the water the nearest boat's stern appears. */
const STERN_FRACTION = 0.88;
/** Limits the zoom in a wide, short scene. */
const MIN_WATER_HEIGHT_M = 9;
/** With two boats the camera moves this far towards the next lane. */
const TWO_LANE_SHIFT_M = 2;

/** Metres: `x` to the right of the buoys between the lanes, `y` above the water, `z` ahead of the camera. */
export type WorldPoint = readonly [x: number, y: number, z: number];

interface ScreenPoint {
  x: number;
  y: number;
  /** Points a metre at this depth. */
  scale: number;
}

/** A pinhole camera that looks level along the course. */
export interface Camera {
  width: number;
  height: number;
  vanishingX: number;
  horizonY: number;
  focalLength: number;
  positionX: number;
  elevationM: number;
}

export function createCamera(width: number, height: number, hasPaceBoat: boolean): Camera {
  const horizonY = height * HORIZON_FRACTION;
  const waterHeight = height - horizonY;
  const visibleWidthM = LANE_WIDTH_M * (hasPaceBoat ? 2.06 : 1.5);
  const nearestBoatScale = Math.min(width / visibleWidthM, waterHeight / MIN_WATER_HEIGHT_M);
  const focalLength = nearestBoatScale * NEAREST_BOAT_DEPTH_M;
  const sternDepthM = NEAREST_BOAT_DEPTH_M - BOW_Z;
  const positionX = ROWER_LANE_X + (hasPaceBoat ? TWO_LANE_SHIFT_M : 0);
  const centeredX = hasPaceBoat ? 0 : ROWER_LANE_X;
  return {
    width,
    height,
    horizonY,
    focalLength,
    positionX,
    vanishingX: width / 2 + (positionX - centeredX) * nearestBoatScale,
    elevationM: (waterHeight * STERN_FRACTION * sternDepthM) / focalLength,
  };
}

/** `point` must lie ahead of the camera. */
export function projectPoint(camera: Camera, point: WorldPoint): ScreenPoint {
  'worklet';
  const scale = camera.focalLength / point[2];
  return {
    x: camera.vanishingX + (point[0] - camera.positionX) * scale,
    y: camera.horizonY + (camera.elevationM - point[1]) * scale,
    scale,
  };
}
