import { UNREADABLE_BACKUPS } from '@/dev/cloud/sampleBackups';
import { createFakeHealthStore } from '@/dev/health/fakeHealthStore';
import { createSampleHistory } from '@/dev/samples/sampleHistory';
import { upsertConnection } from '@/lib/db/connectionRepository';
import { insertDeletedWorkout } from '@/lib/db/deletedWorkoutRepository';
import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { createBackupRestorer } from '@/lib/restore/backupRestorer';
import { createHealthDestination } from '@/lib/sync/destinations/health/healthDestination';
import { buildSendContext, createCloudFixture } from '@/tests/fixtures/cloud';
import { createDatabaseFixture, listAllWorkouts } from '@/tests/fixtures/database';
import { buildPausedRecord } from '@/tests/fixtures/exportRecords';
import { buildRecord } from '@/tests/fixtures/workouts';

const CONNECTION = {
  destination: 'cloud',
  enabled: true,
  connectedAt: 1,
  accountId: 'account',
  accountLabel: null,
};

const buildRecords = (count) =>
  Array.from({ length: count }, () => buildRecord({ durationS: 30, distanceM: 125 }));

/** An empty database whose cloud account holds a backup of each of `records`. */
async function createFixture(platform, records, context = buildSendContext()) {
  const cloudFixture = await createCloudFixture(platform);
  for (const record of records) await cloudFixture.destination.send(record, context);

  const { connection, database, workoutWriter } = await createDatabaseFixture();
  await database.runTransaction((transaction) => upsertConnection(transaction, CONNECTION));
  const healthStore = createFakeHealthStore(platform);
  const restorer = createBackupRestorer({
    database,
    workoutWriter,
    healthStore,
    cloudFileStore: cloudFixture.fileStore,
  });

  async function runRestore() {
    await restorer.start();
    return restorer.store.getState();
  }

  const loadRecord = (record) => findWorkoutRecord(database, record.workout.id);
  return {
    ...cloudFixture,
    connection,
    database,
    workoutWriter,
    healthStore,
    restorer,
    runRestore,
    loadRecord,
  };
}

test('restores a Drive backup into an empty database stroke for stroke', async () => {
  const records = createSampleHistory(21);
  const { runRestore, loadRecord } = await createFixture('android', records);

  await runRestore();

  expect(await Promise.all(records.map(loadRecord))).toEqual(records);
});

test('adds nothing on a second run', async () => {
  const { runRestore } = await createFixture('android', buildRecords(2));
  await runRestore();

  expect(await runRestore()).toMatchObject({
    status: 'completed',
    addedCount: 0,
    existingCount: 2,
  });
});

test('downloads neither a workout that it holds nor an oversized file', async () => {
  const { cloud, fileStore, runRestore } = await createFixture('android', buildRecords(1));
  await runRestore();
  cloud.putFile({ name: 'large.json', content: '', sizeBytes: 32 * 1024 * 1024 + 1 });
  const readFile = jest.spyOn(fileStore, 'readFile');

  await runRestore();

  expect(readFile).not.toHaveBeenCalled();
});

test('records the remote ids as sent and queues nothing', async () => {
  const remoteCopies = [{ destination: 'logbook', accountId: '7', remoteId: '123' }];
  const { database, runRestore } = await createFixture(
    'android',
    [buildRecord({ id: 'w1' })],
    buildSendContext({ remoteCopies }),
  );

  await runRestore();

  expect(
    await database.getAllAsync('SELECT remoteId, state FROM syncJobs ORDER BY id', []),
  ).toEqual([
    { remoteId: '123', state: 'sent' },
    { remoteId: 'w1.json', state: 'sent' },
  ]);
});

test.each([
  ['corrupt', UNREADABLE_BACKUPS[0]],
  ['newerFormat', UNREADABLE_BACKUPS[1]],
  ['oversized', UNREADABLE_BACKUPS[2]],
])('names a file that is %s and restores the others', async (reason, file) => {
  const { cloud, runRestore } = await createFixture('android', buildRecords(2));
  cloud.putFile(file);

  expect(await runRestore()).toMatchObject({
    addedCount: 2,
    skippedFiles: [{ fileName: file.name, reason }],
  });
});

test('names a file whose download fails and restores the others', async () => {
  const { fileStore, runRestore } = await createFixture('android', buildRecords(3));
  jest.spyOn(fileStore, 'readFile').mockRejectedValueOnce(new Error('Timeout'));

  expect(await runRestore()).toMatchObject({
    addedCount: 2,
    skippedFiles: [{ reason: 'unavailable' }],
  });
});

test('counts a conflict copy as a workout that it already holds', async () => {
  const { cloud, listFiles, runRestore } = await createFixture('android', [
    buildRecord({ id: 'w1' }),
  ]);
  cloud.putFile({ id: 'copy', name: 'w1 2.json', content: listFiles()[0].content });

  expect(await runRestore()).toMatchObject({ addedCount: 1, existingCount: 1 });
});

test('does not bring back a workout that was deleted on this device', async () => {
  const record = buildRecord();
  const { database, runRestore } = await createFixture('android', [record]);
  await database.runTransaction((transaction) =>
    insertDeletedWorkout(transaction, record.workout, null),
  );

  await runRestore();

  expect(await listAllWorkouts(database)).toEqual([]);
});

test('stops saving when cancelled', async () => {
  const { restorer, workoutWriter, runRestore } = await createFixture('android', buildRecords(5));
  workoutWriter.subscribe(restorer.cancel);

  expect(await runRestore()).toMatchObject({ status: 'cancelled', addedCount: 1, totalCount: 5 });
});

test('fails when the network drops, keeping the workouts so far', async () => {
  const { network, workoutWriter, runRestore } = await createFixture('android', buildRecords(8));
  workoutWriter.subscribe(() => network.setAirplaneMode(true));

  expect(await runRestore()).toMatchObject({ status: 'failed', errorKind: 'retry', addedCount: 6 });
});

test('counts the workouts of an interrupted run as added when it resumes', async () => {
  const { restorer, workoutWriter, runRestore } = await createFixture('android', buildRecords(5));
  const unsubscribe = workoutWriter.subscribe(restorer.cancel);
  await runRestore();
  unsubscribe();

  expect(await runRestore()).toMatchObject({
    status: 'completed',
    addedCount: 5,
    existingCount: 0,
  });
});

test('asks to reconnect when the sign-in is rejected', async () => {
  const { cloud, runRestore } = await createFixture('android', []);
  cloud.controls.setState({ isSignedOut: true });

  expect(await runRestore()).toMatchObject({ status: 'failed', errorKind: 'reconnect' });
});

test('reports a full disk as a storage failure', async () => {
  const { connection, runRestore } = await createFixture('android', buildRecords(1));
  connection.store.setState({ isDiskFull: true });

  expect(await runRestore()).toMatchObject({ status: 'failed', errorKind: 'storage' });
});

describe('from iCloud', () => {
  const STRAP_RECORD = buildRecord({ avgHr: 150, maxHr: 150, heartRateSource: 'strap' });

  async function sendToHealth(healthStore, record) {
    const destination = createHealthDestination(healthStore);
    await destination.connect();
    await destination.send(record, buildSendContext());
  }

  test('reads heart rate back from Apple Health', async () => {
    const { healthStore, runRestore, loadRecord } = await createFixture('ios', [STRAP_RECORD]);
    await sendToHealth(healthStore, STRAP_RECORD);

    await runRestore();

    expect(await loadRecord(STRAP_RECORD)).toEqual(STRAP_RECORD);
  });

  test("gives a watch's sample to the strokes within 15 seconds of it, allowing for a pause", async () => {
    const record = buildPausedRecord();
    record.workout.heartRateSource = 'appleWatch';
    const { healthStore, runRestore, loadRecord } = await createFixture('ios', [record]);
    healthStore.heartRateSamples.push({
      sampledAt: record.workout.startedAt + 390_000,
      bpm: 162,
      isOwn: false,
    });

    await runRestore();

    const strokes = (await loadRecord(record)).strokes.filter((stroke) => stroke.hr === 162);
    expect([strokes[0].t, strokes.at(-1).t]).toEqual([285, 315]);
  });

  test('restores the workout and counts its heart rate as missing when Health fails', async () => {
    const { healthStore, runRestore } = await createFixture('ios', [STRAP_RECORD]);
    healthStore.requestAccess = () => Promise.reject(new Error('HealthKit data is not available'));

    expect(await runRestore()).toMatchObject({ addedCount: 1, missingHeartRateCount: 1 });
  });

  test('adds heart rate that reached Apple Health after the first restore', async () => {
    const { healthStore, runRestore, loadRecord } = await createFixture('ios', [STRAP_RECORD]);
    await runRestore();
    await sendToHealth(healthStore, STRAP_RECORD);

    await runRestore();

    expect(await loadRecord(STRAP_RECORD)).toEqual(STRAP_RECORD);
  });

  test('requests no Health access when no workout had heart rate', async () => {
    const { healthStore, runRestore } = await createFixture('ios', buildRecords(1));

    await runRestore();

    expect(healthStore.controls.getState().grants).toEqual({});
  });
});
