import fc from 'fast-check';

import { getStrokeSeries } from '@/lib/analysis/strokeSeries';
import { summarizeStrokes } from '@/lib/analysis/strokeSummary';
import { buildStroke } from '@/tests/fixtures/workouts';

function buildStrokes(overridesList) {
  return overridesList.map((overrides, index) =>
    buildStroke({ index, t: 2.5 * (index + 1), distanceM: 10 * (index + 1), ...overrides }),
  );
}

const strokesArbitrary = fc
  .array(
    fc.record({
      pace: fc.integer({ min: 90, max: 200 }),
      watts: fc.integer({ min: 0, max: 500 }),
      hr: fc.option(fc.integer({ min: 60, max: 200 })),
      isRest: fc.boolean(),
      isAfterGap: fc.boolean(),
    }),
    { maxLength: 40 },
  )
  .map(buildStrokes);

test('keeps every point of a short workout', () => {
  fc.assert(
    fc.property(strokesArbitrary, (strokes) => {
      expect(summarizeStrokes(strokes).series.hr).toMatchObject(getStrokeSeries(strokes, 'hr'));
    }),
  );
});

test('gives the same summary stroke by stroke, with late watts, as at once', () => {
  fc.assert(
    fc.property(strokesArbitrary, (strokes) => {
      const growingStrokes = [];
      for (const stroke of strokes) {
        growingStrokes.push({ ...stroke, watts: 999 });
        summarizeStrokes(growingStrokes);
        growingStrokes[stroke.index] = stroke;
      }

      expect(summarizeStrokes(growingStrokes)).toEqual(summarizeStrokes(strokes));
    }),
  );
});

test('bounds the series of a 10-hour workout', () => {
  const { series } = summarizeStrokes(buildStrokes(Array(15_000).fill({})));

  expect(series.pace.length).toBeLessThanOrEqual(241);
  expect(series.pace.at(-1)).toMatchObject({ x: 150_000, y: 120 });
});

test('keeps a gap visible after the resolution halves', () => {
  const strokes = buildStrokes(
    Array.from({ length: 1000 }, (_, index) => ({ isAfterGap: index === 101 })),
  );

  expect(
    summarizeStrokes(strokes)
      .series.pace.slice(1)
      .filter((point) => point.isAfterBreak),
  ).toHaveLength(1);
});

test('does not read old strokes again when one is added', () => {
  const strokes = buildStrokes(Array(1000).fill({}));
  summarizeStrokes(strokes);
  const readOldStroke = jest.fn();
  Object.defineProperty(strokes, 500, { get: readOldStroke });

  strokes.push(buildStroke({ index: 1000 }));
  summarizeStrokes(strokes);

  expect(readOldStroke).not.toHaveBeenCalled();
});

test('returns the same object between strokes', () => {
  const strokes = buildStrokes([{}, {}]);

  expect(summarizeStrokes(strokes)).toBe(summarizeStrokes(strokes));
});

test('gives no end for an interval whose strokes were missed', () => {
  const strokes = buildStrokes([{}, {}, { intervalIndex: 2 }]);

  expect(summarizeStrokes(strokes).intervalEndsM).toEqual([20, null, 30]);
});

test('excludes rest strokes from the peak power', () => {
  expect(
    summarizeStrokes(buildStrokes([{ watts: 200 }, { watts: 400, isRest: true }])).peakWatts,
  ).toBe(200);
});
