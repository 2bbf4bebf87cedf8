import { MonitorWorkoutType } from '@/types/monitorEnums';
import type {
  ForceCurvePacket,
  IntervalStatusPacket,
  MonitorPacket,
  PaceStatusPacket,
  StatusPacket,
  StrokePacket,
  StrokePowerPacket,
} from '@/types/monitorPackets';
import type { WorkoutType } from '@/types/workout';

/** The three status packets of one instant. The last two are null when they were not received. */
export interface StatusSample {
  monitorId: string;
  status: StatusPacket;
  paceStatus: PaceStatusPacket | null;
  intervalStatus: IntervalStatusPacket | null;
  /** On the `MonotonicClock`. */
  receivedTimeMs: number;
  /**
   * `performance.now()`, which counts from the device's boot. It ignores changes of the wall clock
   * and can stop during sleep, so a difference never exceeds the real time, also across launches.
   */
  uptimeMs: number;
  /** True when samples may have been lost: after a connection or several seconds without one. */
  isAfterSilence: boolean;
}

export type EventPacket = Exclude<
  MonitorPacket,
  StatusPacket | PaceStatusPacket | IntervalStatusPacket
>;

export type StrokeDataPacket = StrokePacket | StrokePowerPacket | ForceCurvePacket;

export type ResultPacket = Exclude<EventPacket, StrokeDataPacket>;

/** The monitor's raw counters, which restart at each interval and run on in a rest. */
export type Counters = Pick<StatusPacket, 'elapsedS' | 'distanceM'>;

/** Counters that are further apart than this do not come from consecutive samples. */
export const MAX_SAMPLE_STEP: Counters = { elapsedS: 3, distanceM: 15 };

const MAX_STROKE_RATE = 60;

const WORKOUT_TYPE_BY_MONITOR_TYPE: Partial<Record<MonitorWorkoutType, WorkoutType>> = {
  [MonitorWorkoutType.Distance]: 'distance',
  [MonitorWorkoutType.DistanceWithSplits]: 'distance',
  [MonitorWorkoutType.Time]: 'time',
  [MonitorWorkoutType.TimeWithSplits]: 'time',
  [MonitorWorkoutType.TimeIntervals]: 'intervals',
  [MonitorWorkoutType.DistanceIntervals]: 'intervals',
  [MonitorWorkoutType.VariableIntervals]: 'intervals',
  [MonitorWorkoutType.VariableIntervalsWithUndefinedRest]: 'intervals',
  [MonitorWorkoutType.CalorieIntervals]: 'intervals',
  [MonitorWorkoutType.WattMinuteIntervals]: 'intervals',
};

/** A calorie or watt-minute workout has no type of its own and is recorded as a Just Row. */
export function getWorkoutType({ workoutType }: StatusPacket): WorkoutType {
  return WORKOUT_TYPE_BY_MONITOR_TYPE[workoutType] ?? 'justRow';
}

/** The monitor reports 0 for the first stroke of a piece or interval, and up to 170 after a pause. */
export function filterStrokeRate(rate: number | undefined): number | null {
  return rate !== undefined && rate > 0 && rate <= MAX_STROKE_RATE ? rate : null;
}

export function isStrokeData(packet: EventPacket): packet is StrokeDataPacket {
  return packet.kind === 'stroke' || packet.kind === 'strokePower' || packet.kind === 'forceCurve';
}
