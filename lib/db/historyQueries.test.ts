import { getDistanceTotals, getHistoryPage, listWorkoutsInRange } from '@/lib/db/historyQueries';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { buildWorkout } from '@/tests/fixtures/workouts';

function buildTotalsRecord(overrides = {}) {
  return { workout: buildWorkout(overrides), splits: [], strokes: [] };
}

function buildSimultaneousRecords(count) {
  return Array.from({ length: count }, () => buildTotalsRecord());
}

test('pages through workouts with equal start times without a repeat or an omission', async () => {
  const records = buildSimultaneousRecords(50);
  const { database } = await createDatabaseFixture(records);

  const firstPage = await getHistoryPage(database, null, null);
  const secondPage = await getHistoryPage(database, null, firstPage.nextCursor);

  const listedIds = [...firstPage.workouts, ...secondPage.workouts].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(records.map(({ workout }) => workout.id).sort());
});

test('totals the whole month when a page holds only part of it', async () => {
  const { database } = await createDatabaseFixture(buildSimultaneousRecords(50));

  const { months } = await getHistoryPage(database, null, null);

  expect(months).toEqual([{ monthStart: '2027-01-01', workoutCount: 50, distanceM: 100_000 }]);
});

test('omits a workout that is still recording', async () => {
  const { database, workoutWriter } = await createDatabaseFixture();
  await workoutWriter.flushRecording(buildTotalsRecord({ status: 'recording', endReason: null }));

  expect(await getHistoryPage(database, null, null)).toEqual({
    workouts: [],
    months: [],
    nextCursor: null,
  });
});

const SEASON = { from: '2026-05-01', to: '2027-04-30' };
const SEASON_BOUNDARY_RECORDS = [
  buildTotalsRecord({ startedAt: Date.parse('2026-04-30T23:55:00+01:00'), distanceM: 1000 }),
  buildTotalsRecord({ startedAt: Date.parse('2026-05-01T00:55:00+01:00'), distanceM: 2000 }),
  buildTotalsRecord({ startedAt: Date.parse('2027-04-30T23:55:00+01:00'), distanceM: 4000 }),
];

test('includes both ends of a date range', async () => {
  const { database } = await createDatabaseFixture(SEASON_BOUNDARY_RECORDS);

  const workouts = await listWorkoutsInRange(database, SEASON);

  expect(workouts.map(({ distanceM }) => distanceM)).toEqual([4000, 2000]);
});

test('starts the season at local midnight on 1 May', async () => {
  const { database } = await createDatabaseFixture(SEASON_BOUNDARY_RECORDS);

  expect(await getDistanceTotals(database, SEASON)).toMatchObject({
    seasonDistanceM: 6000,
    lifetimeDistanceM: 7000,
  });
});

test('totals the whole metres that each workout displays', async () => {
  const { database } = await createDatabaseFixture(
    [1396.6, 1396.6].map((distanceM) => buildTotalsRecord({ distanceM })),
  );

  expect((await getDistanceTotals(database, SEASON)).lifetimeDistanceM).toBe(2792);
});
