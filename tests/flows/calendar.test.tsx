import { screen } from 'expo-router/testing-library';

import { advanceTime, createTestServices, pressControl, waitForIdle } from '@/tests/fixtures/app';
import {
  buildRecordAt,
  HISTORY_RECORDS,
  JANUARY_2K,
  listCardTitles,
  openHistory,
} from '@/tests/fixtures/history';

async function openCalendar(records = HISTORY_RECORDS, options = {}) {
  await openHistory(records, options);
  await pressControl('Calendar', 'tab');
}

test('adds up the metres of a day', async () => {
  await openCalendar([JANUARY_2K, buildRecordAt('2027-01-07T18:00:00Z')]);

  expect(screen.getByLabelText('Thursday 7 January, 4,000 m')).toBeOnTheScreen();
});

test('lists the workouts of the pressed day', async () => {
  await openCalendar();

  await pressControl('Tuesday 5 January, 7,212 m');

  expect(listCardTitles()).toEqual(['30:00']);
});

test('says that a day has no workouts', async () => {
  await openCalendar();

  await pressControl('Wednesday 6 January, no rows');

  expect(screen.getByText('No rows on this day.')).toBeOnTheScreen();
});

test('goes back no further than the month of the first workout', async () => {
  await openCalendar();

  await pressControl('Back a year');

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('shows season and lifetime metres', async () => {
  await openCalendar([...HISTORY_RECORDS, buildRecordAt('2026-04-30T10:00:00Z')]);

  expect(screen.getByLabelText('14,212 2026/27 season metres')).toBeOnTheScreen();
  expect(screen.getByLabelText('16,212 lifetime metres')).toBeOnTheScreen();
});

test('starts the week on the first weekday of the locale', async () => {
  await openCalendar([], { services: createTestServices({ getFirstWeekday: () => 0 }) });

  const [firstHeading] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstHeading).toHaveTextContent('Sun');
});

test.each([
  ['at 00:55 in summer time', '2026-06-30T23:55:00Z', 'Europe/London', 'Wednesday 1 July'],
  ['before the clocks go back', '2026-10-24T23:55:00Z', 'Europe/London', 'Sunday 25 October'],
  ['after the clocks go back', '2026-10-25T23:30:00Z', 'Europe/London', 'Sunday 25 October'],
  ['after the clocks go forward', '2026-03-29T23:30:00Z', 'Europe/London', 'Monday 30 March'],
  ['east of the device', '2026-11-30T19:30:00Z', 'Pacific/Auckland', 'Tuesday 1 December'],
  ['west of the device', '2027-01-01T03:00:00Z', 'America/Los_Angeles', 'Thursday 31 December'],
])('puts a workout rowed %s on its local date', async (_, isoTime, timeZone, expectedDay) => {
  await openCalendar([buildRecordAt(isoTime, { timeZone })]);

  await pressControl('Back a year');

  expect(screen.getByLabelText(`${expectedDay}, 2,000 m`)).toBeOnTheScreen();
});

test('adds the whole metres that the cards show', async () => {
  const overrides = { type: 'justRow', distanceM: 1396.6 };
  await openCalendar([
    buildRecordAt('2027-01-07T10:00:00Z', overrides),
    buildRecordAt('2027-01-07T18:00:00Z', overrides),
  ]);

  expect(screen.getByText('2 rows · 2,792 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('2,792 lifetime metres')).toBeOnTheScreen();
});

test('moves to the new month at midnight', async () => {
  jest.setSystemTime(Date.parse('2027-01-31T23:59:00Z'));
  await openCalendar();

  await advanceTime(60_000);
  await waitForIdle();

  expect(screen.getByLabelText('Today, Monday 1 February, no rows')).toBeOnTheScreen();
});
