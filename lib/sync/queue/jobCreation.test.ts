import { markNeedsSyncJobs } from '@/lib/db/workoutRepository';
import { createQueueFixture, flushPromises, WORKOUT_ID } from '@/tests/fixtures/sync';
import { buildRecord } from '@/tests/fixtures/workouts';
import { DESTINATION_IDS } from '@/types/sync';

function countCopies(fixture) {
  return Object.fromEntries(DESTINATION_IDS.map((id) => [id, fixture[id].copies.size]));
}

describe('job creation', () => {
  test('sends a saved workout to the connected destinations only', async () => {
    const fixture = await createQueueFixture(['logbook', 'cloud']);

    await fixture.saveWorkout();

    expect(countCopies(fixture)).toEqual({ logbook: 1, health: 0, sharing: 0, cloud: 1 });
  });

  test('creates no job for a workout in progress', async () => {
    const { sync, workoutWriter, getJob } = await createQueueFixture();
    await workoutWriter.flushRecording(buildRecord({ id: WORKOUT_ID, status: 'recording' }));

    await sync.sendEarlierWorkouts('logbook');

    expect(await getJob()).toBeUndefined();
  });

  test.each([
    [99, 30, 0],
    [100, 19.9, 0],
    [100, 20, 1],
  ])('for %d m in %d s makes %d Logbook copies', async (distanceM, durationS, expectedCount) => {
    const fixture = await createQueueFixture(DESTINATION_IDS);

    await fixture.saveWorkout({ distanceM, durationS });

    expect(countCopies(fixture)).toEqual({
      logbook: expectedCount,
      health: 1,
      sharing: 1,
      cloud: 1,
    });
  });

  test('sends an imported workout to the backup only', async () => {
    const fixture = await createQueueFixture(DESTINATION_IDS);

    await fixture.saveWorkout({ source: 'imported' });

    expect(countCopies(fixture)).toEqual({ logbook: 0, health: 0, sharing: 0, cloud: 1 });
  });

  test('sends the amended totals once the amendment window has closed', async () => {
    const { saveWorkout, workoutWriter, isAwaitingAmendment, logbook } = await createQueueFixture();
    isAwaitingAmendment.mockReturnValue(true);
    await saveWorkout({ durationS: 479.8 });
    await workoutWriter.amendWorkout(buildRecord({ id: WORKOUT_ID, durationS: 480.1 }));

    isAwaitingAmendment.mockReturnValue(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect([...logbook.copies.values()]).toMatchObject([{ workout: { durationS: 480.1 } }]);
  });
});

describe('amendment', () => {
  async function amendDistance(workoutWriter, distanceM) {
    await workoutWriter.amendWorkout(buildRecord({ id: WORKOUT_ID, distanceM }), (transaction) =>
      markNeedsSyncJobs(transaction, WORKOUT_ID),
    );
    await flushPromises();
  }

  test('sends a workout that is no longer short', async () => {
    const { saveWorkout, workoutWriter, getJob } = await createQueueFixture();
    await saveWorkout({ distanceM: 99.5 });

    await amendDistance(workoutWriter, 100);

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('cancels the send of a workout that has become short', async () => {
    const { saveWorkout, workoutWriter, isAwaitingAmendment, getJob } = await createQueueFixture();
    isAwaitingAmendment.mockReturnValue(true);
    await saveWorkout({ distanceM: 100.4 });

    await amendDistance(workoutWriter, 99.8);

    expect(await getJob()).toBeUndefined();
  });

  test('keeps the requested send of a short workout', async () => {
    const { sync, saveWorkout, workoutWriter, isAwaitingAmendment, getJob } =
      await createQueueFixture();
    isAwaitingAmendment.mockReturnValue(true);
    await saveWorkout({ distanceM: 90 });
    await sync.sendWorkout(WORKOUT_ID, 'logbook');

    await amendDistance(workoutWriter, 91);

    expect(await getJob()).toMatchObject({ state: 'pending' });
  });

  test('updates a backup that was already written', async () => {
    const { saveWorkout, workoutWriter, cloud } = await createQueueFixture(['cloud']);
    await saveWorkout({ distanceM: 99.5 });

    await amendDistance(workoutWriter, 100);

    expect([...cloud.copies.values()]).toMatchObject([{ workout: { distanceM: 100 } }]);
  });
});
