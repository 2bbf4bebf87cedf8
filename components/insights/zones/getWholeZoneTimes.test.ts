import { getWholeZoneTimes } from '@/components/insights/zones/getWholeZoneTimes';

const LOWER_BOUNDS = [95, 114, 133, 152, 171];

test('keeps the sum of the zones equal to the duration', () => {
  const histogram = { 100: 7.6, 140: 15.7, 180: 36.7 };

  const { zoneDurationsS } = getWholeZoneTimes([histogram], 60, LOWER_BOUNDS);

  expect(zoneDurationsS).toEqual([7, 0, 16, 0, 37]);
});
