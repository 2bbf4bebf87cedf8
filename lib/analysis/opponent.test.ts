import fc from 'fast-check';

import {
  getOpponentDistanceAt,
  getOpponentPaceAt,
  getOpponentTimeAt,
} from '@/lib/analysis/opponent';
import { buildStroke, buildWorkout } from '@/tests/fixtures/workouts';

const opponent = {
  workout: buildWorkout({ distanceM: 100, durationS: 25 }),
  strokes: [
    buildStroke({ t: 5, distanceM: 10, pace: 0 }),
    buildStroke({ t: 10, distanceM: 30, pace: 125 }),
    buildStroke({ t: 15, distanceM: 55, pace: 100 }),
    buildStroke({ t: 20, distanceM: 80, pace: 105 }),
  ],
};

test.each([
  ['before the first stroke', 2.5, 5],
  ['between strokes', 12, 40],
  ['after the last stroke', 22.5, 90],
  ['past the finish', 30, 120],
])('locates the opponent %s', (_, elapsedS, expectedDistanceM) => {
  expect(getOpponentDistanceAt(opponent, elapsedS)).toBe(expectedDistanceM);
});

test('smooths the pace over the last three strokes', () => {
  expect(getOpponentPaceAt(opponent, 21)).toBe(110);
});

test('uses the average pace until a stroke has a pace', () => {
  expect(getOpponentPaceAt(opponent, 6)).toBe(125);
});

test('converts time to distance and back', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 60, noNaN: true }), (elapsedS) => {
      const distanceM = getOpponentDistanceAt(opponent, elapsedS);

      expect(getOpponentTimeAt(opponent, distanceM)).toBeCloseTo(elapsedS);
    }),
  );
});
