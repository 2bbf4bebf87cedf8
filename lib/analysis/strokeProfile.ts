import { mean, range, rollup, sum } from 'd3-array';

import type { Stroke } from '@/types/workout';

const PROFILE_SAMPLE_COUNT = 41;

/** Means over the work strokes that have each measurement. Null where none has it. */
export interface StrokeProfile {
  /** Newtons, evenly spaced from the catch to the finish. Empty when `curveCount` is 0. */
  forceCurve: number[];
  curveCount: number;
  peakForce: number | null;
  driveLengthM: number | null;
  driveTimeS: number | null;
}

function interpolateForce(curve: readonly number[], driveFraction: number): number {
  const position = driveFraction * (curve.length - 1);
  const before = curve[Math.floor(position)];
  const after = curve[Math.ceil(position)];
  return before + (after - before) * (position % 1);
}

/** The sample-by-sample sum of `curves`, which have one length. */
function sumCurves(curves: readonly number[][]): number[] {
  const sums = curves[0].map(() => 0);
  for (const curve of curves) {
    for (let index = 0; index < sums.length; index += 1) sums[index] += curve[index];
  }
  return sums;
}

/**
 * Curves differ in length, so each is read at the same fractions of its own drive. Interpolation is
 * linear, so the curves of one length are summed first and interpolated once.
 */
function averageCurves(curves: readonly number[][]): number[] {
  if (curves.length === 0) return [];
  const sumsByLength = rollup(curves, sumCurves, (curve) => curve.length);
  return range(PROFILE_SAMPLE_COUNT).map((index) => {
    const driveFraction = index / (PROFILE_SAMPLE_COUNT - 1);
    return (
      sum(sumsByLength.values(), (sums) => interpolateForce(sums, driveFraction)) / curves.length
    );
  });
}

function averageMeasurement(
  strokes: readonly Stroke[],
  field: 'peakForce' | 'driveLengthM' | 'driveTimeS',
): number | null {
  // 0 means not reported, and `mean` skips null.
  return mean(strokes, (stroke) => stroke[field] || null) ?? null;
}

export function getStrokeProfile(strokes: readonly Stroke[]): StrokeProfile {
  const workStrokes = strokes.filter((stroke) => !stroke.isRest);
  const curves = workStrokes.map((stroke) => stroke.forceCurve).filter((curve) => curve.length > 1);
  return {
    forceCurve: averageCurves(curves),
    curveCount: curves.length,
    peakForce: averageMeasurement(workStrokes, 'peakForce'),
    driveLengthM: averageMeasurement(workStrokes, 'driveLengthM'),
    driveTimeS: averageMeasurement(workStrokes, 'driveTimeS'),
  };
}
