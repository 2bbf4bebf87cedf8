import { appendInterval } from '@/lib/plans/intervals';

const INTERVAL = { type: 'distance', targetValue: 500, targetPace: null };

test.each([
  { rests: [120, 90], expectedRests: [120, 90, 90] },
  { rests: [120, 0], expectedRests: [120, 120, 120] },
  { rests: [0, 0], expectedRests: [0, 0, 0] },
])('appending to rests of $rests gives $expectedRests', ({ rests, expectedRests }) => {
  const intervals = appendInterval(rests.map((restDurationS) => ({ ...INTERVAL, restDurationS })));

  expect(intervals.map(({ restDurationS }) => restDurationS)).toEqual(expectedRests);
});
