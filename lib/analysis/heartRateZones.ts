import { bisectRight, sum } from 'd3-array';

import type { AnalysisInput, HeartRateHistogram, StrokeSample, ZoneTimes } from '@/types/analysis';
import { clamp, roundToDecimals } from '@/utils/math';

const ZONE_LOWER_BOUND_PERCENTS = [50, 60, 70, 80, 90];
const MAX_READING_DURATION_S = 15;

/** The lowest whole heart rate of each of the five zones. */
export function getZoneLowerBounds(maxHr: number): number[] {
  return ZONE_LOWER_BOUND_PERCENTS.map((percent) => Math.ceil((maxHr * percent) / 100));
}

/** 0 for zone 1 to 4 for zone 5, which has no upper bound. Null below zone 1. */
export function getZoneIndex(hr: number, lowerBounds: readonly number[]): number | null {
  return hr < lowerBounds[0] ? null : bisectRight(lowerBounds, hr) - 1;
}

/** Credits each stroke from `startIndex` on with the work time since the stroke before it. */
export function addStrokesToHistogram(
  histogram: HeartRateHistogram,
  strokes: readonly StrokeSample[],
  startIndex: number,
): void {
  let previousT = startIndex > 0 ? strokes[startIndex - 1].t : 0;
  for (let index = startIndex; index < strokes.length; index += 1) {
    const { t, hr, isAfterGap } = strokes[index];
    if (t <= previousT) continue;
    if (hr !== null && !isAfterGap) {
      histogram[hr] = (histogram[hr] ?? 0) + Math.min(t - previousT, MAX_READING_DURATION_S);
    }
    previousT = t;
  }
}

/** Null when no stroke has a heart rate. The last stroke's reading lasts until the finish. */
export function createHeartRateHistogram({
  workout,
  strokes,
}: AnalysisInput): HeartRateHistogram | null {
  const histogram: HeartRateHistogram = {};
  addStrokesToHistogram(histogram, strokes, 0);
  const lastStroke = strokes.at(-1);
  if (lastStroke?.hr) {
    const remainingS = clamp(workout.durationS - lastStroke.t, 0, MAX_READING_DURATION_S);
    histogram[lastStroke.hr] = (histogram[lastStroke.hr] ?? 0) + remainingS;
  }
  const entries = Object.entries(histogram).map(([hr, durationS]) => [
    hr,
    roundToDecimals(durationS, 2),
  ]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** `durationS` is the work time that `histograms` belong to; the part they lack had no signal. */
export function getZoneTimes(
  histograms: readonly HeartRateHistogram[],
  durationS: number,
  lowerBounds: readonly number[],
): ZoneTimes {
  const zoneDurationsS = lowerBounds.map(() => 0);
  let belowZonesS = 0;
  for (const [hr, secondsAtHr] of histograms.flatMap((histogram) => Object.entries(histogram))) {
    const zoneIndex = getZoneIndex(Number(hr), lowerBounds);
    if (zoneIndex === null) belowZonesS += secondsAtHr;
    else zoneDurationsS[zoneIndex] += secondsAtHr;
  }
  const noSignalS = Math.max(0, roundToDecimals(durationS - belowZonesS - sum(zoneDurationsS), 1));
  return { zoneDurationsS, belowZonesS, noSignalS };
}
