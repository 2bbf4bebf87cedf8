import { act, screen } from 'expo-router/testing-library';

import {
  createTestServices,
  launchApp,
  openRoute,
  pressControl,
  reportLayout,
  waitForIdle,
} from '@/tests/fixtures/app';
import { setSubscription } from '@/tests/fixtures/billing';
import { build2kRecord } from '@/tests/fixtures/efforts';
import {
  getButton,
  launchInsights,
  NEW_2K,
  NEW_2K_PATH,
  TWO_2K_RECORDS as records,
} from '@/tests/fixtures/insights';
import { buildRecord } from '@/tests/fixtures/workouts';

const TABS = ['Bests', 'Trends', 'Zones', 'Pacing', 'Bands'];

describe('Trends', () => {
  test('divides total time by total distance for the average split', async () => {
    await launchInsights('Trends', {
      records: [NEW_2K, buildRecord({ distanceM: 5000, durationS: 1277 })],
    });

    expect(screen.getByLabelText(/^Average split 2:01\.0,/)).toBeOnTheScreen();
  });

  test("starts weeks on the locale's first day", async () => {
    await launchInsights('Trends', {
      records,
      services: createTestServices({ getFirstWeekday: () => 0 }),
    });

    expect(screen.getByText('3–9 January')).toBeOnTheScreen();
  });

  test('reads out the month whose bar is pressed', async () => {
    await launchInsights('Trends', { records });
    await pressControl('Month', 'radio');
    await reportLayout();

    await pressControl('November 2026: 0 m');

    expect(screen.getByLabelText('Metres 0, month before 2,000')).toBeOnTheScreen();
  });

  test('pages back as far as the first workout', async () => {
    await launchInsights('Trends', { records });

    await pressControl('Earlier');

    expect(screen.getByText('12–18 October 2026')).toBeOnTheScreen();
    expect(getButton('Earlier')).toBeDisabled();
  });

  test('moves to the new week when the app returns to the foreground', async () => {
    const { services } = await launchInsights('Trends', { records });
    jest.setSystemTime(Date.parse('2027-01-11T07:00:00Z'));

    await act(async () => services.lifecycle.setForeground(true));
    await waitForIdle();

    expect(screen.getByText('11–17 January')).toBeOnTheScreen();
  });
});

describe('Zones and Pacing', () => {
  test('applies a new maximum heart rate to saved workouts at once', async () => {
    const { runtime } = await launchInsights('Zones', { records });
    expect(screen.getByLabelText('Zone 4, 152–170 bpm: 6:58')).toBeOnTheScreen();

    act(() => runtime.settings.setState({ maxHr: 170 }));

    expect(screen.getByLabelText('Zone 5, 153+ bpm: 6:58')).toBeOnTheScreen();
  });

  test('says when four weeks hold no workouts', async () => {
    await launchInsights('Zones', { records });

    await pressControl('Earlier');

    expect(screen.getByText('No rows in these four weeks.')).toBeOnTheScreen();
  });

  test('opens on the four weeks of the latest workout', async () => {
    await launchInsights('Zones', { records: [build2kRecord('2025-03-10', 425, { avgHr: 160 })] });

    expect(screen.getByLabelText('Zone 4, 152–170 bpm: 7:05')).toBeOnTheScreen();
  });

  test('gives the average heart rate of a workout without strokes', async () => {
    await launchInsights('Zones', { records: [{ ...NEW_2K, strokes: [] }] });

    expect(screen.getByText('Only an average was saved: 160 bpm')).toBeOnTheScreen();
  });

  test('gives each workout its variation and verdict', async () => {
    await launchInsights('Pacing', { records });

    expect(getButton('2,000 m')).toHaveTextContent(/±2\.1 sFade/);
  });

  test("appear on a subscriber's Summary", async () => {
    await setSubscription(await launchApp({ records, path: NEW_2K_PATH }), 'active');

    expect(screen.getByLabelText('Zone 4, 152–170 bpm: 6:58')).toBeOnTheScreen();
    expect(screen.getByLabelText('1:46.5 second half')).toBeOnTheScreen();
  });

  test("are absent from a free user's Summary", async () => {
    await launchApp({ records, path: NEW_2K_PATH });

    expect(screen.queryByText(/^(Heart-rate zones|Pacing)$/)).not.toBeOnTheScreen();
  });
});

test('makes the middle of a pressed band the default target pace, and says so', async () => {
  const { runtime } = await launchInsights('Bands', { records });

  await pressControl(/^UT1,/);

  expect(runtime.settings.getState().defaultTargetPace).toBe(122.5);
  expect(screen.getByText('Target pace set to 2:02.5')).toBeOnTheScreen();
});

test.each(TABS)('replaces the figures of %s with a preview after a lapse', async (tab) => {
  const app = await launchInsights(tab, { records });

  await setSubscription(app, 'lapsed');

  expect(getButton(/Pro/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/6:58|1:44|±/)).toEqual([]);
});

test('reads no strokes on any tab', async () => {
  const app = await launchApp({ records });
  await setSubscription(app, 'active');
  const reads = ['getAllAsync', 'getFirstAsync'].map((method) =>
    jest.spyOn(app.services.sqlConnection, method),
  );

  await openRoute('/insights');
  for (const tab of TABS) await pressControl(tab, 'tab');

  const sql = reads.flatMap((read) => read.mock.calls).join();
  expect(sql).toContain('bestEfforts');
  expect(sql).not.toContain('strokes');
});
