import { isSameWorkout } from '@/lib/sync/destinations/logbook/resultKey';

const KEY = { date: '2027-01-08 06:50:41', distance: 2000, time: 4800 };
const SPRINT_KEY = { date: '2027-01-08 06:50:41', distance: 100, time: 205 };

test.each([
  ['a clock that is 3 minutes behind', { date: '2027-01-08 06:47:00' }],
  ['totals that were rounded up', { distance: 2001, time: 4801 }],
  ['no time of day', { date: '2027-01-08 00:00:00' }],
])('matches a result with %s', (_, overrides) => {
  expect(isSameWorkout(KEY, { ...KEY, ...overrides })).toBe(true);
});

test.each([
  ['an immediate repetition', { date: '2027-01-08 06:58:00' }],
  ['another distance', { distance: 2002 }],
  ['another time', { time: 4802 }],
  ['a manual entry on the next day', { date: '2027-01-09 00:00:00' }],
])('does not match %s', (_, overrides) => {
  expect(isSameWorkout(KEY, { ...KEY, ...overrides })).toBe(false);
});

test('matches a sprint whose date has no seconds', () => {
  expect(isSameWorkout(SPRINT_KEY, { ...SPRINT_KEY, date: '2027-01-08 06:50:00' })).toBe(true);
});

test('does not match an equal sprint within the same minute', () => {
  expect(isSameWorkout(SPRINT_KEY, { ...SPRINT_KEY, date: '2027-01-08 06:50:02' })).toBe(false);
});
