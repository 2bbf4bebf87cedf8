import { getOpponentDistanceAt, getOpponentTimeAt } from '@/lib/analysis/opponent';
import type { Opponent } from '@/types/plan';
import { countTenths } from '@/utils/math';

export interface RaceResult {
  /** Positive when the rower was ahead, 0 when level. */
  lead: number;
  leadUnit: 'seconds' | 'meters';
  /** False when the rower stopped before the opponent's finish. */
  isFinished: boolean;
}

/** Compares at the earlier finish, in the whole metres and tenths of a second that are displayed. */
export function getRaceResult(rower: Opponent, opponent: Opponent): RaceResult {
  if (rower.workout.type === 'time') {
    const elapsedS = Math.min(rower.workout.durationS, opponent.workout.durationS);
    return {
      lead:
        Math.floor(getOpponentDistanceAt(rower, elapsedS)) -
        Math.floor(getOpponentDistanceAt(opponent, elapsedS)),
      leadUnit: 'meters',
      isFinished: elapsedS >= Math.floor(opponent.workout.durationS),
    };
  }
  const distanceM = Math.min(rower.workout.distanceM, opponent.workout.distanceM);
  const leadTenths =
    countTenths(getOpponentTimeAt(opponent, distanceM)) -
    countTenths(getOpponentTimeAt(rower, distanceM));
  return {
    lead: leadTenths / 10,
    leadUnit: 'seconds',
    isFinished: distanceM >= Math.floor(opponent.workout.distanceM),
  };
}
