// Lanes are half their real width, so that both boats are large on a phone.
export const LANE_WIDTH_M = 6.6;
export const ROWER_LANE_X = -LANE_WIDTH_M / 2;
export const PACE_BOAT_LANE_X = LANE_WIDTH_M / 2;

export const BOAT_LENGTH_M = 8;
/** Metres from a boat's centre to its bow. */
export const BOW_Z = BOAT_LENGTH_M / 2;

/** Distance from the camera to the centre of the trailing boat. */
export const NEAREST_BOAT_DEPTH_M = 17;

/** Water nearer than this is below the frame. */
export const NEAR_CLIP_DEPTH_M = 8;
