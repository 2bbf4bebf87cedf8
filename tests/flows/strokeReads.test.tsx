import { act, screen } from 'expo-router/testing-library';

import { launchApp, openRoute, pressControl, waitForIdle } from '@/tests/fixtures/app';
import { setSubscription } from '@/tests/fixtures/billing';
import { buildRecord } from '@/tests/fixtures/workouts';

const RECORD = buildRecord({ avgHr: 150 });

/** Returns a function that lists the queries on the stroke table since this call. */
function spyOnStrokeReads({ services }) {
  const spies = ['getAllAsync', 'getFirstAsync'].map((method) =>
    jest.spyOn(services.sqlConnection, method),
  );
  return () =>
    spies
      .flatMap((spy) => spy.mock.calls.map(([sql]) => sql))
      .filter((sql) => /\bstrokes\b/.test(sql));
}

test('History never reads the stroke table', async () => {
  const listStrokeReads = spyOnStrokeReads(await launchApp({ records: [RECORD] }));

  await openRoute('/history');
  await pressControl('Calendar', 'tab');

  expect(listStrokeReads()).toEqual([]);
});

test('Insights never reads the stroke table, even to offer a race against a best', async () => {
  const app = await launchApp({ records: [RECORD] });
  await setSubscription(app, 'active');
  const listStrokeReads = spyOnStrokeReads(app);

  await openRoute('/insights');
  for (const tab of ['Trends', 'Zones', 'Pacing', 'Bands', 'Bests']) await pressControl(tab, 'tab');
  await openRoute('/best/2000m');

  expect(screen.getByRole('button', { name: 'Race this row' })).toBeOnTheScreen();
  expect(listStrokeReads()).toEqual([]);
});

test('a Summary reads its strokes once, although other workouts change', async () => {
  const otherRecord = buildRecord();
  const app = await launchApp({ records: [RECORD, otherRecord] });
  const listStrokeReads = spyOnStrokeReads(app);
  await openRoute(`/workout/${RECORD.workout.id}`);

  await act(() => app.runtime.workoutWriter.updateNote(otherRecord.workout.id, 'Steady'));
  await waitForIdle();

  expect(listStrokeReads()).toHaveLength(1);
});
