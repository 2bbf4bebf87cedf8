import {
  getLeadM,
  getPaceDifferenceS,
  isBehindPace,
  locatePaceBoat,
} from '@/lib/analysis/paceBoat';
import { buildRecord } from '@/tests/fixtures/workouts';

test('puts the pace boat at elapsed × 500 / targetPace', () => {
  expect(locatePaceBoat({ elapsedS: 300, targetPace: 120 }, null)).toEqual({
    pace: 120,
    distanceM: 1250,
  });
});

test('has no pace boat without a target pace or an opponent', () => {
  expect(locatePaceBoat({ elapsedS: 300, targetPace: null }, null)).toBeNull();
});

test('follows the opponent in preference to the target pace', () => {
  const opponent = buildRecord({ distanceM: 2000, durationS: 400 });

  expect(locatePaceBoat({ elapsedS: 100, targetPace: 120 }, opponent)).toEqual({
    pace: 100,
    distanceM: 500,
  });
});

test.each([
  [1239, -11],
  [1249.6, 0],
  [1253, 3],
])('gives a rower at %d m a lead of %d m over a boat at 1,250 m', (rowerDistanceM, expected) => {
  expect(getLeadM(rowerDistanceM, { pace: 120, distanceM: 1250 })).toBe(expected);
});

test('reports the pace difference in tenths', () => {
  expect(getPaceDifferenceS(118.47, 120)).toBe(-1.6);
});

test.each([
  [120.1, true],
  [120.09, false],
  [120, false],
  [118, false],
  [null, false],
])('decides whether a pace of %s is behind 2:00', (pace, expected) => {
  expect(isBehindPace(pace, 120)).toBe(expected);
});
