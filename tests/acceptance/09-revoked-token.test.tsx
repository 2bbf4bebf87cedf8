import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl } from '@/tests/fixtures/app';
import { launchWithLogbook, row250Meters } from '@/tests/fixtures/syncScreens';

async function finishWorkoutWithRevokedToken() {
  const app = await launchWithLogbook();
  app.services.logbookApi.oauth.revokeTokens();
  await row250Meters(app);
  await advanceTime(10_000);
  return app;
}

test('fails with Reconnect when the Logbook token is revoked', async () => {
  await finishWorkoutWithRevokedToken();

  expect(screen.getByText('Logbook failed: signed out')).toBeOnTheScreen();
  expect(screen.getByText('Reconnect')).toBeOnTheScreen();
});

test('sends the workout after reconnecting', async () => {
  const app = await finishWorkoutWithRevokedToken();

  await pressControl('Reconnect, Logbook');

  expect(screen.getByText('Logbook sent')).toBeOnTheScreen();
  expect(app.services.logbookApi.listResults()).toMatchObject([{ distance: 250, time: 600 }]);
});
