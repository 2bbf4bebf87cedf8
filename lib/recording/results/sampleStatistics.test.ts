import { createDistancePlan, createSimulatedRecorder } from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { MonitorWorkoutType } from '@/types/monitorEnums';

async function stopAndGetWorkout(fixture) {
  await fixture.recorder.stopWorkout();
  const [workout] = await fixture.listWorkouts();
  return workout;
}

function setWatchReading(fixture, bpm) {
  fixture.watchReading = { bpm, sampledAt: Date.now(), source: 'appleWatch' };
}

describe('averages', () => {
  test("are weighted by the monitor's time, not by the number of samples", async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(3, { rate: 20, hr: 120 });
    await fixture.sendSample({ elapsedS: 6, distanceM: 24, rate: 30, hr: 160 });

    expect(await stopAndGetWorkout(fixture)).toMatchObject({ avgRate: 25, avgHr: 140, maxHr: 160 });
  });

  test('discard a rate above 60', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(2, { rate: 135 });
    await fixture.rowFor(2, { rate: 24 });

    expect((await stopAndGetWorkout(fixture)).avgRate).toBe(24);
  });

  test('leave out the first stroke, for which the monitor has no rate', async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(createDistancePlan(100), 30);

    const [{ workout, splits }] = await fixture.listRecords();
    expect(Math.abs(workout.avgRate - splits[0].rate)).toBeLessThanOrEqual(1);
  });

  test('count rate 0 while the clock runs and nobody rows', async () => {
    const fixture = await createScriptedRecorder({ workoutType: MonitorWorkoutType.Time });
    await fixture.rowFor(3);
    await fixture.sendSample({ elapsedS: 6, isRowing: false });

    expect((await stopAndGetWorkout(fixture)).avgRate).toBe(12);
  });

  test('count the rate of a monitor that reports an inactive rowing state throughout', async () => {
    const fixture = await createScriptedRecorder({ isRowing: false });
    await fixture.rowFor(30);

    expect((await stopAndGetWorkout(fixture)).avgRate).toBe(24);
  });

  test('leave out a gap', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(5, { rate: 20 });
    await fixture.reconnectAfter(30);
    await fixture.sendSample({ elapsedS: 35, distanceM: 140, rate: 40 });

    expect((await stopAndGetWorkout(fixture)).avgRate).toBe(20);
  });
});

test('falls back to the median drag factor', async () => {
  const fixture = await createScriptedRecorder();
  for (const dragFactor of [null, 99, 101, 251]) await fixture.rowFor(1, { dragFactor });

  expect((await stopAndGetWorkout(fixture)).dragFactor).toBe(101);
});

describe('the heart rate', () => {
  test('comes from the watch in preference to a strap', async () => {
    const fixture = await createScriptedRecorder({ hr: 130 });
    setWatchReading(fixture, 150);
    await fixture.rowFor(2);

    expect(await stopAndGetWorkout(fixture)).toMatchObject({
      avgHr: 150,
      heartRateSource: 'appleWatch',
    });
  });

  test('comes from the strap once the watch reading is older than 15 s', async () => {
    const fixture = await createScriptedRecorder({ hr: 130 });
    setWatchReading(fixture, 150);

    await fixture.rowFor(16);

    expect(fixture.getLiveWorkout()).toMatchObject({ hr: 130, heartRateSource: 'strap' });
  });

  test('is absent after the watch is lost, and the workout goes on', async () => {
    const fixture = await createScriptedRecorder();
    setWatchReading(fixture, 150);

    await fixture.rowFor(16);

    expect(fixture.getLiveWorkout()).toMatchObject({ hr: null, avgHr: 150, phase: 'rowing' });
  });

  test.each([0, 255])('discards a watch reading of %i', async (bpm) => {
    const fixture = await createScriptedRecorder();
    setWatchReading(fixture, bpm);
    await fixture.rowFor(2);

    expect(await stopAndGetWorkout(fixture)).toMatchObject({ avgHr: null, maxHr: null });
  });
});
