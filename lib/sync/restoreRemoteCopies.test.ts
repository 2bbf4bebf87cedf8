import { restoreRemoteCopies } from '@/lib/sync/restoreRemoteCopies';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { createQueueFixture, flushPromises } from '@/tests/fixtures/sync';
import { buildRecord } from '@/tests/fixtures/workouts';

const LOGBOOK_COPY = { destination: 'logbook', accountId: 'account-1', remoteId: '42' };

function restoreWorkout(workoutWriter, source) {
  const record = buildRecord({ source });
  return workoutWriter.saveWorkout(record, {
    needsSyncJobs: false,
    writeRelated: (transaction) =>
      restoreRemoteCopies(transaction, record.workout.id, [LOGBOOK_COPY]),
  });
}

test('does not send a restored workout again', async () => {
  const { sync, workoutWriter, logbook } = await createQueueFixture([]);
  await restoreWorkout(workoutWriter, 'recorded');
  await sync.connect('logbook');

  await sync.sendEarlierWorkouts('logbook');
  await flushPromises();

  expect(logbook.callCount).toBe(0);
});

test.each([
  ['imported', 'recorded'],
  ['recorded', 'imported'],
])('keeps the recorded workout of one result restored as %s, then %s', async (first, second) => {
  const { workoutWriter, database } = await createQueueFixture();

  await restoreWorkout(workoutWriter, first);
  await restoreWorkout(workoutWriter, second);

  expect(await listAllWorkouts(database)).toMatchObject([{ source: 'recorded' }]);
});
