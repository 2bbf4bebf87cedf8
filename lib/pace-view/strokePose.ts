import type { BoatMotion } from '@/lib/pace-view/boatMotion';
import { clamp } from '@/utils/math';

/** Each value but `bladeLift` runs from 0 at the finish to 1 at the catch. */
export interface StrokePose {
  oarSweep: number;
  armReach: number;
  bodyLean: number;
  slide: number;
  /** 0 in the water, 1 clear of it. */
  bladeLift: number;
}

function easeBetween(value: number, start: number, end: number): number {
  'worklet';
  return (1 - Math.cos(Math.PI * clamp((value - start) / (end - start), 0, 1))) / 2;
}

/** The recovery moves arms, body and then legs. The drive reverses that order. */
export function getStrokePose({
  strokePhase,
  driveFraction,
}: Pick<BoatMotion, 'strokePhase' | 'driveFraction'>): StrokePose {
  'worklet';
  const catchPhase = 1 - driveFraction;
  const oarSweep =
    easeBetween(strokePhase, 0, catchPhase) - easeBetween(strokePhase, catchPhase, 1);
  return {
    oarSweep,
    armReach: easeBetween(oarSweep, 0, 0.35),
    bodyLean: easeBetween(oarSweep, 0.05, 0.6),
    slide: easeBetween(oarSweep, 0.3, 1),
    bladeLift:
      easeBetween(strokePhase, 0, 0.08) - easeBetween(strokePhase, catchPhase - 0.08, catchPhase),
  };
}
