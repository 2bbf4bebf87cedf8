import { createPaceStat, getHeartRateStat, type LiveStat } from '@/components/live/liveStats';
import { formatCountdown } from '@/components/live/liveText';
import type { LiveWorkout } from '@/types/live';
import type { PlannedInterval } from '@/types/plan';
import { formatPace, NO_VALUE } from '@/utils/format';
import { formatPieceTarget } from '@/utils/formatWorkout';

interface RestStats {
  mainStats: LiveStat[];
  detailStats: LiveStat[];
}

function getCountdownStat(restRemainingS: number | null): LiveStat {
  const value = restRemainingS === null ? NO_VALUE : formatCountdown(restRemainingS);
  return { value, label: 'rest', longestValue: '0:00', color: 'accent' };
}

function getNextIntervalStat(next: PlannedInterval): LiveStat {
  return {
    value: formatPieceTarget(next),
    label: next.targetPace === null ? 'next' : `next, at ${formatPace(next.targetPace)}`,
    longestValue: '42,195 m',
  };
}

/** The figures that replace a page's own during an interval's rest. Null outside a rest. */
export function getRestStats(workout: LiveWorkout): RestStats | null {
  if (workout.phase !== 'resting' || workout.interval === null) return null;
  const { restRemainingS, lastResult, next } = workout.interval;
  return {
    mainStats: [
      getCountdownStat(restRemainingS),
      ...(workout.hr === null ? [] : [getHeartRateStat(workout)]),
    ],
    detailStats: [
      createPaceStat(lastResult?.pace ?? null, 'last interval’s split'),
      ...(next === null ? [] : [getNextIntervalStat(next)]),
    ],
  };
}
