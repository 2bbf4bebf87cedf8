import { SyncError } from '@/lib/sync/syncError';
import {
  createQueueFixture,
  flushPromises,
  HOUR_MS,
  MINUTE_MS,
  WORKOUT_ID,
} from '@/tests/fixtures/sync';

async function createFailingFixture(kind) {
  const fixture = await createQueueFixture();
  fixture.logbook.error = new SyncError(kind, 'Injected failure');
  await fixture.saveWorkout();
  return fixture;
}

describe('backoff', () => {
  test('attempts 10 times: after 1, 5 and 30 minutes, then hourly', async () => {
    const { saveWorkout, logbook } = await createQueueFixture();
    const attemptTimes = [];
    logbook.send = async () => {
      attemptTimes.push(new Date().toISOString().slice(11, 16));
      throw new Error('Unreachable');
    };

    await saveWorkout();
    await jest.advanceTimersByTimeAsync(12 * HOUR_MS);

    expect(attemptTimes.join(' ')).toBe(
      '07:00 07:01 07:06 07:36 08:36 09:36 10:36 11:36 12:36 13:36',
    );
  });

  test('fails the job after the last attempt', async () => {
    const { getJob } = await createFailingFixture('retry');

    await jest.advanceTimersByTimeAsync(7 * HOUR_MS);

    expect(await getJob()).toMatchObject({
      state: 'failed',
      attempts: 10,
      lastError: 'Injected failure',
    });
  });

  test('counts a call that hangs as an attempt', async () => {
    const { saveWorkout, getJob, logbook } = await createQueueFixture();
    logbook.hang();
    await saveWorkout();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(await getJob()).toMatchObject({
      attempts: 1,
      nextTryAt: Date.parse('2027-01-08T07:06:00Z'),
    });
  });

  test('keeps the delay when the queue runs early', async () => {
    const { sync, logbook } = await createFailingFixture('retry');

    await sync.runDueJobs();

    expect(logbook.callCount).toBe(1);
  });

  test('does not retry a rejected workout', async () => {
    const { getJob } = await createFailingFixture('rejected');

    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(await getJob()).toMatchObject({ state: 'failed', errorKind: 'rejected', attempts: 1 });
  });

  test.each([
    ['sendWorkout', (sync) => sync.sendWorkout(WORKOUT_ID, 'logbook')],
    ['retryFailedJobs', (sync) => sync.retryFailedJobs('logbook')],
  ])('%s starts the schedule again', async (_name, retryJob) => {
    const { sync, getJob } = await createFailingFixture('retry');
    await jest.advanceTimersByTimeAsync(7 * HOUR_MS);

    await retryJob(sync);

    expect(await getJob()).toMatchObject({ state: 'pending', attempts: 1 });
  });

  test.each(['2020-01-01', '2030-01-01'])(
    'retries within a minute of the clock jumping to %s',
    async (date) => {
      const { getJob, logbook } = await createFailingFixture('retry');
      await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
      logbook.error = null;

      jest.setSystemTime(Date.parse(date));
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(await getJob()).toMatchObject({ state: 'sent' });
    },
  );
});

describe('rejected sign-in', () => {
  test('asks to reconnect', async () => {
    const { getStatus } = await createFailingFixture('reconnect');

    expect(await getStatus()).toMatchObject({
      state: 'needsReconnect',
      waitingCount: 1,
      failedCount: 0,
    });
  });

  test('blocks a backlog without calling the destination for each job', async () => {
    const { sync, saveEarlierWorkouts, logbook } = await createFailingFixture('reconnect');
    await saveEarlierWorkouts(20);

    await sync.sendEarlierWorkouts('logbook');
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(logbook.callCount).toBe(4);
  });

  test('retries every blocked job after a reconnection', async () => {
    const { sync, saveEarlierWorkouts, getStatus, logbook } =
      await createFailingFixture('reconnect');
    await saveEarlierWorkouts(20);
    await sync.sendEarlierWorkouts('logbook');
    await flushPromises();
    logbook.error = null;

    await sync.connect('logbook');

    expect(await getStatus()).toMatchObject({ state: 'on', sentCount: 21 });
  });

  test('retries blocked jobs when a later send shows that access is back', async () => {
    const { saveWorkout, getJob, logbook } = await createFailingFixture('reconnect');
    logbook.error = null;

    await saveWorkout({ id: 'second' });

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });
});

describe('backlog', () => {
  test('sends 2,000 workouts with one call each', async () => {
    const { sync, saveEarlierWorkouts, logbook } = await createQueueFixture();
    await saveEarlierWorkouts(2000);

    await sync.sendEarlierWorkouts('logbook');
    await sync.runDueJobs();

    expect([logbook.copies.size, logbook.callCount]).toEqual([2000, 2000]);
  });

  test('sends the newest first, and yields to a new workout', async () => {
    const { sync, saveWorkout, saveEarlierWorkouts, logbook } = await createQueueFixture();
    await saveEarlierWorkouts(3);
    const resumeCalls = logbook.hang();
    await sync.sendEarlierWorkouts('logbook');
    await flushPromises();
    await saveWorkout({ id: 'new' });

    resumeCalls();
    await flushPromises();

    const sentIds = [...logbook.copies.values()].map(({ workout }) => workout.id);
    expect(sentIds).toEqual(['earlier-0', 'new', 'earlier-1', 'earlier-2']);
  });

  test('pauses after 3 consecutive failures', async () => {
    const { sync, saveEarlierWorkouts, logbook } = await createQueueFixture();
    await saveEarlierWorkouts(20);
    logbook.error = new Error('Unreachable');

    await sync.sendEarlierWorkouts('logbook');
    await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);

    expect(logbook.callCount).toBe(3);
  });
});
