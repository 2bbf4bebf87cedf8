import { screen } from 'expo-router/testing-library';

import { launchApp, pressControl } from '@/tests/fixtures/app';
import { launchInsights } from '@/tests/fixtures/insights';

test('shows the empty message in History', async () => {
  await launchApp({ path: '/history' });

  expect(screen.getByText('No rows yet — connect and start rowing.')).toBeOnTheScreen();
});

test('asks a subscriber for a 2k to unlock the bands', async () => {
  await launchInsights('Bands');

  expect(screen.getByText('Row a 2k to unlock')).toBeOnTheScreen();
});

test('asks for a 2k in the free preview too', async () => {
  await launchApp({ path: '/insights' });

  await pressControl('Bands', 'tab');

  expect(screen.getByText('Row a 2k to unlock')).toBeOnTheScreen();
});
