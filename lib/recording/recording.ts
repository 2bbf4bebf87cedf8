import { START_POSITION } from '@/lib/analysis/timeline';
import { isActiveState } from '@/lib/monitor/workoutState';
import { locateSample } from '@/lib/recording/piece/locateSample';
import { advancePiece, applySplitPacket, type Piece } from '@/lib/recording/piece/piece';
import { getRemainder, getTotals, type Remainder } from '@/lib/recording/piece/remainder';
import { ReportedResults } from '@/lib/recording/results/reportedResults';
import { SampleStatistics } from '@/lib/recording/results/sampleStatistics';
import {
  type Counters,
  type EventPacket,
  filterStrokeRate,
  isStrokeData,
  MAX_SAMPLE_STEP,
  type StatusSample,
  type StrokeDataPacket,
} from '@/lib/recording/samples/statusSample';
import type { Checkpoint } from '@/lib/recording/storage/checkpoint';
import { StrokeBuffer } from '@/lib/recording/strokes/strokeBuffer';
import { StrokeLog, type StrokeReadings } from '@/lib/recording/strokes/strokeLog';
import { StrokeSequence } from '@/lib/recording/strokes/strokeSequence';
import { WorkoutClock } from '@/lib/recording/workoutClock';
import { getPlannedIntervals, type WorkoutGoal } from '@/lib/recording/workoutGoal';
import type { HeartRateReading } from '@/types/live';
import type { PaceStatusPacket } from '@/types/monitorPackets';
import type { Workout } from '@/types/workout';

export type RecordingIdentity = Pick<Workout, 'id' | 'timeZone' | 'utcOffsetMinutes' | 'createdAt'>;

interface RecordingOptions {
  /** `createdAt` is the wall-clock time of `firstSample`. */
  identity: RecordingIdentity;
  goal: WorkoutGoal;
  firstSample: StatusSample;
  /** The piece as of `firstSample`. */
  piece: Piece;
  /** What earlier workouts hold of the piece. */
  checkpoint: Checkpoint | null;
  getHeartRate(): HeartRateReading | null;
}

/** Accumulates one workout from samples and packets. It has no timers and does no I/O. */
export class Recording {
  readonly savedPiece: Piece | null;
  readonly strokeLog: StrokeLog;
  readonly statistics: SampleStatistics;
  readonly clock: WorkoutClock;
  readonly results = new ReportedResults();
  goal: WorkoutGoal;
  remainder: Remainder;
  sample: StatusSample;
  readings: StrokeReadings = { pace: 0, rate: 0, hr: null, pausedS: 0 };
  isRowing: boolean;
  /** The latest one received, which may be older than `sample`. */
  paceStatus: PaceStatusPacket | null = null;
  private readonly strokeBuffer = new StrokeBuffer();

  constructor(readonly options: RecordingOptions) {
    const { firstSample, piece, checkpoint } = options;
    this.goal = options.goal;
    this.sample = firstSample;
    this.isRowing = firstSample.status.isRowing;
    this.savedPiece = checkpoint?.piece ?? null;
    this.remainder = getRemainder(piece, this.savedPiece);
    this.strokeLog = new StrokeLog(new StrokeSequence(checkpoint?.lastStroke ?? null));
    this.clock = new WorkoutClock(firstSample.receivedTimeMs);
    const { durationS, distanceM } = this.remainder.currentPart.saved;
    const isContinuous = piece.type !== 'intervals';
    this.statistics = new SampleStatistics(
      isContinuous ? { t: durationS, distanceM } : START_POSITION,
    );
    this.measureSample(this.savedPiece?.pastIntervals.length ?? 0);
  }

  get id(): string {
    return this.options.identity.id;
  }

  get piece(): Piece {
    return this.remainder.piece;
  }

  /** True once the monitor has shown the end of the piece. */
  get hasEnded(): boolean {
    return !isActiveState(this.sample.status.workoutState);
  }

  /** Returns false, and changes nothing, if `sample` belongs to another piece. */
  addSample(sample: StatusSample): boolean {
    const previous = this.piece;
    const intervalIndex = locateSample(previous, sample);
    if (intervalIndex === null) return false;
    const hasMoved = sample.status.distanceM > previous.counters.distanceM;
    if (this.hasEnded && !hasMoved) return true;

    this.sample = sample;
    // Some monitors report an inactive rowing state throughout a workout.
    this.isRowing = sample.status.isRowing || hasMoved;
    const piece = advancePiece(previous, sample, intervalIndex, getPlannedIntervals(this.goal));
    this.setPiece(piece, previous.pastIntervals.length);
    this.measureSample(previous.pastIntervals.length);
    this.appendBufferedStrokes(previous);
    return true;
  }

  addPacket(packet: EventPacket): void {
    if (isStrokeData(packet)) return this.addStrokeData(packet);
    this.results.addPacket(packet, this.piece);
    if (packet.kind === 'split') {
      this.setPiece(applySplitPacket(this.piece, packet), packet.splitNumber - 1);
    }
  }

  /** For packets that are known to belong to the current interval. */
  appendStrokeData(packets: readonly StrokeDataPacket[]): void {
    for (const packet of packets) this.strokeLog.addPacket(packet, this.remainder, this.readings);
  }

  private addStrokeData(packet: StrokeDataPacket): void {
    const isFarFromSample =
      packet.kind === 'stroke' &&
      Math.abs(packet.distanceM - this.piece.counters.distanceM) > MAX_SAMPLE_STEP.distanceM;
    if (isFarFromSample || this.strokeBuffer.strokes.length > 0) {
      this.strokeBuffer.addPacket(packet);
    } else this.appendStrokeData([packet]);
  }

  private appendBufferedStrokes({ pastIntervals, counters }: Piece): void {
    const { strokeBuffer, sample } = this;
    const isNewInterval = this.piece.pastIntervals.length > pastIntervals.length;
    if (isNewInterval && sample.isAfterSilence) strokeBuffer.clear();
    // A stroke behind the previous sample follows a reset that no sample has shown yet.
    const isInCurrentInterval = (stroke: Counters): boolean =>
      isNewInterval || stroke.distanceM >= counters.distanceM;
    if (strokeBuffer.strokes.some(({ stroke }) => isInCurrentInterval(stroke))) {
      this.appendStrokeData(strokeBuffer.takePackets(sample.status, isInCurrentInterval));
    }
  }

  private setPiece(piece: Piece, firstChangedIndex: number): void {
    const { pastIntervals, current } = this.piece;
    this.remainder = getRemainder(piece, this.savedPiece, this.remainder);
    if (piece.pastIntervals !== pastIntervals || piece.current.result !== current.result) {
      this.strokeLog.updatePositions(this.remainder, firstChangedIndex);
    }
  }

  private measureSample(previousIntervalIndex: number): void {
    const { piece, isRowing, strokeLog } = this;
    const { status, paceStatus, receivedTimeMs } = this.sample;

    const step = this.clock.advance(getTotals(this.remainder), isRowing, receivedTimeMs);
    const hasMissedResult = piece.pastIntervals[previousIntervalIndex]?.result === 'partial';
    if (step.isGap || hasMissedResult) strokeLog.sequence.markMissedSamples();
    if (step.hasStopped && piece.type === 'justRow') strokeLog.sequence.endSegment();

    const heartRate = this.options.getHeartRate();
    this.paceStatus = paceStatus ?? this.paceStatus;
    const { pace, rate } = this.paceStatus ?? {};
    const validRate = filterStrokeRate(rate);
    this.readings = {
      pace: pace ?? 0,
      rate: validRate ?? 0,
      hr: heartRate?.bpm ?? null,
      pausedS: this.clock.getPausedS(),
    };
    const { dragFactor } = status;
    this.statistics.addMeasurement(piece, {
      rate: isRowing ? validRate : 0,
      heartRate,
      dragFactor,
    });

    strokeLog.applySample(this.remainder, this.readings);
  }
}
