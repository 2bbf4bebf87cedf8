import { convertPaceToWatts, getAveragePace, getAverageWatts } from '@/lib/analysis/pace';

test('converts a 2:00 pace to 202.5 W', () => {
  expect(convertPaceToWatts(120)).toBeCloseTo(202.5, 1);
});

test('truncates the average pace to a tenth', () => {
  expect(getAveragePace(1396, 393.6)).toBe(140.9);
});

test('gives a pace of 0 without distance', () => {
  expect(getAveragePace(0, 10)).toBe(0);
});

test('gives 179 W for 100 m in 25 s', () => {
  expect(getAverageWatts(100, 25)).toBe(179);
});
