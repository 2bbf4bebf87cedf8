import { clamp, roundToDecimals } from '@/utils/math';
import { TARGET_PACE_RANGE } from '@/utils/parsePace';

/** Offsets are seconds per 500 m slower than the best 2k. */
export const PACE_BAND_DEFINITIONS = [
  { name: 'UT2', description: 'Long and easy', fastestOffsetS: 20, slowestOffsetS: 24 },
  { name: 'UT1', description: 'Steady', fastestOffsetS: 16, slowestOffsetS: 20 },
  { name: 'AT', description: 'Threshold', fastestOffsetS: 11, slowestOffsetS: 14 },
  { name: 'TR', description: 'Hard intervals', fastestOffsetS: 5, slowestOffsetS: 8 },
  { name: 'AN', description: 'Sprints', fastestOffsetS: null, slowestOffsetS: 0 },
];

export interface PaceBand {
  name: string;
  description: string;
  /** Null when the band has no fast limit. */
  fastestPace: number | null;
  slowestPace: number;
  /** The middle of the band, or its only limit, within the range allowed for a target. */
  targetPace: number;
}

export function listPaceBands(basePace: number): PaceBand[] {
  const addOffset = (offsetS: number): number => roundToDecimals(basePace + offsetS, 1);
  return PACE_BAND_DEFINITIONS.map(({ name, description, fastestOffsetS, slowestOffsetS }) => ({
    name,
    description,
    fastestPace: fastestOffsetS === null ? null : addOffset(fastestOffsetS),
    slowestPace: addOffset(slowestOffsetS),
    targetPace: clamp(
      addOffset(((fastestOffsetS ?? slowestOffsetS) + slowestOffsetS) / 2),
      TARGET_PACE_RANGE.minimum,
      TARGET_PACE_RANGE.maximum,
    ),
  }));
}
