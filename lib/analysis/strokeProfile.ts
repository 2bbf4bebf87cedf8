import { mean, range } from 'd3-array';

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

/** Curves differ in length, so each is read at the same fractions of its own drive. */
function averageCurves(curves: readonly number[][]): number[] {
  return range(PROFILE_SAMPLE_COUNT).flatMap(
    (index) =>
      mean(curves, (curve) => interpolateForce(curve, index / (PROFILE_SAMPLE_COUNT - 1))) ?? [],
  );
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
