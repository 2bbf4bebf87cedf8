import {
  advanceSeconds,
  createDistancePlan,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { MonitorWorkoutType, StrokeState, WorkoutState } from '@/types/monitorEnums';

describe('a new piece', () => {
  test('starts when a workout set on the monitor becomes active', async () => {
    const fixture = await createSimulatedRecorder();

    await fixture.rowPlan(createDistancePlan(500), 1);

    const [workout] = await fixture.listWorkouts();
    expect(workout).toMatchObject({ type: 'distance', targetValue: 500, status: 'recording' });
    expect(fixture.events).toEqual([{ type: 'started', workoutId: workout.id }]);
  });

  test.each([WorkoutState.Waiting, WorkoutState.Logged])(
    'does not start from stale totals in state %i',
    async (workoutState) => {
      const fixture = await createScriptedRecorder();

      await fixture.sendSample({ workoutState, elapsedS: 260, distanceM: 580 });

      expect(await fixture.listWorkouts()).toEqual([]);
    },
  );

  test('keeps a stroke from 2 s before the active state, and no earlier one', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.sendSample({ workoutState: WorkoutState.Waiting });
    await fixture.sendPacket('stroke', { strokeCount: 1, elapsedS: 0.5, distanceM: 1 });
    await fixture.sendPacket('stroke', { strokeCount: 2, elapsedS: 1, distanceM: 3 });

    await fixture.sendSample({ workoutState: WorkoutState.Rowing, elapsedS: 3, distanceM: 9 });

    expect(fixture.recorder.getStrokes()).toMatchObject([{ t: 1, distanceM: 3 }]);
  });

  test('is discarded when it ends without distance', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.sendSample({ elapsedS: 0.4, distanceM: 0.5 });

    await fixture.sendSample({ workoutState: WorkoutState.Terminate });

    expect(await fixture.listWorkouts()).toEqual([]);
    expect(fixture.events.map((event) => event.type)).toEqual(['started', 'discarded']);
  });

  test('is a Just Row when the monitor counts calories', async () => {
    const fixture = await createScriptedRecorder({ workoutType: MonitorWorkoutType.Calories });

    await fixture.rowFor(1);

    expect(await fixture.listWorkouts()).toMatchObject([{ type: 'justRow', targetValue: null }]);
  });

  test.each(['skiErg', 'bikeErg'])('does not start on a %s', async (machineType) => {
    const fixture = await createSimulatedRecorder({ machineType });

    await fixture.rowPlan(JUST_ROW, 10);

    expect(await fixture.listWorkouts()).toEqual([]);
  });

  test("has the monitor's totals and only the later strokes after a mid-row connection", async () => {
    const fixture = await createSimulatedRecorder({ isInRange: false });
    await fixture.rowPlan(createDistancePlan(250), 30);

    fixture.setControls({ isInRange: true });
    await advanceSeconds(35);

    const [{ workout, strokes }] = await fixture.listRecords();
    expect(workout).toMatchObject({ distanceM: 250, durationS: 60, isContinued: false });
    expect(strokes[0].t).toBeGreaterThan(30);
    expect(strokes[0].isAfterGap).toBe(true);
  });
});

describe('a piece that is rowed entirely in a gap', () => {
  test('is saved from its result, with the target pace that was sent', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.sendPlan(createDistancePlan(250, 118));

    fixture.simulator.startRowing();
    await fixture.disconnectFor(70);

    expect(await fixture.listWorkouts()).toMatchObject([
      { distanceM: 250, durationS: 60, targetPace: 118, endReason: 'completed' },
    ]);
  });

  test('is saved once when the link drops again', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.sendPlan(createDistancePlan(100));
    fixture.simulator.startRowing();
    await fixture.disconnectFor(30);

    await fixture.disconnectFor(10);

    expect(await fixture.listWorkouts()).toHaveLength(1);
  });

  test('is not saved when the app did not see it loaded', async () => {
    const fixture = await createSimulatedRecorder();
    fixture.setControls({ isInRange: false });
    await fixture.rowPlan(createDistancePlan(100), 0);

    await fixture.disconnectFor(30);

    expect(await fixture.listWorkouts()).toEqual([]);
  });
});

describe('a piece that goes on after it was saved', () => {
  test('continues as a second workout without the saved totals', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(createDistancePlan(500), 30);

    await fixture.disconnectFor(70);
    await advanceSeconds(25);

    expect(await fixture.listWorkouts()).toMatchObject([
      { distanceM: 125, durationS: 30, isContinued: false, endReason: 'disconnected' },
      { distanceM: 375, durationS: 90, isContinued: true, endReason: 'completed' },
    ]);
  });

  test('has the saved metres subtracted from its first split', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(createDistancePlan(500), 30);

    await fixture.disconnectFor(61);
    await advanceSeconds(35);

    const [, { splits }] = await fixture.listRecords();
    expect(splits.map((split) => split.distanceM)).toEqual([75, 100, 100, 100]);
  });

  test('is saved at once when the monitor shows its end', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(createDistancePlan(250), 30);

    await fixture.disconnectFor(70);

    const [, workout] = await fixture.listWorkouts();
    expect(workout).toMatchObject({ distanceM: 125, status: 'saved', isContinued: true });
  });

  test('is not saved again at the next launch while the monitor still shows its end', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(createDistancePlan(250), 30);
    await fixture.disconnectFor(70);

    fixture.kill();
    await fixture.launch();
    await advanceSeconds(2);

    expect(await fixture.listWorkouts()).toHaveLength(2);
  });

  test('continues from the stored checkpoint after a crash', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.sendPlan(createDistancePlan(250, 118));
    fixture.simulator.startRowing();
    await advanceSeconds(20);

    fixture.kill();
    await fixture.launch();
    await advanceSeconds(45);

    const [first, second] = await fixture.listWorkouts();
    expect(first.distanceM + second.distanceM).toBeCloseTo(250);
    expect(second).toMatchObject({ isContinued: true, targetPace: 118 });
  });

  test('does not bring back the metres of a deleted workout', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);
    await fixture.reconnectAfter(61);
    await fixture.workoutWriter.deleteWorkout(fixture.events[0].workoutId);

    await fixture.sendSample({ elapsedS: 71, distanceM: 284 });

    expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 244, isContinued: true }]);
  });

  test('continues after the app has visited another monitor', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);
    await fixture.reconnectAfter(1, 'monitor-2');
    await fixture.sendSample({ workoutState: WorkoutState.Waiting });

    await fixture.reconnectAfter(1, 'monitor-1');
    await fixture.sendSample({ workoutState: WorkoutState.Rowing, elapsedS: 15, distanceM: 60 });

    expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 40 }, { distanceM: 20 }]);
  });

  test('is forgotten once the monitor has been seen waiting, also across a launch', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);
    await fixture.reconnectAfter(61);
    await fixture.sendSample({ workoutState: WorkoutState.Waiting });
    fixture.kill();
    await fixture.launch();

    await fixture.sendSample({ workoutState: WorkoutState.Rowing, elapsedS: 50, distanceM: 200 });

    expect(fixture.getLiveWorkout()).toMatchObject({ distanceM: 200, isContinued: false });
  });
});

describe('a Stop that the monitor ignores', () => {
  test('starts nothing while the flywheel runs down', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);

    await fixture.recorder.stopWorkout();
    await fixture.rowFor(8);

    expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 40, status: 'saved' }]);
  });

  test('is followed by a continued workout at the next drive', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);
    await fixture.recorder.stopWorkout();
    await fixture.rowFor(6);

    await fixture.rowFor(0.5, { strokeState: StrokeState.Drive });

    expect(fixture.getLiveWorkout()).toMatchObject({ distanceM: 26, isContinued: true });
  });

  test('stores every stroke once when the rower goes on', async () => {
    const fixture = await createSimulatedRecorder({ ignoresTerminate: true });
    await fixture.rowPlan(createDistancePlan(200), 20);

    await fixture.recorder.stopWorkout();
    await advanceSeconds(35);

    const [first, second] = await fixture.listRecords();
    const { strokeCount } = fixture.simulator.getSnapshot();
    expect(first.strokes.length + second.strokes.length).toBe(strokeCount);
  });
});
