import { isActiveState } from '@/lib/monitor/workoutState';
import { getLastSplit, isAfterWork, isWorkState } from '@/lib/recording/piece/intervalState';
import {
  applyCounters,
  applyReportedSplit,
  applyRestSample,
  completeRest,
  completeWork,
  createInterval,
  type PieceInterval,
} from '@/lib/recording/piece/pieceInterval';
import {
  type Counters,
  getWorkoutType,
  MAX_SAMPLE_STEP,
  type StatusSample,
} from '@/lib/recording/samples/statusSample';
import { MonitorWorkoutType } from '@/types/monitorEnums';
import type { SplitPacket, StatusPacket } from '@/types/monitorPackets';
import type { PlannedInterval } from '@/types/plan';
import type { WorkoutType } from '@/types/workout';

/** A workout as the monitor counts it. After an interruption it spans several saved workouts. */
export interface Piece {
  monitorId: string;
  type: WorkoutType;
  /** `counters` and `uptimeMs` are those of the latest sample. */
  counters: Counters;
  uptimeMs: number;
  isResting: boolean;
  /** Its length is the index of `current`. */
  pastIntervals: readonly PieceInterval[];
  current: PieceInterval;
}

const REPEATING_TYPES = [MonitorWorkoutType.TimeIntervals, MonitorWorkoutType.DistanceIntervals];

/** An interval that no sample has shown yet. `knownRestS` is the rest of an earlier one. */
function createUnseenInterval(
  planned: PlannedInterval | undefined,
  status: StatusPacket,
  knownRestS: number,
): PieceInterval {
  if (planned !== undefined) {
    const { type, targetValue, restDurationS } = planned;
    return createInterval({ type, targetValue }, restDurationS);
  }
  const isRepeating = REPEATING_TYPES.includes(status.workoutType);
  return isRepeating ? createInterval(status.target, knownRestS) : createInterval(null, 0);
}

/** The piece of `sample` at its start. `advancePiece` brings it up to the sample. */
export function createPiece(sample: StatusSample, planned: readonly PlannedInterval[]): Piece {
  return {
    monitorId: sample.monitorId,
    type: getWorkoutType(sample.status),
    counters: { elapsedS: 0, distanceM: 0 },
    uptimeMs: sample.uptimeMs,
    isResting: false,
    pastIntervals: [],
    current: createUnseenInterval(planned[0], sample.status, 0),
  };
}

function enterInterval(
  piece: Piece,
  sample: StatusSample,
  intervalIndex: number,
  planned: readonly PlannedInterval[],
): Piece {
  if (intervalIndex === piece.pastIntervals.length) return piece;
  const pastIntervals = [...piece.pastIntervals];
  let { current } = piece;
  for (let index = pastIntervals.length; index < intervalIndex; index += 1) {
    pastIntervals.push(completeRest(completeWork(current, getLastSplit(sample, index))));
    current = createUnseenInterval(planned[index + 1], sample.status, current.plannedRestS);
  }
  return { ...piece, isResting: false, pastIntervals, current };
}

function applySample(piece: Piece, sample: StatusSample): Piece {
  const { status, paceStatus, intervalStatus, uptimeMs } = sample;
  const counters = { elapsedS: status.elapsedS, distanceM: status.distanceM };
  const isResting = piece.type === 'intervals' && (piece.isResting || isAfterWork(status));
  const current = { ...piece.current };

  if (piece.type !== 'justRow' && (isWorkState(status.workoutState) || current.target === null)) {
    current.target = status.target;
  }
  if (intervalStatus !== null && !piece.isResting) {
    current.calories = Math.max(current.calories, intervalStatus.calories);
  }

  if (isResting) {
    const completed = completeWork(current, getLastSplit(sample, piece.pastIntervals.length));
    const isActive = isActiveState(status.workoutState);
    return {
      ...piece,
      counters,
      uptimeMs,
      isResting,
      current: isActive ? applyRestSample(completed, sample) : completed,
    };
  }
  // During the work, the countdown shows the whole rest.
  if (piece.type === 'intervals' && paceStatus !== null && isWorkState(status.workoutState)) {
    current.plannedRestS = paceStatus.restRemainingS;
  }
  return { ...piece, counters, uptimeMs, current: applyCounters(current, counters) };
}

/** `intervalIndex` comes from `locateSample`. `planned` is empty unless the app sent intervals. */
export function advancePiece(
  piece: Piece,
  sample: StatusSample,
  intervalIndex: number,
  planned: readonly PlannedInterval[],
): Piece {
  return applySample(enterInterval(piece, sample, intervalIndex, planned), sample);
}

export function applySplitPacket(piece: Piece, packet: SplitPacket): Piece {
  const { type, pastIntervals, current } = piece;
  if (type !== 'intervals') {
    // The last split carries the final counters, which are otherwise lost with a missed end state.
    const addedM = packet.distanceM - current.distanceM;
    const isNewer = addedM > 0 && addedM <= MAX_SAMPLE_STEP.distanceM;
    return isNewer ? { ...piece, current: applyCounters(current, packet) } : piece;
  }
  const splitIndex = packet.splitNumber - 1;
  if (splitIndex === pastIntervals.length) {
    return { ...piece, current: applyReportedSplit(current, packet) };
  }
  return {
    ...piece,
    pastIntervals: pastIntervals.map((interval, index) =>
      index === splitIndex ? applyReportedSplit(interval, packet) : interval,
    ),
  };
}
