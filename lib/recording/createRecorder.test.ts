import {
  advanceSeconds,
  createDistancePlan,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { buildRecord } from '@/tests/fixtures/workouts';
import { formatWorkoutTitle } from '@/utils/formatWorkout';

const PLAN = createDistancePlan(2000, 118);

describe('sendWorkout', () => {
  test('waits for the first stroke, and stores nothing', async () => {
    const fixture = await createSimulatedRecorder();

    await fixture.sendPlan(PLAN);

    expect(fixture.getLiveWorkout()).toMatchObject({
      phase: 'waiting',
      piece: { targetPace: 118 },
    });
    expect(await fixture.listWorkouts()).toEqual([]);
  });

  test('stores the target pace and opponent under the id of the waiting workout', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.sendPlan(PLAN, buildRecord({ id: 'raced' }));
    const { id } = fixture.getLiveWorkout();

    fixture.simulator.startRowing();
    await advanceSeconds(2);

    expect(await fixture.listWorkouts()).toMatchObject([
      { id, targetPace: 118, opponentWorkoutId: 'raced' },
    ]);
  });

  test('waits for 9:59:59 when given 10:00:00', async () => {
    const fixture = await createSimulatedRecorder();

    await fixture.sendPlan({ type: 'time', targetValue: 36_000, targetPace: null });

    expect(fixture.getLiveWorkout().piece.target).toEqual({ type: 'time', targetValue: 35_999 });
  });

  test('rejects without a monitor', async () => {
    const fixture = await createSimulatedRecorder({ isInRange: false });

    await expect(fixture.recorder.sendWorkout(PLAN)).rejects.toMatchObject({
      reason: 'notConnected',
    });
    expect(fixture.getLiveWorkout()).toBeNull();
  });

  test('saves the workout in progress without opening its Summary', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(JUST_ROW, 30);

    await fixture.sendPlan(PLAN);

    expect(fixture.events.slice(1)).toMatchObject([{ type: 'saved', wasLive: false }]);
    expect(fixture.getLiveWorkout().phase).toBe('waiting');
  });

  test.each([
    ['Stop', (fixture) => fixture.recorder.stopWorkout()],
    ["the monitor's Menu button", (fixture) => fixture.simulator.pressMenu()],
    ['60 s without a link', (fixture) => fixture.disconnectFor(61)],
  ])('is discarded by %s before the first stroke', async (_, cancel) => {
    const fixture = await createSimulatedRecorder();
    await fixture.sendPlan(PLAN);

    await cancel(fixture);
    await advanceSeconds(1);

    expect(fixture.events).toMatchObject([{ type: 'discarded' }]);
    expect(fixture.getLiveWorkout()).toBeNull();
  });
});

describe('stopWorkout', () => {
  test('saves before the monitor has responded', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(PLAN, 30);

    await fixture.recorder.stopWorkout();

    expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved', endReason: 'stopped' }]);
    expect(fixture.events.slice(1)).toMatchObject([{ type: 'saved', wasLive: true }]);
  });

  test('ends the workout on the monitor', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(PLAN, 30);

    await fixture.recorder.stopWorkout();
    await advanceSeconds(1);

    expect(fixture.simulator.getSnapshot().isRunning).toBe(false);
  });

  test('leaves a workout that is titled with its distance and target', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(PLAN, 30);

    await fixture.recorder.stopWorkout();

    expect((await fixture.listWorkouts()).map(formatWorkoutTitle)).toEqual(['125 of 2,000 m']);
  });

  test('saves once when called twice while disconnected', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(PLAN, 30);
    fixture.setControls({ isInRange: false });

    await Promise.all([fixture.recorder.stopWorkout(), fixture.recorder.stopWorkout()]);

    expect(fixture.events.map((event) => event.type)).toEqual(['started', 'saved']);
  });
});

describe('the live workout', () => {
  test('changes once for each status sample', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(PLAN, 5);
    const onChange = jest.fn();
    fixture.recorder.store.subscribe(onChange);

    await advanceSeconds(10);

    expect(onChange).toHaveBeenCalledTimes(20);
  });

  test('smooths the pace over the last three strokes', async () => {
    const fixture = await createScriptedRecorder();

    for (const [index, pace] of [200, 118, 120, 125].entries()) {
      await fixture.rowFor(2, { pace });
      await fixture.sendPacket('stroke', { strokeCount: index + 1 });
    }
    await fixture.rowFor(0.5);

    expect(fixture.getLiveWorkout()).toMatchObject({ pace: 125, smoothedPace: 121 });
  });

  test('has no pace, rate or watts while nobody rows', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(5);

    await fixture.sendSample({ isRowing: false });

    expect(fixture.getLiveWorkout()).toMatchObject({
      phase: 'paused',
      pace: null,
      rate: null,
      watts: null,
    });
  });
});
