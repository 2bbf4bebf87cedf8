import type { BoatMotion } from '@/lib/pace-view/boatMotion';
import type { WorldPoint } from '@/lib/pace-view/camera';

export interface PlacedBoat extends BoatMotion {
  laneX: number;
  /** Distance from the camera to the boat's centre. */
  depthM: number;
}

/** Metres from the boat's centre: outwards, up, and towards the bow. */
export type BoatPoint = readonly [x: number, y: number, z: number];

/** A boat is symmetrical, so its parts are defined once and placed on both sides. */
export function mirrorPoints(boat: PlacedBoat, points: readonly BoatPoint[]): WorldPoint[][] {
  'worklet';
  return [-1, 1].map((side) =>
    points.map((point): WorldPoint => [
      boat.laneX + side * point[0],
      point[1],
      boat.depthM + point[2],
    ]),
  );
}

/** The closed outline of which `points` is one half. */
export function mirrorOutline(boat: PlacedBoat, points: readonly BoatPoint[]): WorldPoint[] {
  'worklet';
  const sides = mirrorPoints(boat, points);
  return sides[0].concat(sides[1].reverse());
}
