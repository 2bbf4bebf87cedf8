import { openNodeSqlConnection } from '@/dev/storage/nodeSqlConnection';
import { openDatabase } from '@/lib/db/database';
import { DatabaseTooNewError } from '@/lib/db/migrate';
import { findWorkout, upsertWorkout } from '@/lib/db/workoutRepository';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { buildRecord } from '@/tests/fixtures/workouts';

test('keeps workouts when the database is opened again', async () => {
  const { connection } = await createDatabaseFixture([buildRecord({ id: 'a' })]);

  const database = await openDatabase(connection);

  expect(await findWorkout(database, 'a')).toMatchObject({ distanceM: 2000 });
});

test('refuses a newer database without changing its version', async () => {
  const connection = openNodeSqlConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow(DatabaseTooNewError);

  expect(await connection.getFirstAsync('PRAGMA user_version', [])).toEqual({ user_version: 999 });
});

test('hides a transaction that rolls back from a concurrent read', async () => {
  const { database } = await createDatabaseFixture();
  let concurrentRead;

  const write = database.runTransaction(async (transaction) => {
    await upsertWorkout(transaction, buildRecord({ id: 'a' }));
    concurrentRead = findWorkout(database, 'a');
    throw new Error('SQLITE_IOERR');
  });

  await expect(write).rejects.toThrow('SQLITE_IOERR');
  expect(await concurrentRead).toBeNull();
});
