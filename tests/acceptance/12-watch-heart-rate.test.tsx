import { act, screen } from 'expo-router/testing-library';

import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import {
  advanceTime,
  createTestServices,
  launchApp,
  pressControl,
  waitForIdle,
} from '@/tests/fixtures/app';
import {
  getLiveWorkout,
  launchConnectedApp,
  rowForSeconds,
  startWorkout,
} from '@/tests/fixtures/rowing';

async function setWatch(app, state) {
  await act(async () => app.services.watchConnection.store.setState(state));
  await waitForIdle();
}

function getWatch(app) {
  return app.services.watchConnection.store.getState();
}

async function rowWithWatch(simulator = {}) {
  const app = await launchConnectedApp({
    settings: { isWatchEnabled: true },
    simulator: { fixedPace: 120, ...simulator },
  });
  await startWorkout(app);
  await rowForSeconds(30);
  return app;
}

async function loseWatch(app) {
  await setWatch(app, { isOutOfRange: true });
  await rowForSeconds(16);
}

describe('while the companion streams', () => {
  test('Live shows its heart rate', async () => {
    await rowWithWatch();

    await rowForSeconds(180);

    expect(screen.getByLabelText(/16\d.*(bpm|beats)/)).toBeOnTheScreen();
  });

  test('the stored strokes carry heart rates', async () => {
    const app = await rowWithWatch();
    const { id } = getLiveWorkout(app);

    await pressControl('Stop');

    const { strokes } = await findWorkoutRecord(app.runtime.database, id);
    // The first stroke can precede the companion's first sample.
    const laterStrokes = strokes.slice(1);
    expect(laterStrokes.length).toBeGreaterThan(8);
    expect(laterStrokes.filter(({ hr }) => hr === null)).toEqual([]);
  });

  test('the watch takes priority over a strap', async () => {
    const app = await rowWithWatch({ hasHeartRateStrap: true });

    expect(getLiveWorkout(app).heartRateSource).toMatch(/appleWatch|wearOs/);
  });

  test('the companion receives the split, marked when behind', async () => {
    const app = await rowWithWatch({ fixedPace: 125.5 });

    expect(getWatch(app).lastPhoneMessage).toMatchObject({ split: '2:05', isBehind: true });
  });

  test('the companion stops after the workout ends', async () => {
    const app = await rowWithWatch();

    await pressControl('Stop');
    await advanceTime(12_000);

    expect(getWatch(app).isRunning).toBe(false);
  });
});

describe('when the watch is lost', () => {
  test('Live says so', async () => {
    await loseWatch(await rowWithWatch());

    expect(screen.getByText('Watch signal lost')).toBeOnTheScreen();
  });

  test('the workout continues without a heart rate', async () => {
    const app = await rowWithWatch();

    await loseWatch(app);

    expect(getLiveWorkout(app)).toMatchObject({ phase: 'rowing', hr: null });
  });

  test('a strap takes over', async () => {
    const app = await rowWithWatch({ hasHeartRateStrap: true });

    await loseWatch(app);

    expect(getLiveWorkout(app).heartRateSource).toBe('strap');
  });

  test('the notice disappears when the watch returns', async () => {
    const app = await rowWithWatch();
    await loseWatch(app);

    await setWatch(app, { isOutOfRange: false });
    await rowForSeconds(3);

    expect(screen.queryByText('Watch signal lost')).toBeNull();
  });
});

describe('Apps & Devices', () => {
  test('turns the watch on', async () => {
    await launchApp({ path: '/apps-devices' });

    await pressControl(/watch/i, 'switch');

    expect(screen.getByText(/^Ready · Starts when you row/)).toBeOnTheScreen();
  });

  test.each([
    [{ availability: 'notPaired' }, /^None paired · Pair one/],
    [{ availability: 'notInstalled' }, /^Not installed · (Add|Get) Pacelane/],
    [{ isRunning: true }, 'Streaming · 72 bpm'],
  ])('describes a watch with %j', async (watchState, expectedText) => {
    const app = await launchApp({ settings: { isWatchEnabled: true }, path: '/apps-devices' });

    await setWatch(app, watchState);
    await advanceTime(2000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('explains the strap on a tablet', async () => {
    await launchApp({ services: createTestServices({ isTablet: true }), path: '/apps-devices' });

    expect(screen.getByText(/^Watches pair only with phones/)).toBeOnTheScreen();
  });
});
