import { createClientFixture, flushPromises, MINUTE_MS, WORKOUT_ID } from '@/tests/fixtures/sync';

describe('after a lost response', () => {
  async function createLostResponseFixture() {
    const fixture = await createClientFixture();
    fixture.network.setFault('logbook', 'loseResponse');
    await fixture.saveWorkout();
    fixture.network.setFault('logbook', null);
    await fixture.restartQueue();
    return fixture;
  }

  test('a restart and a retry create no duplicate', async () => {
    const { getJob, logbookApi } = await createLostResponseFixture();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '900001' });
    expect(logbookApi.listResults()).toHaveLength(1);
  });

  test('a deletion finds and removes the result', async () => {
    const { sync, logbookApi } = await createLostResponseFixture();

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
    await flushPromises();

    expect(logbookApi.listResults()).toEqual([]);
  });
});

describe('changes to a sent workout', () => {
  test.each(['Rate 20, "easy" 🚣\nsecond line', ''])(
    'the note %j becomes the comment',
    async (note) => {
      const { sync, saveWorkout, logbookApi } = await createClientFixture();
      await saveWorkout({ note: 'Original' });

      await sync.updateNote(WORKOUT_ID, note);
      await flushPromises();

      expect(logbookApi.listResults()).toMatchObject([{ comments: note }]);
    },
  );

  test('a note does not recreate a result deleted in the Logbook', async () => {
    const { sync, saveWorkout, getJob, logbookApi } = await createClientFixture();
    await saveWorkout();
    logbookApi.deleteResult(900001);

    await sync.updateNote(WORKOUT_ID, 'Edited');

    expect(await getJob()).toMatchObject({ state: 'sent' });
    expect(logbookApi.listResults()).toEqual([]);
  });

  test('404 completes a removal', async () => {
    const { sync, saveWorkout, getJob, logbookApi } = await createClientFixture();
    await saveWorkout();
    logbookApi.deleteResult(900001);

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });

    expect(await getJob()).toBeUndefined();
  });

  test('a captive portal does not complete a removal', async () => {
    const { sync, network, saveWorkout, getJob } = await createClientFixture();
    await saveWorkout();
    network.setFault('logbook', 'captivePortal');

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });

    expect(await getJob()).toMatchObject({ operation: 'remove', state: 'pending' });
  });
});
