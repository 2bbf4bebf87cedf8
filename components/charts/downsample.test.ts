import { extent } from 'd3-array';
import fc from 'fast-check';

import { downsamplePoints } from '@/components/charts/downsample';

const pointsArbitrary = fc
  .array(fc.integer({ min: 0, max: 999 }), { minLength: 1, maxLength: 400, size: 'max' })
  .map((values) => values.map((y, x) => ({ x, y })));
const maxCountArbitrary = fc.integer({ min: 4, max: 100 });

function checkProperty(assert) {
  fc.assert(
    fc.property(pointsArbitrary, maxCountArbitrary, (points, maxCount) => {
      assert({ points, maxCount, result: downsamplePoints(points, maxCount) });
    }),
  );
}

test('returns at most maxCount points', () => {
  checkProperty(({ result, maxCount }) => expect(result.length).toBeLessThanOrEqual(maxCount));
});

test('keeps the lowest and highest values', () => {
  checkProperty(({ points, result }) =>
    expect(extent(result, ({ y }) => y)).toEqual(extent(points, ({ y }) => y)),
  );
});

test('keeps both ends', () => {
  checkProperty(({ points, result }) =>
    expect([result[0].x, result.at(-1).x]).toEqual([0, points.length - 1]),
  );
});

test('moves the break of a dropped point to the next kept point', () => {
  const points = [5, 1, 5, 5, 5, 9, 5].map((y, x) => ({ x, y, isAfterBreak: x === 3 }));

  const result = downsamplePoints(points, 4);

  expect(result.filter((point) => point.isAfterBreak).map(({ x }) => x)).toEqual([5]);
});
