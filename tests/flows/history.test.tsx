import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  fillField,
  launchApp,
  openRouteWithReadError,
  pressControl,
  setWindowSize,
  waitForIdle,
} from '@/tests/fixtures/app';
import {
  buildRecordAt,
  DECEMBER_5K,
  deleteOpenWorkout,
  JANUARY_2K,
  JANUARY_TIMED,
  listCardTitles,
  openHistory,
} from '@/tests/fixtures/history';
import { launchConnectedApp } from '@/tests/fixtures/rowing';

const EMPTY_MESSAGE = 'No rows yet — connect and start rowing.';

function buildIntervals(...distancesM) {
  return distancesM.map((targetValue) => ({
    type: 'distance',
    targetValue,
    restDurationS: 60,
    targetPace: null,
  }));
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

  test.each([
    ['2,000 m · 8:00.0 · 24 s/min', { type: 'intervals', intervals: buildIntervals(1500, 500) }],
    ['8:00.0 · 24 s/min', { type: 'intervals', intervals: buildIntervals(1000, 1000) }],
    [
      'Ended early · 2,000 m · 8:00.0',
      { type: 'intervals', intervals: buildIntervals(2000, 2000), endReason: 'stopped' },
    ],
    ['Continued · 8:00.0 · 24 s/min', { isContinued: true }],
    ['Incomplete · 8:00.0 · 24 s/min', { endReason: 'disconnected' }],
  ])('describes a workout as "%s"', async (expectedDetails, overrides) => {
    await openHistory([buildRecordAt('2027-01-07T10:00:00Z', overrides)]);

    expect(screen.getByText(expectedDetails)).toBeOnTheScreen();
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

  test('updates the card of an amended workout', async () => {
    const { runtime } = await openHistory([JANUARY_2K]);
    const workout = { ...JANUARY_2K.workout, durationS: 479.6 };

    await act(() => runtime.workoutWriter.amendWorkout({ ...JANUARY_2K, workout }));
    await waitForIdle();

    expect(screen.getByText(/^7:59\.6/)).toBeOnTheScreen();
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

  test('leads to Row Home when empty with a monitor connected', async () => {
    await launchConnectedApp({ path: '/history' });

    await pressControl('Start rowing');

    expect(screen).toHavePathname('/');
  });

  test('loads on a retry after a read error', async () => {
    const { services } = await launchApp({ records: [JANUARY_2K] });
    await openRouteWithReadError(services, '/history');

    await pressControl('Try again');

    expect(listCardTitles()).toEqual(['2,000 m']);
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

  test('keeps the pressed workout selected after its note is edited', async () => {
    await openHistory();
    await pressControl(/30:00/);
    await pressControl('Add a note');
    await fillField('How did it feel?', 'Steady');

    await pressControl('Save');

    expect(screen.getByLabelText('Edit note: Steady')).toBeOnTheScreen();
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
