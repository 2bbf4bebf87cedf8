import { findWorkoutDateRange, listTrendPeriods } from '@/lib/db/trendQueries';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { build2kRecord } from '@/tests/fixtures/efforts';
import { buildRecord } from '@/tests/fixtures/workouts';

const WEEKS = [
  { from: '2026-12-28', to: '2027-01-03' },
  { from: '2027-01-04', to: '2027-01-10' },
];

async function listWeeklyDistances(database) {
  return (await listTrendPeriods(database, WEEKS)).map((period) => period.distanceM);
}

test('counts a workout in the week of the time zone where it was rowed', async () => {
  const { database } = await createDatabaseFixture([
    buildRecord({ startedAt: Date.parse('2027-01-03T18:00:00Z'), timeZone: 'Pacific/Auckland' }),
  ]);

  expect(await listWeeklyDistances(database)).toEqual([0, 2000]);
});

test('leaves out a workout that is still recording', async () => {
  const { database, workoutWriter } = await createDatabaseFixture();
  await workoutWriter.flushRecording(buildRecord({ status: 'recording' }));

  expect(await listWeeklyDistances(database)).toEqual([0, 0]);
});

test('finds the dates of the first and last workouts', async () => {
  const { database } = await createDatabaseFixture([
    build2kRecord('2027-01-05', 430),
    build2kRecord('2025-03-01', 430),
  ]);

  expect(await findWorkoutDateRange(database)).toEqual({ from: '2025-03-01', to: '2027-01-05' });
});
