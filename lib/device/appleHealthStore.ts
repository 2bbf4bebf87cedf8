import { parseISO } from 'date-fns/parseISO';
import Constants from 'expo-constants';
import HealthKit, {
  type HealthInputOptions,
  type HealthKitPermissions,
  type HealthStatusResult,
  type HealthValue,
} from 'react-native-health';

import type { AppleHealthStore, AppleHealthType, TimeRange } from '@/types/health';

const { Activities, Observers, Permissions, Units } = HealthKit.Constants;

const SHARING_AUTHORIZED_STATUS = 2;
const CALORIES_PER_KILOCALORIE = 1000;
const METERS_PER_MILE = 1609.344;

// The library's typings omit these fields, and declare as a string an error that is an object.
type QueriedEntry = HealthValue & { sourceId?: string };
type QueriedWorkout = QueriedEntry & { id: string; start: string; end: string; distance: number };
type Callback<Result> = (error: unknown, result: Result) => void;

function callHealthKit<Result>(call: (callback: Callback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => {
      if (error) reject(new Error((error as { message: string }).message));
      else resolve(result);
    });
  });
}

function toPermissions(read: AppleHealthType[], write: AppleHealthType[]): HealthKitPermissions {
  return {
    permissions: {
      read: read.map((type) => Permissions[type]),
      write: write.map((type) => Permissions[type]),
    },
  };
}

function toDateOptions({
  startedAt,
  endedAt,
}: TimeRange): Pick<HealthInputOptions, 'startDate' | 'endDate'> {
  return { startDate: new Date(startedAt).toISOString(), endDate: new Date(endedAt).toISOString() };
}

/** The library's UTC offsets have no colon, a form that `Date.parse` need not accept. */
function parseTimestamp(text: string): number {
  return parseISO(text).getTime();
}

function isOwnEntry({ sourceId }: QueriedEntry): boolean {
  return sourceId === Constants.expoConfig?.ios?.bundleIdentifier;
}

export const appleHealthStore: AppleHealthStore = {
  kind: 'appleHealth',
  isAvailable: () => callHealthKit((callback) => HealthKit.isAvailable(callback)),

  async requestAccess({ read, write }) {
    await callHealthKit((callback) =>
      HealthKit.initHealthKit(toPermissions(read, write), callback),
    );
  },

  async canWrite(type) {
    // The statuses of several types would come back in no particular order.
    const { permissions } = await callHealthKit<HealthStatusResult>((callback) =>
      HealthKit.getAuthStatus(toPermissions([], [type]), callback),
    );
    return permissions.write[0] === SHARING_AUTHORIZED_STATUS;
  },

  async listWorkouts(range) {
    const options = { ...toDateOptions(range), type: Observers.Workout };
    const entries = await callHealthKit<QueriedEntry[]>((callback) =>
      HealthKit.getSamples(options, callback),
    );
    return (entries as QueriedWorkout[]).map((entry) => ({
      id: entry.id,
      startedAt: parseTimestamp(entry.start),
      endedAt: parseTimestamp(entry.end),
      distanceM: entry.distance * METERS_PER_MILE,
      isOwn: isOwnEntry(entry),
    }));
  },

  async saveWorkout(workout) {
    const options = {
      ...toDateOptions(workout),
      type: Activities.Rowing,
      distance: workout.distanceM,
      distanceUnit: Units.meter,
      // The native code ignores the `kilocalorie` unit, and its `calorie` is the small one.
      energyBurned: workout.energyKcal * CALORIES_PER_KILOCALORIE,
      energyBurnedUnit: Units.calorie,
    };
    return String(await callHealthKit((callback) => HealthKit.saveWorkout(options, callback)));
  },

  async listHeartRateSamples(range) {
    const options = { ...toDateOptions(range), ascending: true };
    const entries = await callHealthKit<QueriedEntry[]>((callback) =>
      HealthKit.getHeartRateSamples(options, callback),
    );
    return entries.map((entry) => ({
      sampledAt: parseTimestamp(entry.startDate),
      bpm: entry.value,
      isOwn: isOwnEntry(entry),
    }));
  },

  async saveHeartRateSample({ sampledAt, bpm }) {
    const options = { value: bpm, date: new Date(sampledAt).toISOString() };
    await callHealthKit((callback) => HealthKit.saveHeartRateSample(options, callback));
  },

  getLatestWeightKg: () =>
    callHealthKit<HealthValue>((callback) =>
      HealthKit.getLatestWeight({ unit: Units.gram }, callback),
    ).then(
      ({ value }) => value / 1000,
      // The library reports the absence of a sample as an error.
      () => null,
    ),
};
