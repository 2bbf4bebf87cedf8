import {
  createQueueFixture,
  flushPromises,
  HOUR_MS,
  MINUTE_MS,
  WORKOUT_ID,
} from '@/tests/fixtures/sync';

describe('launch', () => {
  test('creates the jobs that a crash after the save prevented', async () => {
    const { sync, saveWorkout, restartQueue, getJob } = await createQueueFixture();
    sync.dispose();
    await saveWorkout();

    await restartQueue();

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('does not send earlier workouts that the rower declined to send', async () => {
    const { sync, saveWorkout, restartQueue, logbook } = await createQueueFixture([]);
    await saveWorkout();
    await sync.connect('logbook');

    await restartQueue();

    expect(logbook.callCount).toBe(0);
  });

  test('repeats a job that was in flight', async () => {
    const { saveWorkout, restartQueue, getJob, logbook } = await createQueueFixture();
    jest.spyOn(logbook, 'send').mockReturnValueOnce(new Promise(() => undefined));
    await saveWorkout();

    await restartQueue();

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('writes nothing after being disposed', async () => {
    const { sync, saveWorkout, getJob, logbook } = await createQueueFixture();
    const resumeCalls = logbook.hang();
    await saveWorkout();

    sync.dispose();
    resumeCalls();

    expect(await getJob()).toMatchObject({ state: 'inFlight' });
  });
});

describe('connectivity', () => {
  test('makes no attempt while offline', async () => {
    const { network, saveWorkout, getJob } = await createQueueFixture();
    network.setAirplaneMode(true);

    await saveWorkout();
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    expect(await getJob()).toMatchObject({ state: 'pending', attempts: 0, lastAttemptAt: null });
  });

  test('writes to the health store while offline', async () => {
    const { network, saveWorkout, getJob } = await createQueueFixture(['health']);
    network.setAirplaneMode(true);

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('ignores nextTryAt when the network returns', async () => {
    const { network, saveWorkout, getJob, logbook } = await createQueueFixture();
    jest.spyOn(logbook, 'send').mockRejectedValueOnce(new Error('Unreachable'));
    await saveWorkout();

    network.setAirplaneMode(true);
    network.setAirplaneMode(false);

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('does not count a call that the loss of the network ended', async () => {
    const { network, saveWorkout, getJob, logbook } = await createQueueFixture();
    const resumeCalls = logbook.hang();
    await saveWorkout();

    network.setAirplaneMode(true);
    logbook.error = new Error('Unreachable');
    resumeCalls();

    expect(await getJob()).toMatchObject({ state: 'pending', attempts: 0 });
  });

  test('notices in the foreground a network that returned while suspended', async () => {
    const { network, lifecycle, saveWorkout, getJob } = await createQueueFixture();
    const isOnline = jest.spyOn(network, 'isOnline').mockResolvedValue(false);
    await saveWorkout();
    isOnline.mockResolvedValue(true);

    lifecycle.setForeground(true);

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });
});

describe('concurrency', () => {
  test('sends to one destination while another hangs', async () => {
    const { saveWorkout, logbook, sharing } = await createQueueFixture(['logbook', 'sharing']);
    logbook.hang();

    await saveWorkout({ id: 'first' });
    await saveWorkout({ id: 'second' });

    expect(sharing.copies.size).toBe(2);
  });

  test('never runs a job twice at once', async () => {
    const { sync, lifecycle, network, saveWorkout, logbook } = await createQueueFixture();
    logbook.hang();
    await saveWorkout();

    sync.runDueJobs();
    lifecycle.setForeground(true);
    network.setAirplaneMode(true);
    network.setAirplaneMode(false);
    await sync.sendWorkout(WORKOUT_ID, 'logbook');
    await flushPromises();

    expect(logbook.callCount).toBe(1);
  });

  test('resolves runDueJobs after the due jobs have been sent', async () => {
    const { sync, saveWorkout, logbook } = await createQueueFixture();
    jest.spyOn(logbook, 'send').mockRejectedValueOnce(new Error('Unreachable'));
    await saveWorkout();
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);

    await sync.runDueJobs();

    expect(logbook.copies.size).toBe(1);
  });
});

describe('failing writes', () => {
  test('creates the jobs once storage accepts writes again', async () => {
    const { sync, saveWorkout, setDiskFull, restartQueue, getJob } = await createQueueFixture();
    sync.dispose();
    await saveWorkout();
    setDiskFull(true);
    await restartQueue();

    setDiskFull(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('repeats a job whose confirmation could not be stored', async () => {
    const { saveWorkout, setDiskFull, getJob, logbook } = await createQueueFixture();
    const resumeCalls = logbook.hang();
    await saveWorkout();
    setDiskFull(true);
    resumeCalls();
    await flushPromises();

    setDiskFull(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });
});
