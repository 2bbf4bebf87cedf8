import { getEffortPace, STANDARDS_BY_KEY } from '@/lib/analysis/effortStandards';
import type { BestEffort, EffortKey, PersonalBest } from '@/types/analysis';
import { formatDistance, formatDuration, formatPace, formatPreciseDuration } from '@/utils/format';
import { formatWorkoutStart, getToday, getWorkoutDate } from '@/utils/localTime';

/** "2k" or "half marathon", for use inside a sentence. */
export function formatStandardName(key: EffortKey): string {
  return STANDARDS_BY_KEY[key].label.toLowerCase();
}

/** "6:58.0" for a distance, "7,212 m" for a time. */
export function formatEffortValue({ key, value }: BestEffort): string {
  return STANDARDS_BY_KEY[key].type === 'distance'
    ? formatPreciseDuration(value)
    : formatDistance(value);
}

export function formatEffortPace(effort: BestEffort): string {
  return `${formatPace(getEffortPace(effort))} /500 m`;
}

export function formatEffortDate({ workout }: PersonalBest): string {
  return getWorkoutDate(workout) === getToday()
    ? 'today'
    : formatWorkoutStart(workout, 'd MMM yyyy');
}

/** Null when the effort is a whole workout. */
export function formatEffortScope({ scope, workout }: PersonalBest): string | null {
  if (scope === 'workout') return null;
  const { type, distanceM, durationS } = workout;
  if (type === 'intervals') return 'Within an interval row';
  return `Within your ${type === 'time' ? formatDuration(durationS) : formatDistance(distanceM)} row`;
}

/** "7.0 s faster", "1:12.4 faster" or "38 m further". Null without a previous best. */
export function formatImprovement({ key, value, previousValue }: PersonalBest): string | null {
  if (previousValue === null) return null;
  if (STANDARDS_BY_KEY[key].type === 'time') {
    return `${formatDistance(value - previousValue)} further`;
  }
  const gainS = previousValue - value;
  return `${gainS < 60 ? `${gainS.toFixed(1)} s` : formatPreciseDuration(gainS)} faster`;
}
