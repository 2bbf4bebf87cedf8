import type { BoatSample } from '@/lib/pace-view/sceneSample';

/** Time constant with which the drawn boat converges on the reported one. */
const CONVERGENCE_TIME_S = 0.7;
/** A boat is moved this long past its latest sample, then waits for the next. */
const MAX_EXTRAPOLATION_S = 2;
/** A larger error is a new interval or a reconnection, and is not animated. */
const MAX_ANIMATED_ERROR_M = 50;
/** Arms away and blades clear of the water. */
const IDLE_STROKE_PHASE = 0.26;
const IDLE_APPROACH_STROKES_PER_S = 0.4;

/** A boat as it is drawn in one frame. */
export interface BoatMotion {
  distanceM: number;
  speedMps: number;
  /** From 0 to 1. The recovery starts at 0, and the drive ends at 1. */
  strokePhase: number;
  driveFraction: number;
}

function wrapPhase(phase: number): number {
  'worklet';
  return phase - Math.floor(phase);
}

export function createIdleMotion({ distanceM, speedMps, driveFraction }: BoatSample): BoatMotion {
  'worklet';
  return { distanceM, speedMps, driveFraction, strokePhase: IDLE_STROKE_PHASE };
}

function advanceStrokePhase(
  phase: number,
  sample: BoatSample,
  sampleAgeS: number,
  frameS: number,
): number {
  'worklet';
  if (sample.strokesPerS === 0) {
    const step = IDLE_APPROACH_STROKES_PER_S * frameS;
    return wrapPhase(IDLE_STROKE_PHASE - phase) <= step
      ? IDLE_STROKE_PHASE
      : wrapPhase(phase + step);
  }
  const reportedPhase =
    sample.strokePhase === null ? phase : sample.strokePhase + sample.strokesPerS * sampleAgeS;
  // From -0.5 to 0.5, so the oars speed up or slow down to match and never run backwards.
  const phaseError = wrapPhase(reportedPhase - phase + 0.5) - 0.5;
  return wrapPhase(phase + sample.strokesPerS * frameS * (1 + 1.5 * phaseError));
}

/** Moves a boat on by one frame of `frameS` seconds, at the end of which `sample` is `sampleAgeS` old. */
export function advanceMotion(
  motion: BoatMotion,
  sample: BoatSample,
  sampleAgeS: number,
  frameS: number,
): BoatMotion {
  'worklet';
  const gain = 1 - Math.exp(-frameS / CONVERGENCE_TIME_S);
  const speedMps = sampleAgeS < MAX_EXTRAPOLATION_S ? sample.speedMps : 0;
  const predictedM = motion.distanceM + speedMps * frameS;
  const reportedM = sample.distanceM + sample.speedMps * Math.min(sampleAgeS, MAX_EXTRAPOLATION_S);
  const errorM = reportedM - predictedM;
  return {
    distanceM: Math.abs(errorM) > MAX_ANIMATED_ERROR_M ? reportedM : predictedM + errorM * gain,
    speedMps: motion.speedMps + (speedMps - motion.speedMps) * gain,
    strokePhase: advanceStrokePhase(motion.strokePhase, sample, sampleAgeS, frameS),
    driveFraction: motion.driveFraction + (sample.driveFraction - motion.driveFraction) * gain,
  };
}
