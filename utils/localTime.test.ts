import { buildWorkout } from '@/tests/fixtures/workouts';
import { formatWorkoutStart, getWorkoutDate } from '@/utils/localTime';

test('dates a workout where it was rowed', () => {
  const startedAt = Date.parse('2027-01-07T19:00:00Z');

  expect(getWorkoutDate(buildWorkout({ startedAt, timeZone: 'Pacific/Auckland' }))).toBe(
    '2027-01-08',
  );
});

test('formats a start time that does not exist in the device time zone', () => {
  // London skips from 01:00 to 02:00 on this date.
  const startedAt = Date.parse('2027-03-28T01:30:00+09:00');

  expect(formatWorkoutStart(buildWorkout({ startedAt, timeZone: 'Asia/Tokyo' }), 'HH:mm')).toBe(
    '01:30',
  );
});
