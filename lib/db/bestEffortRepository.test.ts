import {
  findBandBaseEffort,
  listBestProgression,
  listPersonalBests,
} from '@/lib/db/bestEffortRepository';
import { analyzeBatch } from '@/lib/insights/workoutAnalyzer';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { build2kRecord } from '@/tests/fixtures/efforts';
import { buildRecord } from '@/tests/fixtures/workouts';

async function createAnalyzedFixture(records) {
  const fixture = await createDatabaseFixture(records);
  await analyzeBatch(fixture.database);
  return fixture;
}

async function findBest(database, key, recentSinceAt = 0) {
  return (await listPersonalBests(database, recentSinceAt)).find((best) => best.key === key);
}

const RECORDS = [
  build2kRecord('2027-01-01', 430),
  build2kRecord('2027-01-02', 418),
  build2kRecord('2027-01-03', 425),
];

test.each([
  ['2000m', 418],
  ['60s', 287],
])('selects the fastest effort at %s', async (key, value) => {
  const { database } = await createAnalyzedFixture(RECORDS);

  expect(await findBest(database, key)).toMatchObject({ value, workout: RECORDS[1].workout });
});

test('compares a best with the best before it, not with a later runner-up', async () => {
  const { database } = await createAnalyzedFixture(RECORDS);

  expect((await findBest(database, '2000m')).previousValue).toBe(430);
});

test('gives no previous value for a best that is not recent', async () => {
  const { database } = await createAnalyzedFixture(RECORDS);

  expect((await findBest(database, '2000m', Date.parse('2027-01-03'))).previousValue).toBeNull();
});

test('selects the earliest effort on a tie, whatever the order of saving', async () => {
  const earlier = build2kRecord('2026-05-01', 418);
  const { database } = await createAnalyzedFixture([...RECORDS, earlier]);

  expect((await findBest(database, '2000m')).workout.id).toBe(earlier.workout.id);
});

test('promotes the next best when a workout is deleted', async () => {
  const { database, workoutWriter } = await createAnalyzedFixture(RECORDS);

  await workoutWriter.deleteWorkout(RECORDS[1].workout.id);

  expect((await findBest(database, '2000m')).value).toBe(425);
});

test('lists only the efforts that beat every earlier one as the progression', async () => {
  const { database } = await createAnalyzedFixture([
    build2kRecord('2027-01-05', 415),
    build2kRecord('2027-01-04', 418),
    ...RECORDS,
  ]);

  const progression = await listBestProgression(database, '2000m');

  expect(progression.map(({ value, previousValue }) => [value, previousValue])).toEqual([
    [415, 418],
    [418, 430],
    [430, null],
  ]);
});

test('bases no bands on a 2k inside a longer workout alone', async () => {
  const { database } = await createAnalyzedFixture([
    buildRecord({ distanceM: 5000, durationS: 1000 }),
  ]);

  expect(await findBandBaseEffort(database)).toBeNull();
});

test('bases the bands on the best 2k of any scope once a whole one exists', async () => {
  const { database } = await createAnalyzedFixture([
    ...RECORDS,
    buildRecord({ distanceM: 5000, durationS: 1000 }),
  ]);

  expect((await findBandBaseEffort(database)).value).toBe(400);
});
