import {
  INTERVAL_COUNT_FIELD,
  PACE_FIELD,
  REST_FIELD,
  stepValue,
  WORKOUT_FIELDS,
} from '@/lib/plans/fields';

test.each([
  [2000, 1, 2500],
  [2000, -1, 1750],
  [2137, 1, 2500],
  [2137, -1, 2000],
  [100, -1, 100],
  [42_000, 1, 42_195],
  [undefined, 1, 2000],
])('steps a distance of %s by %d to %d', (value, direction, expectedValue) => {
  expect(stepValue(WORKOUT_FIELDS.distance, value, direction)).toBe(expectedValue);
});

test('steps a pace with tenths to the next whole second', () => {
  expect(stepValue(PACE_FIELD, 112.5, 1)).toBe(113);
});

test('limits a rest to the maximum of the monitor', () => {
  expect(REST_FIELD.parse('9:56').error).toBe('Enter a time from 0:00 to 9:55.');
});

test.each(['', '1', '51', '2.5'])('names the allowed range for an interval count of %j', (text) => {
  expect(INTERVAL_COUNT_FIELD.parse(text).error).toBe(
    'Enter repeats from 2 to 50, as a whole number.',
  );
});
