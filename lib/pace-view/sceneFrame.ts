import { getBoatDepths } from '@/lib/pace-view/boatDepths';
import type { BoatMotion } from '@/lib/pace-view/boatMotion';
import type { PlacedBoat } from '@/lib/pace-view/boatPlacement';
import { BOW_Z, PACE_BOAT_LANE_X, ROWER_LANE_X } from '@/lib/pace-view/dimensions';

export interface SceneFrame {
  rower: PlacedBoat;
  /** Level with the rower, and not drawn, when there is nothing to race. */
  paceBoat: PlacedBoat;
  leadM: number;
}

export function createSceneFrame(rower: BoatMotion, paceBoat: BoatMotion): SceneFrame {
  'worklet';
  const leadM = rower.distanceM - paceBoat.distanceM;
  const { rowerDepthM, paceBoatDepthM } = getBoatDepths(leadM);
  return {
    rower: { ...rower, laneX: ROWER_LANE_X, depthM: rowerDepthM },
    paceBoat: { ...paceBoat, laneX: PACE_BOAT_LANE_X, depthM: paceBoatDepthM },
    leadM,
  };
}

/** Distance from the camera to the line that the rower's bow reaches at `courseDistanceM`. */
export function getCourseDepthM({ rower }: SceneFrame, courseDistanceM: number): number {
  'worklet';
  return rower.depthM + BOW_Z + courseDistanceM - rower.distanceM;
}
