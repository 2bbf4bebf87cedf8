import { getCounterFraction } from '@/lib/recording/piece/pieceInterval';
import type { StatusSample } from '@/lib/recording/samples/statusSample';
import { WorkoutState } from '@/types/monitorEnums';
import type { IntervalStatusPacket, StatusPacket } from '@/types/monitorPackets';

const WORK_STATES = [WorkoutState.Rowing, WorkoutState.TimeInterval, WorkoutState.DistanceInterval];
const REST_STATES = [
  WorkoutState.Rest,
  WorkoutState.TimeIntervalToRest,
  WorkoutState.DistanceIntervalToRest,
];

export function isWorkState(workoutState: WorkoutState): boolean {
  return WORK_STATES.includes(workoutState);
}

/** In a state that means neither work nor rest, the counters decide. */
export function isAfterWork(status: StatusPacket): boolean {
  if (isWorkState(status.workoutState)) return false;
  return (
    REST_STATES.includes(status.workoutState) || getCounterFraction(status.target, status) >= 1
  );
}

/** The monitor's interval count rises when the work ends, not when the rest does. */
export function getCountedIndex({ status, intervalStatus }: StatusSample): number | null {
  if (intervalStatus === null) return null;
  const isCounted = isAfterWork(status) || status.workoutState === WorkoutState.End;
  return Math.max(0, intervalStatus.intervalCount - Number(isCounted));
}

export function getLastSplit(
  sample: StatusSample,
  intervalIndex: number,
): IntervalStatusPacket | null {
  const { status, intervalStatus } = sample;
  if (intervalStatus?.intervalCount !== intervalIndex + 1) return null;
  // When the rower stops during the work, the current distance overwrites the last split's.
  const isOverwritten =
    isWorkState(status.workoutState) &&
    !status.isRowing &&
    status.distanceM >= 1 &&
    Math.abs(intervalStatus.lastSplitDistanceM - status.distanceM) < 1;
  return isOverwritten ? null : intervalStatus;
}
