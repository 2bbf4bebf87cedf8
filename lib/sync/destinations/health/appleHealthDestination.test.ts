import { createFakeAppleHealth, createHealthKitError } from '@/dev/health/fakeAppleHealth';
import { setHealthAccess } from '@/dev/health/healthControls';
import { createAppleHealthDestination } from '@/lib/sync/destinations/health/appleHealthDestination';
import { buildSendContext } from '@/tests/fixtures/cloud';
import { buildTwoIntervalRecord } from '@/tests/fixtures/exportRecords';
import { buildRecord } from '@/tests/fixtures/workouts';

const STRAP_RECORD = buildRecord({ avgHr: 150, heartRateSource: 'strap' });

async function createFixture() {
  const store = createFakeAppleHealth();
  const destination = createAppleHealthDestination(store);
  await destination.connect();
  const sendRecord = (record = STRAP_RECORD, context = buildSendContext()) =>
    destination.send(record, context);
  return { store, destination, sendRecord };
}

test('writes one workout with distance and energy and returns its id', async () => {
  const { store, sendRecord } = await createFixture();

  const id = await sendRecord();

  expect(store.workouts).toMatchObject([
    {
      id,
      startedAt: Date.parse('2027-01-08T06:42:00Z'),
      endedAt: Date.parse('2027-01-08T06:50:00Z'),
      distanceM: 2000,
      energyKcal: 132,
    },
  ]);
});

test('includes rests in the time range', async () => {
  const { store, sendRecord } = await createFixture();

  await sendRecord(buildTwoIntervalRecord());

  expect(store.workouts[0].endedAt).toBe(Date.parse('2027-01-08T06:47:00Z'));
});

test('ends after the start when the clock was set back during the workout', async () => {
  const { store, sendRecord } = await createFixture();

  await sendRecord(buildRecord({ endedAt: Date.parse('2027-01-08T05:50:00Z') }));

  expect(store.workouts[0].endedAt).toBe(Date.parse('2027-01-08T06:50:00Z'));
});

test("writes a strap's heart rate every 5 seconds", async () => {
  const { store, sendRecord } = await createFixture();

  await sendRecord();

  expect(store.heartRateSamples.slice(0, 2)).toMatchObject([
    { sampledAt: Date.parse('2027-01-08T06:42:03Z'), bpm: 150 },
    { sampledAt: Date.parse('2027-01-08T06:42:08Z'), bpm: 150 },
  ]);
});

test('writes no heart rate that came from an Apple Watch', async () => {
  const { store, sendRecord } = await createFixture();

  await sendRecord(buildRecord({ avgHr: 150, heartRateSource: 'appleWatch' }));

  expect(store.heartRateSamples).toEqual([]);
});

test('writes the workout when only heart rate access is refused', async () => {
  const { store, sendRecord } = await createFixture();
  store.controls.setState(({ grants }) => ({ grants: { ...grants, 'write:HeartRate': false } }));

  await expect(sendRecord()).resolves.toBe('health-workout-1');
});

test('adds no second workout after a write whose response was lost', async () => {
  const { store, sendRecord } = await createFixture();
  store.controls.setState({ fault: 'loseResponse' });
  sendRecord(buildRecord());
  await new Promise(setImmediate);
  store.controls.setState({ fault: null });

  await sendRecord(buildRecord());

  expect(store.workouts).toHaveLength(1);
});

test('writes each heart rate sample once across an interrupted attempt and its retry', async () => {
  const { store, sendRecord } = await createFixture();
  store.controls.setState({ fault: 'loseResponse' });
  sendRecord();
  await new Promise(setImmediate);
  store.controls.setState({ fault: null });

  await sendRecord();

  expect(store.heartRateSamples).toHaveLength(96);
});

test('writes nothing once the attempt has been aborted', async () => {
  const { store, sendRecord } = await createFixture();

  await sendRecord(buildRecord(), buildSendContext({ signal: AbortSignal.abort() })).catch(
    () => undefined,
  );

  expect(store.workouts).toEqual([]);
});

test("does not mistake another app's workout for its own", async () => {
  const { store, sendRecord } = await createFixture();
  store.workouts.push({ id: 'other', startedAt: STRAP_RECORD.workout.startedAt, isOwn: false });

  await expect(sendRecord()).resolves.toBe('health-workout-2');
});

test.each([{ durationS: 481 }, { distanceM: 2001 }])(
  'writes a second workout with the same start and %j',
  async (overrides) => {
    const { store, sendRecord } = await createFixture();
    await sendRecord(buildRecord());

    await sendRecord(buildRecord(overrides));

    expect(store.workouts).toHaveLength(2);
  },
);

test('fails to connect when write access is refused', async () => {
  const store = createFakeAppleHealth();
  setHealthAccess(store.controls, false);

  await expect(createAppleHealthDestination(store).connect()).rejects.toMatchObject({
    userMessage: expect.stringContaining('turn on Workouts'),
  });
});

test('asks to reconnect after write access is revoked', async () => {
  const { store, sendRecord } = await createFixture();
  setHealthAccess(store.controls, false);

  await expect(sendRecord()).rejects.toMatchObject({ kind: 'reconnect' });
});

test.each([
  ['unavailable', 'rejected', 1],
  ['restricted', 'rejected', 2],
  ['invalid argument', 'rejected', 3],
  ['authorization denied', 'reconnect', 4],
  ['authorization not determined', 'reconnect', 5],
  ['database locked', 'retry', 6],
])('classifies the HealthKit error "%s" as %s', async (_, kind, code) => {
  const { store, sendRecord } = await createFixture();
  store.saveWorkout = () => Promise.reject(createHealthKitError(code));

  await expect(sendRecord()).rejects.toMatchObject({ kind });
});

test('is unsupported on a device without HealthKit', async () => {
  const { store, destination } = await createFixture();
  store.controls.setState({ availability: 'unsupported' });

  await expect(destination.getAvailability()).resolves.toBe('unsupported');
});
