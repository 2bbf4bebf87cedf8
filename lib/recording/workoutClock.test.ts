import {
  advanceSeconds,
  createDistancePlan,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';

const DAY_MS = 86_400_000;

async function rowAndPause(plan = JUST_ROW) {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(plan, 10);
  fixture.setControls({ isPaused: true });
  while (fixture.getLiveWorkout().phase !== 'paused') await advanceSeconds(0.5);
  return fixture;
}

describe('dates', () => {
  test('include the time zone and its offset', async () => {
    const fixture = await createSimulatedRecorder();

    await fixture.rowPlan(JUST_ROW, 2);

    expect(await fixture.listWorkouts()).toMatchObject([
      { timeZone: 'Europe/London', utcOffsetMinutes: 60 },
    ]);
  });

  test.each([0, DAY_MS, -DAY_MS])(
    "follow the monitor's clock when the wall clock jumps by %i ms",
    async (jumpMs) => {
      const fixture = await createSimulatedRecorder();
      const startedAt = Date.now();
      await fixture.rowPlan(createDistancePlan(100), 10);

      jest.setSystemTime(Date.now() + jumpMs);
      await advanceSeconds(20);

      const [workout] = await fixture.listWorkouts();
      expect(Math.abs(workout.startedAt - startedAt)).toBeLessThan(1000);
      expect(workout.endedAt - workout.startedAt).toBe(24_000);
    },
  );

  test('span a pause', async () => {
    const fixture = await rowAndPause();
    await advanceSeconds(60);
    fixture.setControls({ isPaused: false });
    await advanceSeconds(10);

    await fixture.recorder.stopWorkout();

    const [{ endedAt }] = await fixture.listWorkouts();
    expect(Math.abs(Date.now() - endedAt)).toBeLessThan(1000);
  });

  test('span a pause inside a gap', async () => {
    const fixture = await createScriptedRecorder();
    await fixture.rowFor(10);
    await fixture.reconnectAfter(49.5);
    await fixture.sendSample({ elapsedS: 20, distanceM: 80 });
    await fixture.rowFor(5);

    await fixture.recorder.stopWorkout();

    const [{ startedAt, endedAt }] = await fixture.listWorkouts();
    expect(endedAt - startedAt).toBe(65_000);
  });
});

test('a stroke holds the duration of the pauses before it', async () => {
  const fixture = await rowAndPause();
  await advanceSeconds(60);
  fixture.setControls({ isPaused: false });

  await advanceSeconds(10);

  const pausedDurationsS = fixture.recorder.getStrokes().map((stroke) => stroke.pausedS);
  expect([...new Set(pausedDurationsS)]).toEqual([0, 60.5]);
});

describe('a Just Row without movement', () => {
  test('is saved after 10 minutes, and ends at its last movement', async () => {
    const fixture = await rowAndPause();
    const pausedAt = Date.now();

    await advanceSeconds(598);
    expect(fixture.getLiveWorkout().phase).toBe('paused');
    await advanceSeconds(2);

    const [workout] = await fixture.listWorkouts();
    expect(workout.endReason).toBe('abandoned');
    expect(workout.endedAt).toBeLessThanOrEqual(pausedAt);
  });

  test('continues as a second workout when the rower returns', async () => {
    const fixture = await rowAndPause();
    await advanceSeconds(620);

    fixture.setControls({ isPaused: false });
    await advanceSeconds(6);

    expect(fixture.getLiveWorkout()).toMatchObject({
      isContinued: true,
      elapsedS: 6,
      distanceM: 25,
    });
  });

  test('is not saved by a jump of the wall clock', async () => {
    const fixture = await rowAndPause();

    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceSeconds(5);

    expect(fixture.getLiveWorkout().phase).toBe('paused');
  });
});

test('a distance workout without movement stays open', async () => {
  const fixture = await rowAndPause(createDistancePlan(2000));

  await advanceSeconds(620);

  expect(fixture.getLiveWorkout().phase).toBe('paused');
});
