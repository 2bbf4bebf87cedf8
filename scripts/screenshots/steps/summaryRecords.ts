import { createSampleRecord, type SampleOptions } from '@/dev/samples/sampleRecord';
import type { WorkoutPlan } from '@/types/plan';
import type { Workout, WorkoutRecord } from '@/types/workout';

const STARTED_AT = Date.parse('2027-01-08T06:42:00Z');
const PLAN_2K: WorkoutPlan = { type: 'distance', targetValue: 2000, targetPace: null };

export function createRecord(
  options: Partial<SampleOptions>,
  overrides: Partial<Workout> = {},
): WorkoutRecord {
  const record = createSampleRecord({
    plan: PLAN_2K,
    pace: 124.8,
    startedAt: STARTED_AT,
    ...options,
  });
  return { ...record, workout: { ...record.workout, ...overrides } };
}

export function createDistanceRecord(
  distanceM: number,
  overrides: Partial<Workout>,
): WorkoutRecord {
  return createRecord(
    { plan: { type: 'distance', targetValue: distanceM, targetPace: null } },
    overrides,
  );
}

export function createCompleteRecord(): WorkoutRecord {
  return createRecord(
    { pace: 104.5, profile: 'race' },
    { targetPace: 105, note: 'Went out a touch fast. Held the third 500.' },
  );
}

export function createOpponentRecord(): WorkoutRecord {
  return createRecord({ pace: 106.2, startedAt: Date.parse('2026-12-03T18:10:00Z') });
}

export function createRaceRecord(): WorkoutRecord {
  return createRecord(
    { pace: 104.5, profile: 'race' },
    { opponentWorkoutId: createOpponentRecord().workout.id },
  );
}

export function createIntervalsRecord(): WorkoutRecord {
  return createRecord({
    pace: 108.6,
    plan: {
      type: 'intervals',
      intervals: [112, 110, 109, 107].map((targetPace) => ({
        type: 'distance',
        targetValue: 1000,
        restDurationS: 180,
        targetPace,
      })),
    },
  });
}

export function createTenHourRecord(): WorkoutRecord {
  return createRecord({
    plan: { type: 'time', targetValue: 35_999, targetPace: 140 },
    pace: 140.4,
  });
}

export function removeForceCurves(record: WorkoutRecord): WorkoutRecord {
  return { ...record, strokes: record.strokes.map((stroke) => ({ ...stroke, forceCurve: [] })) };
}

/** Adds a gap after stroke 100, a very slow stroke 250 and a pause before stroke 320. */
export function addInterruptions(record: WorkoutRecord): WorkoutRecord {
  const strokes = record.strokes
    .filter(({ index }) => index <= 100 || index >= 150)
    .map((stroke, index) => ({
      ...stroke,
      index,
      isAfterGap: stroke.index === 150,
      pace: stroke.index === 250 ? 400 : stroke.pace,
      segmentIndex: stroke.index < 320 ? 0 : 1,
    }));
  return { ...record, strokes };
}
