import {
  advanceSeconds,
  createDistancePlan,
  createInterval,
  createSimulatedRecorder,
} from '@/tests/fixtures/recorder';

async function rowAndKill(plan, durationS) {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(plan, durationS);
  fixture.kill();
  fixture.setControls({ isInRange: false });
  return fixture;
}

test('saves a workout with the totals and end time of its last flush', async () => {
  const fixture = await rowAndKill(createDistancePlan(500), 30);
  const [flushedWorkout] = await fixture.listWorkouts();
  await advanceSeconds(60);

  await fixture.launch();

  expect(await fixture.listWorkouts()).toEqual([
    { ...flushedWorkout, status: 'saved', endReason: 'recovered' },
  ]);
});

test('adds the unfinished split to the completed ones', async () => {
  const fixture = await rowAndKill(createDistancePlan(500), 31);

  await fixture.launch();

  const [{ splits }] = await fixture.listRecords();
  expect(splits.map((split) => split.durationS)).toEqual([24, 6.5]);
});

test('keeps the unfinished interval', async () => {
  const intervals = [createInterval('time', 20, 0), createInterval('time', 20, 0)];
  const fixture = await rowAndKill({ type: 'intervals', intervals }, 31);

  await fixture.launch();

  const [{ splits }] = await fixture.listRecords();
  expect(splits.map((split) => split.durationS)).toEqual([20, 10.5]);
});

test('requests sync jobs for the workout', async () => {
  const fixture = await rowAndKill(createDistancePlan(500), 30);

  await fixture.launch();

  const rows = await fixture.database.getAllAsync('SELECT needsSyncJobs FROM workouts', []);
  expect(rows).toEqual([{ needsSyncJobs: 1 }]);
});

test('launches with a full disk, and saves the workout once there is space', async () => {
  const fixture = await rowAndKill(createDistancePlan(500), 30);
  fixture.setDiskFull(true);
  await fixture.launch();

  fixture.setDiskFull(false);
  await advanceSeconds(2);

  expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved' }]);
});
