import { createRacePlan } from '@/lib/plans/racePlan';
import { buildWorkout } from '@/tests/fixtures/workouts';

test.each([
  ['a distance workout', {}, 'distance', 2000],
  ['a time workout', { type: 'time', durationS: 1800, distanceM: 7400 }, 'time', 1800],
  ['a Just Row', { type: 'justRow', distanceM: 1396.6 }, 'distance', 1396],
  ['a workout ended early', { targetValue: 2000, distanceM: 1340 }, 'distance', 1340],
  ['a workout beyond a marathon', { distanceM: 50_000, durationS: 14_000 }, 'time', 14_000],
])('races %s over what was rowed', (_, overrides, type, targetValue) => {
  expect(createRacePlan(buildWorkout(overrides))).toEqual({ type, targetValue, targetPace: null });
});

test.each([{ type: 'intervals' }, { distanceM: 60, durationS: 15 }])(
  'does not race %j',
  (overrides) => {
    expect(createRacePlan(buildWorkout(overrides))).toBeNull();
  },
);
