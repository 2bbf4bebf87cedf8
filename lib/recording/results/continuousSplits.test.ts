import { createDistancePlan, createSimulatedRecorder } from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { IntervalType, MonitorWorkoutType, WorkoutState } from '@/types/monitorEnums';

const DISTANCE_PIECE = {
  workoutType: MonitorWorkoutType.DistanceWithSplits,
  target: { type: 'distance', targetValue: 500 },
};
const SPLIT_120_M = {
  intervalType: IntervalType.Distance,
  splitDistanceM: 120,
  splitDurationS: 30,
};

async function terminateAndListSplits(fixture) {
  await fixture.sendSample({ workoutState: WorkoutState.Terminate });
  const [{ splits }] = await fixture.listRecords();
  return splits.map(({ distanceM, durationS }) => `${distanceM} m in ${durationS} s`);
}

test("stores the monitor's own values for a split", async () => {
  const fixture = await createScriptedRecorder();
  await fixture.rowFor(32);
  await fixture.sendPacket('split', { splitNumber: 1, splitDurationS: 30, splitDistanceM: 128 });
  await fixture.sendPacket('splitAverages', { splitNumber: 1, rate: 23, hr: null });

  await fixture.rowFor(2);

  const [{ splits }] = await fixture.listRecords();
  expect(splits).toMatchObject([{ distanceM: 128, durationS: 30, pace: 117.1, rate: 23 }]);
});

test('derives splits at the default length when the monitor sends none', async () => {
  const fixture = await createScriptedRecorder(DISTANCE_PIECE);

  await fixture.rowFor(60);

  expect(await terminateAndListSplits(fixture)).toEqual([
    '100 m in 25 s',
    '100 m in 25 s',
    '40 m in 10 s',
  ]);
});

test("derives a missed split at the length of the monitor's other splits", async () => {
  const fixture = await createScriptedRecorder(DISTANCE_PIECE);
  await fixture.rowFor(60);

  await fixture.sendPacket('split', { ...SPLIT_120_M, splitNumber: 2 });
  await fixture.rowFor(5);

  expect(await terminateAndListSplits(fixture)).toEqual([
    '120 m in 30 s',
    '120 m in 30 s',
    '20 m in 5 s',
  ]);
});

test('starts a split at its boundary when its late packet has the final counters', async () => {
  const fixture = await createScriptedRecorder(DISTANCE_PIECE);
  await fixture.rowFor(31);

  await fixture.sendPacket('split', { ...SPLIT_120_M, splitNumber: 1 });

  expect(await terminateAndListSplits(fixture)).toEqual(['120 m in 30 s', '4 m in 1 s']);
});

test('keeps the unequal durations of calorie splits', async () => {
  const fixture = await createScriptedRecorder({ workoutType: MonitorWorkoutType.Calories });

  for (const [index, splitDurationS] of [30, 32, 31].entries()) {
    await fixture.rowFor(splitDurationS);
    await fixture.sendPacket('split', {
      intervalType: IntervalType.Calories,
      splitNumber: index + 1,
      splitDurationS,
      splitDistanceM: splitDurationS * 4,
    });
  }

  expect(await terminateAndListSplits(fixture)).toEqual([
    '120 m in 30 s',
    '128 m in 32 s',
    '124 m in 31 s',
  ]);
});

test('stores a repeated split packet once', async () => {
  const fixture = await createScriptedRecorder(DISTANCE_PIECE);
  await fixture.rowFor(30);

  await fixture.sendPacket('split', { ...SPLIT_120_M, splitNumber: 1 });
  await fixture.sendPacket('split', { ...SPLIT_120_M, splitNumber: 1 });

  expect(await terminateAndListSplits(fixture)).toEqual(['120 m in 30 s']);
});

test('gives a short last split its real length and pace', async () => {
  const fixture = await createSimulatedRecorder();

  await fixture.rowPlan(createDistancePlan(250), 65);

  const [{ splits }] = await fixture.listRecords();
  expect(splits.slice(2)).toMatchObject([{ distanceM: 50, durationS: 12, pace: 120 }]);
});
