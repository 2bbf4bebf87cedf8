import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  launchApp,
  openRouteWithReadError,
  pressControl,
  reportLayout,
  waitForIdle,
} from '@/tests/fixtures/app';
import { buildIntervalsRecord, openSummary } from '@/tests/fixtures/summary';
import { buildRecord, buildSplit } from '@/tests/fixtures/workouts';

function overrideStrokes(record, overrides) {
  return { ...record, strokes: record.strokes.map((stroke) => ({ ...stroke, ...overrides })) };
}

describe('totals', () => {
  test('shows the totals and averages', async () => {
    await openSummary(buildRecord({ avgHr: 160, maxHr: 178 }));

    const expectedLabels = [
      '8:00.0 time',
      '2,000 metres',
      '2:00.0 average /500 m',
      '24 s/min',
      '203 watts',
      '132 Cal',
      '160 avg bpm',
      '178 max bpm',
      '124 drag factor',
    ];
    for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows the start time where the workout was rowed', async () => {
    await openSummary(
      buildRecord({ startedAt: Date.parse('2027-01-07T19:30:00Z'), timeZone: 'Pacific/Auckland' }),
    );

    expect(screen.getByText('Friday 8 January 2027 · 08:30')).toBeOnTheScreen();
  });

  test.each([
    [120.5, '0.5 s faster'],
    [120, 'On target'],
    [118, '2.0 s slower'],
  ])('compares 2:00.0 with a target of %d s', async (targetPace, expectedText) => {
    await openSummary(buildRecord({ targetPace }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('omits the stroke count when the last strokes were missed', async () => {
    const record = buildRecord();
    await openSummary({ ...record, strokes: record.strokes.slice(0, 100) });

    expect(screen.queryByText('strokes')).not.toBeOnTheScreen();
  });

  test('omits the figures that an imported workout lacks', async () => {
    await openSummary(buildRecord({ source: 'imported', calories: 0, dragFactor: null }));

    expect(screen.queryAllByText(/^(Cal|drag factor)$/)).toEqual([]);
  });

  test('shows totals that are amended while it is open', async () => {
    const record = buildRecord();
    const { runtime } = await openSummary(record);

    await act(() =>
      runtime.workoutWriter.amendWorkout(buildRecord({ id: record.workout.id, durationS: 479.6 })),
    );
    await waitForIdle();

    expect(screen.getByLabelText('7:59.6 time')).toBeOnTheScreen();
  });
});

describe('splits', () => {
  test('lists a distance workout by cumulative distance', async () => {
    await openSummary();

    expect(
      screen.getByLabelText(
        '1,500 metres, 2:00.0, 2:00.0 per 500 metres, 24 strokes a minute, 203 watts',
      ),
    ).toBeOnTheScreen();
  });

  test('lists a time workout by cumulative time', async () => {
    await openSummary(buildRecord({ type: 'time' }));

    expect(screen.getByLabelText(/^6:00, 500 metres/)).toBeOnTheScreen();
  });

  test('shows the rest after each interval', async () => {
    await openSummary(buildIntervalsRecord([null, null, null, null]));

    expect(screen.getAllByText('Rest 1:00 · 42 m')).toHaveLength(4);
  });

  test('labels an interval whose result was missed', async () => {
    const record = buildIntervalsRecord([null, null, null, null]);
    record.splits[1].isEstimated = true;

    await openSummary(record);

    expect(screen.getByText('Estimated · Rest 1:00 · 42 m')).toBeOnTheScreen();
  });

  test('judges each interval against its own target', async () => {
    await openSummary(buildIntervalsRecord([125, 120, 119.9, null]));

    expect(screen.getByLabelText(/slower than target/)).toHaveTextContent(/target 1:59\.9/);
    expect(screen.getByText('2 of 3 met')).toBeOnTheScreen();
  });

  test('shows splits beyond the first 25 on request', async () => {
    const splits = Array.from({ length: 30 }, (_, index) => buildSplit({ index }));
    await openSummary({ ...buildRecord(), splits });

    await pressControl('Show more');

    expect(screen.getByLabelText(/^15,000 metres/)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test.each([
    ['Pace', '2:00.0 and 2:00.0 /500 m'],
    ['Rate', '24 and 24 s/min'],
    ['Watts', '203 and 203 W'],
    ['Heart rate', '160 and 160 bpm'],
  ])('switches to %s', async (label, expectedRange) => {
    await openSummary(buildRecord({ avgHr: 160 }));

    await pressControl(label);

    expect(
      screen.getByLabelText(`${label} over 2,000 m, between ${expectedRange}`),
    ).toBeOnTheScreen();
  });

  test('names the target line', async () => {
    await openSummary(buildRecord({ targetPace: 119 }));

    expect(screen.getByText('target 1:59.0')).toBeOnTheScreen();
  });

  test('reads out the stroke under a drag', async () => {
    await openSummary(buildRecord({ targetPace: 119 }));
    await reportLayout(324, 190);

    act(() =>
      fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 100 }, { x: 200 }, { x: 324 }]),
    );

    expect(screen.getByText('2:00.0 /500 m at 2,000 m')).toBeOnTheScreen();
  });
});

describe('stroke profile', () => {
  test.each([
    ['metric', '700 N peak force'],
    ['imperial', '157 lbf peak force'],
  ])('shows the peak force in %s units', async (units, expectedLabel) => {
    const { runtime } = await openSummary();

    act(() => runtime.settings.setState({ units }));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('keeps the drive figures when there are no force curves', async () => {
    await openSummary(overrideStrokes(buildRecord(), { forceCurve: [] }));

    expect(screen.getByText('The monitor sent no force curves for this row.')).toBeOnTheScreen();
    expect(screen.getByLabelText('1.42 m drive length')).toBeOnTheScreen();
    expect(screen.getByLabelText('0.78 s drive time')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test.each([
    ['1,340 of 2,000 m', { endReason: 'stopped', distanceM: 1340, targetValue: 2000 }],
    ['Incomplete', { endReason: 'disconnected' }],
    ['Recovered', { endReason: 'recovered' }],
    ['Saved automatically', { endReason: 'abandoned', type: 'justRow' }],
    ['Continued', { isContinued: true }],
    ['Imported', { source: 'imported' }],
  ])('labels a workout "%s"', async (expectedText, overrides) => {
    await openSummary(buildRecord(overrides));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('omits heart rate when there was no reading', async () => {
    await openSummary();

    expect(screen.queryByText(/bpm|Heart rate/)).not.toBeOnTheScreen();
  });

  test('explains the missing charts of a workout without strokes', async () => {
    await openSummary({ ...buildRecord(), splits: [], strokes: [] });

    expect(screen.getByText('No stroke data')).toBeOnTheScreen();
  });

  test('leads from an unknown id to History', async () => {
    await launchApp({ path: '/workout/unknown' });

    await pressControl('Go to History');

    expect(screen).toHavePathname('/history');
  });

  test('loads on a retry after a read error', async () => {
    const record = buildRecord();
    const { services } = await launchApp({ records: [record] });
    await openRouteWithReadError(services, `/workout/${record.workout.id}`);

    await pressControl('Try again');

    expect(screen.getByLabelText('8:00.0 time')).toBeOnTheScreen();
  });
});

describe('race', () => {
  const opponent = buildRecord({ startedAt: Date.parse('2026-12-03T18:00:00Z') });
  const opponentWorkoutId = opponent.workout.id;

  test.each([
    ['You won by 3.2 s', { durationS: 476.8 }],
    ['Your earlier row won by 1.5 s', { durationS: 481.5 }],
    ['A dead heat', {}],
    ['5.0 s ahead when you stopped', { distanceM: 1000, targetValue: 2000, durationS: 235 }],
  ])('reports "%s"', async (expectedText, overrides) => {
    await openSummary(buildRecord({ opponentWorkoutId, ...overrides }), {
      otherRecords: [opponent],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('overlays the line of the raced workout', async () => {
    await openSummary(buildRecord({ opponentWorkoutId }), { otherRecords: [opponent] });

    expect(screen.getByText('The row you raced')).toBeOnTheScreen();
  });

  test('says that the raced workout was deleted', async () => {
    await openSummary(buildRecord({ opponentWorkoutId }));

    expect(screen.getByText(/That row has been deleted/)).toBeOnTheScreen();
  });
});
