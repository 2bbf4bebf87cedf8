import { createHealthDestination } from '@/lib/sync/destinations/health/healthDestination';
import { buildSendContext } from '@/tests/fixtures/cloud';
import { buildPausedRecord } from '@/tests/fixtures/exportRecords';
import { createRestoreFixture } from '@/tests/fixtures/restore';
import { buildRecord } from '@/tests/fixtures/workouts';

const STRAP_RECORD = buildRecord({ avgHr: 150, maxHr: 150, heartRateSource: 'strap' });

async function sendToHealth(healthStore, record) {
  const destination = createHealthDestination(healthStore);
  await destination.connect();
  await destination.send(record, buildSendContext());
}

test('reads heart rate back from Apple Health', async () => {
  const { healthStore, runRestore, loadRecord } = await createRestoreFixture('ios', [STRAP_RECORD]);
  await sendToHealth(healthStore, STRAP_RECORD);

  await runRestore();

  expect(await loadRecord(STRAP_RECORD)).toEqual(STRAP_RECORD);
});

test("gives a watch's sample to the strokes within 15 seconds of it, allowing for a pause", async () => {
  const record = buildPausedRecord();
  record.workout.heartRateSource = 'appleWatch';
  const { healthStore, runRestore, loadRecord } = await createRestoreFixture('ios', [record]);
  healthStore.heartRateSamples.push({
    sampledAt: record.workout.startedAt + 390_000,
    bpm: 162,
    isOwn: false,
  });

  await runRestore();

  const strokes = (await loadRecord(record)).strokes.filter((stroke) => stroke.hr === 162);
  expect([strokes[0].t, strokes.at(-1).t]).toEqual([285, 315]);
});

test('restores the workout and counts its heart rate as missing when Health fails', async () => {
  const { healthStore, runRestore } = await createRestoreFixture('ios', [STRAP_RECORD]);
  healthStore.requestAccess = () => Promise.reject(new Error('HealthKit data is not available'));

  expect(await runRestore()).toMatchObject({ addedCount: 1, missingHeartRateCount: 1 });
});

test('adds heart rate that reached Apple Health after the first restore', async () => {
  const { healthStore, runRestore, loadRecord } = await createRestoreFixture('ios', [STRAP_RECORD]);
  await runRestore();
  await sendToHealth(healthStore, STRAP_RECORD);

  await runRestore();

  expect(await loadRecord(STRAP_RECORD)).toEqual(STRAP_RECORD);
});

test('requests no Health access when no workout had heart rate', async () => {
  const { healthStore, runRestore } = await createRestoreFixture('ios', [buildRecord()]);

  await runRestore();

  expect(healthStore.controls.getState().grants).toEqual({});
});
