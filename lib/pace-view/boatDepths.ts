import { NEAREST_BOAT_DEPTH_M } from '@/lib/pace-view/dimensions';
import { clamp } from '@/utils/math';

/** The camera falls back this far to keep a trailing pace boat in the frame. */
const MAX_CAMERA_RETREAT_M = 14;
/** Past these gaps the pace boat is held at the edge of the frame. */
const MAX_DRAWN_LEAD_M = 17;
const MAX_DRAWN_DEFICIT_M = 40;

/** Distances from the camera to the centre of each boat. */
interface BoatDepths {
  rowerDepthM: number;
  paceBoatDepthM: number;
}

/** `leadM` is the rower's lead, negative when behind. */
export function getBoatDepths(leadM: number): BoatDepths {
  'worklet';
  const rowerDepthM = NEAREST_BOAT_DEPTH_M + clamp(leadM, 0, MAX_CAMERA_RETREAT_M);
  return {
    rowerDepthM,
    paceBoatDepthM: rowerDepthM - clamp(leadM, -MAX_DRAWN_DEFICIT_M, MAX_DRAWN_LEAD_M),
  };
}

/** The direction in which the pace boat really is, when it is held at an edge. */
export function getOverflowDirection(leadM: number): 'up' | 'down' | null {
  if (leadM > MAX_DRAWN_LEAD_M) return 'down';
  return leadM < -MAX_DRAWN_DEFICIT_M ? 'up' : null;
}
