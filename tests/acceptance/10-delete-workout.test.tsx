import { screen } from 'expo-router/testing-library';

import { pressControl } from '@/tests/fixtures/app';
import { build2kRecord } from '@/tests/fixtures/efforts';
import { deleteOpenWorkout } from '@/tests/fixtures/history';
import { launchInsights } from '@/tests/fixtures/insights';
import { buildRecord } from '@/tests/fixtures/workouts';

const records = [
  build2kRecord('2027-01-05', 430),
  buildRecord({ distanceM: 5000, durationS: 1200 }),
];

async function delete5kFromHistory() {
  await pressControl('History', 'tab');
  await pressControl('5,000 m');
  await deleteOpenWorkout();
}

test('removes a deleted workout from History', async () => {
  await launchInsights('Trends', { records });

  await delete5kFromHistory();

  expect(screen.getByRole('button', { name: '2,000 m' })).toBeOnTheScreen();
  expect(screen.getByText('1 row · 2,000 m')).toBeOnTheScreen();
  expect(screen.queryByText('5,000 m')).not.toBeOnTheScreen();
});

test('subtracts a deleted workout from Trends', async () => {
  await launchInsights('Trends', { records });
  expect(screen.getByLabelText('Metres 7,000, last week 0')).toBeOnTheScreen();

  await delete5kFromHistory();
  await pressControl('Insights', 'tab');

  expect(screen.getByLabelText('Metres 2,000, last week 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time 7:10, last week 0:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions 1, last week 0')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Average split 1:47\.5,/)).toBeOnTheScreen();
});
