import { type MonitorProgram, WORKOUT_TYPE_CODES } from '@/dev/monitor/program';
import type { PieceTarget, PlannedInterval } from '@/types/plan';

/** Absorbs floating-point error when a counter is compared with a boundary. */
export const EPSILON = 1e-6;

export interface Totals {
  durationS: number;
  distanceM: number;
  calories: number;
  strokeCount: number;
}

export interface CompletedSplit {
  type: PieceTarget['type'];
  work: Totals;
  rest: Totals;
}

function createTotals(): Totals {
  return { durationS: 0, distanceM: 0, calories: 0, strokeCount: 0 };
}

/** Metres or seconds, according to the type of `target`. */
function getRemainder(totals: Totals, target: PieceTarget | null): number {
  if (target === null) return Infinity;
  return target.targetValue - (target.type === 'time' ? totals.durationS : totals.distanceM);
}

function getTimeToTargetS(totals: Totals, target: PieceTarget | null, speedMPerS: number): number {
  return getRemainder(totals, target) / (target?.type === 'distance' ? speedMPerS : 1);
}

/** The counters of one workout, and its progress through splits, intervals and rests. */
export class WorkoutCounters {
  phase: 'work' | 'rest' | 'ended' = 'work';
  pieceIndex = 0;
  /** What the status packets report: reset at each interval, and advanced by rowing in a rest. */
  displayed = createTotals();
  /** The work of the current split or interval. */
  split = createTotals();
  rest = createTotals();
  readonly work = createTotals();
  readonly completedSplits: CompletedSplit[] = [];

  constructor(readonly program: MonitorProgram) {}

  /** Null in a Just Row. */
  get piece(): PlannedInterval | null {
    const { pieces } = this.program;
    return pieces.length === 0 ? null : pieces[this.pieceIndex % pieces.length];
  }

  addAmount(counter: keyof Totals, amount: number): void {
    this.displayed[counter] += amount;
    if (this.phase === 'rest') {
      this.rest[counter] += amount;
    } else {
      this.split[counter] += amount;
      this.work[counter] += amount;
    }
  }

  getTimeToBoundaryS(speedMPerS: number): number {
    if (this.phase === 'rest') return this.getRemainingRestS();
    return Math.min(
      getTimeToTargetS(this.displayed, this.piece, speedMPerS),
      getTimeToTargetS(this.split, this.program.split, speedMPerS),
    );
  }

  getRemainingRestS(): number {
    return (this.piece?.restDurationS ?? 0) - this.rest.durationS;
  }

  /** Moves past any split, interval or rest boundary that the counters have reached. */
  crossBoundaries(): void {
    const isPieceComplete = getRemainder(this.displayed, this.piece) <= EPSILON;
    if (this.program.split === null) {
      if (isPieceComplete) this.phase = 'rest';
      if (this.phase === 'rest' && this.getRemainingRestS() <= EPSILON) this.completeInterval();
    } else if (isPieceComplete) {
      this.endWorkout();
    } else if (getRemainder(this.split, this.program.split) <= EPSILON) {
      this.completeSplit();
    }
  }

  /** An unfinished split is reported, but an unfinished interval is not. */
  endWorkout(): void {
    const isReported = this.program.split !== null || this.phase === 'rest';
    if (isReported && this.split.distanceM >= 1) this.completeSplit();
    this.phase = 'ended';
  }

  private completeInterval(): void {
    this.completeSplit();
    const { workoutType, pieces } = this.program;
    const isVariable = workoutType === WORKOUT_TYPE_CODES.variableIntervals;
    if (isVariable && this.pieceIndex === pieces.length - 1) {
      this.phase = 'ended';
      return;
    }
    this.pieceIndex += 1;
    this.displayed = createTotals();
    this.phase = 'work';
  }

  private completeSplit(): void {
    const type = (this.program.split ?? this.piece)?.type ?? 'time';
    this.completedSplits.push({ type, work: this.split, rest: this.rest });
    this.split = createTotals();
    this.rest = createTotals();
  }
}
