import { screen } from 'expo-router/testing-library';

import { advanceTime, openRoute } from '@/tests/fixtures/app';
import {
  connectDestinations,
  launchWithLogbook,
  row250Meters,
  setAirplaneMode,
} from '@/tests/fixtures/syncScreens';

async function finishWorkoutOffline() {
  const app = await launchWithLogbook();
  await connectDestinations(app, ['health', 'sharing', 'cloud']);
  await setAirplaneMode(app, true);
  await row250Meters(app);
}

test('opens the Summary at once in airplane mode', async () => {
  await finishWorkoutOffline();

  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('keeps the badge of each network destination pending', async () => {
  await finishWorkoutOffline();

  await advanceTime(120_000);

  expect(screen.getAllByText(/^(Logbook|Strava|iCloud|Drive) pending$/)).toHaveLength(3);
  expect(screen.getByText(/will be sent when you’re back online/)).toBeOnTheScreen();
});

test('writes to the health store, which needs no network', async () => {
  await finishWorkoutOffline();

  await advanceTime(120_000);

  expect(screen.getByText(/^Health.* sent$/)).toBeOnTheScreen();
});

test('lists the workout in History as waiting', async () => {
  await finishWorkoutOffline();

  await openRoute('/history');

  expect(screen.getByText('250 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
});
