// The files beside this one are what released versions wrote. Add to them, but never edit them.
import { readFileSync } from 'node:fs';

import { createMemorySettingsStorage } from '@/dev/storage/memoryStorage';
import { openNodeSqlConnection } from '@/dev/storage/nodeSqlConnection';
import { openDatabase } from '@/lib/db/database';
import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { decodeBackup } from '@/lib/export/backupFile';
import { createSavedPlans } from '@/lib/plans/savedPlans';
import { createSettingsStore } from '@/lib/settings/settings';

function readFixture(fileName) {
  return readFileSync(require.resolve(`./${fileName}`), 'utf8');
}

const expectedRecord = JSON.parse(readFixture('record.json'));
const storedValues = JSON.parse(readFixture('settings-1.0.0.json'));

function createStorage() {
  const storage = createMemorySettingsStorage();
  for (const [key, value] of Object.entries(storedValues)) storage.set(key, JSON.stringify(value));
  return storage;
}

test('opens a database of version 4', async () => {
  const connection = openNodeSqlConnection();
  await connection.execAsync(readFixture('database-4.sql'));

  const database = await openDatabase(connection);

  expect(await findWorkoutRecord(database, expectedRecord.workout.id)).toMatchObject(
    expectedRecord,
  );
});

test('decodes a backup of format 1', () => {
  expect(decodeBackup(readFixture('backup-1.json'))).toMatchObject({ record: expectedRecord });
});

test('reads the settings of 1.0.0', () => {
  expect(createSettingsStore(createStorage()).getState()).toMatchObject(storedValues.settings);
});

test('reads the favourite and recent plans of 1.0.0', () => {
  expect(createSavedPlans(createStorage()).store.getState()).toMatchObject(storedValues.savedPlans);
});
