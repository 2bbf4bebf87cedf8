import { act, screen } from 'expo-router/testing-library';

import {
  createTestServices,
  launchApp,
  openRoute,
  pressControl,
  reportLayout,
  setWindowSize,
  waitForIdle,
} from '@/tests/fixtures/app';
import { setSubscription } from '@/tests/fixtures/billing';
import { build2kRecord } from '@/tests/fixtures/efforts';
import { launchInsights } from '@/tests/fixtures/insights';
import { buildRecord, buildSplit } from '@/tests/fixtures/workouts';

const TABS = ['Bests', 'Trends', 'Zones', 'Pacing', 'Bands'];
const OLD_2K = build2kRecord('2026-10-14', 425);
const NEW_2K = {
  ...build2kRecord('2027-01-08', 418, { avgHr: 160 }),
  splits: [102, 103, 106, 107].map((durationS, index) => buildSplit({ index, durationS })),
};
const NEW_2K_PATH = `/workout/${NEW_2K.workout.id}`;
const records = [OLD_2K, NEW_2K];

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('Bests', () => {
  test('says that an effort lies inside a longer row', async () => {
    await launchInsights('Bests', { records });

    expect(getButton('1k')).toHaveTextContent(/Within your 2,000 m row/);
  });

  test('gives time bests in metres, with their recent gain', async () => {
    await launchInsights('Bests', { records });

    await pressControl('Time', 'radio');

    expect(getButton('4 min')).toHaveTextContent(/19 m further.*1,148 m$/);
  });

  test('shows how a best improved', async () => {
    await launchInsights('Bests', { records });

    await pressControl('2k');

    expect(screen.getByLabelText('2 bests, from 7:05.0 to 6:58.0')).toBeOnTheScreen();
  });

  test('opens the row of a best', async () => {
    await launchInsights('Bests', { records });
    await pressControl('2k');

    await pressControl('Open this row');

    expect(screen).toHavePathname(NEW_2K_PATH);
  });

  test('offers to race a best', async () => {
    await launchInsights('Bests', { records });

    await pressControl('2k');

    expect(getButton('Race this row')).toBeEnabled();
  });

  test('shows a best beside the list on a tablet', async () => {
    setWindowSize(1180, 820);
    await launchInsights('Bests', { records });

    await pressControl('1k');

    expect(screen).toHavePathname('/insights');
    expect(screen.getByLabelText('3:29.0 your best 1k')).toBeOnTheScreen();
  });

  test('loads on a retry after a failed read', async () => {
    const app = await launchApp({ records });
    await setSubscription(app, 'active');
    const read = jest
      .spyOn(app.services.sqlConnection, 'getAllAsync')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await openRoute('/insights');
    read.mockRestore();

    await pressControl('Try again');

    expect(screen.getByText('6:58.0')).toBeOnTheScreen();
  });

  test('celebrates a new best on its Summary', async () => {
    await launchApp({ records, path: NEW_2K_PATH });

    expect(getButton('New best 2k')).toHaveTextContent(/7\.0 s faster/);
  });

  test('marks only the holder of a best in History', async () => {
    await launchApp({ records, path: '/history' });

    expect(getButton('Best')).toHaveTextContent(/6:58\.0/);
  });
});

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

  test('pages back as far as the first row', async () => {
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
  test('applies a new maximum heart rate to saved rows at once', async () => {
    const { runtime } = await launchInsights('Zones', { records });
    expect(screen.getByLabelText('Zone 4, 152–170 bpm: 6:58')).toBeOnTheScreen();

    act(() => runtime.settings.setState({ maxHr: 170 }));

    expect(screen.getByLabelText('Zone 5, 153+ bpm: 6:58')).toBeOnTheScreen();
  });

  test('says when four weeks hold no rows', async () => {
    await launchInsights('Zones', { records });

    await pressControl('Earlier');

    expect(screen.getByText('No rows in these four weeks.')).toBeOnTheScreen();
  });

  test('gives each row its variation and verdict', async () => {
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

test('locks the link to a best for a free user', async () => {
  await launchApp({ records, path: '/best/2000m' });

  expect(screen.getByText('You have 5 personal bests')).toBeOnTheScreen();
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
