import { formatCount, formatDuration, formatMeters, formatPace, joinNames } from '@/utils/format';

test.each([
  [0, '0'],
  [1396.6, '1,396'],
  [1234567, '1,234,567'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatMeters(distanceM)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.99, '0:59'],
  [3600, '1:00:00'],
  [35999, '9:59:59'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('truncates a pace to a tenth', () => {
  expect(formatPace(119.99)).toBe('1:59.9');
});

test('keeps a tenth that floating-point division leaves just short', () => {
  expect(formatPace(104.29999999999998)).toBe('1:44.3');
});

test('shows a dash for a missing pace', () => {
  expect(formatPace(null)).toBe('–');
});

test.each([
  [1, '1 row'],
  [1200, '1,200 rows'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'row')).toBe(expected);
});

test.each([
  [['Logbook'], 'Logbook'],
  [['Logbook', 'Health', 'Strava'], 'Logbook, Health and Strava'],
])('joins %j as %s', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});
