import { screen } from 'expo-router/testing-library';

import { advanceTime } from '@/tests/fixtures/app';
import { launchWithLogbook, row250Meters, setAirplaneMode } from '@/tests/fixtures/syncScreens';

test('sends a workout to the Logbook as soon as the network returns', async () => {
  const app = await launchWithLogbook();
  await setAirplaneMode(app, true);
  await row250Meters(app);
  await advanceTime(120_000);

  await setAirplaneMode(app, false);

  expect(screen.getByText('Logbook sent')).toBeOnTheScreen();
  expect(app.services.logbookApi.listResults()).toMatchObject([
    { distance: 250, time: 600, workout_type: 'FixedDistanceSplits', stroke_data: true },
  ]);
});
