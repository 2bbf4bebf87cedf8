import { hasEveryStroke } from '@/lib/analysis/hasEveryStroke';
import type { Workout, WorkoutRecord } from '@/types/workout';
import { formatInteger, formatMeters, formatPreciseDuration } from '@/utils/format';

export interface LabeledValue {
  value: string;
  label: string;
}

/** True when the distance was fixed, which makes the time the result. */
export function isTimeTheResult({ type, intervals }: Workout): boolean {
  return (
    type === 'distance' || (intervals?.every((interval) => interval.type === 'distance') ?? false)
  );
}

/** The time and the distance, with the result first. */
export function listTotals(workout: Workout): LabeledValue[] {
  const time = { value: formatPreciseDuration(workout.durationS), label: 'time' };
  const distance = { value: formatMeters(workout.distanceM), label: 'metres' };
  return isTimeTheResult(workout) ? [time, distance] : [distance, time];
}

/** Omits what was not measured, and the stroke count if any strokes were missed. */
export function listMeasurements(record: WorkoutRecord): LabeledValue[] {
  const { workout, strokes } = record;
  const strokeCount = strokes.filter((stroke) => !stroke.isRest).length;
  return [
    { value: workout.avgRate, label: 's/min' },
    { value: workout.avgWatts, label: 'watts' },
    { value: workout.calories, label: 'Cal' },
    { value: workout.avgHr, label: 'avg bpm' },
    { value: workout.maxHr, label: 'max bpm' },
    { value: hasEveryStroke(record) ? strokeCount : null, label: 'strokes' },
    { value: workout.dragFactor, label: 'drag factor' },
  ].flatMap(({ value, label }) => (value ? { value: formatInteger(value), label } : []));
}
