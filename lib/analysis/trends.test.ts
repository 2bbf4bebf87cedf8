import { pairs } from 'd3-array';
import fc from 'fast-check';

import { getFourWeekRange, listTrendRanges, sumByPeriod } from '@/lib/analysis/trends';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };

test.each([
  [1, WEEK],
  [0, { from: '2027-01-03', to: '2027-01-09' }],
  [6, { from: '2027-01-02', to: '2027-01-08' }],
])('starts weeks on weekday %i', (firstWeekday, expected) => {
  expect(listTrendRanges('week', '2027-01-08', 0, firstWeekday).at(-1)).toEqual(expected);
});

test('ends the second page of months a year earlier', () => {
  expect(listTrendRanges('month', '2029-02-10', 1, 1).at(-1)).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('starts each period on the day after the previous one ends', () => {
  const date = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      fc.constantFrom('week', 'month'),
      date,
      fc.nat(5),
      fc.nat(6),
      (unit, lastDate, pageIndex, firstWeekday) => {
        const ranges = listTrendRanges(
          unit,
          lastDate.toISOString().slice(0, 10),
          pageIndex,
          firstWeekday,
        );

        expect(
          pairs(ranges, (previous, next) => Date.parse(next.from) - Date.parse(previous.to)),
        ).toEqual(Array(12).fill(86_400_000));
      },
    ),
  );
});

test.each([
  [0, { from: '2026-12-12', to: '2027-01-08' }],
  [1, { from: '2026-11-14', to: '2026-12-11' }],
])('covers 28 days on four-week page %i', (pageIndex, expected) => {
  expect(getFourWeekRange('2027-01-08', pageIndex)).toEqual(expected);
});

test('sums the days from the first to the last of a period', () => {
  const days = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map((localDate) => ({
    localDate,
    distanceM: 2000,
    durationS: 480,
    workoutCount: 1,
  }));

  expect(sumByPeriod([WEEK], days)).toEqual([
    { ...WEEK, distanceM: 4000, durationS: 960, workoutCount: 2 },
  ]);
});

test('keeps a period without workouts', () => {
  expect(sumByPeriod([WEEK], [])).toEqual([
    { ...WEEK, distanceM: 0, durationS: 0, workoutCount: 0 },
  ]);
});
