import { cumsum } from 'd3-array';

import type { Workout, WorkoutRecord } from '@/types/workout';

/** A range of work distance that had a target pace, with the average pace rowed over it. */
export interface TargetResult {
  fromM: number;
  toM: number;
  targetPace: number;
  pace: number;
}

/** An interval's own target takes precedence over the workout's. */
export function getSplitTargetPace(workout: Workout, splitIndex: number): number | null {
  return workout.intervals?.[splitIndex]?.targetPace ?? workout.targetPace;
}

/** One result for a continuous workout, or one for each interval. Empty without a target pace. */
export function listTargetResults({ workout, splits }: WorkoutRecord): TargetResult[] {
  const pieces =
    workout.type === 'intervals'
      ? splits
      : [{ distanceM: workout.distanceM, pace: workout.avgPace }];
  const endsM = cumsum(pieces.map(({ distanceM }) => distanceM));
  return pieces.flatMap(({ distanceM, pace }, index) => {
    const targetPace = getSplitTargetPace(workout, index);
    if (targetPace === null) return [];
    return { fromM: endsM[index] - distanceM, toM: endsM[index], targetPace, pace };
  });
}
