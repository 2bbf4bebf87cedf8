import fc from 'fast-check';

import { createCodedError } from '@/dev/codedError';
import { createFakeHealthConnect } from '@/dev/health/fakeHealthConnect';
import { setHealthAccess } from '@/dev/health/healthControls';
import { createHealthConnectDestination } from '@/lib/sync/destinations/health/healthConnectDestination';
import { recordArbitrary } from '@/tests/fixtures/exportRecords';
import { buildRecord } from '@/tests/fixtures/workouts';

const RECORD = buildRecord({ id: 'w1', avgHr: 150, heartRateSource: 'wearOs' });

async function createFixture() {
  const store = createFakeHealthConnect();
  const destination = createHealthConnectDestination(store);
  await destination.connect();
  return { store, destination, listRecords: () => [...store.recordsByClientId.values()] };
}

test('writes a rowing machine session with distance, energy and heart rate', async () => {
  const { destination, listRecords } = await createFixture();

  await destination.send(RECORD);

  expect(listRecords()).toMatchObject([
    {
      exerciseType: 54,
      title: '2,000 m',
      startTime: '2027-01-08T06:42:00.000Z',
      endTime: '2027-01-08T06:50:00.000Z',
    },
    { distance: { value: 2000, unit: 'meters' } },
    { energy: { value: 132, unit: 'kilocalories' } },
    {
      samples: expect.arrayContaining([{ time: '2027-01-08T06:42:03.000Z', beatsPerMinute: 150 }]),
    },
  ]);
});

test('adds no record when a send is repeated', async () => {
  const { destination, listRecords } = await createFixture();
  await destination.send(RECORD);

  await destination.send(RECORD);

  expect(listRecords()).toHaveLength(4);
});

test('splits heart rate into records of at most 1,000 samples', async () => {
  const { destination, listRecords } = await createFixture();

  await destination.send(buildRecord({ distanceM: 42_195, durationS: 10_800, avgHr: 150 }));

  expect(listRecords().flatMap((record) => record.samples?.length ?? [])).toEqual([
    1000, 1000, 160,
  ]);
});

test('leaves out a record type whose permission is refused', async () => {
  const { store, destination, listRecords } = await createFixture();
  store.controls.setState({ grants: { 'write:ExerciseSession': true, 'write:Distance': true } });

  await destination.send(RECORD);

  expect(listRecords().map((record) => record.recordType)).toEqual(['ExerciseSession', 'Distance']);
});

test('initializes the client in a new process', async () => {
  const { store } = await createFixture();
  const destination = createHealthConnectDestination(createFakeHealthConnect(store.controls));

  await expect(destination.send(RECORD)).resolves.toBe('record:w1:ExerciseSession:0');
});

test('builds valid records for any workout', async () => {
  const { destination } = await createFixture();

  await fc.assert(
    fc.asyncProperty(recordArbitrary, async (record) => {
      await expect(destination.send(record)).resolves.toContain(record.workout.id);
    }),
  );
});

test('fails to connect when the exercise permission is refused', async () => {
  const { store, destination } = await createFixture();
  setHealthAccess(store.controls, false);

  await expect(destination.connect()).rejects.toMatchObject({
    userMessage: expect.stringContaining('allow Exercise'),
  });
});

test('asks to reconnect after the exercise permission is revoked', async () => {
  const { store, destination } = await createFixture();
  setHealthAccess(store.controls, false);

  await expect(destination.send(RECORD)).rejects.toMatchObject({ kind: 'reconnect' });
});

test.each([
  ['PERMISSION_ERROR', '', 'reconnect'],
  ['IO_EXCEPTION', '', 'retry'],
  ['UNDERLYING_ERROR', '', 'retry'],
  ['SERVICE_UNAVAILABLE', '', 'retry'],
  ['UNKNOWN_ERROR', '', 'retry'],
  ['CLIENT_NOT_INITIALIZED', '', 'retry'],
  ['SERVICE_UNAVAILABLE', 'API call quota exceeded', 'retry'],
  ['ARGUMENT_VALIDATION_ERROR', '', 'rejected'],
  ['INVALID_ENERGY', '', 'rejected'],
  ['INVALID_RECORD_TYPE', '', 'rejected'],
  ['SDK_VERSION_ERROR', '', 'rejected'],
  ['SERVICE_UNAVAILABLE', 'Record size exceeded the single record size limit: 1000000', 'rejected'],
  ['UNDERLYING_ERROR', 'Records chunk size exceeded the max chunk limit: 5000000', 'rejected'],
])('classifies the error %s "%s" as %s', async (code, message, kind) => {
  const { store, destination } = await createFixture();
  store.insertRecords = () => Promise.reject(createCodedError(code, message));

  await expect(destination.send(RECORD)).rejects.toMatchObject({ kind });
});

test.each(['available', 'unsupported', 'updateRequired'])(
  'reports the SDK status %s',
  async (availability) => {
    const { store, destination } = await createFixture();
    store.controls.setState({ availability });

    await expect(destination.getAvailability()).resolves.toBe(availability);
  },
);
