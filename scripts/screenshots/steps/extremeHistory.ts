import { millisecondsInDay } from 'date-fns/constants';

import { getAveragePace } from '@/lib/analysis/pace';
import { createIntervalsRecord, createRecord } from '@/scripts/screenshots/steps/summaryRecords';
import type { Workout, WorkoutRecord } from '@/types/workout';

const MARATHON = { targetValue: 42_195, distanceM: 42_195 };
const TEN_HOURS = {
  type: 'time',
  targetValue: 35_999,
  distanceM: 128_201,
  durationS: 35_999,
} as const;

/** Workouts without strokes that have the longest titles and add up to the longest totals. */
export function createExtremeHistory(): WorkoutRecord[] {
  const { workout: template } = createRecord({});
  const { intervals } = createIntervalsRecord().workout;

  function createPastRecord(ageDays: number, overrides: Partial<Workout>): WorkoutRecord {
    const startedAt = Date.now() - ageDays * millisecondsInDay;
    const workout = { ...template, ...overrides, id: `extreme-${ageDays}`, startedAt };
    const avgPace = getAveragePace(workout.distanceM, workout.durationS);
    return { workout: { ...workout, avgPace }, splits: [], strokes: [] };
  }

  return [
    createPastRecord(0, { ...MARATHON, durationS: 10_000 }),
    createPastRecord(1, { ...MARATHON, distanceM: 30_120, durationS: 8000, isContinued: true }),
    createPastRecord(2, { ...TEN_HOURS, durationS: 35_000, endReason: 'disconnected' }),
    createPastRecord(3, { type: 'intervals', intervals, targetValue: null, endReason: 'stopped' }),
    ...Array.from({ length: 80 }, (_, index) => createPastRecord(4 + index, TEN_HOURS)),
    ...Array.from({ length: 20 }, (_, index) =>
      createPastRecord(180 * (index + 1), { ...MARATHON, durationS: 10_100 + 8 * index ** 2 }),
    ),
  ];
}
