import { buildWorkout } from '@/tests/fixtures/workouts';
import { formatWorkoutTitle } from '@/utils/formatWorkout';

const kilometer = { type: 'distance', targetValue: 1000, restDurationS: 60, targetPace: null };
const minute = { type: 'time', targetValue: 60, restDurationS: 60, targetPace: null };

test.each([
  ['Just row', { type: 'justRow', targetValue: null }],
  ['2,000 m', { type: 'distance', targetValue: 2000, distanceM: 2000 }],
  ['1,340 of 2,000 m', { type: 'distance', targetValue: 2000, distanceM: 1340 }],
  ['30:00', { type: 'time', targetValue: 1800, durationS: 1800 }],
  ['12:05 of 30:00', { type: 'time', targetValue: 1800, durationS: 725 }],
  ['2 × 1,000 m', { type: 'intervals', intervals: [kilometer, kilometer] }],
  ['2 intervals', { type: 'intervals', intervals: [kilometer, minute] }],
])('titles a workout "%s"', (expected, overrides) => {
  expect(formatWorkoutTitle(buildWorkout(overrides))).toBe(expected);
});
