import {
  advanceSeconds,
  createDistancePlan,
  createSimulatedRecorder,
} from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { WorkoutState } from '@/types/monitorEnums';

const SUMMARY = { durationS: 30.3, distanceM: 120, dragFactor: 117 };

async function rowAndTerminate() {
  const fixture = await createScriptedRecorder();
  await fixture.rowFor(30);
  await fixture.sendSample({
    workoutState: WorkoutState.Terminate,
    elapsedS: 30.28,
    distanceM: 120.6,
  });
  return fixture;
}

test('saves at once from the last status', async () => {
  const fixture = await rowAndTerminate();

  expect(await fixture.listWorkouts()).toMatchObject([
    { status: 'saved', durationS: 30.28, distanceM: 120.6 },
  ]);
});

test('amends the totals from a summary that arrives 4 s later', async () => {
  const fixture = await rowAndTerminate();
  for (let count = 0; count < 7; count += 1) {
    await fixture.sendSample({ workoutState: WorkoutState.Waiting, elapsedS: 0, distanceM: 0 });
  }

  await fixture.sendPacket('summary', SUMMARY);
  await fixture.sendPacket('summaryDetails', { splitCount: 1, calories: 8 });

  expect(await fixture.listWorkouts()).toMatchObject([{ ...SUMMARY, calories: 8 }]);
});

test('truncates the average pace and derives the watts from the totals', async () => {
  const fixture = await rowAndTerminate();

  await fixture.sendPacket('summary', SUMMARY);

  expect(await fixture.listWorkouts()).toMatchObject([{ avgPace: 126.2, avgWatts: 174 }]);
});

test('applies a summary that precedes the end state', async () => {
  const fixture = await createScriptedRecorder();
  await fixture.rowFor(30);

  await fixture.sendPacket('summary', SUMMARY);
  await fixture.sendSample({ workoutState: WorkoutState.Terminate });

  expect(await fixture.listWorkouts()).toMatchObject([SUMMARY]);
});

test.each([
  ['with distance 0', { ...SUMMARY, distanceM: 0 }],
  ['repeated for the previous piece', { durationS: 480, distanceM: 2000 }],
])('ignores a summary %s', async (_, summary) => {
  const fixture = await rowAndTerminate();

  await fixture.sendPacket('summary', summary);

  expect(await fixture.listWorkouts()).toMatchObject([{ durationS: 30.28, distanceM: 120.6 }]);
});

test('does not restore a workout that was deleted before its summary', async () => {
  const fixture = await rowAndTerminate();
  await fixture.workoutWriter.deleteWorkout(fixture.events[0].workoutId);

  await fixture.sendPacket('summary', SUMMARY);

  expect(await fixture.listWorkouts()).toEqual([]);
});

test('adds the metres between Stop and the end on the monitor', async () => {
  const fixture = await createScriptedRecorder();
  await fixture.rowFor(10);

  await fixture.recorder.stopWorkout();
  await fixture.rowFor(1);
  await fixture.sendPacket('stroke', { strokeCount: 5 });
  await fixture.sendSample({ workoutState: WorkoutState.Terminate });

  expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 44, status: 'saved' }]);
});

test('awaits an amendment for 5 s after the end', async () => {
  const { recorder, events, sendSample } = await rowAndTerminate();

  for (let count = 0; count < 9; count += 1) await sendSample();
  expect(recorder.isAwaitingAmendment(events[0].workoutId)).toBe(true);
  await sendSample();
  expect(recorder.isAwaitingAmendment(events[0].workoutId)).toBe(false);
});

test('awaits an amendment whose write fails until a retry succeeds', async () => {
  const fixture = await createSimulatedRecorder({ summaryDelayS: 3 });
  await fixture.rowPlan(createDistancePlan(500), 25);
  await fixture.recorder.stopWorkout();
  const { workoutId } = fixture.events[0];

  fixture.setDiskFull(true);
  await advanceSeconds(20);
  expect(fixture.recorder.isAwaitingAmendment(workoutId)).toBe(true);

  fixture.setDiskFull(false);
  await advanceSeconds(2);
  expect(fixture.recorder.isAwaitingAmendment(workoutId)).toBe(false);
});

test('ignores a summary after the window, when the workout may have been sent', async () => {
  const fixture = await rowAndTerminate();
  for (let count = 0; count < 10; count += 1) await fixture.sendSample();

  await fixture.sendPacket('summary', SUMMARY);

  expect(await fixture.listWorkouts()).toMatchObject([{ distanceM: 120.6 }]);
});

test('applies a summary that a suspension delayed by five minutes', async () => {
  const fixture = await rowAndTerminate();
  jest.setSystemTime(Date.now() + 300_000);

  await fixture.sendSample();
  await fixture.sendPacket('summary', SUMMARY);

  expect(await fixture.listWorkouts()).toMatchObject([SUMMARY]);
});

test('awaits no amendment after a Stop without a link', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(createDistancePlan(500), 10);
  fixture.setControls({ isInRange: false });

  await fixture.recorder.stopWorkout();

  expect(fixture.recorder.isAwaitingAmendment(fixture.events[0].workoutId)).toBe(false);
});

test('writes nothing while the monitor repeats its end state and summary', async () => {
  const fixture = await createSimulatedRecorder({ hasHeartRateStrap: true });
  await fixture.rowPlan(createDistancePlan(100), 30);
  const onChange = jest.fn();
  fixture.workoutWriter.subscribe(onChange);

  await advanceSeconds(70);

  expect(onChange).not.toHaveBeenCalled();
});
