import { bisector, max, mean } from 'd3-array';

import { MAX_READING_AGE_MS } from '@/lib/recording/timeouts';
import {
  getWorkoutRange,
  listStrokeTimestamps,
} from '@/lib/sync/destinations/health/heartRateSamples';
import type { HealthStore, HeartRateSample } from '@/types/health';
import type { Split, Stroke, Workout, WorkoutRecord } from '@/types/workout';

const sampleBisector = bisector((sample: HeartRateSample) => sample.sampledAt);

/** Resolves to `record` itself when it needs no heart rate or Apple Health has none for it. */
export type HeartRateReader = (record: WorkoutRecord) => Promise<WorkoutRecord>;

/** True for a workout that was recorded with heart rate but restored without it. */
export function isMissingHeartRate({ heartRateSource, avgHr }: Workout): boolean {
  return heartRateSource !== null && avgHr === null;
}

function findNearestBpm(samples: HeartRateSample[], timestamp: number): number | null {
  const { sampledAt, bpm } = samples[sampleBisector.center(samples, timestamp)];
  return Math.abs(sampledAt - timestamp) <= MAX_READING_AGE_MS ? Math.round(bpm) : null;
}

function getAverageHr(strokes: Stroke[]): number | null {
  const averageHr = mean(strokes, (stroke) => stroke.hr);
  return averageHr === undefined ? null : Math.round(averageHr);
}

function addSplitHeartRates(splits: readonly Split[], workStrokes: Stroke[]): Split[] {
  let endS = 0;
  return splits.map((split) => {
    const startS = endS;
    endS += split.durationS;
    return {
      ...split,
      avgHr: getAverageHr(workStrokes.filter(({ t }) => t > startS && t <= endS)),
    };
  });
}

/** Gives each stroke the nearest of `samples`, which are oldest first, and derives the averages. */
function addHeartRate(record: WorkoutRecord, samples: HeartRateSample[]): WorkoutRecord {
  const timestamps = listStrokeTimestamps(record);
  const strokes = record.strokes.map((stroke, index) => ({
    ...stroke,
    hr: findNearestBpm(samples, timestamps[index]),
  }));
  const workStrokes = strokes.filter((stroke) => !stroke.isRest);
  const maxHr = max(strokes, (stroke) => stroke.hr) ?? null;
  return {
    workout: { ...record.workout, avgHr: getAverageHr(workStrokes), maxHr },
    splits: addSplitHeartRates(record.splits, workStrokes),
    strokes,
  };
}

/** Reads back the heart rate that an iCloud backup omits. Asks for access once, when first needed. */
export function createHeartRateReader(store: HealthStore): HeartRateReader {
  let accessRequest: Promise<void> | undefined;
  return async (record) => {
    if (store.kind !== 'appleHealth' || !isMissingHeartRate(record.workout)) return record;
    accessRequest ??= store.requestAccess({ read: ['HeartRate'], write: [] });
    const samples = await accessRequest
      .then(() => store.listHeartRateSamples(getWorkoutRange(record)))
      // The workout is restored regardless, and the next restore reads again.
      .catch(() => []);
    return samples.length === 0 ? record : addHeartRate(record, samples);
  };
}
