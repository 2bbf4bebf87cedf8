import { screen } from 'expo-router/testing-library';

import { advanceTime, openRoute } from '@/tests/fixtures/app';
import { launchWithLogbook, row250Meters, setAirplaneMode } from '@/tests/fixtures/syncScreens';

async function finishRowOffline() {
  const app = await launchWithLogbook();
  await setAirplaneMode(app, true);
  await row250Meters(app);
}

test('opens the Summary at once in airplane mode', async () => {
  await finishRowOffline();

  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('keeps the badge pending in airplane mode', async () => {
  await finishRowOffline();

  await advanceTime(120_000);

  expect(screen.getByText('Logbook pending')).toBeOnTheScreen();
  expect(screen.getByText(/will be sent when you’re back online/)).toBeOnTheScreen();
});

test('lists the row in History as waiting', async () => {
  await finishRowOffline();

  await openRoute('/history');

  expect(screen.getByText('250 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
});
