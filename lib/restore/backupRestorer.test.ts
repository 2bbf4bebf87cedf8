import { UNREADABLE_BACKUPS } from '@/dev/cloud/sampleBackups';
import { createSampleHistory } from '@/dev/samples/sampleHistory';
import { insertDeletedWorkout } from '@/lib/db/deletedWorkoutRepository';
import { buildSendContext } from '@/tests/fixtures/cloud';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { recordRequests, stubResponse } from '@/tests/fixtures/fakeApi';
import { createRestoreFixture } from '@/tests/fixtures/restore';
import { buildRecord } from '@/tests/fixtures/workouts';

const buildRecords = (count) =>
  Array.from({ length: count }, () => buildRecord({ durationS: 30, distanceM: 125 }));

test('restores a Drive backup into an empty database stroke for stroke', async () => {
  const records = createSampleHistory(21);
  const { runRestore, loadRecord } = await createRestoreFixture('android', records);

  await runRestore();

  expect(await Promise.all(records.map(loadRecord))).toEqual(records);
});

test('adds nothing on a second run', async () => {
  const { runRestore } = await createRestoreFixture('android', buildRecords(2));
  await runRestore();

  expect(await runRestore()).toMatchObject({
    status: 'completed',
    addedCount: 0,
    existingCount: 2,
  });
});

test('downloads neither a workout that it holds nor an oversized file', async () => {
  const { cloud, driveApi, runRestore } = await createRestoreFixture('android', buildRecords(1));
  await runRestore();
  cloud.putFile({ name: 'large.json', content: '', sizeBytes: 32 * 1024 * 1024 + 1 });
  const requests = recordRequests(driveApi);

  await runRestore();

  expect(requests).toMatchObject([{ line: 'GET /drive/v3/files' }]);
});

test('records the remote ids as sent and queues nothing', async () => {
  const remoteCopies = [{ destination: 'logbook', accountId: '7', remoteId: '123' }];
  const { database, runRestore } = await createRestoreFixture(
    'android',
    [buildRecord({ id: 'w1' })],
    buildSendContext({ remoteCopies }),
  );

  await runRestore();

  expect(
    await database.getAllAsync('SELECT remoteId, state FROM syncJobs ORDER BY remoteId', []),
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
  const { cloud, runRestore } = await createRestoreFixture('android', buildRecords(2));
  cloud.putFile(file);

  expect(await runRestore()).toMatchObject({
    addedCount: 2,
    skippedFiles: [{ fileName: file.name, reason }],
  });
});

test('names a file whose download fails and restores the others', async () => {
  const { driveApi, runRestore } = await createRestoreFixture('android', buildRecords(3));
  stubResponse(driveApi, /GET .*files\//, { status: 500 }, 1);

  expect(await runRestore()).toMatchObject({
    addedCount: 2,
    skippedFiles: [{ reason: 'unavailable' }],
  });
});

test('counts a conflict copy as a workout that it already holds', async () => {
  const { cloud, listFiles, runRestore } = await createRestoreFixture('android', [
    buildRecord({ id: 'w1' }),
  ]);
  cloud.putFile({ id: 'copy', name: 'w1 2.json', content: listFiles()[0].content });

  expect(await runRestore()).toMatchObject({ addedCount: 1, existingCount: 1 });
});

test('does not bring back a workout that was deleted on this device', async () => {
  const record = buildRecord();
  const { database, runRestore } = await createRestoreFixture('android', [record]);
  await database.runTransaction((transaction) =>
    insertDeletedWorkout(transaction, record.workout, null),
  );

  await runRestore();

  expect(await listAllWorkouts(database)).toEqual([]);
});

test('stops saving when cancelled', async () => {
  const { restorer, workoutWriter, runRestore } = await createRestoreFixture(
    'android',
    buildRecords(5),
  );
  workoutWriter.subscribe(restorer.cancel);

  expect(await runRestore()).toMatchObject({ status: 'cancelled', addedCount: 1, totalCount: 5 });
});

test('fails when the network drops, keeping the workouts so far', async () => {
  const { network, workoutWriter, runRestore } = await createRestoreFixture(
    'android',
    buildRecords(8),
  );
  workoutWriter.subscribe(() => network.setAirplaneMode(true));

  expect(await runRestore()).toMatchObject({ status: 'failed', errorKind: 'retry', addedCount: 6 });
});

test('counts the workouts of an interrupted run as added when it resumes', async () => {
  const { restorer, workoutWriter, runRestore } = await createRestoreFixture(
    'android',
    buildRecords(5),
  );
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
  const { cloud, runRestore } = await createRestoreFixture('android', []);
  cloud.controls.setState({ isSignedOut: true });

  expect(await runRestore()).toMatchObject({ status: 'failed', errorKind: 'reconnect' });
});

test('reports a full disk as a storage failure', async () => {
  const { connection, runRestore } = await createRestoreFixture('android', buildRecords(1));
  connection.store.setState({ isDiskFull: true });

  expect(await runRestore()).toMatchObject({ status: 'failed', errorKind: 'storage' });
});
