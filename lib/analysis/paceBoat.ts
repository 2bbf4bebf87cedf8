import { getOpponentDistanceAt, getOpponentPaceAt } from '@/lib/analysis/opponent';
import { getDistanceAtPace } from '@/lib/analysis/pace';
import type { LiveWorkout } from '@/types/live';
import type { Opponent } from '@/types/plan';
import { countTenths } from '@/utils/math';

/** What the rower is measured against at one moment: a target pace or a raced workout. */
export interface PaceBoat {
  pace: number;
  distanceM: number;
}

/** `piece` is the current interval or the whole workout. Null when there is nothing to race. */
export function locatePaceBoat(
  { elapsedS, targetPace }: { elapsedS: number; targetPace: number | null },
  opponent: Opponent | null,
): PaceBoat | null {
  if (opponent !== null) {
    return {
      pace: getOpponentPaceAt(opponent, elapsedS),
      distanceM: getOpponentDistanceAt(opponent, elapsedS),
    };
  }
  if (targetPace === null) return null;
  return { pace: targetPace, distanceM: getDistanceAtPace(elapsedS, targetPace) };
}

/** The rower's lead in whole metres: negative when behind, 0 when level. */
export function getLeadM(rowerDistanceM: number, paceBoat: PaceBoat): number {
  // Adding 0 turns -0 into 0.
  return Math.round(rowerDistanceM - paceBoat.distanceM) + 0;
}

/** Seconds by which `pace` is slower than `targetPace`, compared in tenths. Negative when faster. */
export function getPaceDifferenceS(pace: number, targetPace: number): number {
  return (countTenths(pace) - countTenths(targetPace)) / 10;
}

/** The rule for the orange split. An equal or missing pace is not behind. */
export function isBehindPace(pace: number | null, targetPace: number | null): boolean {
  return pace !== null && targetPace !== null && getPaceDifferenceS(pace, targetPace) > 0;
}

export function isBehindTarget({ smoothedPace, piece, opponent }: LiveWorkout): boolean {
  return isBehindPace(smoothedPace, locatePaceBoat(piece, opponent)?.pace ?? null);
}
