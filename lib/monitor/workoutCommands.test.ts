import { createProgram } from '@/dev/monitor/program';
import {
  createConnectedFixture,
  createMonitorFixture,
  runUntilSettled,
} from '@/tests/fixtures/monitorConnection';

const PLAN = { type: 'distance', targetValue: 2000, targetPace: 120 };

function getMonitorTarget({ listEvents }) {
  return listEvents('status').pop().target;
}

async function createRowingFixture(controls) {
  const fixture = await createConnectedFixture(controls);
  fixture.bluetooth.monitor.startRowing();
  await jest.advanceTimersByTimeAsync(20_000);
  return fixture;
}

describe('programWorkout', () => {
  test('resolves once the status shows the workout', async () => {
    const fixture = await createConnectedFixture();

    await runUntilSettled(fixture.connection.programWorkout(PLAN));

    expect(getMonitorTarget(fixture)).toEqual({ type: 'distance', targetValue: 2000 });
  });

  test('sends 10:00:00 as 9:59:59', async () => {
    const fixture = await createConnectedFixture();
    const plan = { type: 'time', targetValue: 36_000, targetPace: null };

    await runUntilSettled(fixture.connection.programWorkout(plan));

    expect(getMonitorTarget(fixture)).toEqual({ type: 'time', targetValue: 35_999 });
  });

  test('loads 50 different intervals across several frames', async () => {
    const { bluetooth, connection } = await createConnectedFixture();
    const intervals = Array.from({ length: 50 }, (_, index) => ({
      type: index % 2 === 0 ? 'distance' : 'time',
      targetValue: 220 + index,
      restDurationS: 220 + index,
      targetPace: index % 3 === 0 ? null : 100.5 + index,
    }));
    const plan = { type: 'intervals', intervals };

    await runUntilSettled(connection.programWorkout(plan));

    expect(bluetooth.monitor.getSnapshot().program).toEqual(createProgram(plan));
  });

  test.each([false, true])(
    'replaces a workout in progress with isFirstGeneration = %s',
    async (isFirstGeneration) => {
      const fixture = await createRowingFixture({ isFirstGeneration });

      await runUntilSettled(fixture.connection.programWorkout(PLAN));
      await jest.advanceTimersByTimeAsync(5000);

      expect(getMonitorTarget(fixture)).toEqual({ type: 'distance', targetValue: 2000 });
    },
  );

  test('retries without the target pace when the monitor rejects it', async () => {
    const fixture = await createConnectedFixture({ rejectsTargetPace: true });

    await runUntilSettled(fixture.connection.programWorkout(PLAN));

    expect(getMonitorTarget(fixture)).toEqual({ type: 'distance', targetValue: 2000 });
  });

  test.each([
    ['reject', 'refused'],
    ['discard', 'refused'],
    ['ignore', 'timeout'],
  ])('with workoutHandling = %s, rejects as %s', async (workoutHandling, reason) => {
    const { connection } = await createConnectedFixture({ workoutHandling });

    await expect(runUntilSettled(connection.programWorkout(PLAN))).rejects.toMatchObject({
      reason,
    });
  });

  test('rejects as notConnected without a link', async () => {
    const { connection } = createMonitorFixture();

    await expect(connection.programWorkout(PLAN)).rejects.toMatchObject({ reason: 'notConnected' });
  });

  test('rejects as notConnected when the link drops before the response', async () => {
    const { bluetooth, connection } = await createConnectedFixture({ workoutHandling: 'ignore' });
    const programming = connection.programWorkout(PLAN);
    await jest.advanceTimersByTimeAsync(1000);

    bluetooth.store.setState({ isInRange: false });

    await expect(programming).rejects.toMatchObject({ reason: 'notConnected' });
  });
});

describe('terminateWorkout', () => {
  test('ends the workout on the monitor', async () => {
    const { bluetooth, connection } = await createRowingFixture();

    await runUntilSettled(connection.terminateWorkout());

    expect(bluetooth.monitor.getSnapshot().isRunning).toBe(false);
  });

  test('rejects as refused when the monitor keeps rowing', async () => {
    const { connection } = await createRowingFixture({ ignoresTerminate: true });

    await expect(runUntilSettled(connection.terminateWorkout())).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  test('sends GoIdle before repeating an ignored terminate', async () => {
    const { connection } = await createRowingFixture({ ignoresTerminate: true });

    await runUntilSettled(connection.terminateWorkout().catch(() => undefined));

    expect(connection.getLogText().match(/(?<="0021","hex":")\w+/g)).toEqual([
      'f176041302010260f2',
      'f18282f2',
      'f176041302010260f2',
    ]);
  });
});
