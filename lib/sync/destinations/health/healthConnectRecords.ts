import { range } from 'd3-array';

import {
  buildHeartRateSamples,
  getWorkoutRange,
} from '@/lib/sync/destinations/health/heartRateSamples';
import type { HealthConnectRecord, HealthConnectValues, TimeRange } from '@/types/health';
import type { WorkoutRecord } from '@/types/workout';
import { formatWorkoutTitle } from '@/utils/formatWorkout';

const EXERCISE_TYPE_ROWING_MACHINE = 54;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;
// Keeps a record far below Health Connect's limit of 1 MB.
const MAX_SAMPLES_PER_RECORD = 1000;

function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Health Connect keeps one record for a `clientRecordId`, which makes an insert repeatable. */
function createRecord(
  workoutId: string,
  { startedAt, endedAt }: TimeRange,
  values: HealthConnectValues,
  chunkIndex = 0,
): HealthConnectRecord {
  return {
    ...values,
    startTime: formatTimestamp(startedAt),
    endTime: formatTimestamp(endedAt),
    metadata: {
      clientRecordId: `${workoutId}:${values.recordType}:${chunkIndex}`,
      clientRecordVersion: 1,
      recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
}

function buildHeartRateRecords(record: WorkoutRecord): HealthConnectRecord[] {
  const allSamples = buildHeartRateSamples(record);
  const { endedAt } = getWorkoutRange(record);
  return range(0, allSamples.length, MAX_SAMPLES_PER_RECORD).map((startIndex, chunkIndex) => {
    const endIndex = startIndex + MAX_SAMPLES_PER_RECORD;
    const chunkRange = {
      startedAt: allSamples[startIndex].sampledAt,
      endedAt: allSamples[endIndex]?.sampledAt ?? endedAt,
    };
    const samples = allSamples
      .slice(startIndex, endIndex)
      .map(({ sampledAt, bpm }) => ({ time: formatTimestamp(sampledAt), beatsPerMinute: bpm }));
    return createRecord(
      record.workout.id,
      chunkRange,
      { recordType: 'HeartRate', samples },
      chunkIndex,
    );
  });
}

export function buildSessionRecord(record: WorkoutRecord): HealthConnectRecord {
  return createRecord(record.workout.id, getWorkoutRange(record), {
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPE_ROWING_MACHINE,
    title: formatWorkoutTitle(record.workout),
  });
}

/** The distance, energy and heart rate that Health Connect associates with the session by time. */
export function buildMeasurementRecords(record: WorkoutRecord): HealthConnectRecord[] {
  const { id, distanceM, calories } = record.workout;
  const workoutRange = getWorkoutRange(record);
  return [
    createRecord(id, workoutRange, {
      recordType: 'Distance',
      distance: { value: distanceM, unit: 'meters' },
    }),
    createRecord(id, workoutRange, {
      recordType: 'TotalCaloriesBurned',
      energy: { value: calories, unit: 'kilocalories' },
    }),
    ...buildHeartRateRecords(record),
  ];
}
