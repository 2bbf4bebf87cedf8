import { buildWorkoutTimeline } from '@/lib/export/workoutTimeline';
import type { HeartRateSample, TimeRange } from '@/types/health';
import type { WorkoutRecord } from '@/types/workout';

// The rate at which a watch samples during a workout.
const MIN_SAMPLE_INTERVAL_MS = 5000;
const MIN_DURATION_MS = 1000;

/** Follows the monitor's clock, because the stores reject an end that is not after the start. */
export function getWorkoutRange(record: WorkoutRecord): TimeRange {
  const { startedAt } = record.workout;
  const durationMs = Math.round(buildWorkoutTimeline(record).elapsedS * 1000);
  return { startedAt, endedAt: startedAt + Math.max(durationMs, MIN_DURATION_MS) };
}

/** Each stroke's time, rounded up to a whole second so that a store returns it unchanged. */
export function listStrokeTimestamps(record: WorkoutRecord): number[] {
  const { strokeOffsetsS } = buildWorkoutTimeline(record);
  return strokeOffsetsS.map(
    (offsetS) => Math.ceil(record.workout.startedAt / 1000 + offsetS) * 1000,
  );
}

/** The strokes' heart rates, thinned out, oldest first and all inside `getWorkoutRange`. */
export function buildHeartRateSamples(record: WorkoutRecord): HeartRateSample[] {
  const { startedAt, endedAt } = getWorkoutRange(record);
  const samples: HeartRateSample[] = [];
  let nextSampleAt = startedAt;
  listStrokeTimestamps(record).forEach((sampledAt, index) => {
    const { hr } = record.strokes[index];
    if (!hr || sampledAt < nextSampleAt || sampledAt >= endedAt) return;
    samples.push({ sampledAt, bpm: hr });
    nextSampleAt = sampledAt + MIN_SAMPLE_INTERVAL_MS;
  });
  return samples;
}
