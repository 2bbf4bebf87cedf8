import { screen } from 'expo-router/testing-library';

import { forceQuitApp, openRoute, pressControl, relaunchApp } from '@/tests/fixtures/app';
import { listAllWorkouts } from '@/tests/fixtures/database';
import {
  getLiveWorkout,
  launchConnectedApp,
  rowForSeconds,
  rowToFinish,
  setSimulator,
  startWorkout,
} from '@/tests/fixtures/rowing';

const PLAN_500_M = { type: 'distance', targetValue: 500, targetPace: null };
/** 2 s at a pace of 2:00. */
const BATCH_DISTANCE_M = 8.4;

async function rowAndForceQuit() {
  const app = await launchConnectedApp({ simulator: { fixedPace: 120 } });
  await startWorkout(app, PLAN_500_M);
  await rowForSeconds(61);
  const { distanceM } = getLiveWorkout(app);
  forceQuitApp();
  return { app, distanceM };
}

test('saves the row up to the last batch at the next launch', async () => {
  const { app, distanceM } = await rowAndForceQuit();
  setSimulator(app, { isInRange: false });

  const { runtime } = await relaunchApp(app);

  const [workout] = await listAllWorkouts(runtime.database);
  expect(workout.status).toBe('saved');
  expect(workout.distanceM).toBeLessThanOrEqual(distanceM);
  expect(workout.distanceM).toBeGreaterThan(distanceM - BATCH_DISTANCE_M);
});

test('lists the row in History, and its Summary says that it was recovered', async () => {
  const { app } = await rowAndForceQuit();
  setSimulator(app, { isInRange: false });
  await relaunchApp(app);

  await openRoute('/history');
  await pressControl(/254 of 500 m/);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('records the rest of the piece as a continued row when the rower goes on', async () => {
  const { app } = await rowAndForceQuit();

  const relaunchedApp = await relaunchApp(app);
  await rowForSeconds(2);
  expect(screen).toHavePathname('/live');
  await rowToFinish(relaunchedApp);

  expect(await listAllWorkouts(relaunchedApp.runtime.database)).toMatchObject([
    { distanceM: 254.1, isContinued: false },
    { distanceM: 245.9, isContinued: true },
  ]);
});
