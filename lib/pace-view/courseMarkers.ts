const MARKER_SPACING_M = 100;
/** A marker stays in the frame this far after the bow has passed it. */
const PASSED_MARKER_RANGE_M = 30;

export interface CourseMarker {
  distanceM: number;
  isFinish: boolean;
}

/** The start line is marker 0. */
export function getNearestMarkerIndex(rowerDistanceM: number): number {
  return Math.max(0, Math.ceil((rowerDistanceM - PASSED_MARKER_RANGE_M) / MARKER_SPACING_M));
}

/** The nearest marker and the one after it, farthest first. The finish is the last marker. */
export function listCourseMarkers(nearestIndex: number, finishM: number | null): CourseMarker[] {
  const distancesM = [nearestIndex + 1, nearestIndex].map((index) =>
    Math.min(index * MARKER_SPACING_M, finishM ?? Infinity),
  );
  return [...new Set(distancesM)].map((distanceM) => ({
    distanceM,
    isFinish: distanceM === finishM,
  }));
}
