import { findWorkout } from '@/lib/db/workoutRepository';
import { createQueueFixture, flushPromises, MINUTE_MS, WORKOUT_ID } from '@/tests/fixtures/sync';

async function listRemoteNotes(destination) {
  await flushPromises();
  return [...destination.copies.values()].map(({ workout }) => workout.note);
}

async function createLostResponseFixture() {
  const fixture = await createQueueFixture();
  fixture.logbook.losesResponses = true;
  await fixture.saveWorkout();
  fixture.logbook.losesResponses = false;
  return fixture;
}

describe('note edit', () => {
  test.each(['logbook', 'cloud'])('updates the %s copy', async (destinationId) => {
    const fixture = await createQueueFixture([destinationId]);
    await fixture.saveWorkout();

    await fixture.sync.updateNote(WORKOUT_ID, 'Felt strong');

    expect(await listRemoteNotes(fixture[destinationId])).toEqual(['Felt strong']);
  });

  test('travels with a send that has not started', async () => {
    const { sync, network, saveWorkout, logbook } = await createQueueFixture();
    network.setAirplaneMode(true);
    await saveWorkout();

    await sync.updateNote(WORKOUT_ID, 'Felt strong');
    network.setAirplaneMode(false);

    expect(await listRemoteNotes(logbook)).toEqual(['Felt strong']);
    expect(logbook.callCount).toBe(1);
  });

  test('follows a send that is in flight', async () => {
    const { sync, saveWorkout, logbook } = await createQueueFixture();
    const resumeCalls = logbook.hang();
    await saveWorkout();

    await sync.updateNote(WORKOUT_ID, 'Felt strong');
    resumeCalls();

    expect(await listRemoteNotes(logbook)).toEqual(['Felt strong']);
  });

  test('follows an update that is in flight', async () => {
    const { sync, saveWorkout, logbook } = await createQueueFixture();
    await saveWorkout();
    const resumeCalls = logbook.hang();
    await sync.updateNote(WORKOUT_ID, 'First');
    await flushPromises();

    await sync.updateNote(WORKOUT_ID, 'Second');
    resumeCalls();

    expect(await listRemoteNotes(logbook)).toEqual(['Second']);
  });

  test('reaches a copy whose confirmation was lost', async () => {
    const { sync, logbook } = await createLostResponseFixture();

    await sync.updateNote(WORKOUT_ID, 'Felt strong');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await listRemoteNotes(logbook)).toEqual(['Felt strong']);
  });
});

test('updates the backup with a remote id that is confirmed later', async () => {
  const { saveWorkout, logbook, cloud } = await createQueueFixture(['logbook', 'cloud']);
  const updateBackup = jest.spyOn(cloud, 'update');
  const resumeCalls = logbook.hang();
  await saveWorkout({ id: 'first' });

  resumeCalls();
  await flushPromises();

  expect(updateBackup.mock.lastCall[2].remoteCopies).toEqual([
    { destination: 'logbook', accountId: 'account-1', remoteId: 'account-1/first' },
  ]);
});

describe('deletion', () => {
  test('removes the backup and keeps the Logbook copy', async () => {
    const { sync, saveWorkout, logbook, cloud } = await createQueueFixture(['logbook', 'cloud']);
    await saveWorkout();

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: false });
    await flushPromises();

    expect([logbook.copies.size, cloud.copies.size]).toEqual([1, 0]);
  });

  test('leaves no job once the removals are done', async () => {
    const { sync, saveWorkout, database } = await createQueueFixture([
      'logbook',
      'health',
      'cloud',
    ]);
    await saveWorkout();

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
    await flushPromises();

    expect(await database.getAllAsync('SELECT * FROM syncJobs', [])).toEqual([]);
  });

  test('cancels a send that has not started', async () => {
    const { sync, network, saveWorkout, logbook } = await createQueueFixture();
    network.setAirplaneMode(true);
    await saveWorkout();

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
    network.setAirplaneMode(false);
    await flushPromises();

    expect(logbook.callCount).toBe(0);
  });

  test('keeps a removal through time offline and a restart', async () => {
    const { sync, network, saveWorkout, restartQueue, logbook } = await createQueueFixture();
    await saveWorkout();
    network.setAirplaneMode(true);
    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
    await restartQueue();
    expect(logbook.copies.size).toBe(1);

    network.setAirplaneMode(false);
    await flushPromises();

    expect(logbook.copies.size).toBe(0);
  });

  test.each([false, true])(
    'removes the copy of a send in flight, with losesResponses = %s',
    async (losesResponses) => {
      const { sync, saveWorkout, logbook } = await createQueueFixture();
      const resumeCalls = logbook.hang();
      logbook.losesResponses = losesResponses;
      await saveWorkout();

      await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
      resumeCalls();
      await flushPromises();
      logbook.losesResponses = false;
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(logbook.copies.size).toBe(0);
    },
  );

  test('removes a copy whose confirmation was lost', async () => {
    const { sync, logbook } = await createLostResponseFixture();

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
    await flushPromises();

    expect(logbook.copies.size).toBe(0);
  });

  test('defers a removal until the destination is on again', async () => {
    const { sync, saveWorkout, getJob, cloud } = await createQueueFixture(['cloud']);
    await saveWorkout();
    await sync.setEnabled('cloud', false);
    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: false });
    expect(await getJob()).toMatchObject({ operation: 'remove', state: 'disabled' });

    await sync.setEnabled('cloud', true);
    await flushPromises();

    expect(cloud.copies.size).toBe(0);
  });

  test('keeps the workout and its job when the write fails', async () => {
    const { sync, saveWorkout, setDiskFull, getJob, database } = await createQueueFixture([
      'cloud',
    ]);
    await saveWorkout();
    setDiskFull(true);

    await expect(sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true })).rejects.toThrow(
      'SQLITE_FULL',
    );

    expect(await findWorkout(database, WORKOUT_ID)).not.toBeNull();
    expect(await getJob()).toMatchObject({ operation: 'send', state: 'sent' });
  });
});
