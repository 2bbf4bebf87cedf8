import { screen } from 'expo-router/testing-library';

import { launchApp, pressControl } from '@/tests/fixtures/app';

beforeEach(async () => {
  await launchApp({ settings: { hasCompletedFirstRun: false } });
  await pressControl('Find my monitor');
});

test('lists the nearby monitor after a scan on a fresh install', () => {
  expect(screen.getByRole('button', { name: 'PM5 430123456' })).toHaveTextContent(/Strong signal/);
});

test('shows "Connected" on Row Home after the monitor is pressed', async () => {
  await pressControl('PM5 430123456');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
