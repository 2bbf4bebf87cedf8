import { screen } from 'expo-router/testing-library';

import { build2kRecord } from '@/tests/fixtures/efforts';
import { launchInsights } from '@/tests/fixtures/insights';

const records = [
  build2kRecord('2026-11-02', 430),
  build2kRecord('2026-11-23', 418),
  build2kRecord('2026-12-14', 425),
];

test('shows 6:58 as the best of 2k rows of 7:10, 6:58 and 7:05', async () => {
  await launchInsights('Bests', { records });

  expect(screen.getByRole('button', { name: '2k' })).toHaveTextContent(/6:58\.0$/);
});

test('bases the pace bands on 1:44.5', async () => {
  await launchInsights('Bands', { records });

  expect(screen.getByLabelText('1:44.5 base split /500 m')).toBeOnTheScreen();
});
