import { isActiveState } from '@/lib/monitor/workoutState';
import { locateFirstSample, locateSample } from '@/lib/recording/piece/locateSample';
import { advancePiece, createPiece, type Piece } from '@/lib/recording/piece/piece';
import { getCounterFraction } from '@/lib/recording/piece/pieceInterval';
import { getRemainder, getTotals } from '@/lib/recording/piece/remainder';
import {
  getWorkoutType,
  type StatusSample,
  type StrokeDataPacket,
} from '@/lib/recording/samples/statusSample';
import type { Checkpoint } from '@/lib/recording/storage/checkpoint';
import { StrokeBuffer } from '@/lib/recording/strokes/strokeBuffer';
import { getPlannedIntervals, type WorkoutGoal } from '@/lib/recording/workoutGoal';
import { StrokeState, WorkoutState } from '@/types/monitorEnums';
import type { StrokePacket } from '@/types/monitorPackets';

/** The state becomes active about a second after the first drive. */
const MAX_STROKE_LEAD_S = 2;
/** A flywheel runs down within this distance, so anything further took strokes. */
const MAX_COASTING_DISTANCE_M = 50;

interface RecordingStart {
  piece: Piece;
  goal: WorkoutGoal;
  checkpoint: Checkpoint | null;
  /** The strokes that arrived before the first sample. */
  packets: StrokeDataPacket[];
}

/** A piece that may still be open on its monitor, with the latest state seen of it. */
interface OpenPiece {
  checkpoint: Checkpoint;
  piece: Piece;
}

interface StartDetectorOptions {
  /** The goal of the new piece that `sample` shows. */
  getGoal(sample: StatusSample): WorkoutGoal;
  onCheckpointObsolete(monitorId: string): void;
}

function isUnsavedStroke(stroke: StrokePacket, { checkpoint, piece }: OpenPiece): boolean {
  if (stroke.strokeCount === 0) return false;
  if (piece.pastIntervals.length > checkpoint.piece.pastIntervals.length) return true;
  return (
    stroke.strokeCount !== checkpoint.lastStroke?.strokeCount &&
    stroke.distanceM >= checkpoint.piece.counters.distanceM
  );
}

/** The result of any other workout than the one seen loaded could be someone else's. */
function isResultOf(waiting: StatusSample, { monitorId, status }: StatusSample): boolean {
  return (
    monitorId === waiting.monitorId &&
    (status.workoutState === WorkoutState.End || status.workoutState === WorkoutState.Logged) &&
    getWorkoutType(status) === getWorkoutType(waiting.status) &&
    getCounterFraction(waiting.status.target, status) === 1
  );
}

/** While nothing is being recorded, finds the start of a new piece or the rest of a saved one. */
export class StartDetector {
  readonly strokeBuffer = new StrokeBuffer();
  private readonly openPieceByMonitorId = new Map<string, OpenPiece>();
  /** Set while the latest sample is in the waiting state. */
  private waiting: { sample: StatusSample; goal: WorkoutGoal } | null = null;

  constructor(private readonly options: StartDetectorOptions) {}

  addCheckpoint(checkpoint: Checkpoint): void {
    const { piece } = checkpoint;
    this.openPieceByMonitorId.set(piece.monitorId, { checkpoint, piece });
  }

  removeCheckpoint(monitorId: string): void {
    if (this.openPieceByMonitorId.delete(monitorId)) this.options.onCheckpointObsolete(monitorId);
  }

  addSample(sample: StatusSample): RecordingStart | null {
    const { monitorId, status } = sample;
    const open = this.openPieceByMonitorId.get(monitorId);
    const intervalIndex = open === undefined ? null : locateSample(open.piece, sample);
    if (open === undefined || intervalIndex === null) {
      this.removeCheckpoint(monitorId);
      return this.detectNewPiece(sample);
    }

    const { checkpoint } = open;
    const { goal } = checkpoint;
    if (sample.isAfterSilence && intervalIndex > open.piece.pastIntervals.length) {
      this.strokeBuffer.clear();
    }
    open.piece = advancePiece(open.piece, sample, intervalIndex, getPlannedIntervals(goal));
    if (!this.hasUnsavedRowing(open, sample)) {
      if (!isActiveState(status.workoutState)) this.removeCheckpoint(monitorId);
      return null;
    }
    // The stored checkpoint stays until the first write of the continued workout replaces it.
    this.openPieceByMonitorId.delete(monitorId);
    const packets = this.strokeBuffer.takePackets(status, (stroke) =>
      isUnsavedStroke(stroke, open),
    );
    return { piece: open.piece, goal, checkpoint, packets };
  }

  private detectNewPiece(sample: StatusSample): RecordingStart | null {
    const { waiting } = this;
    const { workoutState } = sample.status;
    const goal = this.options.getGoal(sample);
    this.waiting = workoutState === WorkoutState.Waiting ? { sample, goal } : null;
    if (isActiveState(workoutState)) return this.startPiece(sample, goal);
    // A gap can hide a whole piece.
    return waiting && isResultOf(waiting.sample, sample)
      ? this.startPiece(sample, waiting.goal)
      : null;
  }

  private startPiece(sample: StatusSample, goal: WorkoutGoal): RecordingStart {
    const planned = getPlannedIntervals(goal);
    const emptyPiece = createPiece(sample, planned);
    const packets = this.strokeBuffer.takePackets(
      sample.status,
      (stroke) => Math.abs(sample.status.elapsedS - stroke.elapsedS) <= MAX_STROKE_LEAD_S,
    );
    const piece = advancePiece(emptyPiece, sample, locateFirstSample(sample), planned);
    return { piece, goal, checkpoint: null, packets };
  }

  private hasUnsavedRowing(open: OpenPiece, { status }: StatusSample): boolean {
    const { distanceM } = getTotals(getRemainder(open.piece, open.checkpoint.piece));
    if (distanceM === 0) return false;
    return (
      !open.checkpoint.isStopped ||
      distanceM > MAX_COASTING_DISTANCE_M ||
      status.strokeState === StrokeState.Drive ||
      this.strokeBuffer.strokes.some(({ stroke }) => isUnsavedStroke(stroke, open))
    );
  }
}
