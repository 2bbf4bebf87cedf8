import {
  buildMeasurementRecords,
  buildSessionRecord,
} from '@/lib/sync/destinations/health/healthConnectRecords';
import { rethrowHealthConnectError } from '@/lib/sync/destinations/health/healthErrors';
import { SyncError } from '@/lib/sync/syncError';
import type { HealthConnectStore } from '@/types/health';
import type { Account, Availability, SyncDestination } from '@/types/sync';
import type { WorkoutRecord } from '@/types/workout';

const WRITTEN_TYPES = ['ExerciseSession', 'Distance', 'TotalCaloriesBurned', 'HeartRate'] as const;

const AVAILABILITY_BY_SDK_STATUS: Record<number, Availability | undefined> = {
  2: 'updateRequired',
  3: 'available',
};

/** The rower may decline any record type except the session itself. */
async function getWritableTypes(store: HealthConnectStore): Promise<string[]> {
  const permissions = await store.getGrantedPermissions();
  const writableTypes = permissions
    .filter((permission) => permission.accessType === 'write')
    .map((permission) => permission.recordType);
  if (writableTypes.includes('ExerciseSession')) return writableTypes;
  throw new SyncError(
    'reconnect',
    'Health Connect write access is not granted for recordType = ExerciseSession',
    'In Health Connect, open App permissions, then Pacelane, and allow Exercise.',
  );
}

async function requestAccess(store: HealthConnectStore): Promise<Account> {
  await store.initialize();
  await store.requestPermissions(
    WRITTEN_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
  );
  await getWritableTypes(store);
  return { id: store.kind, label: null };
}

async function saveRecord(store: HealthConnectStore, record: WorkoutRecord): Promise<string> {
  await store.initialize();
  const writableTypes = await getWritableTypes(store);
  const [sessionId] = await store.insertRecords([buildSessionRecord(record)]);
  for (const measurement of buildMeasurementRecords(record)) {
    if (writableTypes.includes(measurement.recordType)) await store.insertRecords([measurement]);
  }
  return sessionId;
}

export function createHealthConnectDestination(store: HealthConnectStore): SyncDestination {
  return {
    name: 'Health Connect',
    shortName: 'Health',
    requiresNetwork: false,
    getAvailability: async () =>
      AVAILABILITY_BY_SDK_STATUS[await store.getSdkStatus()] ?? 'unsupported',
    connect: () => requestAccess(store).catch(rethrowHealthConnectError),
    // From Android 14 a revocation applies at the next restart, where it would undo a reconnection.
    disconnect: async () => undefined,
    send: (record) => saveRecord(store, record).catch(rethrowHealthConnectError),
  };
}
