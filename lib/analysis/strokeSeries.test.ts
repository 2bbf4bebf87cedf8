import { getStrokeSeries } from '@/lib/analysis/strokeSeries';
import { buildStroke } from '@/tests/fixtures/workouts';

test('joins consecutive strokes over distance', () => {
  const strokes = [
    buildStroke({ distanceM: 10, watts: 200 }),
    buildStroke({ distanceM: 20, watts: 210 }),
  ];

  expect(getStrokeSeries(strokes, 'watts')[1]).toEqual({ x: 20, y: 210, isAfterBreak: false });
});

test.each([
  ['a gap', [{}, { isAfterGap: true }]],
  ['a pause', [{}, { segmentIndex: 1 }]],
  ['a rest stroke', [{}, { isRest: true }, {}]],
  ['a missing value', [{}, { pace: 0 }, {}]],
])('breaks the line at %s', (_, overrides) => {
  const points = getStrokeSeries(overrides.map(buildStroke), 'pace');

  expect(points.map((point) => point.isAfterBreak)).toEqual([true, true]);
});

test('has no heart rate points without readings', () => {
  expect(getStrokeSeries([buildStroke({ hr: null })], 'hr')).toEqual([]);
});
