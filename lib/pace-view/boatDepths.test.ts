import { getBoatDepths, getOverflowDirection } from '@/lib/pace-view/boatDepths';

test.each([
  ['level', 0, { rowerDepthM: 17, paceBoatDepthM: 17 }],
  ['11 m behind', -11, { rowerDepthM: 17, paceBoatDepthM: 28 }],
  ['3 m ahead', 3, { rowerDepthM: 20, paceBoatDepthM: 17 }],
  ['far behind', -900, { rowerDepthM: 17, paceBoatDepthM: 57 }],
  ['far ahead', 900, { rowerDepthM: 31, paceBoatDepthM: 14 }],
])('places the boats when the rower is %s', (_, leadM, expected) => {
  expect(getBoatDepths(leadM)).toEqual(expected);
});

test.each([
  [-41, 'up'],
  [-40, null],
  [17, null],
  [18, 'down'],
])('gives a lead of %d m the overflow direction %s', (leadM, expected) => {
  expect(getOverflowDirection(leadM)).toBe(expected);
});
