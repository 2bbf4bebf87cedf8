import { isTimeTheResult } from '@/components/summary/workoutTotals';
import type { Workout } from '@/types/workout';
import { formatDistance, formatInteger, formatPreciseDuration, joinDetails } from '@/utils/format';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

/** A distance or time workout that ended early says so in its title. */
function formatStatus({ type, isContinued, endReason }: Workout): string | null {
  if (isContinued) return 'Continued';
  if (endReason === 'disconnected') return 'Incomplete';
  return type === 'intervals' && endReason === 'stopped' ? 'Ended early' : null;
}

/** True for "2,000 m" and for a finished "4 × 500 m"; false for "Just row" and "3 intervals". */
function hasTotalInTitle({ type, intervals, isContinued, endReason }: Workout): boolean {
  if (type !== 'intervals') return type !== 'justRow';
  const targets = new Set(intervals?.map((interval) => `${interval.type} ${interval.targetValue}`));
  return targets.size === 1 && endReason === 'completed' && !isContinued;
}

function listTotalsOutsideTitle(workout: Workout): string[] {
  const distance = formatDistance(workout.distanceM);
  const time = formatPreciseDuration(workout.durationS);
  if (!hasTotalInTitle(workout)) return [distance, time];
  return [isTimeTheResult(workout) ? time : distance];
}

/** What the title does not say, followed by averages until there are `preferredCount` details. */
export function formatWorkoutDetails(workout: Workout, preferredCount: number): string {
  const { avgRate, avgHr } = workout;
  const status = formatStatus(workout);
  const details = [...(status === null ? [] : [status]), ...listTotalsOutsideTitle(workout)];
  const detailCount = Math.max(preferredCount, details.length);
  if (avgRate > 0) details.push(`${formatInteger(avgRate)} s/min`);
  if (avgHr !== null) details.push(`${formatInteger(avgHr)} bpm`);
  return joinDetails(details.slice(0, detailCount).map(preventLineBreaks));
}
