import { countStaleWorkouts, findAnalysis } from '@/lib/db/analysisRepository';
import { listBestEfforts } from '@/lib/db/bestEffortRepository';
import { analyzeBatch, createWorkoutAnalyzer } from '@/lib/insights/workoutAnalyzer';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { buildRecord } from '@/tests/fixtures/workouts';

const RECORD = buildRecord({ avgHr: 150 });
const WORKOUT_ID = RECORD.workout.id;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createAnalyzerFixture(records) {
  const fixture = await createDatabaseFixture(records);
  return { ...fixture, analyzer: createWorkoutAnalyzer(fixture) };
}

async function find2kValue(database) {
  return (await listBestEfforts(database, WORKOUT_ID)).find(({ key }) => key === '2000m')?.value;
}

function buildAmendment(changes) {
  return { ...RECORD, workout: { ...RECORD.workout, ...changes }, strokes: [] };
}

function buildShortRecords(count) {
  return Array.from({ length: count }, () => buildRecord({ distanceM: 100, durationS: 25 }));
}

test('stores the analysis of a workout after it is saved', async () => {
  const { database, workoutWriter } = await createAnalyzerFixture();
  await jest.runAllTimersAsync();

  await workoutWriter.saveWorkout(RECORD, { needsSyncJobs: false });
  await jest.runAllTimersAsync();

  expect(await findAnalysis(database, WORKOUT_ID)).toMatchObject({
    heartRateHistogram: { 150: 480 },
    pacing: { verdict: 'even' },
  });
});

test('removes an effort that an amendment invalidates', async () => {
  const { database, workoutWriter } = await createAnalyzerFixture([RECORD]);
  await jest.runAllTimersAsync();

  await workoutWriter.amendWorkout(buildAmendment({ distanceM: 1999 }));
  await jest.runAllTimersAsync();

  expect(await find2kValue(database)).toBeUndefined();
});

test('applies an amendment that is requested while its workout is being analysed', async () => {
  const { connection, database, workoutWriter } = await createAnalyzerFixture([RECORD]);
  const { getAllAsync } = connection;
  let amendment;
  connection.getAllAsync = (sql, parameters) => {
    if (sql.includes('FROM strokes')) {
      amendment ??= workoutWriter.amendWorkout(buildAmendment({ durationS: 480.4 }));
    }
    return getAllAsync(sql, parameters);
  };

  await jest.runAllTimersAsync();

  expect(await find2kValue(database)).toBe(480.4);
});

test('skips a workout that is still recording', async () => {
  const { database, workoutWriter } = await createAnalyzerFixture();
  await workoutWriter.flushRecording(buildAmendment({ status: 'recording' }));

  await jest.runAllTimersAsync();

  expect(await findAnalysis(database, WORKOUT_ID)).toBeNull();
});

test('backfills in batches after launch, with an event after each', async () => {
  const { database, analyzer } = await createAnalyzerFixture(buildShortRecords(45));
  const staleCounts = [];
  analyzer.subscribe(async () => staleCounts.push(await countStaleWorkouts(database)));

  await jest.runAllTimersAsync();

  expect(staleCounts).toEqual([25, 5, 0]);
});

test('ends a batch after one very long workout', async () => {
  const { database } = await createDatabaseFixture([
    RECORD,
    buildRecord({ distanceM: 100_000, durationS: 25_000 }),
  ]);

  expect(await analyzeBatch(database)).toBe(1);
});

test('analyses the latest workout ahead of a backlog', async () => {
  const { database } = await createDatabaseFixture([...buildShortRecords(25), RECORD]);

  await analyzeBatch(database);

  expect(await find2kValue(database)).toBe(480);
});

test('retries until a failing write succeeds', async () => {
  const { connection, database } = await createAnalyzerFixture([RECORD]);
  connection.store.setState({ isDiskFull: true });
  await jest.advanceTimersByTimeAsync(25_000);

  connection.store.setState({ isDiskFull: false });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await find2kValue(database)).toBe(480);
});

test('writes nothing after it is disposed', async () => {
  const { database, analyzer } = await createAnalyzerFixture([RECORD]);

  analyzer.dispose();
  await jest.runAllTimersAsync();

  expect(await countStaleWorkouts(database)).toBe(1);
});
