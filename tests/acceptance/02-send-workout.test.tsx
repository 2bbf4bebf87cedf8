import { screen } from 'expo-router/testing-library';

import { createProgram } from '@/dev/monitor/program';
import { fillField, pressControl } from '@/tests/fixtures/app';
import { getMonitorProgram, launchHome, pressAndWaitForSend } from '@/tests/fixtures/home';

let app;

beforeEach(async () => {
  app = await launchHome();
  await fillField('Workout distance', '2000');
  await pressControl('Use a target pace', 'switch');
  await fillField('Target pace', '2:00');
  await pressAndWaitForSend('Send to monitor');
});

test('loads 2,000 m with a 2:00 target on the monitor', () => {
  expect(getMonitorProgram(app)).toEqual(
    createProgram({ type: 'distance', targetValue: 2000, targetPace: 120 }),
  );
});

test('opens Live', () => {
  expect(screen).toHavePathname('/live');
});
