export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

export interface HeartRateSample {
  sampledAt: number;
  bpm: number;
}

export type AppleHealthType = 'Workout' | 'HeartRate' | 'Weight';

export interface AppleHealthWorkout extends TimeRange {
  distanceM: number;
  energyKcal: number;
}

export interface ListedWorkout extends TimeRange {
  id: string;
  distanceM: number;
}

/** `isOwn` is true for an entry that this app wrote. */
export type AppleHealthEntry<Value> = Value & { isOwn: boolean };

/** HealthKit. A rejection's message includes the `NSError` description, if there is one. */
export interface AppleHealthStore {
  kind: 'appleHealth';
  isAvailable(): Promise<boolean>;
  /** Prompts once for each type. Resolving does not mean that access was granted. */
  requestAccess(types: { read: AppleHealthType[]; write: AppleHealthType[] }): Promise<void>;
  canWrite(type: AppleHealthType): Promise<boolean>;
  /** Workouts that start in `range`. Without read access, only this app's own are listed. */
  listWorkouts(range: TimeRange): Promise<AppleHealthEntry<ListedWorkout>[]>;
  /** Resolves to the new workout's UUID. Each call adds a workout. */
  saveWorkout(workout: AppleHealthWorkout): Promise<string>;
  /** Oldest first. `range` includes its start and excludes its end. */
  listHeartRateSamples(range: TimeRange): Promise<AppleHealthEntry<HeartRateSample>[]>;
  saveHeartRateSample(sample: HeartRateSample): Promise<void>;
  getLatestWeightKg(): Promise<number | null>;
}

export type HealthConnectValues =
  | { recordType: 'ExerciseSession'; exerciseType: number; title: string }
  | { recordType: 'Distance'; distance: { value: number; unit: 'meters' } }
  | { recordType: 'TotalCaloriesBurned'; energy: { value: number; unit: 'kilocalories' } }
  | { recordType: 'HeartRate'; samples: { time: string; beatsPerMinute: number }[] };

/** Times are ISO 8601 in UTC. */
export type HealthConnectRecord = HealthConnectValues & {
  startTime: string;
  endTime: string;
  metadata: { clientRecordId: string; clientRecordVersion: number; recordingMethod: number };
};

export interface HealthConnectPermission {
  accessType: 'read' | 'write';
  recordType: HealthConnectRecord['recordType'] | 'Weight';
}

/** Health Connect. A rejection's `code` is that of react-native-health-connect. */
export interface HealthConnectStore {
  kind: 'healthConnect';
  /** 1 is unavailable, 2 is update required and 3 is available. */
  getSdkStatus(): Promise<number>;
  /** Must precede every call below in each process. */
  initialize(): Promise<unknown>;
  requestPermissions(permissions: HealthConnectPermission[]): Promise<unknown>;
  getGrantedPermissions(): Promise<{ accessType: string; recordType: string }[]>;
  /** `records` must be non-empty and of one type. Resolves to their ids. */
  insertRecords(records: HealthConnectRecord[]): Promise<string[]>;
  getLatestWeightKg(): Promise<number | null>;
}

export type HealthStore = AppleHealthStore | HealthConnectStore;
