import fc from 'fast-check';

import { DISTANCE_AXIS, DURATION_AXIS, INTEGER_AXIS, PACE_AXIS } from '@/components/charts/axes';
import { listEnclosingTicks, listInnerTicks } from '@/components/charts/ticks';

test('encloses paces in round seconds', () => {
  expect(listEnclosingTicks([101.3, 113.9], PACE_AXIS, 4)).toEqual([100, 105, 110, 115]);
});

test('divides hours into half hours', () => {
  expect(listEnclosingTicks([0, 5000], DURATION_AXIS, 4)).toEqual([0, 1800, 3600, 5400]);
});

test('widens a constant value to the minimum span', () => {
  expect(listEnclosingTicks([120, 120], PACE_AXIS, 4)).toEqual([116, 118, 120, 122, 124]);
});

test('puts no negative tick below values that are all 0', () => {
  expect(listEnclosingTicks([0, 0], INTEGER_AXIS, 4)).toEqual([0, 1]);
});

test('encloses any extent within maxIntervalCount', () => {
  const value = fc.double({ min: 0, max: 1e6, noNaN: true });
  fc.assert(
    fc.property(value, value, fc.integer({ min: 2, max: 6 }), (minimum, span, maxIntervalCount) => {
      const ticks = listEnclosingTicks([minimum, minimum + span], INTEGER_AXIS, maxIntervalCount);

      expect(ticks[0]).toBeLessThanOrEqual(minimum);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(minimum + span);
      expect(ticks.length - 1).toBeLessThanOrEqual(maxIntervalCount);
    }),
  );
});

test('keeps inner ticks within an extent that is not round', () => {
  expect(listInnerTicks([0, 7212], DISTANCE_AXIS, 4)).toEqual([0, 2000, 4000, 6000]);
});
