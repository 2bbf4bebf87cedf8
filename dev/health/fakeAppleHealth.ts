import { sort } from 'd3-array';

import {
  createHealthControls,
  type HealthControls,
  runFaultyWrite,
} from '@/dev/health/healthControls';
import type {
  AppleHealthEntry,
  AppleHealthStore,
  AppleHealthType,
  AppleHealthWorkout,
  HeartRateSample,
  TimeRange,
} from '@/types/health';

const AUTHORIZATION_DENIED_CODE = 4;
const AUTHORIZATION_NOT_DETERMINED_CODE = 5;
const DATABASE_INACCESSIBLE_CODE = 6;

export interface FakeAppleHealth extends AppleHealthStore {
  controls: HealthControls;
  workouts: AppleHealthEntry<AppleHealthWorkout & { id: string }>[];
  heartRateSamples: AppleHealthEntry<HeartRateSample>[];
}

export function createHealthKitError(code: number): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "(null)"`);
}

function isInRange(timestamp: number, { startedAt, endedAt }: TimeRange): boolean {
  return timestamp >= startedAt && timestamp < endedAt;
}

export function createFakeAppleHealth(controls = createHealthControls()): FakeAppleHealth {
  const workouts: FakeAppleHealth['workouts'] = [];
  const heartRateSamples: FakeAppleHealth['heartRateSamples'] = [];

  function selectReadable<Entry extends { isOwn: boolean }>(
    type: AppleHealthType,
    entries: Entry[],
  ): Entry[] {
    const canRead = controls.getState().grants[`read:${type}`];
    if (canRead === undefined) throw createHealthKitError(AUTHORIZATION_NOT_DETERMINED_CODE);
    return entries.filter((entry) => canRead || entry.isOwn);
  }

  async function canWrite(type: AppleHealthType): Promise<boolean> {
    return controls.getState().grants[`write:${type}`] === true;
  }

  async function saveEntry(type: AppleHealthType, write: () => void): Promise<void> {
    if (!(await canWrite(type))) throw createHealthKitError(AUTHORIZATION_DENIED_CODE);
    await runFaultyWrite(controls, createHealthKitError(DATABASE_INACCESSIBLE_CODE), write);
  }

  return {
    kind: 'appleHealth',
    controls,
    workouts,
    heartRateSamples,
    canWrite,
    isAvailable: async () => controls.getState().availability === 'available',

    async requestAccess({ read, write }) {
      const keys = [...read.map((type) => `read:${type}`), ...write.map((type) => `write:${type}`)];
      // iOS prompts once for each type, so an earlier answer stands.
      controls.setState(({ grants, isRefusing }) => ({
        grants: { ...Object.fromEntries(keys.map((key) => [key, !isRefusing])), ...grants },
      }));
    },

    async listWorkouts(range) {
      return selectReadable('Workout', workouts).filter(({ startedAt }) =>
        isInRange(startedAt, range),
      );
    },

    async saveWorkout(workout) {
      const id = `health-workout-${workouts.length + 1}`;
      await saveEntry('Workout', () => workouts.push({ ...workout, id, isOwn: true }));
      return id;
    },

    async listHeartRateSamples(range) {
      const samples = selectReadable('HeartRate', heartRateSamples).filter(({ sampledAt }) =>
        isInRange(sampledAt, range),
      );
      return sort(samples, (sample) => sample.sampledAt);
    },

    saveHeartRateSample: (sample) =>
      saveEntry('HeartRate', () => heartRateSamples.push({ ...sample, isOwn: true })),

    async getLatestWeightKg() {
      const { grants, weightKg } = controls.getState();
      return grants['read:Weight'] ? weightKg : null;
    },
  };
}
