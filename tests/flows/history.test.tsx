import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  createTestServices,
  launchApp,
  openRoute,
  pressControl,
  setWindowSize,
  waitForIdle,
} from '@/tests/fixtures/app';
import { buildRecord } from '@/tests/fixtures/workouts';

const EMPTY_MESSAGE = 'No rows yet — connect and start rowing.';

function buildRecordAt(isoTime, overrides = {}) {
  return { ...buildRecord({ startedAt: Date.parse(isoTime), ...overrides }), strokes: [] };
}

const DECEMBER_5K = buildRecordAt('2026-12-31T10:00:00Z', { distanceM: 5000, durationS: 1250 });
const JANUARY_TIMED = buildRecordAt('2027-01-05T10:00:00Z', {
  type: 'time',
  distanceM: 7212,
  durationS: 1800,
});
const JANUARY_2K = buildRecordAt('2027-01-07T10:00:00Z');
const RECORDS = [JANUARY_TIMED, DECEMBER_5K, JANUARY_2K];

function openHistory(records = RECORDS, options = {}) {
  return launchApp({ records, path: '/history', ...options });
}

async function openCalendar(records = RECORDS, options = {}) {
  await openHistory(records, options);
  await pressControl('Calendar', 'tab');
}

function listCardTitles() {
  return screen.queryAllByText(/^([\d,]+ m|\d+:\d\d)$/).map((text) => text.props.children);
}

async function deleteOpenWorkout() {
  await pressControl('Delete this row');
  await pressControl('Delete');
}

describe('list', () => {
  test('puts the newest workout first', async () => {
    await openHistory();

    expect(listCardTitles()).toEqual(['2,000 m', '30:00', '5,000 m']);
  });

  test('totals each month', async () => {
    await openHistory();

    expect(screen.getByText('2 rows · 9,212 m')).toBeOnTheScreen();
    expect(screen.getByText('1 row · 5,000 m')).toBeOnTheScreen();
  });

  test('filters the cards and totals by type', async () => {
    await openHistory();

    await pressControl('Time');

    expect(listCardTitles()).toEqual(['30:00']);
    expect(screen.getByText('1 row · 7,212 m')).toBeOnTheScreen();
  });

  test('names a filter that has no workouts', async () => {
    await openHistory();

    await pressControl('Intervals');

    expect(screen.getByText('No interval rows yet')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const firstPageRecords = Array.from({ length: 40 }, () =>
      buildRecordAt('2027-01-07T10:00:00Z'),
    );
    await openHistory([...firstPageRecords, DECEMBER_5K]);

    fireEvent.scroll(screen.getByText('January 2027'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 2400 },
        contentSize: { width: 390, height: 3244 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await waitForIdle();

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('adds a workout that is saved while it is open', async () => {
    const { runtime } = await openHistory([]);

    await act(() => runtime.workoutWriter.saveWorkout(JANUARY_2K, { needsSyncJobs: false }));
    await waitForIdle();

    expect(listCardTitles()).toEqual(['2,000 m']);
  });

  test('opens the Summary of a card', async () => {
    await openHistory();

    await pressControl(/30:00/);

    expect(screen).toHavePathname(`/workout/${JANUARY_TIMED.workout.id}`);
  });

  test('drops a workout that was deleted on its Summary', async () => {
    await openHistory();
    await pressControl(/30:00/);

    await deleteOpenWorkout();

    expect(listCardTitles()).toEqual(['2,000 m', '5,000 m']);
  });

  test.each([
    ['Connect your rower', '/connect'],
    ['Bring in past rows', '/import'],
  ])('offers "%s" when empty', async (buttonName, expectedPath) => {
    await openHistory([]);

    await pressControl(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  test('loads on a retry after a read error', async () => {
    const { services } = await launchApp({ records: [JANUARY_2K] });
    const readSpy = jest
      .spyOn(services.sqlConnection, 'getAllAsync')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await openRoute('/history');
    readSpy.mockRestore();

    await pressControl('Try again');

    expect(listCardTitles()).toEqual(['2,000 m']);
  });
});

describe('calendar', () => {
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
    await openCalendar([...RECORDS, buildRecordAt('2026-04-30T10:00:00Z')]);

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
});

describe('on a tablet', () => {
  beforeEach(() => setWindowSize(1180, 820));

  test('shows the newest workout beside the list', async () => {
    await openHistory();

    expect(screen.getByLabelText('8:00.0 time')).toBeOnTheScreen();
  });

  test('shows a pressed workout without leaving History', async () => {
    await openHistory();

    await pressControl(/30:00/);

    expect(screen.getByLabelText('7,212 metres')).toBeOnTheScreen();
    expect(screen).toHavePathname('/history');
  });

  test('returns to the newest workout after a deletion', async () => {
    await openHistory();
    await pressControl(/30:00/);

    await deleteOpenWorkout();

    expect(screen.getByLabelText('8:00.0 time')).toBeOnTheScreen();
  });

  test('shows the empty message after the only workout is deleted', async () => {
    await openHistory([JANUARY_2K]);

    await deleteOpenWorkout();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});
