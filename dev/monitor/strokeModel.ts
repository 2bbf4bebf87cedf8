import { sum } from 'd3-array';

import { type Random, sampleRange } from '@/dev/random';
import { convertPaceToWatts, PACE_DISTANCE_M } from '@/lib/analysis/pace';
import { clamp } from '@/utils/math';
import { NEWTONS_PER_POUND_FORCE } from '@/utils/units';

/** The periods share no factor, so that the sum does not visibly repeat. */
const DRIFT_WAVES = [
  { amplitudeS: 3, periodStrokes: 97 },
  { amplitudeS: 1.1, periodStrokes: 31 },
  { amplitudeS: 0.5, periodStrokes: 13 },
];
const PACE_NOISE_S = 0.45;
const FORCE_SAMPLES_PER_S = 55;
const AVERAGE_TO_PEAK_FORCE_RATIO = 0.56;

export interface SimulatedStroke {
  pace: number;
  speedMPerS: number;
  rate: number;
  watts: number;
  driveLengthM: number;
  driveTimeS: number;
  recoveryTimeS: number;
  workJ: number;
  averageForceLbf: number;
  peakForceLbf: number;
  /** The fraction of the drive at which the force peaks. */
  peakFraction: number;
}

/** Starts faster than `targetPace`, so that both the pace and the lead swing either side of it. */
export function sampleDriftingPace(
  random: Random,
  targetPace: number,
  strokeIndex: number,
): number {
  const driftS = sum(
    DRIFT_WAVES,
    ({ amplitudeS, periodStrokes }) =>
      amplitudeS * Math.cos((2 * Math.PI * strokeIndex) / periodStrokes),
  );
  const noiseS = sampleRange(random, -PACE_NOISE_S, PACE_NOISE_S);
  return targetPace - driftS + noiseS;
}

export function sampleStroke(random: Random, pace: number): SimulatedStroke {
  const watts = convertPaceToWatts(pace);
  const rate = Math.round(clamp(17 + watts / 24 + sampleRange(random, -0.6, 0.6), 16, 44));
  const driveTimeS = clamp(1.2 - rate * 0.016, 0.5, 1) + sampleRange(random, -0.02, 0.02);
  const driveLengthM = sampleRange(random, 1.37, 1.45);
  const workJ = (watts * 60) / rate;
  const averageForceLbf = workJ / driveLengthM / NEWTONS_PER_POUND_FORCE;
  return {
    pace,
    speedMPerS: PACE_DISTANCE_M / pace,
    rate,
    watts,
    driveLengthM,
    driveTimeS,
    recoveryTimeS: 60 / rate - driveTimeS,
    workJ,
    averageForceLbf,
    peakForceLbf: Math.round(averageForceLbf / AVERAGE_TO_PEAK_FORCE_RATIO),
    peakFraction: sampleRange(random, 0.38, 0.45),
  };
}

/** Whole pounds of force, evenly spaced over the drive: a sine arch skewed to `peakFraction`. */
export function createForceCurve({
  driveTimeS,
  peakForceLbf,
  peakFraction,
}: SimulatedStroke): number[] {
  const sampleCount = Math.round(driveTimeS * FORCE_SAMPLES_PER_S);
  const skewExponent = Math.log(0.5) / Math.log(peakFraction);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 0.5) / sampleCount;
    return Math.round(peakForceLbf * Math.sin(Math.PI * fraction ** skewExponent) ** 1.4);
  });
}
