import { rethrowAppleHealthError } from '@/lib/sync/destinations/health/healthErrors';
import {
  buildHeartRateSamples,
  getWorkoutRange,
} from '@/lib/sync/destinations/health/heartRateSamples';
import { SyncError } from '@/lib/sync/syncError';
import type { AppleHealthStore } from '@/types/health';
import type { Account, SyncDestination } from '@/types/sync';
import type { Workout, WorkoutRecord } from '@/types/workout';

const START_TOLERANCE_MS = 500;

async function assertWriteAccess(store: AppleHealthStore): Promise<void> {
  if (await store.canWrite('Workout')) return;
  throw new SyncError(
    'reconnect',
    'HealthKit write access is not granted for type = Workout',
    'In the Health app, tap your picture, then Apps, then Pacelane, and turn on Workouts.',
  );
}

async function requestAccess(store: AppleHealthStore): Promise<Account> {
  // A query fails for a type whose access was never requested, even a query for own entries.
  await store.requestAccess({ read: ['Workout', 'HeartRate'], write: ['Workout', 'HeartRate'] });
  await assertWriteAccess(store);
  return { id: store.kind, label: null };
}

async function findOwnWorkoutId(
  store: AppleHealthStore,
  { startedAt }: Workout,
): Promise<string | null> {
  const entries = await store.listWorkouts({
    startedAt: startedAt - START_TOLERANCE_MS,
    endedAt: startedAt + START_TOLERANCE_MS,
  });
  return entries.find((entry) => entry.isOwn)?.id ?? null;
}

/** After a timeout another attempt takes over, and a late write would duplicate its entries. */
function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new SyncError('retry', 'The attempt was aborted before a write');
}

async function saveMissingHeartRate(
  store: AppleHealthStore,
  record: WorkoutRecord,
  signal: AbortSignal,
): Promise<void> {
  // An Apple Watch writes its readings to Health itself.
  if (record.workout.heartRateSource === 'appleWatch') return;
  const samples = buildHeartRateSamples(record);
  if (samples.length === 0 || !(await store.canWrite('HeartRate'))) return;

  const entries = await store.listHeartRateSamples(getWorkoutRange(record));
  const savedTimestamps = new Set(
    entries.filter((entry) => entry.isOwn).map((entry) => entry.sampledAt),
  );
  for (const sample of samples) {
    assertNotAborted(signal);
    if (!savedTimestamps.has(sample.sampledAt)) await store.saveHeartRateSample(sample);
  }
}

/** The library can neither delete nor de-duplicate, so each write is preceded by a query. */
async function saveRecord(
  store: AppleHealthStore,
  record: WorkoutRecord,
  signal: AbortSignal,
): Promise<string> {
  const { distanceM, calories } = record.workout;
  await assertWriteAccess(store);
  await saveMissingHeartRate(store, record, signal);

  const existingId = await findOwnWorkoutId(store, record.workout);
  assertNotAborted(signal);
  return (
    existingId ?? store.saveWorkout({ ...getWorkoutRange(record), distanceM, energyKcal: calories })
  );
}

export function createAppleHealthDestination(store: AppleHealthStore): SyncDestination {
  return {
    name: 'Apple Health',
    shortName: 'Health',
    requiresNetwork: false,
    getAvailability: async () => ((await store.isAvailable()) ? 'available' : 'unsupported'),
    connect: () => requestAccess(store).catch(rethrowAppleHealthError),
    // Only the rower can revoke HealthKit access, in the Health app.
    disconnect: async () => undefined,
    send: (record, { signal }) => saveRecord(store, record, signal).catch(rethrowAppleHealthError),
  };
}
