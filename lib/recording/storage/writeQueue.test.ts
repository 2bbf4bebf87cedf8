import { sum } from 'd3-array';

import { listCheckpoints } from '@/lib/db/checkpointRepository';
import {
  advanceSeconds,
  createDistancePlan,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';

async function rowWithFullDisk(controls = {}) {
  const fixture = await createSimulatedRecorder(controls);
  await fixture.rowPlan(JUST_ROW, 10);
  fixture.setDiskFull(true);
  await advanceSeconds(20);
  return fixture;
}

test('stores every stroke within 2 s', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(JUST_ROW, 1);

  for (let stepIndex = 0; stepIndex < 10; stepIndex += 1) {
    const { strokeCount } = fixture.simulator.getSnapshot();
    await advanceSeconds(2);

    const [{ strokes }] = await fixture.listRecords();
    expect(strokes.length).toBeGreaterThanOrEqual(strokeCount);
  }
});

test('writes nothing while a Just Row is paused', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(JUST_ROW, 5);
  fixture.setControls({ isPaused: true });
  await advanceSeconds(15);
  const flushRecording = jest.spyOn(fixture.workoutWriter, 'flushRecording');

  await advanceSeconds(20);

  expect(flushRecording).not.toHaveBeenCalled();
});

describe('when flushes fail', () => {
  test('the live workout says so and goes on', async () => {
    const fixture = await rowWithFullDisk();

    expect(fixture.getLiveWorkout()).toMatchObject({ isStorageFailing: true, distanceM: 125 });
  });

  test('the next successful flush stores the strokes kept in memory', async () => {
    const fixture = await rowWithFullDisk();
    const keptStrokes = [...fixture.recorder.getStrokes()];

    fixture.setDiskFull(false);
    await advanceSeconds(2);

    const [{ strokes }] = await fixture.listRecords();
    expect(strokes.slice(0, keptStrokes.length)).toEqual(keptStrokes);
    expect(fixture.getLiveWorkout().isStorageFailing).toBe(false);
  });
});

describe('when the final save fails', () => {
  test('the workout stays on Live', async () => {
    const fixture = await rowWithFullDisk();

    await fixture.recorder.stopWorkout();

    expect(fixture.getLiveWorkout()).toMatchObject({ phase: 'finished', isStorageFailing: true });
  });

  test('it is retried without a monitor, and includes the amendment', async () => {
    const fixture = await createSimulatedRecorder({ fixedPace: 121.3 });
    fixture.setDiskFull(true);
    await fixture.rowPlan(createDistancePlan(100), 30);
    fixture.setControls({ isInRange: false });

    fixture.setDiskFull(false);
    await advanceSeconds(2);

    expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved', durationS: 24.3 }]);
    expect(fixture.events.slice(1)).toMatchObject([{ type: 'saved', wasLive: true }]);
  });

  test('Stop retries it at once', async () => {
    const fixture = await rowWithFullDisk();
    await fixture.recorder.stopWorkout();
    fixture.setDiskFull(false);

    await fixture.recorder.stopWorkout();

    expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved', distanceM: 125 }]);
  });

  test('the next workout is recorded, and stays on Live when the retry succeeds', async () => {
    const fixture = await rowWithFullDisk();
    await fixture.recorder.stopWorkout();
    await advanceSeconds(3);
    await fixture.rowPlan(JUST_ROW, 10);

    fixture.setDiskFull(false);
    await advanceSeconds(2);

    expect(await fixture.listWorkouts()).toMatchObject([
      { status: 'saved' },
      { status: 'recording' },
    ]);
    expect(fixture.events.at(-1)).toMatchObject({ type: 'saved', wasLive: false });
  });

  test("its late retry keeps the continued workout's checkpoint", async () => {
    const fixture = await createSimulatedRecorder();
    await fixture.rowPlan(JUST_ROW, 10);
    const saveWorkout = jest.spyOn(fixture.workoutWriter, 'saveWorkout');
    saveWorkout.mockRejectedValue(new Error('SQLITE_FULL'));
    await fixture.disconnectFor(61);
    await advanceSeconds(10);
    fixture.setControls({ isInRange: false });
    await advanceSeconds(1);

    saveWorkout.mockRestore();
    await advanceSeconds(2);

    const [checkpoint] = await listCheckpoints(fixture.database);
    const storedDistanceM = sum(await fixture.listWorkouts(), (workout) => workout.distanceM);
    expect(checkpoint.piece.current.distanceM).toBeCloseTo(storedDistanceM);
  });
});
