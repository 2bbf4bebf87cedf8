import { randomUUID } from 'node:crypto';

import { createStandIns } from '@/dev/createStandIns';
import { createFakeLifecycle } from '@/dev/fakeLifecycle';
import { openNodeSqlConnection } from '@/dev/storage/nodeSqlConnection';
import { createStorageRuntime } from '@/lib/runtime/createStorageRuntime';
import { createSyncRuntime } from '@/lib/runtime/createSyncRuntime';
import { listDeliveries } from '@/lib/sync/deliveries';
import { getImportedWorkoutId } from '@/lib/sync/import/convertResult';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { listAllRecords } from '@/tests/fixtures/records';
import { buildRecord } from '@/tests/fixtures/workouts';

const RECORDED_ID = 'recorded';
const IMPORTED_ID = getImportedWorkoutId(900_001);
const RESULT = {
  type: 'rower',
  weight_class: 'H',
  date: '2027-01-08 06:48:00',
  distance: 2000,
  time: 4800,
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T07:00:00Z') }));

/** An installation with an empty database. Those that share `standIns` share their accounts. */
async function createPhone(standIns, connectedIds = ['logbook', 'cloud']) {
  const services = {
    ...standIns,
    openSqlConnection: async () => openNodeSqlConnection(),
    createUuid: randomUUID,
    device: { getTimeZone: () => 'Europe/London' },
    lifecycle: createFakeLifecycle(),
  };
  const storage = await createStorageRuntime(services);
  const runtime = createSyncRuntime(services, storage, () => false);
  for (const destinationId of connectedIds) await runtime.sync.connect(destinationId);
  return { ...standIns, ...storage, ...runtime };
}

describe.each([
  ['this app sent', ['logbook', 'cloud'], []],
  ['another app uploaded', ['cloud'], [RESULT]],
  ['the rower typed in', ['cloud'], [{ ...RESULT, date: '2027-01-08 00:00:00' }]],
])('a recorded workout whose result %s', (_, connectedIds, results) => {
  async function createSecondPhone() {
    const standIns = createStandIns('android');
    results.forEach((result) => standIns.logbookApi.addResult(result));
    const { workoutWriter, sync } = await createPhone(standIns, connectedIds);
    await workoutWriter.saveWorkout(buildRecord({ id: RECORDED_ID, note: 'Test' }), {
      needsSyncJobs: true,
    });
    await sync.runDueJobs();
    return createPhone(standIns);
  }

  test('is not imported after a restore', async () => {
    const { backupRestorer, logbookImporter, database } = await createSecondPhone();
    await backupRestorer.start();

    await logbookImporter.start();

    expect(await listAllWorkouts(database)).toMatchObject([{ id: RECORDED_ID }]);
  });

  test('replaces its import when it is restored', async () => {
    const { backupRestorer, logbookImporter, database } = await createSecondPhone();
    await logbookImporter.start();

    await backupRestorer.start();

    expect(await listAllWorkouts(database)).toMatchObject([{ id: RECORDED_ID, note: 'Test' }]);
    expect(backupRestorer.store.getState().addedCount).toBe(0);
  });

  test('takes over the Logbook link of its import', async () => {
    const { backupRestorer, logbookImporter, database } = await createSecondPhone();
    await logbookImporter.start();

    await backupRestorer.start();

    expect((await listDeliveries(database, RECORDED_ID))[0].job.remoteId).toBe('900001');
  });

  test('keeps a note that was written on its import', async () => {
    const { backupRestorer, logbookImporter, sync, database } = await createSecondPhone();
    await logbookImporter.start();
    await sync.updateNote(IMPORTED_ID, 'Felt strong');

    await backupRestorer.start();

    expect(await listAllWorkouts(database)).toMatchObject([{ note: 'Test\nFelt strong' }]);
  });

  test('is restored once when its import has a backup too', async () => {
    const secondPhone = await createSecondPhone();
    await secondPhone.logbookImporter.start();
    await secondPhone.sync.runDueJobs();
    const { backupRestorer, sync, database, cloud } = await createPhone(secondPhone, ['cloud']);

    await backupRestorer.start();
    await sync.runDueJobs();

    expect(await listAllWorkouts(database)).toMatchObject([{ id: RECORDED_ID }]);
    expect([...cloud.filesById.values()]).toMatchObject([{ name: 'recorded.json' }]);
  });

  test('is not restored after its import was deleted', async () => {
    const { backupRestorer, logbookImporter, sync, database } = await createSecondPhone();
    await logbookImporter.start();
    await sync.deleteWorkout(IMPORTED_ID, { removeFromLogbook: false });

    await backupRestorer.start();

    expect(await listAllWorkouts(database)).toEqual([]);
  });
});

describe('a workout that the first phone imported', () => {
  async function createSecondPhone(platform) {
    const standIns = createStandIns(platform);
    standIns.logbookApi.addResult({
      ...RESULT,
      heart_rate: { average: 150 },
      stroke_data: [{ t: 25, d: 104, hr: 121 }],
    });
    const { logbookImporter, sync } = await createPhone(standIns);
    await logbookImporter.start();
    await sync.runDueJobs();
    return createPhone(standIns, ['logbook']);
  }

  test('regains from the Logbook the heart rate that iCloud omits', async () => {
    const { backupRestorer, logbookImporter, sync, database } = await createSecondPhone('ios');
    await sync.connect('cloud');
    await backupRestorer.start();

    await logbookImporter.start();

    expect(await listAllRecords(database)).toMatchObject([
      { workout: { avgHr: 150 }, strokes: [{ hr: 121 }] },
    ]);
  });

  test('loses its backup when it is deleted after an import and a restore', async () => {
    const { backupRestorer, logbookImporter, sync, cloud } = await createSecondPhone('android');
    await logbookImporter.start();
    await sync.connect('cloud');
    await backupRestorer.start();

    await sync.deleteWorkout(IMPORTED_ID, { removeFromLogbook: false });
    await sync.runDueJobs();

    expect(cloud.filesById.size).toBe(0);
  });
});
