import fc from 'fast-check';

import {
  getCompletedFraction,
  getProjectionTarget,
  getRemainingTarget,
  projectFinish,
} from '@/lib/analysis/pieceProgress';

const TARGET_2K = { type: 'distance', targetValue: 2000 };
const TARGET_30_MINUTES = { type: 'time', targetValue: 1800 };

test('sums the remaining and the displayed metres to the target', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 20_000 }), (distanceDm) => {
      const remainder = getRemainingTarget({ elapsedS: 0, distanceM: distanceDm / 10 }, TARGET_2K);

      expect(remainder.targetValue + Math.floor(distanceDm / 10)).toBe(2000);
    }),
  );
});

test('limits progress to 1 when the distance overshoots', () => {
  expect(getCompletedFraction({ elapsedS: 480, distanceM: 2001.5 }, TARGET_2K)).toBe(1);
});

test('projects the time of a distance piece', () => {
  expect(projectFinish({ elapsedS: 240, distanceM: 1000 }, TARGET_2K, 110).elapsedS).toBe(460);
});

test('projects the distance of a time piece', () => {
  expect(projectFinish({ elapsedS: 600, distanceM: 2400 }, TARGET_30_MINUTES, 120).distanceM).toBe(
    7400,
  );
});

test('projects a Just Row to the next half hour', () => {
  expect(getProjectionTarget({ target: null, elapsedS: 1900 })).toEqual({
    type: 'time',
    targetValue: 3600,
  });
});
