import { getMonthRange, getSeasonRange, listWeeks, shiftMonth } from '@/utils/calendar';

test('includes the leap day in February', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('shifts a month across the start of daylight saving', () => {
  expect(shiftMonth('2026-03-01', 1)).toBe('2026-04-01');
});

test.each([
  ['2026-04-30', { from: '2025-05-01', to: '2026-04-30' }],
  ['2026-05-01', { from: '2026-05-01', to: '2027-04-30' }],
])('finds the season of %s', (date, expectedRange) => {
  expect(getSeasonRange(date)).toEqual(expectedRange);
});

test.each([
  [1, '2026-12-28'],
  [0, '2026-12-27'],
  [6, '2026-12-26'],
])('starts weeks on weekday %d', (firstWeekday, expectedDate) => {
  expect(listWeeks(getMonthRange('2027-01-08'), firstWeekday)[0][0]).toBe(expectedDate);
});

test('lists each date once in a month when daylight saving ends', () => {
  const dates = listWeeks(getMonthRange('2026-10-01'), 1).flat();

  expect(dates.slice(26, 30)).toEqual(['2026-10-24', '2026-10-25', '2026-10-26', '2026-10-27']);
});
