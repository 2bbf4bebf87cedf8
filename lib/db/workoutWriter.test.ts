import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { hasStrokes } from '@/lib/db/workoutRepository';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { buildRecord } from '@/tests/fixtures/workouts';

const record = buildRecord({ id: 'a' });

test('reads a saved record back unchanged', async () => {
  const { database } = await createDatabaseFixture([record]);

  expect(await findWorkoutRecord(database, 'a')).toEqual(record);
});

test('keeps flushed strokes when the save adds the remainder', async () => {
  const { database, workoutWriter } = await createDatabaseFixture();
  await workoutWriter.flushRecording({ ...record, strokes: record.strokes.slice(0, 50) });

  await workoutWriter.saveWorkout(
    { ...record, strokes: record.strokes.slice(50) },
    { needsSyncJobs: true },
  );

  expect((await findWorkoutRecord(database, 'a')).strokes).toEqual(record.strokes);
});

test('stores nothing when a related write fails', async () => {
  const { database, workoutWriter } = await createDatabaseFixture();
  const writeRelated = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(
    workoutWriter.saveWorkout(record, { needsSyncJobs: true, writeRelated }),
  ).rejects.toThrow('SQLITE_FULL');

  expect(await findWorkoutRecord(database, 'a')).toBeNull();
});

test('keeps an edited note when the workout is amended', async () => {
  const { database, workoutWriter } = await createDatabaseFixture([record]);
  await workoutWriter.updateNote('a', "It's done'); DROP TABLE workouts;--");

  await workoutWriter.amendWorkout(record);

  expect((await findWorkoutRecord(database, 'a')).workout.note).toBe(
    "It's done'); DROP TABLE workouts;--",
  );
});

test('removes splits that an amendment omits', async () => {
  const { database, workoutWriter } = await createDatabaseFixture([record]);

  await workoutWriter.amendWorkout({ ...record, splits: record.splits.slice(0, 1) });

  expect((await findWorkoutRecord(database, 'a')).splits).toHaveLength(1);
});

test('does not recreate a deleted workout when it is amended', async () => {
  const { database, workoutWriter } = await createDatabaseFixture([record]);
  await workoutWriter.deleteWorkout('a');

  await workoutWriter.amendWorkout(record);

  expect(await findWorkoutRecord(database, 'a')).toBeNull();
});

test('deletes strokes with their workout', async () => {
  const { database, workoutWriter } = await createDatabaseFixture([record]);

  await workoutWriter.deleteWorkout('a');

  expect(await database.getAllAsync('SELECT * FROM strokes', [])).toEqual([]);
});

test('reports no strokes for a workout saved without any', async () => {
  const { database } = await createDatabaseFixture([{ ...record, strokes: [] }]);

  expect(await hasStrokes(database, 'a')).toBe(false);
});

test('still reports strokes after an amendment that adds none', async () => {
  const { database, workoutWriter } = await createDatabaseFixture([record]);

  await workoutWriter.amendWorkout({ ...record, strokes: [] });

  expect(await hasStrokes(database, 'a')).toBe(true);
});
