import { sum } from 'd3-array';

import type { Pause } from '@/lib/export/workoutTimeline';
import type { Split, Workout, WorkoutRecord } from '@/types/workout';

export interface FitLap extends Pick<
  Split,
  'distanceM' | 'durationS' | 'rate' | 'watts' | 'avgHr'
> {
  isRest: boolean;
  startOffsetS: number;
  /** `durationS` plus the pauses inside the lap. */
  elapsedS: number;
}

// Totals count work only, so metres rowed during a rest are left out of its lap.
const REST_VALUES = { isRest: true, distanceM: 0, rate: 0, watts: 0, avgHr: null };

function convertTotalsToSplit(workout: Workout): Split {
  const { avgPace: pace, avgRate: rate, avgWatts: watts } = workout;
  return { ...workout, index: 0, pace, rate, watts, isEstimated: false };
}

/** One lap for each split and one for each rest. A workout without splits is a single split. */
export function buildFitLaps({ workout, splits }: WorkoutRecord, pauses: Pause[]): FitLap[] {
  const laps: FitLap[] = [];
  let startOffsetS = 0;
  let startWorkS = 0;

  function appendLap(lap: Omit<FitLap, 'startOffsetS'>): void {
    laps.push({ ...lap, startOffsetS });
    startOffsetS += lap.elapsedS;
  }

  for (const split of splits.length > 0 ? splits : [convertTotalsToSplit(workout)]) {
    const endWorkS = startWorkS + split.durationS;
    const splitPauses = pauses.filter(({ workS }) => workS >= startWorkS && workS < endWorkS);
    const pausedS = sum(splitPauses, (pause) => pause.durationS);
    appendLap({ ...split, isRest: false, elapsedS: split.durationS + pausedS });
    if (split.restDurationS > 0) {
      appendLap({ ...REST_VALUES, durationS: split.restDurationS, elapsedS: split.restDurationS });
    }
    startWorkS = endWorkS;
  }
  return laps;
}
