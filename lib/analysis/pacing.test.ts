import fc from 'fast-check';

import { analyzePacing } from '@/lib/analysis/pacing';
import { buildSplit, buildWorkout } from '@/tests/fixtures/workouts';

function analyzeSplits(splits, overrides) {
  return analyzePacing({ workout: buildWorkout(overrides), splits: splits.map(buildSplit) });
}

function analyzePaces(paces) {
  return analyzeSplits(paces.map((durationS) => ({ durationS })));
}

test('gives the standard deviation of the split paces in seconds', () => {
  expect(analyzePaces([102, 104, 104, 104, 105, 105, 107, 109]).standardDeviationS).toBe(2);
});

test.each([
  [[120, 121], 'even'],
  [[121, 120], 'even'],
  [[120, 121.1], 'fade'],
  [[121.1, 120], 'negativeSplit'],
])('judges halves of %j as %s', (paces, expected) => {
  expect(analyzePaces(paces).verdict).toBe(expected);
});

test('divides a middle split between the halves', () => {
  expect(analyzePaces([120, 126, 129])).toMatchObject({ firstHalfPace: 122, secondHalfPace: 128 });
});

test('omits a brief remainder at the end', () => {
  expect(analyzeSplits([{}, {}, { distanceM: 10, durationS: 6 }]).splitPaces).toEqual([120, 120]);
});

test('omits a brief remainder at the start of a continued workout', () => {
  const splits = [{ distanceM: 3, durationS: 0.6 }, {}, {}];

  expect(analyzeSplits(splits, { isContinued: true }).splitPaces).toEqual([120, 120]);
});

test('keeps a short last interval that was planned', () => {
  const splits = [{}, { distanceM: 100, durationS: 20 }];

  expect(analyzeSplits(splits, { type: 'intervals' }).splitPaces).toEqual([120, 100]);
});

test('omits a split without distance', () => {
  expect(analyzeSplits([{}, { distanceM: 0 }, {}]).splitPaces).toEqual([120, 120]);
});

test('has no result for a single split', () => {
  expect(analyzePaces([120])).toBeNull();
});

test('swaps the halves when the splits are reversed', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 90, max: 180 }), { minLength: 2 }), (paces) => {
      expect(analyzePaces([...paces].reverse()).firstHalfPace).toBe(
        analyzePaces(paces).secondHalfPace,
      );
    }),
  );
});
