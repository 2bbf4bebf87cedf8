import { rethrowAppleHealthError } from '@/lib/sync/destinations/health/healthErrors';
import {
  buildHeartRateSamples,
  getWorkoutRange,
} from '@/lib/sync/destinations/health/heartRateSamples';
import { SyncError } from '@/lib/sync/syncError';
import type { AppleHealthStore, AppleHealthWorkout } from '@/types/health';
import type { Account, SyncDestination } from '@/types/sync';
import type { WorkoutRecord } from '@/types/workout';

// HealthKit stores times as floating-point seconds, and the library returns distances in miles.
const TIME_TOLERANCE_MS = 2;
const DISTANCE_TOLERANCE_M = 0.01;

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

/** The start alone is not unique: a continued workout or a clock change can repeat it. */
async function findOwnWorkoutId(
  store: AppleHealthStore,
  { startedAt, endedAt, distanceM }: AppleHealthWorkout,
): Promise<string | null> {
  const entries = await store.listWorkouts({
    startedAt: startedAt - TIME_TOLERANCE_MS,
    endedAt: startedAt + TIME_TOLERANCE_MS,
  });
  const match = entries.find(
    (entry) =>
      entry.isOwn &&
      Math.abs(entry.endedAt - endedAt) < TIME_TOLERANCE_MS &&
      Math.abs(entry.distanceM - distanceM) < DISTANCE_TOLERANCE_M,
  );
  return match?.id ?? null;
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

  const workout = { ...getWorkoutRange(record), distanceM, energyKcal: calories };
  const existingId = await findOwnWorkoutId(store, workout);
  assertNotAborted(signal);
  return existingId ?? store.saveWorkout(workout);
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
