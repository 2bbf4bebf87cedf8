import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { createLogbookImporter } from '@/lib/sync/import/logbookImporter';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { recordRequests, stubResponse } from '@/tests/fixtures/fakeApi';
import { createClientFixture, flushPromises, WORKOUT_ID } from '@/tests/fixtures/sync';
import { DESTINATION_IDS } from '@/types/sync';

const MANUAL_ENTRY = {
  type: 'rower',
  date: '2026-03-02 00:00:00',
  distance: 5000,
  time: 12_000,
  weight_class: 'H',
};

async function createImportFixture(connectedIds = ['logbook']) {
  const fixture = await createClientFixture(connectedIds);
  const device = { getTimeZone: () => 'Europe/London' };
  const importer = createLogbookImporter({ ...fixture, logbook: fixture.logbookClient, device });
  async function runImport() {
    await importer.start();
    return importer.store.getState();
  }
  return { ...fixture, importer, runImport };
}

afterEach(() => jest.restoreAllMocks());

test('saves a result with its splits and strokes', async () => {
  const { runImport, logbookApi, database } = await createImportFixture();
  logbookApi.addResult({
    ...MANUAL_ENTRY,
    workout: { splits: [{ distance: 5000, time: 12_000 }] },
    stroke_data: [{ t: 25, d: 104 }],
  });

  await runImport();

  const [{ id }] = await listAllWorkouts(database);
  expect(await findWorkoutRecord(database, id)).toMatchObject({
    workout: { distanceM: 5000 },
    splits: [{ durationS: 1200 }],
    strokes: [{ t: 2.5 }],
  });
});

test('reads every page', async () => {
  const { runImport, logbookApi } = await createImportFixture();
  for (let index = 0; index < 260; index += 1) {
    logbookApi.addResult({ ...MANUAL_ENTRY, time: 12_000 + index });
  }

  expect(await runImport()).toMatchObject({
    status: 'completed',
    totalCount: 260,
    addedCount: 260,
  });
});

test('completes for an empty Logbook', async () => {
  const { runImport } = await createImportFixture();

  expect(await runImport()).toMatchObject({ status: 'completed', totalCount: 0 });
});

test.each([
  [{ type: 'skierg' }, 'otherMachine'],
  [{ distance: 0 }, 'empty'],
  [{ time: 'fast' }, 'malformed'],
  [{ date: '2026-13-45 00:00:00' }, 'malformed'],
  [{ time: 200 }, 'malformed'],
])('skips a result with %j as %s and imports the rest', async (overrides, reason) => {
  const { runImport, logbookApi } = await createImportFixture();
  logbookApi.addResult({ ...MANUAL_ENTRY, ...overrides });
  logbookApi.addResult(MANUAL_ENTRY);

  expect(await runImport()).toMatchObject({
    status: 'completed',
    addedCount: 1,
    skippedCounts: { [reason]: 1 },
  });
});

test('sends imported workouts to the backup only', async () => {
  const { runImport, logbookApi, stravaApi, health, cloud } =
    await createImportFixture(DESTINATION_IDS);
  logbookApi.addEarlierSeasons(2);

  await runImport();
  await flushPromises();

  expect([cloud.copies.size, health.copies.size, stravaApi.listActivities().length]).toEqual([
    2, 0, 0,
  ]);
});

describe('known results', () => {
  test('are not added again in another time zone', async () => {
    const { runImport, logbookApi } = await createImportFixture();
    logbookApi.addEarlierSeasons(5);
    await runImport();
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-780);

    expect(await runImport()).toMatchObject({ addedCount: 0, existingCount: 5 });
  });

  test.each([null, 'loseResponse'])(
    'include a workout that this app sent with the fault %s',
    async (fault) => {
      const { runImport, network, saveWorkout } = await createImportFixture();
      network.setFault('logbook', fault);
      await saveWorkout({ timeZone: 'Pacific/Auckland' });
      network.setFault('logbook', null);

      expect(await runImport()).toMatchObject({ addedCount: 0, existingCount: 1 });
    },
  );

  test.each([null, 'loseResponse'])(
    'stay deleted after a send with the fault %s',
    async (fault) => {
      const { runImport, sync, network, saveWorkout } = await createImportFixture();
      network.setFault('logbook', fault);
      await saveWorkout();
      network.setFault('logbook', null);
      await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: false });

      expect(await runImport()).toMatchObject({ addedCount: 0, skippedCounts: { deleted: 1 } });
    },
  );

  test('stay deleted after an import', async () => {
    const { runImport, sync, logbookApi, database } = await createImportFixture();
    logbookApi.addResult(MANUAL_ENTRY);
    await runImport();
    const [{ id }] = await listAllWorkouts(database);
    await sync.deleteWorkout(id, { removeFromLogbook: false });

    expect(await runImport()).toMatchObject({ addedCount: 0, skippedCounts: { deleted: 1 } });
  });
});

describe('interruption', () => {
  async function cancelAfterTwoResults({ importer, runImport, logbookApi }) {
    logbookApi.addEarlierSeasons(4);
    const unsubscribe = importer.store.subscribe(
      ({ addedCount }) => addedCount === 2 && importer.cancel(),
    );
    await runImport();
    unsubscribe();
  }

  test('cancelling keeps what was added', async () => {
    const fixture = await createImportFixture();

    await cancelAfterTwoResults(fixture);

    expect(fixture.importer.store.getState()).toMatchObject({
      status: 'cancelled',
      processedCount: 2,
      totalCount: 4,
    });
    expect(await listAllWorkouts(fixture.database)).toHaveLength(2);
  });

  test('resuming continues the counts and fetches only the remaining strokes', async () => {
    const fixture = await createImportFixture();
    await cancelAfterTwoResults(fixture);
    const requests = recordRequests(fixture.logbookApi);

    expect(await fixture.runImport()).toMatchObject({
      status: 'completed',
      addedCount: 4,
      existingCount: 0,
    });
    expect(requests.filter(({ line }) => line.endsWith('/strokes'))).toHaveLength(2);
  });

  test('a result whose strokes fail is left for the resumed import', async () => {
    const { runImport, logbookApi } = await createImportFixture();
    logbookApi.addEarlierSeasons(4);
    stubResponse(logbookApi, /strokes/, { status: 500 }, 1);

    expect(await runImport()).toMatchObject({
      status: 'failed',
      errorKind: 'retry',
      addedCount: 3,
    });
    expect(await runImport()).toMatchObject({ status: 'completed', addedCount: 4 });
  });

  test('an outage stops the import after 3 results', async () => {
    const { runImport, logbookApi } = await createImportFixture();
    logbookApi.addEarlierSeasons(40);
    stubResponse(logbookApi, /strokes/, { status: 503 });
    const requests = recordRequests(logbookApi);

    await runImport();

    expect(requests.filter(({ line }) => line.endsWith('/strokes'))).toHaveLength(3);
  });

  test('404 for the strokes imports the result without them', async () => {
    const { runImport, logbookApi } = await createImportFixture();
    logbookApi.addEarlierSeasons(1);
    stubResponse(logbookApi, /strokes/, { status: 404, body: { status_code: 404 } });

    expect(await runImport()).toMatchObject({ status: 'completed', addedCount: 1 });
  });

  test.each([
    ['retry', ({ network }) => network.setAirplaneMode(true)],
    ['reconnect', ({ logbookApi }) => logbookApi.oauth.revokeTokens()],
    ['storage', ({ setDiskFull }) => setDiskFull(true)],
  ])('reports a failure of kind %s', async (errorKind, injectFault) => {
    const fixture = await createImportFixture();
    fixture.logbookApi.addEarlierSeasons(1);
    injectFault(fixture);

    expect(await fixture.runImport()).toMatchObject({ status: 'failed', errorKind, addedCount: 0 });
  });
});
