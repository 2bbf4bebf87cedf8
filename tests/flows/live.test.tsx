import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { forceQuitApp, pressControl, relaunchApp, waitForIdle } from '@/tests/fixtures/app';
import {
  BEHIND_STYLE,
  getSplitFigure,
  NORMAL_STYLE,
  rowWorkout,
  swipePage,
} from '@/tests/fixtures/live';
import {
  advanceUntil,
  getLiveWorkout,
  launchConnectedApp,
  PLAN_2K,
  rowForSeconds,
  sendWorkout,
  setSimulator,
} from '@/tests/fixtures/rowing';
import { buildRecord } from '@/tests/fixtures/workouts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const INTERVAL_PLAN = {
  type: 'intervals',
  intervals: [125, 115, 125, 125].map((targetPace) => ({
    type: 'distance',
    targetValue: 250,
    restDurationS: 30,
    targetPace,
  })),
};

beforeEach(() => {
  notificationAsync.mockClear();
  useKeepAwake.mockClear();
});

async function rowAtPaces(app, paces, durationS) {
  for (const fixedPace of paces) {
    setSimulator(app, { fixedPace });
    await rowForSeconds(durationS);
  }
}

describe('Split view', () => {
  test('shows the figures of the monitor', async () => {
    await rowWorkout({ durationS: 60 });

    for (const label of [
      '203 watts',
      '250 metres',
      '1:00 time',
      '2:00.0 average split',
      '1,750 m to go',
      '8:00 projected',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('stays dark in the light theme', async () => {
    await rowWorkout({ settings: { theme: 'light' } });

    expect(getSplitFigure()).toHaveStyle(NORMAL_STYLE);
  });

  test('waits for the first stroke', async () => {
    await sendWorkout(await launchConnectedApp());

    expect(screen.getByText('Row to start')).toBeOnTheScreen();
  });

  test('shows dashes in the normal colour when not rowing', async () => {
    const app = await rowWorkout({ fixedPace: 125 });

    setSimulator(app, { isPaused: true });
    await rowForSeconds(12);

    expect(getSplitFigure()).toHaveTextContent('–:––');
    expect(getSplitFigure()).toHaveStyle(NORMAL_STYLE);
  });

  test('says why a split that is faster than the target is still orange', async () => {
    const app = await rowWorkout({ fixedPace: 125 });

    setSimulator(app, { fixedPace: 119 });
    await advanceUntil(() => getLiveWorkout(app).lastStroke.pace === 119);

    expect(getSplitFigure()).toHaveTextContent('1:59.0');
    expect(screen.getByLabelText('3.0 s slower, last 3 strokes')).toBeOnTheScreen();
  });

  test('judges the split against a raced row', async () => {
    await rowWorkout({
      plan: { ...PLAN_2K, targetPace: null },
      opponent: buildRecord({ durationS: 440 }),
    });

    expect(screen.getByText('10.0 s slower')).toBeOnTheScreen();
  });
});

describe('intervals', () => {
  test('shows the position in the workout', async () => {
    await rowWorkout({ plan: INTERVAL_PLAN, durationS: 110 });

    expect(screen.getByText('2 of 4 · 250 m')).toBeOnTheScreen();
  });

  test('judges each interval against its own target', async () => {
    await rowWorkout({ plan: INTERVAL_PLAN, durationS: 110 });

    expect(getSplitFigure()).toHaveStyle(BEHIND_STYLE);
  });

  test('shows the countdown, the last result and the next interval in a rest', async () => {
    await rowWorkout({ plan: INTERVAL_PLAN, durationS: 70 });

    expect(screen.getByLabelText('0:20 of rest left')).toBeOnTheScreen();
    expect(screen.getByLabelText('1:00.0 time')).toBeOnTheScreen();
    expect(screen.getByText('Next: 250 m at 1:55.0')).toBeOnTheScreen();
  });
});

describe('faults', () => {
  test('counts down while reconnecting', async () => {
    const app = await rowWorkout();

    setSimulator(app, { isInRange: false });
    await rowForSeconds(12);

    expect(screen.getByLabelText('0:48 left to reconnect')).toBeOnTheScreen();
  });

  test('does not say "Keep rowing" when the link drops before the first stroke', async () => {
    const app = await launchConnectedApp({ simulator: { startsAutomatically: false } });
    await sendWorkout(app);

    setSimulator(app, { isInRange: false });
    await waitForIdle();

    expect(screen.getByText('Wake the monitor before you start.')).toBeOnTheScreen();
  });

  test('names Bluetooth when it is turned off mid-row', async () => {
    const app = await rowWorkout();

    setSimulator(app, { bluetoothState: 'poweredOff' });
    await waitForIdle();

    expect(screen.getByText('Turn Bluetooth back on.')).toBeOnTheScreen();
  });

  test('removes the notice after reconnecting', async () => {
    const app = await rowWorkout();
    setSimulator(app, { isInRange: false });
    await rowForSeconds(12);

    setSimulator(app, { isInRange: true });
    await rowForSeconds(5);

    expect(screen.queryByText('Reconnecting')).not.toBeOnTheScreen();
  });

  test('says when storage fails', async () => {
    const app = await rowWorkout();

    app.services.sqlConnection.store.setState({ isDiskFull: true });
    await rowForSeconds(5);

    expect(screen.getByText('Can’t save to this device')).toBeOnTheScreen();
  });

  test('saves a finished row on request once storage works again', async () => {
    const app = await rowWorkout();
    app.services.sqlConnection.store.setState({ isDiskFull: true });
    await pressControl('Stop');
    const { id } = getLiveWorkout(app);

    app.services.sqlConnection.store.setState({ isDiskFull: false });
    await pressControl('Save again');

    expect(screen).toHavePathname(`/workout/${id}`);
  });
});

describe('haptics and keep-awake', () => {
  test('signals once however long the rower stays behind', async () => {
    await rowWorkout({ fixedPace: 125, durationS: 90 });

    expect(notificationAsync.mock.calls).toEqual([['warning']]);
  });

  test('does not signal a second fall behind within 20 s', async () => {
    const app = await rowWorkout({ fixedPace: 125, durationS: 3 });

    await rowAtPaces(app, [110, 140], 7);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('signals a second fall behind after 20 s', async () => {
    const app = await rowWorkout({ fixedPace: 125, durationS: 3 });

    await rowAtPaces(app, [110, 140], 20);

    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });

  test('signals Stop once', async () => {
    await rowWorkout();

    await pressControl('Stop');

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('keeps the screen awake only once there is a workout', async () => {
    const app = await launchConnectedApp();
    expect(useKeepAwake).not.toHaveBeenCalled();

    await sendWorkout(app);

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('pages', () => {
  test('unmounts a page that is swiped away', async () => {
    await rowWorkout();

    await swipePage('left');

    expect(screen.queryByLabelText(/^Split \d/)).not.toBeOnTheScreen();
  });

  test('steps from the last page to the first when the indicator is pressed', async () => {
    await rowWorkout({ settings: { lastLivePageId: 'energy' } });

    await pressControl(/Next page$/);

    expect(getSplitFigure()).toBeOnTheScreen();
  });

  test('remembers the page across a relaunch', async () => {
    const app = await rowWorkout({ settings: { lastLivePageId: 'energy' } });
    await swipePage('right');
    forceQuitApp();

    await relaunchApp(app);
    await rowForSeconds(10);
    await waitForIdle();

    expect(screen.getByRole('button', { name: /^Force, page 6 of 7/ })).toBeOnTheScreen();
  });
});
