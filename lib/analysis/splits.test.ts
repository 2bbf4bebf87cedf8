import { sum } from 'd3-array';
import fc from 'fast-check';

import { deriveSplits, getDefaultSplitLength } from '@/lib/analysis/splits';
import { buildSplit, buildStroke, buildWorkout } from '@/tests/fixtures/workouts';

describe('getDefaultSplitLength', () => {
  test.each([
    ['distance', 5000, 1000],
    ['distance', 2000, 500],
    ['distance', 42_195, 2000],
    ['distance', 21_097, 4220],
    ['distance', 250, 100],
    ['time', 1800, 360],
    ['time', 2000, 400],
    ['time', 60, 20],
    ['time', 35_999, 5400],
  ])('of a %s target of %i is %i', (type, targetValue, expectedLength) => {
    expect(getDefaultSplitLength({ type, targetValue })).toBe(expectedLength);
  });
});

describe('deriveSplits', () => {
  const workout = buildWorkout({ distanceM: 200, durationS: 50 });
  const strokes = [
    buildStroke({ t: 10, distanceM: 50, rate: 20, hr: 120 }),
    buildStroke({ t: 15, distanceM: 75, rate: 32, hr: 150 }),
    buildStroke({ t: 25, distanceM: 125, rate: 18, hr: null }),
  ];

  test('interpolates a boundary between two strokes', () => {
    expect(deriveSplits(workout, strokes)).toMatchObject([
      { index: 0, distanceM: 100, durationS: 20, pace: 100, watts: 350 },
      { index: 1, distanceM: 100, durationS: 30, pace: 150, watts: 104 },
    ]);
  });

  test('weights the rate and heart rate by time', () => {
    expect(deriveSplits(workout, strokes)).toMatchObject([
      { rate: 24, avgHr: 130 },
      { rate: 18, avgHr: null },
    ]);
  });

  test('starts after the known splits', () => {
    const knownSplit = buildSplit({ distanceM: 100, durationS: 21 });

    expect(deriveSplits(workout, strokes, [knownSplit])).toMatchObject([
      knownSplit,
      { index: 1, distanceM: 100, durationS: 29 },
    ]);
  });

  test.each([
    [35, 300],
    [36, 600],
    [71, 1200],
  ])('divides a Just Row of %i minutes into splits of %i s', (minuteCount, expectedDurationS) => {
    const justRow = buildWorkout({ type: 'justRow', durationS: minuteCount * 60 });

    expect(deriveSplits(justRow, [])[0].durationS).toBe(expectedDurationS);
  });

  test('returns splits that add up to the totals', () => {
    const step = fc.tuple(fc.integer({ min: 10, max: 900 }), fc.integer({ min: 10, max: 3000 }));
    const type = fc.constantFrom('justRow', 'distance', 'time');
    fc.assert(
      fc.property(type, fc.array(step, { minLength: 1, maxLength: 60 }), (workoutType, steps) => {
        const position = { t: 0, distanceM: 0 };
        const randomStrokes = steps.map(([durationTenths, distanceTenths]) => {
          position.t += durationTenths / 10;
          position.distanceM += distanceTenths / 10;
          return buildStroke(position);
        });
        const { t: durationS, distanceM } = position;

        const splits = deriveSplits(
          buildWorkout({ type: workoutType, durationS, distanceM }),
          randomStrokes,
        );

        expect(sum(splits, (split) => split.distanceM)).toBeCloseTo(distanceM);
        expect(sum(splits, (split) => split.durationS)).toBeCloseTo(durationS);
      }),
    );
  });
});
