import { screen } from 'expo-router/testing-library';

import { pressControl } from '@/tests/fixtures/app';
import { rowWorkout, swipePage } from '@/tests/fixtures/live';

beforeEach(async () => {
  await rowWorkout({ fixedPace: 120 });
  await swipePage('left');
  await swipePage('left');
});

test('shows a non-subscriber a locked card in place of the Watts page', () => {
  expect(screen.getByText('See your watts live')).toBeOnTheScreen();
  expect(screen.queryByLabelText('203 watts')).not.toBeOnTheScreen();
});

test('opens the paywall from the locked card', async () => {
  await pressControl('Try Pro free for 2 weeks');

  expect(screen).toHavePathname('/paywall');
});

test('shows the Watts page live after the trial starts', async () => {
  await pressControl('Try Pro free for 2 weeks');

  await pressControl('Start 2-week free trial');

  expect(screen.getByRole('button', { name: /^Watts, page 3 of 7/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('203 watts')).toBeOnTheScreen();
});
