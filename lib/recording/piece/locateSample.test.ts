import {
  advanceSeconds,
  createInterval,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { MonitorWorkoutType, WorkoutState } from '@/types/monitorEnums';

const HOUR_MS = 3_600_000;

const INTERVALS = {
  workoutType: MonitorWorkoutType.VariableIntervals,
  workoutState: WorkoutState.TimeInterval,
  target: { type: 'time', targetValue: 20 },
};
const FIRST_REST = { workoutState: WorkoutState.Rest, intervalCount: 1, lastSplitDistanceM: 80 };

describe('a continuous piece', () => {
  test.each([
    ['distance fell', { elapsedS: 12, distanceM: 30 }],
    ['time fell', { elapsedS: 8, distanceM: 42 }],
    ['distance rose faster than anyone rows', { elapsedS: 11, distanceM: 200 }],
    ['type changed', { elapsedS: 15, distanceM: 60, workoutType: MonitorWorkoutType.Time }],
  ])('is saved and followed by another workout when the %s in a gap', async (_, fields) => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);

    await fixture.reconnectAfter(20);
    await fixture.sendSample(fields);

    expect(await fixture.listWorkouts()).toMatchObject([
      { distanceM: 40, endReason: 'disconnected' },
      { distanceM: fields.distanceM, status: 'recording', isContinued: false },
    ]);
  });

  test('does not take the counters of another monitor', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);

    await fixture.reconnectAfter(5, 'monitor-2');
    await fixture.sendSample({ elapsedS: 15, distanceM: 60 });

    expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 40 }, { distanceM: 60 }]);
  });

  test("goes on when the monitor corrects its clock at the flywheel's restart", async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);

    await fixture.sendSample({ elapsedS: 9.7, distanceM: 41 });

    expect(await fixture.listWorkouts()).toHaveLength(1);
  });

  test('ends normally when the waiting state directly follows the active one', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);

    await fixture.sendSample({ workoutState: WorkoutState.Waiting, elapsedS: 0, distanceM: 0 });

    expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 40, endReason: 'completed' }]);
  });
});

describe('a Just Row that was left open', () => {
  async function relaunchAfter(passTime) {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(JUST_ROW, 10);
    fixture.setControls({ speed: 0 });
    await advanceSeconds(2);
    fixture.kill();
    await passTime(fixture);
    await fixture.launch();
    await advanceSeconds(1);
    return fixture;
  }

  test('is not subtracted from a longer one that is joined an hour later', async () => {
    const fixture = await relaunchAfter(({ simulator }) => {
      jest.advanceTimersByTime(HOUR_MS);
      simulator.setWorkout(JUST_ROW);
      simulator.startRowing();
      simulator.advance(30);
    });

    expect(fixture.getLiveWorkout()).toMatchObject({ distanceM: 125, isContinued: false });
  });

  test('is not saved again when the monitor still shows it an hour later', async () => {
    const fixture = await relaunchAfter(() => jest.advanceTimersByTime(HOUR_MS));

    expect(await fixture.listWorkouts()).toHaveLength(1);
  });

  test('is continued when only the wall clock jumped by an hour', async () => {
    const fixture = await relaunchAfter(({ simulator }) => {
      jest.setSystemTime(Date.now() + HOUR_MS);
      simulator.advance(30);
    });

    expect(fixture.getLiveWorkout()).toMatchObject({ distanceM: 125, isContinued: true });
  });
});

describe('an interval piece', () => {
  test('starts an interval when the distance resets without a rest', async () => {
    const fixture = await createScriptedRecorder(INTERVALS, ['status']);
    await fixture.rowFor(19.5);

    await fixture.sendSample({ elapsedS: 0.3, distanceM: 1.2 });

    expect(fixture.getLiveWorkout()).toMatchObject({ interval: { index: 1 }, distanceM: 81.2 });
  });

  test('starts no interval when the time jumps back in a rest', async () => {
    const fixture = await createScriptedRecorder(INTERVALS);
    await fixture.rowFor(20);
    await fixture.rowFor(5, FIRST_REST);

    await fixture.sendSample({ elapsedS: 20.1 });

    expect(fixture.getLiveWorkout()).toMatchObject({ interval: { index: 0 }, elapsedS: 20 });
  });

  test('uses the interval count when a gap ends at higher counters of the next interval', async () => {
    const fixture = await createScriptedRecorder(INTERVALS);
    await fixture.rowFor(5);

    await fixture.reconnectAfter(21);
    await fixture.rowFor(1, { intervalCount: 1, lastSplitDistanceM: 80 });

    expect(fixture.getLiveWorkout()).toMatchObject({ interval: { index: 1 }, distanceM: 104 });
  });

  test('waits for the interval count when the first sample after a gap lacks it', async () => {
    const fixture = await createScriptedRecorder(INTERVALS);
    await fixture.rowFor(5);
    await fixture.reconnectAfter(21);

    await fixture.sendSample({ elapsedS: 6, distanceM: 24 }, ['status', 'paceStatus']);
    await fixture.rowFor(0.5, { intervalCount: 1, lastSplitDistanceM: 80 });

    expect(fixture.getLiveWorkout()).toMatchObject({ interval: { index: 1 }, distanceM: 106 });
  });

  test('is another piece when the distance fell in a gap and the interval count did not rise', async () => {
    const fixture = await createScriptedRecorder(INTERVALS);
    await fixture.rowFor(10);

    await fixture.reconnectAfter(30);
    await fixture.sendSample({ elapsedS: 3, distanceM: 12 });

    expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 40 }, { distanceM: 12 }]);
  });

  test('keeps its type when the termination reports a Just Row', async () => {
    const fixture = await createScriptedRecorder(INTERVALS);
    await fixture.rowFor(10);

    await fixture.rowFor(0.5, {
      workoutState: WorkoutState.Terminate,
      workoutType: MonitorWorkoutType.JustRowWithSplits,
    });

    expect(await fixture.listWorkouts()).toMatchObject([{ type: 'intervals', distanceM: 42 }]);
  });
});

describe('when part of a burst of packets is lost', () => {
  /** No wall-clock time passes, so the recorder sees no silence. */
  async function startIntervalsUnobserved({ bluetooth, simulator }, durationS) {
    bluetooth.setPacketInterceptor(() => undefined);
    simulator.setFixedIntervals(createInterval('distance', 100, 0));
    simulator.startRowing();
    simulator.advance(durationS);
    bluetooth.setPacketInterceptor((packet, deliver) => deliver(packet));
    await advanceSeconds(3);
  }

  test('a lower interval count starts another workout', async () => {
    const fixture = await createSimulatedRecorder();
    await startIntervalsUnobserved(fixture, 0);
    await advanceSeconds(40);

    await startIntervalsUnobserved(fixture, 3);

    expect(await fixture.listWorkouts()).toHaveLength(2);
  });

  test('the first sample takes its interval from the count', async () => {
    const fixture = await createSimulatedRecorder();

    await startIntervalsUnobserved(fixture, 55);

    expect(fixture.getLiveWorkout().interval.index).toBe(2);
  });
});
