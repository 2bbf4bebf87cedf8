import type { Totals } from '@/lib/recording/piece/pieceInterval';
import { MAX_SAMPLE_STEP } from '@/lib/recording/samples/statusSample';
import { roundToDecimals } from '@/utils/math';

/** One step counts for at most this, so that a wall-clock jump alone cannot abandon a workout. */
const MAX_WALL_STEP_MS = 5 * 60_000;

interface ClockStep {
  /** True when the monitor's clock advanced by more than one sample. */
  isGap: boolean;
  /** True when the monitor's clock stood still, now or during the gap. */
  hasStopped: boolean;
}

/** Relates the monitor's clock to the `MonotonicClock`, on which samples can arrive late. */
export class WorkoutClock {
  /** Work and rest seconds on the monitor. */
  monitorTimeS = 0;
  startTimeMs = Infinity;
  /** Since the distance last changed. */
  idleDurationMs = 0;
  private completedPausesMs = 0;
  private currentPauseMs = 0;
  private distanceM = 0;

  constructor(private lastTimeMs: number) {}

  /** From the start to the last movement of the monitor's clock, pauses included. */
  getDurationMs(): number {
    return Math.round(this.monitorTimeS * 1000) + this.completedPausesMs;
  }

  /** How long the monitor's clock has stood still so far. */
  getPausedS(): number {
    return roundToDecimals((this.completedPausesMs + this.currentPauseMs) / 1000, 1);
  }

  advance(totals: Totals, isRowing: boolean, timeMs: number): ClockStep {
    const monitorTimeS = totals.durationS + totals.restDurationS;
    const monitorStepS = monitorTimeS - this.monitorTimeS;
    const wallStepMs = Math.min(timeMs - this.lastTimeMs, MAX_WALL_STEP_MS);
    const isStopped = monitorStepS <= 0 && !isRowing;
    const isGap = monitorStepS > MAX_SAMPLE_STEP.elapsedS;
    const uncountedS = wallStepMs / 1000 - monitorStepS;
    const hasStoppedInGap = isGap && uncountedS > MAX_SAMPLE_STEP.elapsedS;

    if (isStopped) {
      this.currentPauseMs += wallStepMs;
    } else {
      this.completedPausesMs += this.currentPauseMs;
      this.currentPauseMs = hasStoppedInGap ? Math.round(uncountedS * 1000) : 0;
    }
    this.idleDurationMs = totals.distanceM > this.distanceM ? 0 : this.idleDurationMs + wallStepMs;
    // A sample is never early, so the least delayed one gives the best estimate of the start.
    this.startTimeMs = Math.min(this.startTimeMs, timeMs - Math.round(monitorTimeS * 1000));
    this.monitorTimeS = monitorTimeS;
    this.distanceM = totals.distanceM;
    this.lastTimeMs = timeMs;

    return { isGap, hasStopped: isStopped || hasStoppedInGap };
  }
}
