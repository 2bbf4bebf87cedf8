import type { BoatPoint } from '@/lib/pace-view/boatPlacement';
import type { StrokePose } from '@/lib/pace-view/strokePose';

// The sculler is about 1.5 times life size, so that the stroke reads on a phone.
const TORSO_LENGTH_M = 0.98;
const INBOARD_LENGTH_M = 0.98;
const FINISH_OAR_ANGLE = -0.66;
const CATCH_OAR_ANGLE = 1.02;
const FINISH_LEAN_ANGLE = -0.32;
const CATCH_LEAN_ANGLE = 0.38;

export const OARLOCK: BoatPoint = [1.05, 0.55, -0.15];

type Skeleton = Record<
  'foot' | 'knee' | 'hip' | 'shoulder' | 'elbow' | 'hand' | 'head' | 'bladeNeck',
  BoatPoint
> & {
  blade: BoatPoint[];
};

function interpolate(from: number, to: number, fraction: number): number {
  'worklet';
  return from + (to - from) * fraction;
}

/** A point `outboardM` along the oar from the oarlock, and `acrossM` across the blade. */
function getOarPoint(pose: StrokePose, outboardM: number, acrossM: number): BoatPoint {
  'worklet';
  const angle = interpolate(FINISH_OAR_ANGLE, CATCH_OAR_ANGLE, pose.oarSweep);
  const slope = interpolate(-0.26, -0.1, pose.bladeLift);
  // The blade is upright in the water and feathered flat above it.
  const featherAngle = (pose.bladeLift * Math.PI) / 2;
  const flatM = acrossM * Math.sin(featherAngle);
  return [
    OARLOCK[0] + outboardM * Math.cos(angle) - flatM * Math.sin(angle),
    OARLOCK[1] + outboardM * slope + acrossM * Math.cos(featherAngle),
    OARLOCK[2] + outboardM * Math.sin(angle) + flatM * Math.cos(angle),
  ];
}

/** One side of the sculler and one oar. The sculler faces the stern. */
export function getSkeleton(pose: StrokePose): Skeleton {
  'worklet';
  const footZ = -0.95;
  const hipZ = interpolate(0.6, -0.25, pose.slide);
  const leanAngle = interpolate(FINISH_LEAN_ANGLE, CATCH_LEAN_ANGLE, pose.bodyLean);
  const shoulderY = 0.45 + TORSO_LENGTH_M * Math.cos(leanAngle);
  const shoulderZ = hipZ - TORSO_LENGTH_M * Math.sin(leanAngle);
  const hand = getOarPoint(pose, -INBOARD_LENGTH_M, 0);
  const elbowBend = 1 - pose.armReach;
  return {
    foot: [0.11, 0.3, footZ],
    knee: [0.13, interpolate(0.45, 1.05, pose.slide), (hipZ + footZ) / 2],
    hip: [0.14, 0.45, hipZ],
    shoulder: [0.36, shoulderY, shoulderZ],
    elbow: [
      (0.36 + hand[0]) / 2 + 0.36 * elbowBend,
      (shoulderY + hand[1]) / 2 - 0.2 * elbowBend,
      (shoulderZ + hand[2]) / 2 + 0.3 * elbowBend,
    ],
    hand,
    head: [0, shoulderY + 0.42, shoulderZ],
    bladeNeck: getOarPoint(pose, 1.6, 0),
    blade: [
      getOarPoint(pose, 1.5, 0.03),
      getOarPoint(pose, 2.12, 0.16),
      getOarPoint(pose, 2.12, -0.16),
      getOarPoint(pose, 1.7, -0.2),
      getOarPoint(pose, 1.5, -0.03),
    ],
  };
}
