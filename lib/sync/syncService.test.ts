import { createQueueFixture, flushPromises } from '@/tests/fixtures/sync';

describe('connecting', () => {
  test('counts earlier workouts without sending them', async () => {
    const { sync, saveWorkout, getStatus } = await createQueueFixture([]);
    await saveWorkout();

    await sync.connect('logbook');

    expect(await getStatus('logbook')).toMatchObject({
      state: 'on',
      sentCount: 0,
      earlierWorkoutCount: 1,
    });
  });

  test.each([
    ['logbook', 1],
    ['sharing', 2],
    ['cloud', 3],
  ])(
    'sends to %s %d of a normal, a short and an imported earlier workout',
    async (destinationId, sentCount) => {
      const { sync, saveWorkout, getStatus } = await createQueueFixture([]);
      await saveWorkout();
      await saveWorkout({ id: 'short', distanceM: 50, durationS: 12 });
      await saveWorkout({ id: 'imported', source: 'imported' });
      await sync.connect(destinationId);

      await sync.sendEarlierWorkouts(destinationId);

      expect(await getStatus(destinationId)).toMatchObject({ sentCount, earlierWorkoutCount: 0 });
    },
  );

  test('stays disconnected when the rower cancels', async () => {
    const { sync, getStatus, logbook } = await createQueueFixture([]);
    logbook.connect = async () => null;

    expect(await sync.connect('logbook')).toBe(false);
    expect(await getStatus('logbook')).toMatchObject({ state: 'disconnected' });
  });
});

describe('switching off', () => {
  test('disables a pending job', async () => {
    const { sync, network, saveWorkout, getJob } = await createQueueFixture();
    network.setAirplaneMode(true);
    await saveWorkout();

    await sync.setEnabled('logbook', false);
    network.setAirplaneMode(false);

    expect(await getJob()).toMatchObject({ state: 'disabled' });
  });

  test('disables a job in flight once it fails', async () => {
    const { sync, saveWorkout, getJob, logbook } = await createQueueFixture();
    const resumeCalls = logbook.hang();
    await saveWorkout();

    await sync.setEnabled('logbook', false);
    logbook.error = new Error('Unreachable');
    resumeCalls();

    expect(await getJob()).toMatchObject({ state: 'disabled' });
  });

  test('sends a workout saved meanwhile only on request', async () => {
    const { sync, saveWorkout, getJob } = await createQueueFixture();
    await sync.setEnabled('logbook', false);
    await saveWorkout();
    await sync.setEnabled('logbook', true);
    expect(await getJob()).toMatchObject({ state: 'disabled' });

    await sync.sendEarlierWorkouts('logbook');

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('stays off after a reconnection', async () => {
    const { sync, getStatus } = await createQueueFixture();
    await sync.setEnabled('logbook', false);

    await sync.connect('logbook');

    expect(await getStatus()).toMatchObject({ state: 'off' });
  });

  test('creates no job after a disconnection', async () => {
    const { sync, saveWorkout, getJob } = await createQueueFixture();

    await sync.disconnect('logbook');
    await saveWorkout();

    expect(await getJob()).toBeUndefined();
  });
});

describe('another account', () => {
  async function connectAccount({ sync, logbook }, accountId) {
    logbook.accountId = accountId;
    await sync.connect('logbook');
  }

  test('does not receive the waiting workouts unasked', async () => {
    const fixture = await createQueueFixture();
    fixture.network.setAirplaneMode(true);
    await fixture.saveWorkout();

    await connectAccount(fixture, 'account-2');
    fixture.network.setAirplaneMode(false);

    expect(await fixture.getStatus()).toMatchObject({ waitingCount: 0, earlierWorkoutCount: 1 });
    expect(fixture.logbook.callCount).toBe(0);
  });

  test('can be sent workouts that the first account holds', async () => {
    const fixture = await createQueueFixture();
    await fixture.saveWorkout({ id: 'first' });
    await connectAccount(fixture, 'account-2');

    await fixture.sync.sendEarlierWorkouts('logbook');
    await flushPromises();

    expect([...fixture.logbook.copies.keys()]).toEqual(['account-1/first', 'account-2/first']);
  });

  test('defers a note edit until the first account is back', async () => {
    const fixture = await createQueueFixture();
    await fixture.saveWorkout({ id: 'first' });
    await connectAccount(fixture, 'account-2');
    await fixture.sync.updateNote('first', 'Felt strong');

    await connectAccount(fixture, 'account-1');
    await flushPromises();

    expect(fixture.logbook.copies.get('account-1/first').workout.note).toBe('Felt strong');
  });

  test('defers a removal until the first account is back', async () => {
    const fixture = await createQueueFixture();
    await fixture.saveWorkout({ id: 'first' });
    await connectAccount(fixture, 'account-2');
    await fixture.sync.deleteWorkout('first', { removeFromLogbook: true });

    await connectAccount(fixture, 'account-1');
    await flushPromises();

    expect(fixture.logbook.copies.size).toBe(0);
  });

  test('leaves the first account’s history intact', async () => {
    const fixture = await createQueueFixture();
    await fixture.saveWorkout();
    await connectAccount(fixture, 'account-2');

    await connectAccount(fixture, 'account-1');

    expect(await fixture.getStatus()).toMatchObject({ sentCount: 1, earlierWorkoutCount: 0 });
  });
});
